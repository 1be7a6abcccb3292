"""XP and streak rules. src/lib/trainingRules.ts previews them; one case table tests both."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta

from underhook.core.clock import get_utc_now
from underhook.core.enums import System

BASE_LOG_XP = 10
XP_PER_ROLL = 2
MAX_ROLL_XP = 20
SKILL_POINTS_PER_TAG = 3
SKILL_POINTS_PER_GAME = 5
MAX_UTC_OFFSET = timedelta(hours=14)

ONE_DAY = timedelta(days=1)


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


def is_streak_current(last_training_date: date | None, today: date) -> bool:
    return last_training_date is not None and last_training_date >= today - ONE_DAY


def calculate_streak_days(log_dates: Iterable[date], today: date) -> int:
    distinct_dates = set(log_dates)
    last_date = max(distinct_dates, default=date.min)
    if not is_streak_current(last_date, today):
        return 0
    day_count = 1
    while last_date - day_count * ONE_DAY in distinct_dates:
        day_count += 1
    return day_count
