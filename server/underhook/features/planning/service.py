from collections.abc import Sequence
from datetime import date

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.authentication import Member
from underhook.features.games.access import is_partner, resolve_library_owner_id
from underhook.features.planning.candidates import create_planner
from underhook.features.planning.models import ClassDraft, WeekPlan
from underhook.features.planning.rules import Candidate
from underhook.features.planning.schemas import PlanSettingsRequest
from underhook.features.planning.week import PlannedClass, load_week
from underhook.features.schedule.class_games import replace_class_games, set_games_target


def build_draft(plan: WeekPlan, planned_class: PlannedClass) -> ClassDraft:
    """Return a draft that holds the games that the class has now."""
    return ClassDraft(
        plan_id=plan.id,
        class_id=planned_class.class_session.id,
        base_game_ids=planned_class.current_game_ids,
        game_ids=planned_class.current_game_ids,
        replaced_game_ids=[],
        unmatched_count=0,
    )


async def fill_classes(
    session: AsyncSession, coach: Member, plan: WeekPlan, classes: Sequence[PlannedClass]
) -> None:
    planner = await create_planner(session, coach, plan)
    class_ids = [item.class_session.id for item in classes]
    await session.execute(delete(ClassDraft).where(ClassDraft.class_id.in_(class_ids)))
    for item in classes:
        existing_games = [
            Candidate(game.id, game.system, game.phase) for game in item.current_games
        ]
        games = planner.fill_class(existing_games, item.class_session.type, plan.games_per_class)
        draft = build_draft(plan, item)
        draft.game_ids = [game.id for game in games]
        draft.unmatched_count = max(plan.games_per_class - len(games), 0)
        session.add(draft)


async def fill_week(
    session: AsyncSession, coach: Member, week_start: date, settings: PlanSettingsRequest
) -> None:
    """Replace the week's draft with a new one that starts from the games on each class."""
    week = await load_week(session, coach, week_start, for_update=True)
    await resolve_library_owner_id(session, coach, settings.partner_id)
    plan = week.plan or WeekPlan(coach_id=coach.id, week_start=week_start)
    plan.systems = settings.systems
    plan.is_custom_lane = settings.is_custom_lane
    plan.games_per_class = settings.games_per_class
    plan.partner_id = settings.partner_id
    plan.is_draft = True
    session.add(plan)
    await fill_classes(session, coach, plan, week.classes)


async def drop_unlinked_partner(session: AsyncSession, plan: WeekPlan) -> None:
    """Select the coach's own library if the plan's partner was unlinked after the fill."""
    if plan.partner_id and not await is_partner(session, plan.coach_id, plan.partner_id):
        plan.partner_id = None


async def refresh_week(session: AsyncSession, coach: Member, week_start: date) -> None:
    """Refill only the outdated classes, and keep the edits of the others."""
    week = await load_week(session, coach, week_start, for_update=True)
    plan = week.require_draft_plan()
    await drop_unlinked_partner(session, plan)
    await fill_classes(session, coach, plan, [item for item in week.classes if item.is_outdated])


async def commit_week(session: AsyncSession, coach: Member, week_start: date) -> None:
    """Write every draft to its class. Repeating the request changes nothing."""
    week = await load_week(session, coach, week_start, for_update=True)
    if week.plan and not week.plan.is_draft:
        return
    plan = week.require_draft_plan()
    for item in week.classes:
        if item.is_outdated:
            message = f"Games of class {item.class_session.id} changed after the plan was filled"
            raise ApiError(409, ErrorCode.PLAN_OUTDATED, message)

    drafts = [item.draft for item in week.classes if item.draft]
    game_ids_by_class_id = {draft.class_id: draft.game_ids for draft in drafts}
    await replace_class_games(session, coach.gym_id, game_ids_by_class_id)
    await set_games_target(session, list(game_ids_by_class_id), plan.games_per_class)
    await session.execute(delete(ClassDraft).where(ClassDraft.plan_id == plan.id))
    plan.is_draft = False


async def discard_draft(session: AsyncSession, coach: Member, week_start: date) -> None:
    week = await load_week(session, coach, week_start, for_update=True)
    if week.plan and week.plan.is_draft:
        await session.delete(week.plan)
