from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Caller
from underhook.features.training.access import LOG_LOAD_OPTIONS, build_readable_log_filter
from underhook.features.training.models import TrainingLog
from underhook.features.training.schemas import TrainingLogResponse


@dataclass(frozen=True)
class HistoryFilter:
    author_id: UUID
    start_date: date | None = None
    end_date: date | None = None
    search: str = ""
    search_systems: list[System] = field(default_factory=list)


async def list_logs(
    session: AsyncSession, caller: Caller, history_filter: HistoryFilter, page: PageRequest
) -> Page[TrainingLogResponse]:
    statement = (
        select(TrainingLog)
        .where(TrainingLog.user_id == history_filter.author_id, build_readable_log_filter(caller))
        .options(*LOG_LOAD_OPTIONS)
    )
    if history_filter.start_date:
        statement = statement.where(TrainingLog.date >= history_filter.start_date)
    if history_filter.end_date:
        statement = statement.where(TrainingLog.date <= history_filter.end_date)
    if history_filter.search:
        statement = statement.where(
            build_search_filter(TrainingLog.search_text, history_filter.search)
            | TrainingLog.went_well.overlap(history_filter.search_systems)
            | TrainingLog.struggled_with.overlap(history_filter.search_systems)
        )
    logs, next_cursor = await fetch_page(
        session,
        statement,
        page,
        [TrainingLog.date, TrainingLog.created_at, TrainingLog.id],
        descending=True,
    )
    items = [TrainingLogResponse.model_validate(log) for log in logs]
    return Page(items=items, next_cursor=next_cursor)
