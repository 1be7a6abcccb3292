from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCaller
from underhook.features.notifications import service
from underhook.features.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationResponse,
    UnreadCountResponse,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: Transaction, caller: CurrentCaller, page: PageQuery
) -> Page[NotificationResponse]:
    return await service.list_notifications(session, caller.id, page)


@router.get("/unread-count")
async def count_unread_notifications(
    session: Transaction, caller: CurrentCaller
) -> UnreadCountResponse:
    unread_count = await service.count_unread_notifications(session, caller.id)
    return UnreadCountResponse(unread_count=unread_count)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    session: Transaction, caller: CurrentCaller, body: MarkNotificationsReadRequest
) -> None:
    await service.mark_notifications_read(session, caller.id, body.created_until)


@router.post("/{id}/read", status_code=204)
async def mark_notification_read(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await service.mark_notification_read(session, caller.id, id)
