from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, cast, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.services import VerifiedPurchase
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Gym, User
from underhook.features.accounts.service import lock_user
from underhook.features.notifications.contents import AccessGrantedContent
from underhook.features.notifications.service import notify_users
from underhook.features.subscriptions.access import load_grantee_ids, select_current_subscriber_ids
from underhook.features.subscriptions.access_requests import delete_access_requests
from underhook.features.subscriptions.models import Subscription, SubscriptionSource
from underhook.features.subscriptions.schemas import (
    GrantAccessRequest,
    SubscriberResponse,
)

END_OF_DAY = time(23, 59, 59)


def get_precedence(subscription: Subscription) -> tuple[bool, datetime]:
    return subscription.is_current, subscription.expires_at


async def load_subscription_by_coach_id(
    session: AsyncSession, user_id: UUID
) -> dict[UUID, Subscription]:
    """Return the subscription that decides the user's access to each coach."""
    subscriptions = await session.scalars(
        select(Subscription).where(Subscription.user_id == user_id)
    )
    # The dictionary keeps the last row of each coach.
    ordered = sorted(subscriptions, key=get_precedence)
    return {subscription.coach_id: subscription for subscription in ordered}


async def record_purchase(
    session: AsyncSession, user_id: UUID, purchase: VerifiedPurchase
) -> Subscription:
    await lock_user(session, user_id)
    if not await session.scalar(select(Gym.id).where(Gym.owner_coach_id == purchase.coach_id)):
        raise NotFoundError("Coach", purchase.coach_id)

    key = {"user_id": user_id, "coach_id": purchase.coach_id, "source": SubscriptionSource.PURCHASE}
    incoming = Subscription(
        **key,
        is_active=purchase.is_active,
        expires_at=purchase.expires_at,
        purchase_id=purchase.purchase_id,
    )
    stored = await session.get(Subscription, key)
    # A restore also delivers the receipts of earlier purchases.
    if (
        stored
        and stored.purchase_id != incoming.purchase_id
        and get_precedence(stored) >= get_precedence(incoming)
    ):
        return stored
    try:
        subscription = await session.merge(incoming)
        await session.flush()
    except IntegrityError as error:
        message = "The purchase belongs to another account"
        raise ApiError(409, ErrorCode.PURCHASE_IN_USE, message) from error
    return subscription


async def grant_access(session: AsyncSession, coach: Member, request: GrantAccessRequest) -> None:
    """Grant access or change its end date. Only people who gain access are notified."""
    expires_at = datetime.combine(request.last_date, END_OF_DAY, ZoneInfo(coach.time_zone))
    if expires_at <= get_utc_now():
        message = f"lastDate {request.last_date} is in the past"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message, {"lastDate": message})
    await lock_user(session, coach.id)
    user_ids = await load_grantee_ids(session, coach, request.user_ids)
    if not user_ids:
        return

    subscriber_ids = set(await session.scalars(select_current_subscriber_ids(coach.id)))
    state = {"is_active": True, "expires_at": expires_at}
    await session.execute(
        insert(Subscription).on_conflict_do_update(constraint="pk_subscriptions", set_=state),
        [
            {"user_id": user_id, "coach_id": coach.id, "source": SubscriptionSource.GRANT, **state}
            for user_id in user_ids
        ],
    )
    await delete_access_requests(session, coach.id, user_ids)
    notify_users(session, user_ids - subscriber_ids, AccessGrantedContent(), actor_id=coach.id)


async def delete_grant(session: AsyncSession, coach_id: UUID, user_id: UUID) -> None:
    """Delete the user's grant, if there is one."""
    if grant := await session.get(Subscription, (user_id, coach_id, SubscriptionSource.GRANT)):
        await session.delete(grant)


async def revoke_grant(session: AsyncSession, coach_id: UUID, user_id: UUID) -> None:
    revoked_user_id = await session.scalar(
        update(Subscription)
        .filter_by(user_id=user_id, coach_id=coach_id, source=SubscriptionSource.GRANT)
        .values(is_active=False, expires_at=func.least(Subscription.expires_at, get_utc_now()))
        .returning(Subscription.user_id)
    )
    if revoked_user_id is None:
        raise NotFoundError("Grant to user", user_id)


async def list_subscribers(
    session: AsyncSession, coach_id: UUID, search: str, page: PageRequest
) -> Page[SubscriberResponse]:
    statement = (
        select(Subscription)
        .join(Subscription.user)
        .where(Subscription.coach_id == coach_id, build_search_filter(User.search_text, search))
        .options(contains_eager(Subscription.user))
    )
    source_text = cast(Subscription.source, Text).label("source_text")
    subscriptions, next_cursor = await fetch_page(
        session, statement, page, [User.search_text, User.id, source_text]
    )
    items = [SubscriberResponse.model_validate(subscription) for subscription in subscriptions]
    return Page(items=items, next_cursor=next_cursor)
