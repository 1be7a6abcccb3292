from uuid import UUID

from sqlalchemy import ColumnElement, Label, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.account_data.schemas import AccountSummaryResponse, OwnedGymSummary
from underhook.features.accounts.models import Gym, User
from underhook.features.children.models import Child
from underhook.features.library.models import Video
from underhook.features.subscriptions.access import build_current_filter
from underhook.features.subscriptions.models import Subscription
from underhook.features.training.models import TrainingLog


def count_rows(label: str, *conditions: ColumnElement[bool]) -> Label[int]:
    return select(func.count()).where(*conditions).label(label)


async def summarize_owned_gym(session: AsyncSession, user_id: UUID) -> OwnedGymSummary | None:
    result = await session.execute(
        select(
            Gym.name,
            count_rows("member_count", User.gym_id == Gym.id, User.id != user_id),
            count_rows("video_count", Video.coach_id == user_id),
            select(func.count(Subscription.user_id.distinct()))
            .where(Subscription.coach_id == user_id, build_current_filter())
            .label("subscriber_count"),
        ).where(Gym.owner_coach_id == user_id)
    )
    row = result.one_or_none()
    return OwnedGymSummary.model_validate(row) if row else None


async def summarize_account(session: AsyncSession, user_id: UUID) -> AccountSummaryResponse:
    """Count what a user keeps when they leave a gym, and loses when they delete the account."""
    has_store_subscription = exists().where(
        Subscription.user_id == user_id,
        Subscription.purchase_id.is_not(None),
        build_current_filter(),
    )
    result = await session.execute(
        select(
            User.xp,
            count_rows("log_count", TrainingLog.user_id == user_id),
            count_rows("child_count", Child.parent_id == user_id),
            has_store_subscription.label("has_store_subscription"),
        ).where(User.id == user_id)
    )
    return AccountSummaryResponse(
        **result.one()._asdict(), owned_gym=await summarize_owned_gym(session, user_id)
    )
