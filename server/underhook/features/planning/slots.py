"""Edits of one class's draft. Slots are addressed by game id, so a repeated edit is a no-op."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.authentication import Member
from underhook.features.games.access import load_plannable_game
from underhook.features.planning.candidates import create_planner
from underhook.features.planning.models import ClassDraft, WeekPlan
from underhook.features.planning.rules import PHASE_INDEX, is_system_allowed
from underhook.features.planning.service import build_draft, drop_unlinked_partner
from underhook.features.planning.week import PlannedClass, load_week

MAX_REPLACEMENT_HISTORY_LENGTH = 100


@dataclass(frozen=True)
class EditableClass:
    plan: WeekPlan
    planned_class: PlannedClass
    draft: ClassDraft


async def lock_editable_class(
    session: AsyncSession, coach: Member, week_start: date, class_id: UUID
) -> EditableClass:
    week = await load_week(session, coach, week_start, for_update=True)
    plan = week.require_draft_plan()
    planned_class = week.require_class(class_id)
    draft = planned_class.draft or build_draft(plan, planned_class)
    session.add(draft)
    return EditableClass(plan, planned_class, draft)


async def add_game(
    session: AsyncSession, coach: Member, target: EditableClass, game_id: UUID
) -> None:
    """Put a game in an open slot. It need not match the focus."""
    plan, planned_class, draft = target.plan, target.planned_class, target.draft
    if game_id in draft.game_ids:
        return
    slot_count = max(plan.games_per_class, len(draft.base_game_ids))
    if len(planned_class.planned_games) >= slot_count:
        raise ApiError(409, ErrorCode.LIST_FULL, f"All {slot_count} slots of the class are filled")

    game = next((game for game in planned_class.current_games if game.id == game_id), None)
    if game is None:
        game = await load_plannable_game(session, coach, game_id)
        if not is_system_allowed(
            game.system, planned_class.class_session.type, plan.is_custom_lane
        ):
            message = f"System {game.system} requires isCustomLane and a class type other than kids"
            raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    games = sorted([*planned_class.planned_games, game], key=lambda item: PHASE_INDEX[item.phase])
    draft.game_ids = [item.id for item in games]
    draft.unmatched_count = min(draft.unmatched_count, slot_count - len(games))


def remove_game(target: EditableClass, game_id: UUID) -> None:
    target.draft.game_ids = [item for item in target.draft.game_ids if item != game_id]


async def replace_game(
    session: AsyncSession, coach: Member, target: EditableClass, game_id: UUID
) -> None:
    """Swap another game of the focus into the same slot, or raise 409 if there is none."""
    planned_class, draft = target.planned_class, target.draft
    game = next((game for game in planned_class.planned_games if game.id == game_id), None)
    if game is None:
        return
    await drop_unlinked_partner(session, target.plan)
    planner = await create_planner(session, coach, target.plan)
    replacement = planner.find_replacement(
        game.phase, draft.game_ids, planned_class.class_session.type, draft.replaced_game_ids
    )
    if replacement is None:
        message = f"No game of the plan's focus can replace game {game_id}"
        raise ApiError(409, ErrorCode.NO_ALTERNATIVE_GAME, message)
    draft.game_ids = [replacement.id if item == game_id else item for item in draft.game_ids]
    draft.replaced_game_ids = [*draft.replaced_game_ids, game_id][-MAX_REPLACEMENT_HISTORY_LENGTH:]
