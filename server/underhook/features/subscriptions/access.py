from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Uuid, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.subscriptions.models import AccessRequest, Subscription


class SubscriptionRequiredError(ApiError):
    def __init__(self, coach_id: UUID) -> None:
        message = f"Caller has no current subscription to coach {coach_id}"
        super().__init__(403, ErrorCode.SUBSCRIPTION_REQUIRED, message)


def build_current_filter() -> ColumnElement[bool]:
    return Subscription.is_active & (Subscription.expires_at > get_utc_now())


def select_subscribed_coach_ids(user_id: UUID) -> Select[UUID]:
    """Select the coaches to whom `user_id` has a current or an ended subscription."""
    return select(Subscription.coach_id).where(Subscription.user_id == user_id).correlate(None)


def select_current_subscriber_ids(coach_id: UUID) -> Select[UUID]:
    return (
        select(Subscription.user_id)
        .where(Subscription.coach_id == coach_id, build_current_filter())
        .correlate(None)
    )


def build_access_filter(user_id: UUID, coach_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match rows whose `coach_id` is the user, or a coach with the user's current subscription."""
    current_coach_ids = select_subscribed_coach_ids(user_id).where(build_current_filter())
    return or_(coach_id == user_id, coach_id.in_(current_coach_ids))


async def require_access(session: AsyncSession, user_id: UUID, coach_id: UUID) -> None:
    if not await session.scalar(select(build_access_filter(user_id, literal(coach_id, Uuid())))):
        raise SubscriptionRequiredError(coach_id)


async def load_grantee_ids(
    session: AsyncSession, coach: Member, user_ids: Collection[UUID] | None
) -> set[UUID]:
    """Authorize gym members, subscribers and people who asked. None selects every gym member."""
    is_grantee = User.gym_id == coach.gym_id
    if user_ids is not None:
        is_grantee = User.id.in_(user_ids) & or_(
            is_grantee,
            User.id.in_(select(AccessRequest.user_id).where(AccessRequest.coach_id == coach.id)),
            User.id.in_(select(Subscription.user_id).where(Subscription.coach_id == coach.id)),
        )
    grantee_ids = set(await session.scalars(select(User.id).where(is_grantee)))
    if missing_ids := set(user_ids or []) - grantee_ids:
        raise NotFoundError("Member", min(missing_ids))
    return grantee_ids - {coach.id}
