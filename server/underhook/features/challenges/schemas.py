from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from underhook.core.clock import get_week_start
from underhook.core.schemas import ApiModel, CalendarDate, MultilineText, SingleLineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.library.schemas import VideoSummary
from underhook.features.media.schemas import MediaResponse


class ChallengeStatus(StrEnum):
    UPCOMING = auto()
    OPEN = auto()
    ENDED = auto()


class ChallengeRequest(ApiModel):
    week_start: Annotated[CalendarDate, AfterValidator(get_week_start)]
    title: SingleLineText = Field(min_length=1, max_length=100)
    instructions: MultilineText = Field(default="", max_length=1000)
    video_id: UUID
    points: int = Field(ge=5, le=500)


class ChallengeEntryRequest(ApiModel):
    media_id: UUID
    caption: SingleLineText = Field(default="", max_length=200)


class ChallengeEntryResponse(ApiModel):
    id: UUID
    author: PersonResponse
    media: MediaResponse
    caption: str
    earned_xp: int
    created_at: datetime


class ChallengeFields(ApiModel):
    id: UUID
    week_start: date
    title: str
    instructions: str
    points: int


class ChallengeResponse(ChallengeFields):
    status: ChallengeStatus
    video: VideoSummary | None = Field(description="Null unless the caller may open it")
    is_video_locked: bool = Field(description="The video needs a subscription")
    own_entry: ChallengeEntryResponse | None


class ChallengeDetailResponse(ChallengeResponse):
    entry_count: int


class CurrentChallengeResponse(ApiModel):
    challenge: ChallengeResponse | None
