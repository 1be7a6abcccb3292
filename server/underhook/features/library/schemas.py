from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, UrlConstraints, model_validator

from underhook.core.enums import System
from underhook.core.schemas import ApiModel, Instant, MultilineText, SingleLineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.library.models import VideoAudience, VideoKind
from underhook.features.media.schemas import MediaResponse

PositionSec = Annotated[int, Field(ge=0, le=24 * 3600)]
# iOS and Android refuse to play unencrypted URLs.
HttpsUrl = Annotated[HttpUrl, UrlConstraints(max_length=2000, allowed_schemes=["https"])]


class VideoSource(StrEnum):
    UPLOAD = auto()
    # A link to a video file or an HLS playlist, which the app's player opens.
    DIRECT_LINK = auto()
    # A link to a web page, which the in-app browser opens.
    PAGE_LINK = auto()


class Chapter(ApiModel):
    start_sec: PositionSec
    title: SingleLineText = Field(min_length=1, max_length=100)


def sort_chapters(chapters: list[Chapter]) -> list[Chapter]:
    if len({chapter.start_sec for chapter in chapters}) < len(chapters):
        raise ValueError("chapters must have distinct values of startSec")
    return sorted(chapters, key=lambda chapter: chapter.start_sec)


class VideoRequest(ApiModel):
    title: SingleLineText = Field(min_length=1, max_length=100)
    description: MultilineText = Field(default="", max_length=5000)
    kind: VideoKind = VideoKind.TECHNIQUE
    system: System | None = None
    audience: VideoAudience
    is_free_preview: bool = False
    chapters: Annotated[list[Chapter], Field(max_length=200), AfterValidator(sort_chapters)] = (
        Field(default_factory=list)
    )
    media_id: UUID | None = None
    link_url: HttpsUrl | None = None

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.media_id is None) == (self.link_url is None):
            raise ValueError("Exactly one of mediaId and linkUrl is required")
        return self


class VideoFields(ApiModel):
    id: UUID
    coach_id: UUID
    title: str
    kind: VideoKind
    system: System | None
    audience: VideoAudience
    is_free_preview: bool
    link_url: str | None
    created_at: datetime


class VideoSummary(VideoFields):
    """A video as one viewer sees it: enough to show its row and to play it inline."""

    source: VideoSource
    media: MediaResponse | None
    duration_sec: int | None
    chapter_count: int
    position_sec: int
    is_watched: bool


class VideoResponse(VideoSummary):
    description: str
    chapters: list[Chapter]
    coach: PersonResponse
    is_in_classroom: bool


class WatchProgressRequest(ApiModel):
    position_sec: PositionSec
    duration_sec: PositionSec = Field(ge=1)
    recorded_at: Instant = Field(description="A report older than the stored one is ignored")


class WatchedRequest(ApiModel):
    is_watched: bool


class VideoNoteRequest(ApiModel):
    video_id: UUID
    position_sec: PositionSec
    text: MultilineText = Field(min_length=1, max_length=1000)


class VideoNoteResponse(ApiModel):
    id: UUID
    position_sec: int
    text: str
