from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from pydantic import AfterValidator

from underhook.core.clock import get_week_start
from underhook.core.context import Transaction
from underhook.core.schemas import CalendarDate
from underhook.features.accounts.access import CurrentCoach
from underhook.features.planning import service, slots, week
from underhook.features.planning.candidates import count_games_by_phase
from underhook.features.planning.schemas import (
    GameSelection,
    PhaseCountsResponse,
    PlanSettingsRequest,
    WeekPlanResponse,
)

router = APIRouter(prefix="/week-plans", tags=["planning"])

WeekStart = Annotated[CalendarDate, AfterValidator(get_week_start), Path(alias="weekStart")]
ClassId = Annotated[UUID, Path(alias="classId")]
GameId = Annotated[UUID, Path(alias="gameId")]

SLOT_PATH = "/{weekStart}/classes/{classId}/games/{gameId}"


@router.get("/phase-counts")
async def get_phase_counts(
    session: Transaction, coach: CurrentCoach, selection: Annotated[GameSelection, Query()]
) -> PhaseCountsResponse:
    return await count_games_by_phase(session, coach, selection)


@router.get("/{weekStart}")
async def get_week_plan(
    session: Transaction, coach: CurrentCoach, week_start: WeekStart
) -> WeekPlanResponse:
    """The week's upcoming classes with their games, and the draft if there is one."""
    return await week.get_week_plan(session, coach, week_start)


@router.put("/{weekStart}")
async def fill_week_plan(
    session: Transaction, coach: CurrentCoach, week_start: WeekStart, body: PlanSettingsRequest
) -> WeekPlanResponse:
    await service.fill_week(session, coach, week_start, body)
    return await week.get_week_plan(session, coach, week_start)


@router.delete("/{weekStart}")
async def discard_week_plan(
    session: Transaction, coach: CurrentCoach, week_start: WeekStart
) -> WeekPlanResponse:
    await service.discard_draft(session, coach, week_start)
    return await week.get_week_plan(session, coach, week_start)


@router.post("/{weekStart}/refresh")
async def refresh_week_plan(
    session: Transaction, coach: CurrentCoach, week_start: WeekStart
) -> WeekPlanResponse:
    await service.refresh_week(session, coach, week_start)
    return await week.get_week_plan(session, coach, week_start)


@router.post("/{weekStart}/commit")
async def commit_week_plan(
    session: Transaction, coach: CurrentCoach, week_start: WeekStart
) -> WeekPlanResponse:
    await service.commit_week(session, coach, week_start)
    return await week.get_week_plan(session, coach, week_start)


@router.put(SLOT_PATH)
async def add_planned_game(
    session: Transaction,
    coach: CurrentCoach,
    week_start: WeekStart,
    class_id: ClassId,
    game_id: GameId,
) -> WeekPlanResponse:
    target = await slots.lock_editable_class(session, coach, week_start, class_id)
    await slots.add_game(session, coach, target, game_id)
    return await week.get_week_plan(session, coach, week_start)


@router.delete(SLOT_PATH)
async def remove_planned_game(
    session: Transaction,
    coach: CurrentCoach,
    week_start: WeekStart,
    class_id: ClassId,
    game_id: GameId,
) -> WeekPlanResponse:
    target = await slots.lock_editable_class(session, coach, week_start, class_id)
    slots.remove_game(target, game_id)
    return await week.get_week_plan(session, coach, week_start)


@router.post(f"{SLOT_PATH}/replace")
async def replace_planned_game(
    session: Transaction,
    coach: CurrentCoach,
    week_start: WeekStart,
    class_id: ClassId,
    game_id: GameId,
) -> WeekPlanResponse:
    target = await slots.lock_editable_class(session, coach, week_start, class_id)
    await slots.replace_game(session, coach, target, game_id)
    return await week.get_week_plan(session, coach, week_start)
