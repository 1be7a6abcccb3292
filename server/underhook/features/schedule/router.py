from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import CalendarDate, ItemList
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.schedule import access, attendance, classes, reservations, series, timetable
from underhook.features.schedule.models import ClassSeries
from underhook.features.schedule.schemas import (
    AttendanceResponse,
    ClassesPreviewResponse,
    ClassResponse,
    ClassRosterResponse,
    CreateClassesRequest,
    EndSeriesRequest,
    ExtendSeriesRequest,
    MarkAttendanceRequest,
    ReservationRequest,
    SeriesEndPreviewResponse,
    SeriesPickRequest,
    SeriesResponse,
    UpdateClassRequest,
    WeeklyTimeSlots,
)

router = APIRouter(tags=["schedule"])


@router.get("/classes")
async def list_classes(
    session: Transaction,
    member: CurrentMember,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> ItemList[ClassResponse]:
    return ItemList(items=await timetable.list_classes(session, member, start_date, end_date))


@router.post("/classes", status_code=201)
async def create_classes(
    session: Transaction, coach: CurrentCoach, body: CreateClassesRequest
) -> ItemList[ClassResponse]:
    await series.create_series(session, coach, body)
    is_created = ClassSeries.request_id == body.request_id
    return ItemList(items=await timetable.fetch_classes(session, coach, is_created))


@router.get("/classes/preview")
async def preview_classes(
    session: Transaction, coach: CurrentCoach, slots: Annotated[WeeklyTimeSlots, Query()]
) -> ClassesPreviewResponse:
    return await series.preview_series(session, coach, slots)


@router.get("/classes/booked")
async def list_booked_classes(
    session: Transaction, member: CurrentMember
) -> ItemList[ClassResponse]:
    """The classes from today on in which the caller or one of their children has a spot."""
    return ItemList(items=await timetable.list_booked_classes(session, member))


@router.get("/classes/{id}")
async def get_class(session: Transaction, member: CurrentMember, id: UUID) -> ClassResponse:
    return await timetable.get_class(session, member, id)


@router.patch("/classes/{id}")
async def update_class(
    session: Transaction, coach: CurrentCoach, id: UUID, body: UpdateClassRequest
) -> ClassResponse:
    await classes.update_class(session, coach, await access.lock_class(session, coach, id), body)
    return await timetable.get_class(session, coach, id)


@router.delete("/classes/{id}", status_code=204)
async def delete_class(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await classes.delete_class(session, coach, await access.lock_class(session, coach, id))


@router.post("/classes/{id}/reservations", status_code=201)
async def reserve_spot(
    session: Transaction, member: CurrentMember, id: UUID, body: ReservationRequest | None = None
) -> ClassResponse:
    class_session = await access.lock_class(session, member, id)
    attendee = await access.load_own_attendee(session, member, body.child_id if body else None)
    await reservations.reserve_spot(
        session, class_session, attendee, member.time_zone, allow_waitlist=False
    )
    return await timetable.get_class(session, member, id)


@router.post("/classes/{id}/waitlist", status_code=201)
async def join_waitlist(
    session: Transaction, member: CurrentMember, id: UUID, body: ReservationRequest | None = None
) -> ClassResponse:
    """Join the waitlist, or book at once if a spot is free."""
    class_session = await access.lock_class(session, member, id)
    attendee = await access.load_own_attendee(session, member, body.child_id if body else None)
    await reservations.reserve_spot(
        session, class_session, attendee, member.time_zone, allow_waitlist=True
    )
    return await timetable.get_class(session, member, id)


@router.delete("/classes/{id}/reservations")
async def cancel_reservation(
    session: Transaction,
    member: CurrentMember,
    id: UUID,
    child_id: Annotated[UUID | None, Query(alias="childId")] = None,
) -> ClassResponse:
    """Cancel a booking or leave the waitlist."""
    class_session = await access.lock_class(session, member, id)
    attendee = await access.load_own_attendee(session, member, child_id)
    await reservations.cancel_reservation(session, class_session, attendee, member.time_zone)
    return await timetable.get_class(session, member, id)


@router.delete("/classes/{id}/reservations/{reservationId}", status_code=204)
async def remove_reservation(
    session: Transaction,
    coach: CurrentCoach,
    id: UUID,
    reservation_id: Annotated[UUID, Path(alias="reservationId")],
) -> None:
    class_session = await access.lock_class(session, coach, id)
    await reservations.remove_reservation(session, coach, class_session, reservation_id)


@router.get("/class-rosters")
async def list_class_rosters(
    session: Transaction, coach: CurrentCoach, date: Annotated[CalendarDate, Query()]
) -> ItemList[ClassRosterResponse]:
    return ItemList(items=await attendance.list_rosters(session, coach, date))


@router.put("/classes/{id}/attendance", status_code=204)
async def mark_attendance(
    session: Transaction, coach: CurrentCoach, id: UUID, body: MarkAttendanceRequest
) -> None:
    class_session = await access.lock_class(session, coach, id)
    await attendance.mark_attendance(session, coach, class_session, body)


@router.get("/attendees/{id}/attendance")
async def list_attendance(
    session: Transaction, member: CurrentMember, id: UUID, page: PageQuery
) -> Page[AttendanceResponse]:
    """`id` is a user id or a child id."""
    attendee = await access.load_readable_attendee(session, member, id)
    return await attendance.list_attendance(session, member.gym_id, attendee, page)


@router.get("/class-series")
async def list_class_series(
    session: Transaction, member: CurrentMember
) -> ItemList[SeriesResponse]:
    return ItemList(items=await series.list_series(session, member))


@router.post("/class-series/extend", status_code=204)
async def extend_class_series(
    session: Transaction, coach: CurrentCoach, body: ExtendSeriesRequest
) -> None:
    await series.extend_series(session, coach, body.series)


@router.get("/class-series/{id}/end")
async def preview_class_series_end(
    session: Transaction, coach: CurrentCoach, id: UUID, query: Annotated[EndSeriesRequest, Query()]
) -> SeriesEndPreviewResponse:
    class_series = await access.load_series(session, coach, id)
    return await series.preview_series_end(session, coach, class_series, query.from_date)


@router.post("/class-series/{id}/end", status_code=204)
async def end_class_series(
    session: Transaction, coach: CurrentCoach, id: UUID, body: EndSeriesRequest
) -> None:
    await series.end_series(session, coach, id, body.from_date)


@router.put("/class-series/{id}/pick", status_code=204)
async def set_class_pick(
    session: Transaction, member: CurrentMember, id: UUID, body: SeriesPickRequest
) -> None:
    class_series = await access.load_series(session, member, id)
    await series.set_pick(session, member.id, class_series, body.is_picked)
