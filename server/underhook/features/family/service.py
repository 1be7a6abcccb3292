"""Children together with their reservations and attendance."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.accounts.service import lock_user
from underhook.features.children import service as children_service
from underhook.features.children.access import find_own_child, select_gym_children
from underhook.features.children.models import Child
from underhook.features.children.schemas import ChildResponse
from underhook.features.family.schemas import (
    FamilyChildResponse,
    GymChildResponse,
    NextClassResponse,
)
from underhook.features.schedule.models import (
    Attendance,
    AttendanceStatus,
    ClassSession,
    Reservation,
    ReservationStatus,
)
from underhook.features.schedule.reservations import release_future_spots
from underhook.features.schedule.schemas import ClassSummaryResponse
from underhook.features.schedule.timetable import CLASS_ORDER, build_upcoming_filter

RECENT_ATTENDANCE_PERIOD = timedelta(days=30)


def build_class_id_array(gym_id: UUID, condition: ColumnElement[bool]) -> ColumnElement[list[UUID]]:
    """Unlike a join, an array makes PostgreSQL skip the attendee's other years of classes."""
    class_ids = select(ClassSession.id).where(ClassSession.gym_id == gym_id, condition)
    return func.array(class_ids.correlate(None).scalar_subquery())


async def count_recent_attendance(
    session: AsyncSession, member: Member, children: list[Child]
) -> dict[UUID, int]:
    today = get_local_date(member.time_zone)
    start_date = today - RECENT_ATTENDANCE_PERIOD
    is_recent = (ClassSession.date > start_date) & (ClassSession.date <= today)
    rows = await session.execute(
        select(Attendance.child_id, func.count())
        .where(
            Attendance.child_id.in_([child.id for child in children]),
            Attendance.status == AttendanceStatus.PRESENT,
            Attendance.class_id == any_(build_class_id_array(member.gym_id, is_recent)),
        )
        .group_by(Attendance.child_id)
    )
    return {child_id: class_count for child_id, class_count in rows if child_id}


async def fetch_next_classes(
    session: AsyncSession, parent: Member
) -> dict[UUID, NextClassResponse]:
    is_upcoming = build_upcoming_filter(parent.time_zone)
    rows = await session.execute(
        select(Reservation.child_id, Reservation.status, ClassSession)
        .join(ClassSession, ClassSession.id == Reservation.class_id)
        .where(
            Reservation.user_id == parent.id,
            Reservation.status != ReservationStatus.CANCELLED,
            Reservation.class_id == any_(build_class_id_array(parent.gym_id, is_upcoming)),
        )
        .order_by(*CLASS_ORDER)
    )
    next_class_by_child_id = {}
    for child_id, status, class_session in rows:
        if child_id and child_id not in next_class_by_child_id:
            next_class_by_child_id[child_id] = NextClassResponse(
                class_session=ClassSummaryResponse.model_validate(class_session), status=status
            )
    return next_class_by_child_id


async def list_own_children(session: AsyncSession, caller: Caller) -> list[FamilyChildResponse]:
    children = await children_service.list_children(session, caller.id)
    count_by_child_id, next_class_by_child_id = {}, {}
    if isinstance(caller, Member):
        count_by_child_id = await count_recent_attendance(session, caller, children)
        next_class_by_child_id = await fetch_next_classes(session, caller)
    return [
        FamilyChildResponse(
            **dict(child),
            recent_attendance_count=count_by_child_id.get(child.id, 0),
            next_class=next_class_by_child_id.get(child.id),
        )
        for child in await children_service.build_responses_for_parent(session, caller.id, children)
    ]


async def list_gym_children(
    session: AsyncSession, coach: Member, search: str, page: PageRequest
) -> Page[GymChildResponse]:
    search_filter = build_search_filter(Child.search_text, search)
    statement = select_gym_children(coach.gym_id).where(search_filter)
    children, next_cursor = await fetch_page(
        session, statement, page, [Child.search_text, Child.id]
    )
    count_by_child_id = await count_recent_attendance(session, coach, children)
    items = [
        GymChildResponse(
            **dict(ChildResponse.model_validate(child)),
            recent_attendance_count=count_by_child_id.get(child.id, 0),
            parent=PersonResponse.model_validate(child.parent),
        )
        for child in children
    ]
    return Page(items=items, next_cursor=next_cursor)


async def delete_child(session: AsyncSession, caller: Caller, child_id: UUID) -> None:
    """Give the child's spots to the waitlists, then delete the child with all of its records."""
    await lock_user(session, caller.id)
    if child := await find_own_child(session, caller, child_id):
        await release_future_spots(session, caller.id, child.id)
        await children_service.delete_child(session, child)
