from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.features.accounts.access import CurrentCoach
from underhook.features.leaderboard import service
from underhook.features.leaderboard.schemas import LeaderboardPeriod, LeaderboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/leaderboard")
async def get_leaderboard(
    session: Transaction, coach: CurrentCoach, period: LeaderboardPeriod = LeaderboardPeriod.WEEK
) -> LeaderboardResponse:
    return await service.get_leaderboard(session, coach, period)
