from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.accounts.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    record_rate_limit_event,
)
from underhook.features.notifications.contents import AccessRequestedContent
from underhook.features.notifications.service import mark_handled_notifications_read, notify_users
from underhook.features.subscriptions.models import AccessRequest
from underhook.features.subscriptions.schemas import AccessRequestResponse

REQUESTS_PER_USER = RateLimit("access_requests_per_user", 20, timedelta(days=1))


async def request_access(session: AsyncSession, user_id: UUID, coach_id: UUID) -> None:
    """Record the request and notify the coach, unless one is already waiting."""
    await enforce_rate_limit(session, REQUESTS_PER_USER, str(user_id))
    if user_id == coach_id or await has_requested_access(session, user_id, coach_id):
        return
    record_rate_limit_event(session, REQUESTS_PER_USER, str(user_id))
    session.add(AccessRequest(user_id=user_id, coach_id=coach_id))
    notify_users(session, [coach_id], AccessRequestedContent(), actor_id=user_id)


async def has_requested_access(session: AsyncSession, user_id: UUID, coach_id: UUID) -> bool:
    return await session.get(AccessRequest, (user_id, coach_id)) is not None


async def count_access_requests(session: AsyncSession, coach_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(AccessRequest.coach_id == coach_id))
    return result.scalar_one()


async def list_access_requests(
    session: AsyncSession, coach_id: UUID, page: PageRequest
) -> Page[AccessRequestResponse]:
    statement = (
        select(AccessRequest)
        .where(AccessRequest.coach_id == coach_id)
        .options(joinedload(AccessRequest.user))
    )
    requests, next_cursor = await fetch_page(
        session, statement, page, [AccessRequest.created_at, AccessRequest.user_id]
    )
    items = [AccessRequestResponse.model_validate(request) for request in requests]
    return Page(items=items, next_cursor=next_cursor)


async def delete_access_requests(
    session: AsyncSession, coach_id: UUID, user_ids: set[UUID]
) -> None:
    await session.execute(
        delete(AccessRequest).where(
            AccessRequest.coach_id == coach_id, AccessRequest.user_id.in_(user_ids)
        )
    )
    await mark_handled_notifications_read(session, coach_id, AccessRequestedContent, user_ids)
