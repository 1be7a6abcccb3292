"""Loads one week's classes together with their current games and their drafts."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.errors import NotFoundError
from underhook.core.locks import acquire_advisory_lock
from underhook.features.accounts.authentication import Member
from underhook.features.games.access import build_plannable_game_filter, find_games
from underhook.features.games.models import Game
from underhook.features.games.schemas import GameSummary
from underhook.features.planning.models import ClassDraft, WeekPlan
from underhook.features.planning.rules import allows_leg_entanglements, is_system_allowed
from underhook.features.planning.schemas import PlannedClassResponse, PlanSettings, WeekPlanResponse
from underhook.features.schedule.class_games import fetch_class_games
from underhook.features.schedule.models import ClassSession
from underhook.features.schedule.schemas import ClassSummaryResponse
from underhook.features.schedule.timetable import CLASS_ORDER, build_upcoming_filter


@dataclass(frozen=True)
class PlannedClass:
    class_session: ClassSession
    current_games: list[Game]
    # None before the week is filled, and for a class that was scheduled afterwards.
    draft: ClassDraft | None
    # The games of `draft` that can still be committed, or `current_games` without a draft.
    planned_games: list[Game]

    @property
    def current_game_ids(self) -> list[UUID]:
        return [game.id for game in self.current_games]

    @property
    def is_outdated(self) -> bool:
        return self.draft is not None and (
            self.draft.base_game_ids != self.current_game_ids
            or len(self.planned_games) < len(self.draft.game_ids)
        )


@dataclass(frozen=True)
class Week:
    start_date: date
    plan: WeekPlan | None
    classes: list[PlannedClass]

    def require_draft_plan(self) -> WeekPlan:
        if self.plan is None or not self.plan.is_draft:
            raise NotFoundError("Draft plan for week", self.start_date)
        return self.plan

    def require_class(self, class_id: UUID) -> PlannedClass:
        for planned_class in self.classes:
            if planned_class.class_session.id == class_id:
                return planned_class
        raise NotFoundError("Class", class_id)


async def load_week(
    session: AsyncSession, coach: Member, week_start: date, *, for_update: bool = False
) -> Week:
    """With `for_update`, the plan and the games of its classes stay fixed until the commit."""
    if for_update:
        await acquire_advisory_lock(session, f"week_plan:{coach.id}:{week_start}")
    plan = await session.scalar(
        select(WeekPlan).where(WeekPlan.coach_id == coach.id, WeekPlan.week_start == week_start)
    )
    is_in_week = (ClassSession.gym_id == coach.gym_id) & ClassSession.date.between(
        max(week_start, get_local_date(coach.time_zone)), week_start + timedelta(days=6)
    )
    if for_update:
        await session.execute(
            select(ClassSession.id)
            .where(is_in_week)
            .order_by(ClassSession.id)
            .with_for_update(key_share=True)
        )
    # A class that begins while its draft is open stays in the plan for the rest of its day.
    is_plannable = build_upcoming_filter(coach.time_zone) | ClassDraft.class_id.is_not(None)
    result = await session.execute(
        select(ClassSession, ClassDraft)
        .outerjoin(ClassDraft, ClassDraft.class_id == ClassSession.id)
        .where(is_in_week, is_plannable)
        .order_by(*CLASS_ORDER)
    )
    draft_by_class: dict[ClassSession, ClassDraft | None] = dict(result.all())
    is_custom_lane = plan is not None and plan.is_custom_lane
    classes = await load_planned_classes(session, coach, draft_by_class, is_custom_lane)
    return Week(week_start, plan, classes)


async def load_planned_classes(
    session: AsyncSession,
    coach: Member,
    draft_by_class: dict[ClassSession, ClassDraft | None],
    is_custom_lane: bool,
) -> list[PlannedClass]:
    games_by_class_id = await fetch_class_games(session, [item.id for item in draft_by_class])
    drafts = [draft for draft in draft_by_class.values() if draft]
    drafted_ids = list({game_id for draft in drafts for game_id in draft.game_ids})
    plannable_games = await find_games(session, drafted_ids, build_plannable_game_filter(coach))
    plannable_game_by_id = {game.id: game for game in plannable_games}

    classes = []
    for class_session, draft in draft_by_class.items():
        planned_games = current_games = games_by_class_id[class_session.id]
        if draft:
            game_by_id = plannable_game_by_id | {game.id: game for game in current_games}
            games = [game_by_id[game_id] for game_id in draft.game_ids if game_id in game_by_id]
            planned_games = [
                game
                for game in games
                if game in current_games
                or is_system_allowed(game.system, class_session.type, is_custom_lane)
            ]
        classes.append(PlannedClass(class_session, current_games, draft, planned_games))
    return classes


async def get_week_plan(session: AsyncSession, coach: Member, week_start: date) -> WeekPlanResponse:
    week = await load_week(session, coach, week_start)
    is_custom_lane = week.plan is not None and week.plan.is_custom_lane
    return WeekPlanResponse(
        week_start=week_start,
        settings=PlanSettings.model_validate(week.plan) if week.plan else None,
        is_draft=week.plan is not None and week.plan.is_draft,
        classes=[build_class_response(item, is_custom_lane) for item in week.classes],
    )


def build_class_response(item: PlannedClass, is_custom_lane: bool) -> PlannedClassResponse:
    return PlannedClassResponse(
        class_session=ClassSummaryResponse.model_validate(item.class_session),
        current_games=[GameSummary.model_validate(game) for game in item.current_games],
        planned_games=[GameSummary.model_validate(game) for game in item.planned_games],
        unmatched_count=item.draft.unmatched_count if item.draft else 0,
        allows_leg_entanglements=allows_leg_entanglements(item.class_session.type, is_custom_lane),
        is_outdated=item.is_outdated,
    )
