from datetime import date

from pydantic import Field

from underhook.core.enums import System
from underhook.core.schemas import ApiModel


class ProgressResponse(ApiModel):
    xp: int
    level: int
    streak_days: int
    log_dates: list[date] = Field(
        description="One date per log, in no order. The app replays them with its pending logs."
    )


class RollCounts(ApiModel):
    win: int = 0
    loss: int = 0
    draw: int = 0
    flow: int = 0


class WeekStatistics(ApiModel):
    week_start: date
    session_count: int
    duration_min: int
    roll_counts: RollCounts


class SkillResponse(ApiModel):
    system: System
    points: int
    level: int
    level_fraction: float


class StatisticsResponse(ApiModel):
    weeks: list[WeekStatistics] = Field(description="The weeks with a log among the last 52")
    skills: list[SkillResponse] = Field(description="The systems with points, highest first")
