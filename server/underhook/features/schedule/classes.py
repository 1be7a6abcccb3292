"""Edits to one class. A `class_session` argument must be locked by the caller."""

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.authentication import Member
from underhook.features.notifications.contents import (
    ClassCancelledContent,
    ClassChangedContent,
    NotifiedClass,
)
from underhook.features.notifications.service import notify_users
from underhook.features.schedule.models import ClassSession
from underhook.features.schedule.reservations import (
    count_booked,
    list_active_reservations,
    promote_waitlist,
)
from underhook.features.schedule.rules import has_begun
from underhook.features.schedule.schemas import UpdateClassRequest


async def update_class(
    session: AsyncSession, coach: Member, class_session: ClassSession, changes: UpdateClassRequest
) -> None:
    """Apply `changes`. Unless the class is past, members are told of any change but capacity."""
    reservations = await list_active_reservations(session, class_session.id)
    booked_count = count_booked(reservations)
    if changes.capacity and changes.capacity < booked_count:
        message = f"capacity {changes.capacity} is below the booked count {booked_count}"
        raise ApiError(409, ErrorCode.CAPACITY_BELOW_BOOKED, message, {"capacity": message})

    previous, previous_type = NotifiedClass.model_validate(class_session), class_session.type
    was_upcoming = not has_begun(class_session, coach.time_zone)
    apply_changes(class_session, changes)
    current = NotifiedClass.model_validate(class_session)
    is_upcoming = not has_begun(class_session, coach.time_zone)

    is_changed = current != previous or class_session.type != previous_type
    if is_changed and (was_upcoming or is_upcoming):
        content = ClassChangedContent(
            class_session=current, previous_start_time=previous.start_time
        )
        notify_users(session, [item.user_id for item in reservations], content, actor_id=coach.id)
    if is_upcoming:
        await promote_waitlist(session, class_session)


def apply_changes(class_session: ClassSession, changes: UpdateClassRequest) -> None:
    class_session.name = changes.name or class_session.name
    class_session.type = changes.type or class_session.type
    class_session.start_time = changes.start_time or class_session.start_time
    class_session.duration_min = changes.duration_min or class_session.duration_min
    class_session.capacity = changes.capacity or class_session.capacity


async def delete_class(session: AsyncSession, coach: Member, class_session: ClassSession) -> None:
    if not has_begun(class_session, coach.time_zone):
        reservations = await list_active_reservations(session, class_session.id)
        content = ClassCancelledContent(class_session=NotifiedClass.model_validate(class_session))
        notify_users(session, [item.user_id for item in reservations], content, actor_id=coach.id)
    await session.delete(class_session)
