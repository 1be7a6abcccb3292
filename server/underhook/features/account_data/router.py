from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Request

from underhook.core.context import Context, Transaction
from underhook.features.account_data import deletion, export, membership, summary
from underhook.features.account_data.schemas import AccountSummaryResponse, DataExportResponse
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.media.cleanup import delete_unused_media

router = APIRouter(tags=["accountData"])


@router.delete("/members/{id}", status_code=204)
async def remove_member(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await membership.remove_member(session, coach, id)


@router.delete("/gyms/{id}/membership", status_code=204)
async def leave_gym(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await membership.leave_gym(session, caller.id, id)


@router.get("/me/summary")
async def get_account_summary(
    session: Transaction, caller: CurrentCaller
) -> AccountSummaryResponse:
    return await summary.summarize_account(session, caller.id)


@router.get("/me/export")
async def export_data(
    context: Context, session: Transaction, caller: CurrentCaller, request: Request
) -> DataExportResponse:
    return await export.export_data(session, context.settings, caller.id, str(request.base_url))


@router.delete("/me", status_code=204)
async def delete_account(
    context: Context, session: Transaction, caller: CurrentCaller, tasks: BackgroundTasks
) -> None:
    await deletion.delete_account(session, caller.id)
    tasks.add_task(delete_unused_media, context)
