from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.enums import System
from underhook.core.schemas import ApiModel, MultilineText, SingleLineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.library.schemas import VideoSummary


class PathStepRequest(ApiModel):
    id: UUID
    title: SingleLineText = Field(min_length=1, max_length=100)
    notes: MultilineText = Field(default="", max_length=1000)
    video_id: UUID | None = None


def require_distinct_ids(steps: list[PathStepRequest]) -> list[PathStepRequest]:
    if len({step.id for step in steps}) < len(steps):
        raise ValueError("steps must have distinct values of id")
    return steps


class PathRequest(ApiModel):
    title: SingleLineText = Field(min_length=1, max_length=60)
    description: MultilineText = Field(default="", max_length=500)
    system: System
    steps: Annotated[
        list[PathStepRequest],
        Field(min_length=1, max_length=50, description="In order. Omitted steps are removed"),
        AfterValidator(require_distinct_ids),
    ]


class PathFields(ApiModel):
    id: UUID
    title: str
    description: str
    system: System


class PathStepSummary(ApiModel):
    id: UUID
    number: int
    title: str


class PathSummary(PathFields):
    step_count: int
    completed_step_count: int
    next_step: PathStepSummary | None = Field(description="The first step that is not completed")
    last_completed_at: datetime | None


class PathStepResponse(PathStepSummary):
    notes: str
    video: VideoSummary | None = Field(description="Null unless the caller may open it")
    is_video_locked: bool = Field(description="The video needs a subscription")
    is_completed: bool


class PathResponse(PathFields):
    coach: PersonResponse
    xp_per_step: int
    steps: list[PathStepResponse]
