"""Weekly series: creating, extending, ending and picking them."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.service import lock_user
from underhook.features.notifications.contents import NotifiedClass, SeriesEndedContent
from underhook.features.notifications.service import notify_users
from underhook.features.schedule import rules
from underhook.features.schedule.access import lock_series
from underhook.features.schedule.models import ClassPick, ClassSeries, ClassSession
from underhook.features.schedule.reservations import list_active_reservations
from underhook.features.schedule.schemas import (
    ClassesPreviewResponse,
    ClassSummaryResponse,
    CreateClassesRequest,
    SeriesEndPreviewResponse,
    SeriesResponse,
    SeriesValues,
    SeriesVersion,
    WeeklyTimeSlots,
)
from underhook.features.schedule.timetable import (
    CLASS_ORDER,
    build_is_picked_column,
    build_upcoming_filter,
)


def build_class(series: ClassSeries, day: date) -> ClassSession:
    return ClassSession(
        id=uuid4(),
        series_id=series.id,
        date=day,
        gym_id=series.gym_id,
        name=series.name,
        type=series.type,
        start_time=series.start_time,
        duration_min=series.duration_min,
        capacity=series.capacity,
    )


async def create_series(
    session: AsyncSession, coach: Member, request: CreateClassesRequest
) -> None:
    """Create one series per weekday, with its classes, unless `request_id` was already used."""
    await lock_user(session, coach.id)
    existing_id = await session.scalar(
        select(ClassSeries.id).filter_by(gym_id=coach.gym_id, request_id=request.request_id)
    )
    if existing_id:
        return
    for weekday in request.weekdays:
        dates = rules.list_series_dates(weekday, request.start_time, coach.time_zone)
        series = ClassSeries(
            **request.model_dump(exclude={"weekdays"}),
            gym_id=coach.gym_id,
            weekday=weekday,
            last_date=dates[-1],
        )
        session.add(series)
        await session.flush()
        session.add_all(build_class(series, day) for day in dates)


async def preview_series(
    session: AsyncSession, coach: Member, slots: WeeklyTimeSlots
) -> ClassesPreviewResponse:
    dates = sorted(
        day
        for weekday in slots.weekdays
        for day in rules.list_series_dates(weekday, slots.start_time, coach.time_zone)
    )
    # A class can run past midnight, so the adjacent days count too.
    nearby_classes = await session.scalars(
        select(ClassSession)
        .where(
            ClassSession.gym_id == coach.gym_id,
            ClassSession.date.between(dates[0] - rules.ONE_DAY, dates[-1] + rules.ONE_DAY),
        )
        .order_by(*CLASS_ORDER)
    )
    overlap_by_series_id: dict[UUID, ClassSummaryResponse] = {}
    for other in nearby_classes:
        if other.series_id not in overlap_by_series_id and any(
            rules.overlaps_class(other, day, slots.start_time, slots.duration_min)
            for day in dates
            if abs(day - other.date) <= rules.ONE_DAY
        ):
            overlap_by_series_id[other.series_id] = ClassSummaryResponse.model_validate(other)
    return ClassesPreviewResponse(
        first_date=dates[0],
        last_date=dates[-1],
        overlapping_classes=list(overlap_by_series_id.values()),
    )


async def list_series(session: AsyncSession, member: Member) -> list[SeriesResponse]:
    """List the series with classes to come. The coach also gets those that ran out unended."""
    today = get_local_date(member.time_zone)
    is_listed = ClassSeries.last_date >= today
    if member.is_coach:
        is_listed |= ~ClassSeries.is_ended
    result = await session.execute(
        select(ClassSeries, build_is_picked_column(member.id))
        .where(ClassSeries.gym_id == member.gym_id, is_listed)
        .order_by(ClassSeries.weekday, ClassSeries.start_time, ClassSeries.name, ClassSeries.id)
    )
    return [
        SeriesResponse(
            **dict(SeriesValues.model_validate(series)),
            is_running_out=rules.is_running_out(series, today),
            is_picked=is_picked,
        )
        for series, is_picked in result
    ]


async def extend_series(
    session: AsyncSession, coach: Member, versions: list[SeriesVersion]
) -> None:
    expected_last_dates = {version.id: version.last_date for version in versions}
    for series in await lock_series(session, coach, list(expected_last_dates)):
        if series.is_ended:
            raise ApiError(409, ErrorCode.SERIES_ENDED, f"Class series {series.id} was ended")
        if series.last_date == expected_last_dates[series.id]:
            dates = rules.list_series_dates(
                series.weekday, series.start_time, coach.time_zone, series.last_date + rules.ONE_DAY
            )
            session.add_all(build_class(series, day) for day in dates)
            series.last_date = dates[-1]


def select_classes_to_end(
    series: ClassSeries, from_date: date, time_zone: str
) -> Select[ClassSession]:
    return select(ClassSession).where(
        ClassSession.series_id == series.id,
        ClassSession.date >= from_date,
        build_upcoming_filter(time_zone),
    )


async def list_notified_user_ids(
    session: AsyncSession, coach: Member, classes: list[ClassSession]
) -> set[UUID]:
    reservations = await list_active_reservations(session, *(item.id for item in classes))
    return {reservation.user_id for reservation in reservations} - {coach.id}


async def preview_series_end(
    session: AsyncSession, coach: Member, series: ClassSeries, from_date: date
) -> SeriesEndPreviewResponse:
    classes = list(await session.scalars(select_classes_to_end(series, from_date, coach.time_zone)))
    user_ids = await list_notified_user_ids(session, coach, classes)
    return SeriesEndPreviewResponse(class_count=len(classes), notified_member_count=len(user_ids))


async def end_series(
    session: AsyncSession, coach: Member, series_id: UUID, from_date: date
) -> None:
    """Delete the classes from `from_date` that have not begun, and notify each member once."""
    [series] = await lock_series(session, coach, [series_id])
    statement = select_classes_to_end(series, from_date, coach.time_zone)
    classes = list(await session.scalars(statement.order_by(ClassSession.id).with_for_update()))
    if classes:
        first_class = min(classes, key=lambda class_session: class_session.date)
        content = SeriesEndedContent(class_session=NotifiedClass.model_validate(first_class))
        user_ids = await list_notified_user_ids(session, coach, classes)
        notify_users(session, user_ids, content, actor_id=coach.id)
    for class_session in classes:
        await session.delete(class_session)

    last_remaining_date = await session.scalar(
        select(func.max(ClassSession.date)).where(ClassSession.series_id == series.id)
    )
    yesterday = get_local_date(coach.time_zone) - rules.ONE_DAY
    series.last_date = last_remaining_date or yesterday
    series.is_ended = True


async def set_pick(
    session: AsyncSession, user_id: UUID, series: ClassSeries, is_picked: bool
) -> None:
    key = {"user_id": user_id, "series_id": series.id}
    if is_picked:
        await session.execute(insert(ClassPick).values(key).on_conflict_do_nothing())
    else:
        await session.execute(delete(ClassPick).filter_by(**key))
