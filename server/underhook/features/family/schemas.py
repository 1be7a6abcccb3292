from pydantic import Field

from underhook.core.schemas import ApiModel
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.children.schemas import ChildResponse
from underhook.features.schedule.models import ReservationStatus
from underhook.features.schedule.schemas import ClassSummaryResponse


class NextClassResponse(ApiModel):
    class_session: ClassSummaryResponse
    status: ReservationStatus


class ChildWithAttendance(ChildResponse):
    recent_attendance_count: int = Field(description="Classes attended in the last 30 days")


class FamilyChildResponse(ChildWithAttendance):
    next_class: NextClassResponse | None = Field(
        description="The first class that has not begun where the child is booked or waitlisted"
    )


class GymChildResponse(ChildWithAttendance):
    parent: PersonResponse
