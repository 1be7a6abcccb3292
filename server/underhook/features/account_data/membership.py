from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ForbiddenError
from underhook.features.accounts.access import load_gym_user
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import DepartureReason, Gym, User
from underhook.features.accounts.service import clear_membership, lock_user
from underhook.features.chat.participants import remove_user_from_conversations
from underhook.features.cohorts.service import remove_from_cohorts
from underhook.features.focus.service import delete_student_focus
from underhook.features.notifications.contents import MembershipEndedContent
from underhook.features.notifications.service import delete_notifications, notify_users
from underhook.features.schedule.reservations import release_future_spots
from underhook.features.subscriptions.service import delete_grant
from underhook.features.xp_ledger.gym_xp import preserve_leaderboard_unlock


async def end_membership(
    session: AsyncSession, gym: Gym, user_id: UUID, reason: DepartureReason
) -> None:
    """Detach a member from `gym`. Their logs, XP, streaks and children stay theirs."""
    user = await lock_user(session, user_id)
    if user.gym_id != gym.id:
        return
    await preserve_leaderboard_unlock(session, gym.id)
    await release_future_spots(session, user.id)
    await remove_user_from_conversations(session, gym.id, user.id)
    await remove_from_cohorts(session, user.id)
    await delete_student_focus(session, user.id)
    await delete_grant(session, gym.owner_coach_id, user.id)
    await delete_notifications(session, [user.id])
    clear_membership(user, gym, reason)


async def end_all_memberships(session: AsyncSession, gym: Gym) -> None:
    """Detach everyone but the coach. Deleting `gym` then removes their spots, chats and cohorts."""
    members = await session.scalars(
        select(User)
        .where(User.gym_id == gym.id, User.id != gym.owner_coach_id)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    member_ids = []
    for member in members:
        clear_membership(member, gym, DepartureReason.GYM_CLOSED)
        member_ids.append(member.id)
    await delete_notifications(session, member_ids)
    notify_users(session, member_ids, MembershipEndedContent(gym_name=gym.name))


async def leave_gym(session: AsyncSession, user_id: UUID, gym_id: UUID) -> None:
    """Do nothing unless the user is in `gym_id`, so that a late retry cannot leave the next gym."""
    gym = await session.get(Gym, gym_id)
    if gym is None:
        return
    if gym.owner_coach_id == user_id:
        raise ForbiddenError("A coach cannot leave their own gym")
    await end_membership(session, gym, user_id, DepartureReason.LEFT)


async def remove_member(session: AsyncSession, coach: Member, user_id: UUID) -> None:
    if user_id == coach.id:
        raise ForbiddenError("A coach cannot be removed from their own gym")
    await lock_user(session, user_id)
    user = await load_gym_user(session, coach, user_id)
    gym = await session.get_one(Gym, coach.gym_id)
    await end_membership(session, gym, user.id, DepartureReason.REMOVED)
    notify_users(session, [user.id], MembershipEndedContent(gym_name=gym.name))
