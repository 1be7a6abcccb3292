from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import Transaction
from underhook.core.enums import System
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import CalendarDate, SearchQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.training import service
from underhook.features.training.access import load_readable_log
from underhook.features.training.history import HistoryFilter, list_logs
from underhook.features.training.schemas import TrainingLogRequest, TrainingLogResponse

router = APIRouter(prefix="/training-logs", tags=["training"])

SearchSystemsQuery = Annotated[
    list[System] | None,
    Query(
        alias="searchSystems",
        max_length=len(System),
        description="Systems whose translated name matches `search`. Logs tagged with one match.",
    ),
]


@router.get("")
async def list_training_logs(
    session: Transaction,
    caller: CurrentCaller,
    page: PageQuery,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
    search: SearchQuery = "",
    search_systems: SearchSystemsQuery = None,
) -> Page[TrainingLogResponse]:
    history_filter = HistoryFilter(caller.id, start_date, end_date, search, search_systems or [])
    return await list_logs(session, caller, history_filter, page)


@router.get("/{id}")
async def get_training_log(
    session: Transaction, caller: CurrentCaller, id: UUID
) -> TrainingLogResponse:
    return TrainingLogResponse.model_validate(await load_readable_log(session, caller, id))


@router.put("/{id}")
async def save_training_log(
    session: Transaction, caller: CurrentCaller, id: UUID, body: TrainingLogRequest
) -> TrainingLogResponse:
    return TrainingLogResponse.model_validate(await service.save_log(session, caller, id, body))


@router.delete("/{id}", status_code=204)
async def delete_training_log(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await service.delete_log(session, caller, id)
