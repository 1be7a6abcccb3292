from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.check_ins import service
from underhook.features.check_ins.schemas import (
    CheckInReplyRequest,
    CheckInRequest,
    CheckInResponse,
    InboxCheckInResponse,
)

router = APIRouter(prefix="/check-ins", tags=["checkIns"])


@router.get("")
async def list_check_ins(
    session: Transaction, caller: CurrentCaller, page: PageQuery
) -> Page[CheckInResponse]:
    return await service.list_own_check_ins(session, caller.id, page)


@router.get("/inbox")
async def list_check_in_inbox(
    session: Transaction,
    coach: CurrentCoach,
    page: PageQuery,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
) -> Page[InboxCheckInResponse]:
    return await service.list_inbox(session, coach, author_id, page)


@router.put("/{id}")
async def save_check_in(
    session: Transaction, caller: CurrentCaller, id: UUID, body: CheckInRequest
) -> CheckInResponse:
    return CheckInResponse.model_validate(await service.save_check_in(session, caller, id, body))


@router.put("/{id}/reply", status_code=204)
async def reply_to_check_in(
    session: Transaction, coach: CurrentCoach, id: UUID, body: CheckInReplyRequest
) -> None:
    await service.reply_to_check_in(session, coach, id, body.reply_text)
