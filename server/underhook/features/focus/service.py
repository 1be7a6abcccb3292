from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_week_start
from underhook.core.enums import System
from underhook.core.text import normalize_search_text
from underhook.features.accounts.access import load_gym_users
from underhook.features.accounts.authentication import Member
from underhook.features.focus.models import FocusAssignment
from underhook.features.focus.schemas import AssignFocusRequest, FocusResponse
from underhook.features.notifications.contents import FocusAssignedContent
from underhook.features.notifications.service import notify_users

HISTORY_LENGTH = 12


def find_named_system(area: str) -> System | None:
    value = normalize_search_text(area).replace(" ", "_")
    return next((system for system in System if system == value), None)


async def assign_focus(session: AsyncSession, coach: Member, request: AssignFocusRequest) -> None:
    """Set each student's focus for the week, and notify those whose focus changed."""
    students = await load_gym_users(session, coach, request.student_ids)
    system = find_named_system(request.area)
    content = FocusAssignedContent(
        area=system or request.area, system=system, week_start=request.week_start
    )
    values = {"coach_id": coach.id, "area": content.area, "system": system}
    # Sorted, so that concurrent assignments lock their rows in one order.
    rows = [
        {"student_id": student_id, "week_start": request.week_start, **values}
        for student_id in sorted(student.id for student in students)
    ]
    changed_ids = await session.scalars(
        insert(FocusAssignment)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[FocusAssignment.student_id, FocusAssignment.week_start],
            set_=values,
            where=FocusAssignment.area != content.area,
        )
        .returning(FocusAssignment.student_id)
    )
    notify_users(session, changed_ids, content, actor_id=coach.id)


async def get_focus_by_student(
    session: AsyncSession, student_ids: Collection[UUID], day: date
) -> dict[UUID, FocusResponse]:
    assignments = await session.scalars(
        select(FocusAssignment).where(
            FocusAssignment.student_id.in_(student_ids),
            FocusAssignment.week_start == get_week_start(day),
        )
    )
    return {focus.student_id: FocusResponse.model_validate(focus) for focus in assignments}


async def find_focus(session: AsyncSession, student_id: UUID, day: date) -> FocusResponse | None:
    return (await get_focus_by_student(session, [student_id], day)).get(student_id)


async def list_focus_history(session: AsyncSession, student_id: UUID) -> list[FocusResponse]:
    assignments = await session.scalars(
        select(FocusAssignment)
        .where(FocusAssignment.student_id == student_id)
        .order_by(FocusAssignment.week_start.desc())
        .limit(HISTORY_LENGTH)
    )
    return [FocusResponse.model_validate(focus) for focus in assignments]


async def delete_student_focus(session: AsyncSession, student_id: UUID) -> None:
    await session.execute(delete(FocusAssignment).where(FocusAssignment.student_id == student_id))
