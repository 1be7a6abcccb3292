from enum import StrEnum, auto

from pydantic import Field

from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import PersonResponse


class LeaderboardPeriod(StrEnum):
    WEEK = auto()
    MONTH = auto()
    ALL_TIME = auto()


class LeaderboardEntryResponse(PersonResponse):
    rank: int = Field(description="Members with equal XP share a rank")
    xp: int


class LeaderboardResponse(ApiModel):
    is_unlocked: bool
    gym_xp: int
    unlock_xp: int
    items: list[LeaderboardEntryResponse] = Field(description="Empty while locked")
