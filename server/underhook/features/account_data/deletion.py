"""Account deletion. Foreign keys cascade from the user's row; this module does the rest."""

from uuid import UUID

from sqlalchemy import delete, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.account_data.membership import end_all_memberships, end_membership
from underhook.features.accounts.models import DepartureReason, Gym
from underhook.features.accounts.service import delete_user, lock_user
from underhook.features.activity.service import record_changed_day
from underhook.features.check_ins.models import CheckIn
from underhook.features.games.service import delete_unused_ownerless_games, disown_shared_games
from underhook.features.notifications.service import delete_classroom_notifications
from underhook.features.training.models import TrainingLog


async def invalidate_summaries(session: AsyncSession, user_id: UUID) -> None:
    """Mark the days of the user's logs and check-ins, so that their summaries are recomputed."""
    log_days = select(TrainingLog.gym_id, TrainingLog.date).where(TrainingLog.user_id == user_id)
    check_in_days = (
        select(CheckIn.gym_id, func.date(func.timezone(Gym.time_zone, CheckIn.created_at)))
        .join_from(CheckIn, Gym)
        .where(CheckIn.user_id == user_id)
    )
    for gym_id, day in await session.execute(union(log_days, check_in_days)):
        record_changed_day(session, gym_id, day)


async def close_gym(session: AsyncSession, gym: Gym) -> None:
    await end_all_memberships(session, gym)
    await delete_classroom_notifications(session, gym.owner_coach_id)
    await disown_shared_games(session, gym.owner_coach_id, gym.id)
    await session.execute(delete(Gym).where(Gym.id == gym.id))
    await delete_unused_ownerless_games(session)


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """Delete every row of a user. Call `delete_unused_media` after the commit for their files."""
    user = await lock_user(session, user_id)
    if user.gym_id:
        gym = await session.get_one(Gym, user.gym_id)
        if gym.owner_coach_id == user.id:
            await close_gym(session, gym)
        else:
            await end_membership(session, gym, user.id, DepartureReason.LEFT)
    await invalidate_summaries(session, user.id)
    await delete_user(session, user)
