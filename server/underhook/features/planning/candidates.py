from datetime import timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.accounts.authentication import Member
from underhook.features.games.access import build_library_filter, resolve_library_owner_id
from underhook.features.games.models import Game
from underhook.features.planning.models import WeekPlan
from underhook.features.planning.rules import Candidate, Planner, list_focus_systems
from underhook.features.planning.schemas import GameSelection, PhaseCountsResponse
from underhook.features.schedule.models import ClassGame, ClassSession

# A game last used before this period ranks like one that was never used.
RECENT_USE_PERIOD = timedelta(weeks=8)


async def build_selection_filter(
    session: AsyncSession, coach: Member, selection: GameSelection
) -> ColumnElement[bool]:
    owner_id = await resolve_library_owner_id(session, coach, selection.partner_id)
    systems = list_focus_systems(selection.systems, selection.is_custom_lane)
    return build_library_filter(owner_id) & Game.system.in_(systems)


async def count_games_by_phase(
    session: AsyncSession, coach: Member, selection: GameSelection
) -> PhaseCountsResponse:
    condition = await build_selection_filter(session, coach, selection)
    result = await session.execute(
        select(Game.phase, func.count()).where(condition).group_by(Game.phase)
    )
    return PhaseCountsResponse(**{phase.value: game_count for phase, game_count in result})


async def create_planner(session: AsyncSession, coach: Member, plan: WeekPlan) -> Planner:
    condition = await build_selection_filter(session, coach, GameSelection.model_validate(plan))
    week_end = plan.week_start + timedelta(days=6)
    recent_uses = (
        select(ClassGame.game_id, func.max(ClassSession.date).label("last_used_on"))
        .join(ClassSession, ClassSession.id == ClassGame.class_id)
        .where(
            ClassSession.gym_id == coach.gym_id,
            ClassSession.date.between(plan.week_start - RECENT_USE_PERIOD, week_end),
        )
        .group_by(ClassGame.game_id)
        .subquery()
    )
    result = await session.execute(
        select(Game.id, Game.system, Game.phase, recent_uses.c.last_used_on)
        .outerjoin(recent_uses, recent_uses.c.game_id == Game.id)
        .where(condition)
        .order_by(Game.sort_title, Game.id)
    )
    return Planner((Candidate(*row) for row in result), plan.is_custom_lane)
