from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.feedback import service
from underhook.features.feedback.access import load_own_log
from underhook.features.feedback.schemas import FeedbackResponse

router = APIRouter(prefix="/feedback", tags=["feedback"])


@router.get("")
async def list_feedback(
    context: Context, session: Transaction, caller: CurrentCaller, page: PageQuery
) -> Page[FeedbackResponse]:
    return await service.list_feedback(session, context.settings, caller.id, page)


@router.get("/{id}")
async def get_feedback(
    context: Context, session: Transaction, caller: CurrentCaller, id: UUID
) -> FeedbackResponse:
    log = await load_own_log(session, caller.id, id)
    [feedback] = await service.build_feedback(session, context.settings, caller.id, [log])
    return feedback


@router.post("/{id}/advice", status_code=204)
async def request_advice(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await service.request_advice(session, await load_own_log(session, caller.id, id))
