import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.enums import AdultBelt, ChildBelt
from underhook.core.schemas import (
    ApiModel,
    CalendarDate,
    SingleLineText,
    WallClockTime,
    remove_duplicates,
)
from underhook.features.games.schemas import GameSummary
from underhook.features.schedule.models import (
    MAX_CLASS_GAME_COUNT,
    AttendanceStatus,
    ClassType,
    ReservationStatus,
)

ClassName = Annotated[SingleLineText, Field(min_length=1, max_length=60)]
ClassDuration = Annotated[int, Field(ge=5, le=600)]
Capacity = Annotated[int, Field(ge=1, le=200)]
WeekdayList = Annotated[
    list[Annotated[int, Field(ge=0, le=6)]],
    Field(min_length=1, max_length=7, description="0 is Monday"),
    AfterValidator(remove_duplicates),
]


class WeeklyTimeSlots(ApiModel):
    weekdays: WeekdayList
    start_time: WallClockTime
    duration_min: ClassDuration


class CreateClassesRequest(WeeklyTimeSlots):
    request_id: UUID = Field(description="Repeating a requestId creates nothing more")
    name: ClassName
    type: ClassType
    capacity: Capacity


class UpdateClassRequest(ApiModel):
    name: ClassName | None = None
    type: ClassType | None = None
    start_time: WallClockTime | None = None
    duration_min: ClassDuration | None = None
    capacity: Capacity | None = None


class ClassValues(ApiModel):
    id: UUID
    name: str
    type: ClassType
    start_time: WallClockTime
    duration_min: int
    capacity: int


class ClassSummaryResponse(ClassValues):
    series_id: UUID
    date: dt.date


class ClassesPreviewResponse(ApiModel):
    first_date: dt.date
    last_date: dt.date
    overlapping_classes: list[ClassSummaryResponse] = Field(
        description="The first overlapping class of each series"
    )


class ReservationRequest(ApiModel):
    child_id: UUID | None = Field(default=None, description="Omit it to reserve for the caller")


class ReservationResponse(ApiModel):
    child_id: UUID | None
    child_name: str | None
    status: ReservationStatus
    waitlist_position: int | None = Field(description="1 is first in line")


class ClassResponse(ClassSummaryResponse):
    starts_at: dt.datetime
    ends_at: dt.datetime
    end_time: WallClockTime
    series_start_time: WallClockTime = Field(description="Differs from startTime in a moved class")
    booked_count: int
    waitlist_count: int
    is_picked: bool
    games: list[GameSummary]
    reservations: list[ReservationResponse] = Field(
        description="Active reservations of the caller and of the caller's children"
    )
    present_attendee_ids: list[UUID] = Field(
        description="Those of the caller and the caller's children who were marked present"
    )


class AddGameToClassesRequest(ApiModel):
    class_ids: list[UUID] = Field(min_length=1, max_length=500)


class ClassGameOrderRequest(ApiModel):
    game_ids: list[UUID] = Field(max_length=MAX_CLASS_GAME_COUNT)


class SeriesValues(ClassValues):
    weekday: int
    last_date: dt.date
    is_ended: bool


class SeriesResponse(SeriesValues):
    is_running_out: bool
    is_picked: bool


class SeriesVersion(ApiModel):
    id: UUID
    last_date: CalendarDate = Field(
        description="A series with another lastDate is skipped, so a repeated request adds nothing"
    )


class ExtendSeriesRequest(ApiModel):
    series: list[SeriesVersion] = Field(min_length=1, max_length=500)


class EndSeriesRequest(ApiModel):
    from_date: CalendarDate


class SeriesEndPreviewResponse(ApiModel):
    class_count: int
    notified_member_count: int


class SeriesPickRequest(ApiModel):
    is_picked: bool


class AttendeeResponse(ApiModel):
    id: UUID = Field(description="A user id or a child id")
    display_name: str
    belt: AdultBelt | ChildBelt | None
    stripes: int
    parent_name: str | None = Field(default=None, description="Null for a member")


class RosterEntryResponse(ApiModel):
    attendee: AttendeeResponse
    reservation_id: UUID | None = None
    attendance_status: AttendanceStatus | None = None


class ClassRosterResponse(ApiModel):
    class_session: ClassResponse
    booked: list[RosterEntryResponse]
    waitlist: list[RosterEntryResponse]
    walk_ins: list[RosterEntryResponse]


class MarkAttendanceRequest(ApiModel):
    attendee_ids: list[UUID] = Field(min_length=1, max_length=200)
    status: AttendanceStatus | None = Field(description="Null removes the mark or the walk-in")


class AttendanceResponse(ApiModel):
    id: UUID
    class_session: ClassSummaryResponse
    status: AttendanceStatus
