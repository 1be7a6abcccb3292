"""The coach's day roster, and attendance records."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from underhook.core.clock import get_local_date
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.children.models import Child
from underhook.features.schedule.access import load_gym_attendees
from underhook.features.schedule.models import (
    Attendance,
    Attendee,
    ClassSession,
    Reservation,
    ReservationStatus,
)
from underhook.features.schedule.reservations import list_active_reservations
from underhook.features.schedule.schemas import (
    AttendanceResponse,
    AttendeeResponse,
    ClassRosterResponse,
    MarkAttendanceRequest,
    RosterEntryResponse,
)
from underhook.features.schedule.timetable import list_classes


def build_attendee_response(user: User, child: Child | None) -> AttendeeResponse:
    if child is None:
        return AttendeeResponse.model_validate(user)
    return AttendeeResponse(
        id=child.id,
        display_name=child.name,
        belt=child.belt,
        stripes=child.stripes,
        parent_name=user.display_name,
    )


def get_name_sort_key(entry: RosterEntryResponse) -> tuple[str, UUID]:
    return normalize_search_text(entry.attendee.display_name), entry.attendee.id


async def list_rosters(
    session: AsyncSession, coach: Member, day: date
) -> list[ClassRosterResponse]:
    """List the classes of `day`, with bookings and walk-ins by name and the waitlist in order."""
    roster_by_class_id = {
        item.id: ClassRosterResponse(class_session=item, booked=[], waitlist=[], walk_ins=[])
        for item in await list_classes(session, coach, day, day)
    }
    reservation_rows = await session.execute(
        select(Reservation, User, Child)
        .join(User, User.id == Reservation.user_id)
        .outerjoin(Child, Child.id == Reservation.child_id)
        .where(
            Reservation.class_id.in_(list(roster_by_class_id)),
            Reservation.status != ReservationStatus.CANCELLED,
        )
        .order_by(Reservation.sequence_number)
    )
    booked_entries = {}
    for reservation, user, child in reservation_rows:
        roster = roster_by_class_id[reservation.class_id]
        entry = RosterEntryResponse(
            attendee=build_attendee_response(user, child), reservation_id=reservation.id
        )
        if reservation.status == ReservationStatus.BOOKED:
            roster.booked.append(entry)
            booked_entries[reservation.class_id, reservation.attendee] = entry
        else:
            roster.waitlist.append(entry)

    attendance_rows = await session.execute(
        select(Attendance, User, Child)
        .join(User, User.id == Attendance.user_id)
        .outerjoin(Child, Child.id == Attendance.child_id)
        .where(Attendance.class_id.in_(list(roster_by_class_id)))
    )
    for attendance, user, child in attendance_rows:
        marked_entry = booked_entries.get((attendance.class_id, attendance.attendee))
        if marked_entry is None:
            marked_entry = RosterEntryResponse(attendee=build_attendee_response(user, child))
            roster_by_class_id[attendance.class_id].walk_ins.append(marked_entry)
        marked_entry.attendance_status = attendance.status

    for roster in roster_by_class_id.values():
        roster.booked.sort(key=get_name_sort_key)
        roster.walk_ins.sort(key=get_name_sort_key)
    return list(roster_by_class_id.values())


async def mark_attendance(
    session: AsyncSession,
    coach: Member,
    class_session: ClassSession,
    request: MarkAttendanceRequest,
) -> None:
    """Set or remove marks in the locked `class_session`, on its day or later."""
    if class_session.date > get_local_date(coach.time_zone):
        message = f"Attendance of class {class_session.id} opens on {class_session.date}"
        raise ApiError(409, ErrorCode.ATTENDANCE_NOT_OPEN, message)

    attendances = await session.scalars(select(Attendance).filter_by(class_id=class_session.id))
    mark_by_attendee = {attendance.attendee: attendance for attendance in attendances}
    reservations = await list_active_reservations(session, class_session.id)
    # Someone on the roster can be marked even after leaving the gym.
    roster_attendees = {*mark_by_attendee, *(item.attendee for item in reservations)}
    attendees = [item for item in roster_attendees if item.id in request.attendee_ids]
    walk_in_ids = set(request.attendee_ids) - {attendee.id for attendee in attendees}
    if walk_in_ids:
        attendees += await load_gym_attendees(session, coach, walk_in_ids)

    for attendee in attendees:
        mark = mark_by_attendee.get(attendee)
        if request.status:
            mark = mark or Attendance(
                class_id=class_session.id, user_id=attendee.user_id, child_id=attendee.child_id
            )
            mark.status = request.status
            session.add(mark)
        elif mark:
            await session.delete(mark)


async def list_attendance(
    session: AsyncSession, gym_id: UUID, attendee: Attendee, page: PageRequest
) -> Page[AttendanceResponse]:
    """List the marks of a member or a child in the classes of `gym_id`, newest first."""
    statement = (
        select(Attendance)
        .join(Attendance.class_session)
        .where(
            Attendance.user_id == attendee.user_id,
            Attendance.child_id == attendee.child_id,
            ClassSession.gym_id == gym_id,
        )
        .options(contains_eager(Attendance.class_session))
    )
    attendances, next_cursor = await fetch_page(
        session,
        statement,
        page,
        [ClassSession.date, ClassSession.start_time, ClassSession.id],
        descending=True,
    )
    items = [AttendanceResponse.model_validate(attendance) for attendance in attendances]
    return Page(items=items, next_cursor=next_cursor)
