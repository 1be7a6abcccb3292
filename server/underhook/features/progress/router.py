from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.schemas import LocalDateQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.progress import service
from underhook.features.progress.schemas import ProgressResponse, StatisticsResponse

router = APIRouter(prefix="/progress", tags=["progress"])


@router.get("")
async def get_progress(
    context: Context, caller: CurrentCaller, local_date: LocalDateQuery
) -> ProgressResponse:
    # One statement is its own transaction.
    async with context.database.connect_with_autocommit() as connection:
        return await service.get_progress(connection, caller.id, local_date)


@router.get("/statistics")
async def get_statistics(
    session: Transaction, caller: CurrentCaller, local_date: LocalDateQuery
) -> StatisticsResponse:
    return StatisticsResponse(
        weeks=await service.list_week_statistics(session, caller.id, local_date),
        skills=await service.list_skills(session, caller.id),
    )
