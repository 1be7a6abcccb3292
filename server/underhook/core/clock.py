from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())
