"""XP and streak rules. src/lib/trainingRules.ts previews them; one case table tests both."""

from collections import Counter
from collections.abc import Collection, Iterable
from datetime import date, timedelta

from underhook.core.clock import get_utc_now, get_week_start
from underhook.core.enums import System

BASE_LOG_XP = 10
XP_PER_ROLL = 2
MAX_ROLL_XP = 20
SKILL_POINTS_PER_TAG = 3
SKILL_POINTS_PER_GAME = 5
MAX_UTC_OFFSET = timedelta(hours=14)

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def calculate_log_xp(roll_count: int) -> int:
    return BASE_LOG_XP + min(XP_PER_ROLL * roll_count, MAX_ROLL_XP)


def calculate_skill_points(
    tagged_systems: Iterable[System], game_systems: Iterable[System] = ()
) -> Counter[System]:
    points: Counter[System] = Counter()
    for system in tagged_systems:
        points[system] += SKILL_POINTS_PER_TAG
    for system in game_systems:
        points[system] += SKILL_POINTS_PER_GAME
    return points


def get_latest_log_date() -> date:
    """Return the latest date that is today in some time zone."""
    return (get_utc_now() + MAX_UTC_OFFSET).date()


def count_consecutive_periods(periods: set[date], current_period: date, step: timedelta) -> int:
    """Count back from the latest period. The unfinished `current_period` cannot break the run."""
    latest_period = max(periods, default=None)
    if latest_period is None or latest_period < current_period - step:
        return 0
    count = 1
    while latest_period - count * step in periods:
        count += 1
    return count


def calculate_streak_days(log_dates: Iterable[date], today: date) -> int:
    return count_consecutive_periods(set(log_dates), today, ONE_DAY)


def is_streak_current(last_training_date: date | None, today: date) -> bool:
    return last_training_date is not None and calculate_streak_days([last_training_date], today) > 0


def calculate_streak_weeks(log_dates: Iterable[date], today: date) -> int:
    week_starts = {get_week_start(log_date) for log_date in log_dates}
    return count_consecutive_periods(week_starts, get_week_start(today), ONE_WEEK)


def calculate_best_streak_days(log_dates: Collection[date]) -> int:
    streak_by_date: dict[date, int] = {}
    for log_date in sorted(log_dates):
        streak_by_date[log_date] = streak_by_date.get(log_date - ONE_DAY, 0) + 1
    return max(streak_by_date.values(), default=0)
