from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.access import load_gym_users
from underhook.features.accounts.authentication import Member
from underhook.features.children.access import load_own_child, select_gym_children
from underhook.features.children.models import Child
from underhook.features.schedule.models import Attendee, ClassSeries, ClassSession

RowT = TypeVar("RowT", ClassSession, ClassSeries)


async def find_gym_class(
    session: AsyncSession, gym_id: UUID | None, class_id: UUID | None
) -> ClassSession | None:
    """Return None unless `class_id` is a class of `gym_id`. It stays until the transaction ends."""
    if class_id is None:
        return None
    statement = (
        select(ClassSession)
        .where(ClassSession.id == class_id, ClassSession.gym_id == gym_id)
        .with_for_update(read=True, key_share=True)
    )
    return (await session.scalars(statement)).one_or_none()


async def load_class(session: AsyncSession, member: Member, class_id: UUID) -> ClassSession:
    class_session = await session.get(ClassSession, class_id)
    if class_session is None or class_session.gym_id != member.gym_id:
        raise NotFoundError("Class", class_id)
    return class_session


async def _lock_rows(
    session: AsyncSession,
    member: Member,
    model: type[RowT],
    row_ids: Collection[UUID],
    resource_name: str,
) -> list[RowT]:
    rows = list(
        await session.scalars(
            select(model)
            .where(model.id.in_(row_ids), model.gym_id == member.gym_id)
            .order_by(model.id)
            .with_for_update(key_share=True)
        )
    )
    missing_ids = set(row_ids) - {row.id for row in rows}
    if missing_ids:
        raise NotFoundError(resource_name, min(missing_ids))
    return rows


async def lock_classes(
    session: AsyncSession, member: Member, class_ids: Collection[UUID]
) -> list[ClassSession]:
    """Load `class_ids`, or raise 404 if any of them is outside the member's gym."""
    return await _lock_rows(session, member, ClassSession, class_ids, "Class")


async def lock_class(session: AsyncSession, member: Member, class_id: UUID) -> ClassSession:
    """Load a class of the member's gym. Every write to it or to its attendees takes this lock."""
    [class_session] = await lock_classes(session, member, [class_id])
    return class_session


async def lock_series(
    session: AsyncSession, member: Member, series_ids: Collection[UUID]
) -> list[ClassSeries]:
    """Load `series_ids`, or raise 404 if any of them is outside the member's gym."""
    return await _lock_rows(session, member, ClassSeries, series_ids, "Class series")


async def load_series(session: AsyncSession, member: Member, series_id: UUID) -> ClassSeries:
    series = await session.get(ClassSeries, series_id)
    if series is None or series.gym_id != member.gym_id:
        raise NotFoundError("Class series", series_id)
    return series


async def load_own_attendee(
    session: AsyncSession, member: Member, child_id: UUID | None
) -> Attendee:
    if child_id:
        await load_own_child(session, member, child_id)
    return Attendee(member.id, child_id)


async def load_gym_attendees(
    session: AsyncSession, coach: Member, attendee_ids: Collection[UUID]
) -> list[Attendee]:
    """Resolve user ids and child ids, or raise 404 if any of them is outside the coach's gym."""
    children = list(
        await session.scalars(select_gym_children(coach.gym_id).where(Child.id.in_(attendee_ids)))
    )
    user_ids = set(attendee_ids) - {child.id for child in children}
    users = await load_gym_users(session, coach, user_ids)
    return [
        *(Attendee(user.id) for user in users),
        *(Attendee(child.parent_id, child.id) for child in children),
    ]


async def load_readable_attendee(
    session: AsyncSession, member: Member, attendee_id: UUID
) -> Attendee:
    """Resolve the member, one of their children or, for the coach, anyone in the gym."""
    if attendee_id == member.id:
        return Attendee(member.id)
    if member.is_coach:
        [attendee] = await load_gym_attendees(session, member, [attendee_id])
        return attendee
    return await load_own_attendee(session, member, attendee_id)
