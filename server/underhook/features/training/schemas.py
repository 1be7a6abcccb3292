import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.enums import System
from underhook.core.schemas import (
    ApiModel,
    CalendarDate,
    Instant,
    MultilineText,
    SingleLineText,
    remove_duplicates,
)
from underhook.features.games.schemas import GameSummary
from underhook.features.training.models import Attire, RollResult

SystemList = Annotated[
    list[System], Field(max_length=len(System)), AfterValidator(remove_duplicates)
]


class RollRequest(ApiModel):
    partner: SingleLineText = Field(max_length=60)
    result: RollResult
    notes: MultilineText = Field(default="", max_length=1000)


class TrainingLogRequest(ApiModel):
    date: CalendarDate
    duration_min: int = Field(ge=1, le=600)
    rolls: list[RollRequest] = Field(max_length=50)
    class_id: UUID | None = Field(
        default=None,
        description="Ignored unless it is a class of the gym where the log was written",
    )
    keeps_class_name: bool = Field(
        default=True, description="False removes the name that a deleted class left on the log"
    )
    game_ids: Annotated[list[UUID], AfterValidator(remove_duplicates)] = Field(
        default_factory=list,
        max_length=30,
        description="An id is ignored unless the caller may open that game",
    )
    attire: Attire = Attire.GI
    notes: MultilineText = Field(default="", max_length=10_000)
    went_well: SystemList = Field(default_factory=list)
    struggled_with: SystemList = Field(default_factory=list)
    edited_at: Instant | None = Field(
        default=None,
        description="Orders the versions of a log: one that is not newer than the stored "
        "version is ignored. Without it, the request always replaces the log.",
    )


class RollResponse(ApiModel):
    partner: str
    result: RollResult
    notes: str


class TrainingLogResponse(ApiModel):
    id: UUID
    class_id: UUID | None
    class_name: str | None
    date: dt.date
    duration_min: int
    attire: Attire
    notes: str
    went_well: list[System]
    struggled_with: list[System]
    rolls: list[RollResponse]
    games: list[GameSummary]
    created_at: dt.datetime
    edited_at: dt.datetime
