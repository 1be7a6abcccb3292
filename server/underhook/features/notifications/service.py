from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.clock import get_utc_now
from underhook.core.errors import NotFoundError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.notifications.contents import NotificationContent
from underhook.features.notifications.events import NOTIFICATION_NEW, NewNotificationEvent
from underhook.features.notifications.models import Notification
from underhook.features.notifications.schemas import NotificationResponse
from underhook.features.realtime.events import queue_event


def notify_users(
    session: AsyncSession,
    user_ids: Iterable[UUID],
    content: NotificationContent,
    actor_id: UUID | None = None,
) -> None:
    """Notify each of `user_ids` once, except `actor_id`, who caused the event."""
    recipient_ids = {user_id for user_id in user_ids if user_id != actor_id}
    session.add_all(
        Notification(user_id=user_id, actor_id=actor_id, content=content.model_dump(mode="json"))
        for user_id in recipient_ids
    )
    queue_event(session, recipient_ids, NOTIFICATION_NEW, NewNotificationEvent(kind=content.kind))


async def delete_child_notifications(
    session: AsyncSession, parent_id: UUID, child_id: UUID
) -> None:
    """Delete the notifications whose `content.child` is `child_id`. No foreign key covers them."""
    await session.execute(
        delete(Notification).where(
            Notification.user_id == parent_id,
            Notification.content.contains({"child": {"id": str(child_id)}}),
        )
    )


async def list_notifications(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    statement = (
        select(Notification)
        .where(Notification.user_id == user_id)
        .options(joinedload(Notification.actor))
    )
    notifications, next_cursor = await fetch_page(
        session, statement, page, [Notification.created_at, Notification.id], descending=True
    )
    items = [NotificationResponse.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> None:
    """Mark `notification_id` as read, with the user's other notifications of the same thread."""
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("Notification", notification_id)
    notification.read_at = notification.read_at or get_utc_now()
    if post_id := notification.content.get("post_id"):
        await session.execute(
            update(Notification)
            .where(
                Notification.user_id == user_id,
                Notification.read_at.is_(None),
                Notification.content.contains({"post_id": post_id}),
            )
            .values(read_at=get_utc_now())
        )


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, created_until: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.created_at <= created_until,
        )
        .values(read_at=get_utc_now())
    )


async def mark_handled_notifications_read(
    session: AsyncSession,
    user_id: UUID,
    content_model: type[NotificationContent],
    actor_ids: Collection[UUID] | None = None,
) -> None:
    """Mark the notifications of `content_model` as read, from `actor_ids` or else from anyone."""
    statement = update(Notification).where(
        Notification.user_id == user_id,
        Notification.read_at.is_(None),
        Notification.content.contains({"kind": content_model.model_fields["kind"].default}),
    )
    if actor_ids is not None:
        statement = statement.where(Notification.actor_id.in_(actor_ids))
    await session.execute(statement.values(read_at=get_utc_now()))


async def delete_notifications(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    await session.execute(delete(Notification).where(Notification.user_id.in_(user_ids)))


async def delete_classroom_notifications(session: AsyncSession, coach_id: UUID) -> None:
    """Delete every user's notifications about threads in the classroom of `coach_id`."""
    is_about_classroom = Notification.content["coach_id"].as_string() == str(coach_id)
    await session.execute(delete(Notification).where(is_about_classroom))
