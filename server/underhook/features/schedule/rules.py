"""Date rules of classes and series. Dates and times are wall-clock values at the gym."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from underhook.core.clock import get_local_date, get_utc_now
from underhook.features.schedule.models import ClassSeries, ClassSession

SERIES_WEEK_COUNT = 8
RUN_OUT_WARNING_PERIOD = timedelta(days=14)
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def convert_to_instant(day: date, start_time: time, time_zone: str) -> datetime:
    return datetime.combine(day, start_time, ZoneInfo(time_zone)).astimezone(UTC)


def has_begun(class_session: ClassSession, time_zone: str) -> bool:
    starts_at = convert_to_instant(class_session.date, class_session.start_time, time_zone)
    return starts_at <= get_utc_now()


def list_series_dates(
    weekday: int, start_time: time, time_zone: str, earliest_date: date = date.min
) -> list[date]:
    """List the first SERIES_WEEK_COUNT dates from `earliest_date` whose class has not begun."""
    search_start = max(earliest_date, get_local_date(time_zone))
    first_date = search_start + timedelta(days=(weekday - search_start.weekday()) % 7)
    if convert_to_instant(first_date, start_time, time_zone) <= get_utc_now():
        first_date += ONE_WEEK
    return [first_date + index * ONE_WEEK for index in range(SERIES_WEEK_COUNT)]


def is_running_out(series: ClassSeries, today: date) -> bool:
    return not series.is_ended and series.last_date <= today + RUN_OUT_WARNING_PERIOD


def overlaps_class(other: ClassSession, day: date, start_time: time, duration_min: int) -> bool:
    offset = datetime.combine(other.date, other.start_time) - datetime.combine(day, start_time)
    return -timedelta(minutes=other.duration_min) < offset < timedelta(minutes=duration_min)
