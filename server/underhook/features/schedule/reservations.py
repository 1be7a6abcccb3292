"""Bookings and the waitlist. A `class_session` argument must be locked by the caller."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Gym
from underhook.features.children.models import Child
from underhook.features.notifications.contents import (
    BookingRemovedContent,
    NotifiedChild,
    NotifiedClass,
    WaitlistPromotedContent,
)
from underhook.features.notifications.service import notify_users
from underhook.features.schedule.models import (
    Attendance,
    AttendanceStatus,
    Attendee,
    ClassSession,
    Reservation,
    ReservationStatus,
)
from underhook.features.schedule.rules import ONE_DAY, has_begun


async def list_active_reservations(session: AsyncSession, *class_ids: UUID) -> list[Reservation]:
    """List the booked and waitlisted reservations of `class_ids`, oldest first."""
    return list(
        await session.scalars(
            select(Reservation)
            .where(
                Reservation.class_id.in_(class_ids),
                Reservation.status != ReservationStatus.CANCELLED,
            )
            .order_by(Reservation.sequence_number)
        )
    )


def count_booked(reservations: list[Reservation]) -> int:
    return sum(reservation.status == ReservationStatus.BOOKED for reservation in reservations)


def find_reservation(reservations: list[Reservation], attendee: Attendee) -> Reservation | None:
    return next((item for item in reservations if item.attendee == attendee), None)


def require_not_begun(class_session: ClassSession, time_zone: str) -> None:
    if has_begun(class_session, time_zone):
        raise ApiError(409, ErrorCode.CLASS_STARTED, f"Class {class_session.id} has begun")


async def reserve_spot(
    session: AsyncSession,
    class_session: ClassSession,
    attendee: Attendee,
    time_zone: str,
    *,
    allow_waitlist: bool,
) -> None:
    """Book a free spot. In a full class, join the waitlist if `allow_waitlist`, or raise 409."""
    reservations = await list_active_reservations(session, class_session.id)
    existing = find_reservation(reservations, attendee)
    if existing and existing.status == ReservationStatus.BOOKED:
        return
    require_not_begun(class_session, time_zone)
    is_full = count_booked(reservations) >= class_session.capacity
    if is_full and not allow_waitlist:
        raise ApiError(409, ErrorCode.CLASS_FULL, "Class is full")
    if existing is None:
        session.add(
            Reservation(
                class_id=class_session.id,
                user_id=attendee.user_id,
                child_id=attendee.child_id,
                status=ReservationStatus.WAITLISTED if is_full else ReservationStatus.BOOKED,
            )
        )


async def mark_cancelled(session: AsyncSession, reservation: Reservation) -> None:
    """Cancel `reservation`. Its attendee is no longer expected, so an absence is removed too."""
    reservation.status = ReservationStatus.CANCELLED
    await session.execute(
        delete(Attendance).filter_by(
            class_id=reservation.class_id,
            user_id=reservation.user_id,
            child_id=reservation.child_id,
            status=AttendanceStatus.ABSENT,
        )
    )


async def cancel_reservation(
    session: AsyncSession, class_session: ClassSession, attendee: Attendee, time_zone: str
) -> None:
    """Cancel the booking or the waitlist entry of `attendee`, if there is one."""
    reservations = await list_active_reservations(session, class_session.id)
    reservation = find_reservation(reservations, attendee)
    if reservation:
        require_not_begun(class_session, time_zone)
        await mark_cancelled(session, reservation)
        await promote_waitlist(session, class_session)


async def remove_reservation(
    session: AsyncSession, coach: Member, class_session: ClassSession, reservation_id: UUID
) -> None:
    """Cancel a reservation for the coach, and notify its member if the class has not begun."""
    reservation = await session.get(Reservation, reservation_id)
    if reservation is None or reservation.class_id != class_session.id:
        raise NotFoundError("Reservation", reservation_id)
    if reservation.status == ReservationStatus.CANCELLED:
        return
    await mark_cancelled(session, reservation)
    if not has_begun(class_session, coach.time_zone):
        content = BookingRemovedContent(
            class_session=NotifiedClass.model_validate(class_session),
            child=await load_notified_child(session, reservation),
        )
        notify_users(session, [reservation.user_id], content, actor_id=coach.id)
        await promote_waitlist(session, class_session)


async def promote_waitlist(session: AsyncSession, class_session: ClassSession) -> None:
    """Give each free spot to the first in line, and notify them."""
    reservations = await list_active_reservations(session, class_session.id)
    free_spot_count = class_session.capacity - count_booked(reservations)
    waitlist = [item for item in reservations if item.status == ReservationStatus.WAITLISTED]
    for reservation in waitlist[:free_spot_count]:
        reservation.status = ReservationStatus.BOOKED
        content = WaitlistPromotedContent(
            class_session=NotifiedClass.model_validate(class_session),
            child=await load_notified_child(session, reservation),
        )
        notify_users(session, [reservation.user_id], content)


async def load_notified_child(
    session: AsyncSession, reservation: Reservation
) -> NotifiedChild | None:
    if reservation.child_id is None:
        return None
    return NotifiedChild.model_validate(await session.get_one(Child, reservation.child_id))


async def release_future_spots(
    session: AsyncSession, user_id: UUID, child_id: UUID | None = None
) -> None:
    """Cancel reservations in classes that have not begun, and promote their waitlists.

    With `child_id`, only that child's are cancelled. Without it, those of the user and of all
    their children are. Call it before a member leaves a gym, or a user or a child is deleted.
    """
    is_released = (Reservation.user_id == user_id) & (
        Reservation.status != ReservationStatus.CANCELLED
    )
    if child_id:
        is_released &= Reservation.child_id == child_id
    result = await session.execute(
        select(ClassSession, Gym.time_zone)
        .join(Gym, Gym.id == ClassSession.gym_id)
        .where(
            ClassSession.id.in_(select(Reservation.class_id).where(is_released)),
            ClassSession.date >= get_utc_now().date() - ONE_DAY,
        )
        .order_by(ClassSession.id)
        .with_for_update(key_share=True, of=ClassSession)
    )
    classes = [item for item, time_zone in result if not has_begun(item, time_zone)]
    class_ids = [class_session.id for class_session in classes]
    statement = select(Reservation).where(is_released, Reservation.class_id.in_(class_ids))
    for reservation in await session.scalars(statement):
        await mark_cancelled(session, reservation)
    for class_session in classes:
        await promote_waitlist(session, class_session)
