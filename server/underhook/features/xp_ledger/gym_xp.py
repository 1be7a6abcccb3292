from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.accounts.models import User
from underhook.features.xp_ledger.models import LeaderboardUnlock

LEADERBOARD_UNLOCK_XP = 5000


async def sum_gym_xp(session: AsyncSession, gym_id: UUID) -> int:
    return await session.scalar(select(func.sum(User.xp)).where(User.gym_id == gym_id)) or 0


async def preserve_leaderboard_unlock(session: AsyncSession, gym_id: UUID) -> None:
    """Call before the gym's XP decreases, so that an unlocked leaderboard stays unlocked."""
    if await session.get(LeaderboardUnlock, gym_id):
        return
    if await sum_gym_xp(session, gym_id) >= LEADERBOARD_UNLOCK_XP:
        await session.execute(
            insert(LeaderboardUnlock).values(gym_id=gym_id).on_conflict_do_nothing()
        )
