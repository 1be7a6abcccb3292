"""Reads of classes as one member sees them. Each takes four statements."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from underhook.core.clock import get_local_date
from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.children.models import Child
from underhook.features.games.schemas import GameSummary
from underhook.features.schedule.class_games import fetch_class_games
from underhook.features.schedule.models import (
    Attendance,
    AttendanceStatus,
    ClassPick,
    ClassSeries,
    ClassSession,
    Reservation,
    ReservationStatus,
)
from underhook.features.schedule.rules import convert_to_instant
from underhook.features.schedule.schemas import (
    ClassResponse,
    ClassSummaryResponse,
    ReservationResponse,
)

MAX_RANGE_DAYS = 93
# iOS keeps 64 pending local notifications, so the app has no use for more classes.
MAX_BOOKED_CLASS_COUNT = 60

CLASS_ORDER = (ClassSession.date, ClassSession.start_time, ClassSession.name, ClassSession.id)


def build_upcoming_filter(time_zone: str) -> ColumnElement[bool]:
    """Match the classes that have not begun in `time_zone`."""
    now = datetime.now(ZoneInfo(time_zone))
    return tuple_(ClassSession.date, ClassSession.start_time) > (now.date(), now.time())


def build_is_picked_column(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(ClassPick.series_id == ClassSeries.id, ClassPick.user_id == user_id)


def build_count_column(status: ReservationStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Reservation.class_id == ClassSession.id, Reservation.status == status)
        .scalar_subquery()
    )


async def list_classes(
    session: AsyncSession, member: Member, start_date: date, end_date: date
) -> list[ClassResponse]:
    if not 0 <= (end_date - start_date).days <= MAX_RANGE_DAYS:
        message = f"endDate must be 0 to {MAX_RANGE_DAYS} days after startDate {start_date}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message, {"endDate": message})
    return await fetch_classes(session, member, ClassSession.date.between(start_date, end_date))


async def get_class(session: AsyncSession, member: Member, class_id: UUID) -> ClassResponse:
    classes = await fetch_classes(session, member, ClassSession.id == class_id)
    if not classes:
        raise NotFoundError("Class", class_id)
    return classes[0]


async def list_booked_classes(session: AsyncSession, member: Member) -> list[ClassResponse]:
    is_booked = exists().where(
        Reservation.class_id == ClassSession.id,
        Reservation.user_id == member.id,
        Reservation.status == ReservationStatus.BOOKED,
    )
    condition = is_booked & (ClassSession.date >= get_local_date(member.time_zone))
    return await fetch_classes(session, member, condition, MAX_BOOKED_CLASS_COUNT)


async def fetch_classes(
    session: AsyncSession, member: Member, condition: ColumnElement[bool], limit: int | None = None
) -> list[ClassResponse]:
    result = await session.execute(
        select(
            ClassSession,
            ClassSeries.start_time,
            build_count_column(ReservationStatus.BOOKED),
            build_count_column(ReservationStatus.WAITLISTED),
            build_is_picked_column(member.id),
        )
        .join(ClassSeries, ClassSeries.id == ClassSession.series_id)
        .where(ClassSession.gym_id == member.gym_id, condition)
        .order_by(*CLASS_ORDER)
        .limit(limit)
    )
    rows = result.all()
    class_ids = [row.ClassSession.id for row in rows]
    reservations_by_class_id = await fetch_own_reservations(session, member.id, class_ids)
    present_ids_by_class_id = await fetch_own_presences(session, member.id, class_ids)
    games_by_class_id = await fetch_class_games(session, class_ids)

    classes = []
    for class_session, series_start_time, booked_count, waitlist_count, is_picked in rows:
        summary = ClassSummaryResponse.model_validate(class_session)
        starts_at = convert_to_instant(summary.date, summary.start_time, member.time_zone)
        ends_at = starts_at + timedelta(minutes=summary.duration_min)
        classes.append(
            ClassResponse(
                **dict(summary),
                starts_at=starts_at,
                ends_at=ends_at,
                end_time=ends_at.astimezone(ZoneInfo(member.time_zone)).time(),
                series_start_time=series_start_time,
                booked_count=booked_count,
                waitlist_count=waitlist_count,
                is_picked=is_picked,
                games=[GameSummary.model_validate(game) for game in games_by_class_id[summary.id]],
                reservations=reservations_by_class_id[summary.id],
                present_attendee_ids=present_ids_by_class_id[summary.id],
            )
        )
    return classes


async def fetch_own_reservations(
    session: AsyncSession, user_id: UUID, class_ids: list[UUID]
) -> defaultdict[UUID, list[ReservationResponse]]:
    waitlist_entry = aliased(Reservation)
    position_column = select(func.count()).where(
        waitlist_entry.class_id == Reservation.class_id,
        waitlist_entry.status == ReservationStatus.WAITLISTED,
        waitlist_entry.sequence_number <= Reservation.sequence_number,
    )
    result = await session.execute(
        select(Reservation, Child.name, position_column.scalar_subquery())
        .outerjoin(Child, Child.id == Reservation.child_id)
        .where(
            Reservation.user_id == user_id,
            Reservation.class_id.in_(class_ids),
            Reservation.status != ReservationStatus.CANCELLED,
        )
        .order_by(Reservation.sequence_number)
    )
    reservations_by_class_id = defaultdict(list)
    for reservation, child_name, position in result:
        is_waitlisted = reservation.status == ReservationStatus.WAITLISTED
        reservations_by_class_id[reservation.class_id].append(
            ReservationResponse(
                child_id=reservation.child_id,
                child_name=child_name,
                status=reservation.status,
                waitlist_position=position if is_waitlisted else None,
            )
        )
    return reservations_by_class_id


async def fetch_own_presences(
    session: AsyncSession, user_id: UUID, class_ids: list[UUID]
) -> defaultdict[UUID, list[UUID]]:
    attendances = await session.scalars(
        select(Attendance).where(
            Attendance.user_id == user_id,
            Attendance.class_id.in_(class_ids),
            Attendance.status == AttendanceStatus.PRESENT,
        )
    )
    present_ids_by_class_id = defaultdict(list)
    for attendance in attendances:
        present_ids_by_class_id[attendance.class_id].append(attendance.attendee.id)
    return present_ids_by_class_id
