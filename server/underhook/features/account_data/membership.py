from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ForbiddenError
from underhook.features.accounts.access import load_gym_user
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Gym
from underhook.features.accounts.service import clear_membership, lock_user
from underhook.features.chat.participants import remove_user_from_conversations
from underhook.features.cohorts.service import remove_from_cohorts
from underhook.features.focus.service import delete_student_focus
from underhook.features.notifications.contents import MembershipEndedContent
from underhook.features.notifications.service import notify_users
from underhook.features.schedule.reservations import release_future_spots
from underhook.features.subscriptions.service import delete_grant
from underhook.features.xp_ledger.gym_xp import preserve_leaderboard_unlock


async def end_membership(session: AsyncSession, gym: Gym, user_id: UUID) -> None:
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
    clear_membership(user)


async def remove_member(session: AsyncSession, coach: Member, user_id: UUID) -> None:
    if user_id == coach.id:
        raise ForbiddenError("A coach cannot be removed from their own gym")
    user = await load_gym_user(session, coach, user_id)
    gym = await session.get_one(Gym, coach.gym_id)
    await end_membership(session, gym, user.id)
    notify_users(session, [user.id], MembershipEndedContent(gym_name=gym.name))
