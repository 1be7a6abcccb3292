from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.clock import get_week_start
from underhook.core.enums import System
from underhook.core.schemas import ApiModel, CalendarDate, SingleLineText


class AssignFocusRequest(ApiModel):
    student_ids: list[UUID] = Field(min_length=1, max_length=2000)
    area: SingleLineText = Field(min_length=1, max_length=80, description="A system, or free text")
    week_start: Annotated[CalendarDate, AfterValidator(get_week_start)]


class FocusResponse(ApiModel):
    id: UUID
    week_start: date
    area: str
    system: System | None
