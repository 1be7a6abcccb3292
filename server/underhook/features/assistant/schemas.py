from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from underhook.core.schemas import ApiModel, CalendarDate, MultilineText, SingleLineText
from underhook.features.materials.schemas import MaterialResponse
from underhook.features.training.models import Attire, RollResult
from underhook.features.training.schemas import SystemList


class AssistantSession(ApiModel):
    """A training log without its partner names."""

    date: CalendarDate
    duration_min: int = Field(ge=1, le=600)
    attire: Attire = Attire.GI
    went_well: SystemList = Field(default_factory=list)
    struggled_with: SystemList = Field(default_factory=list)
    roll_results: list[RollResult] = Field(default_factory=list, max_length=50)
    notes: MultilineText = Field(default="", max_length=500)


class AssistantPathProgress(ApiModel):
    title: SingleLineText = Field(max_length=200)
    completed_step_count: int = Field(ge=0, le=1000)
    step_count: int = Field(ge=0, le=1000)


class AssistantRequest(ApiModel):
    question: MultilineText = Field(min_length=1, max_length=2000)
    request_id: UUID = Field(default_factory=uuid4, description="A repeat returns the same answer")
    local_date: CalendarDate | None = None
    sessions: list[AssistantSession] = Field(default_factory=list, max_length=30)
    focus: SingleLineText = Field(default="", max_length=80)
    path_progress: list[AssistantPathProgress] = Field(default_factory=list, max_length=20)
    mentioned_systems: SystemList = Field(
        default_factory=list, description="Systems whose translated name is in the question"
    )


class AssistantExchangeResponse(ApiModel):
    id: UUID
    question: str
    answer: str
    session_count: int
    materials: list[MaterialResponse]
    created_at: datetime
