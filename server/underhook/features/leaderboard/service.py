from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date, get_week_start
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.leaderboard.schemas import (
    LeaderboardEntryResponse,
    LeaderboardPeriod,
    LeaderboardResponse,
)
from underhook.features.xp_ledger.gym_xp import LEADERBOARD_UNLOCK_XP, sum_gym_xp
from underhook.features.xp_ledger.models import LeaderboardUnlock, XpEntry

MAX_ENTRY_COUNT = 50


def build_period_xp_query(coach: Member, period: LeaderboardPeriod) -> Select[UUID, int]:
    if period == LeaderboardPeriod.ALL_TIME:
        return select(User.id, User.xp).where(User.gym_id == coach.gym_id, User.xp > 0)
    today = get_local_date(coach.time_zone)
    start_date = get_week_start(today) if period == LeaderboardPeriod.WEEK else today.replace(day=1)
    return (
        select(User.id, func.sum(XpEntry.xp).label("xp"))
        .join_from(User, XpEntry)
        .where(User.gym_id == coach.gym_id, XpEntry.earned_on >= start_date)
        .group_by(User.id)
    )


async def list_entries(
    session: AsyncSession, coach: Member, period: LeaderboardPeriod
) -> list[LeaderboardEntryResponse]:
    period_xp = build_period_xp_query(coach, period)
    leaders = (
        period_xp.order_by(period_xp.selected_columns.xp.desc(), User.id)
        .limit(MAX_ENTRY_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(User, leaders.c.xp, func.rank().over(order_by=leaders.c.xp.desc()))
        .join(leaders, leaders.c.id == User.id)
        .order_by(leaders.c.xp.desc(), User.search_text)
    )
    return [
        LeaderboardEntryResponse(
            **PersonResponse.model_validate(user).model_dump(), xp=xp, rank=rank
        )
        for user, xp, rank in rows
    ]


async def get_leaderboard(
    session: AsyncSession, coach: Member, period: LeaderboardPeriod
) -> LeaderboardResponse:
    gym_xp = await sum_gym_xp(session, coach.gym_id)
    unlock = await session.get(LeaderboardUnlock, coach.gym_id)
    is_unlocked = unlock is not None or gym_xp >= LEADERBOARD_UNLOCK_XP
    return LeaderboardResponse(
        is_unlocked=is_unlocked,
        gym_xp=gym_xp,
        unlock_xp=LEADERBOARD_UNLOCK_XP,
        items=await list_entries(session, coach, period) if is_unlocked else [],
    )
