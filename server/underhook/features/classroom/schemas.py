from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, MultilineText, SingleLineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.library.models import VideoKind
from underhook.features.library.schemas import Chapter, VideoSummary

MAX_LABEL_COUNT = 20


class ClassroomAccess(StrEnum):
    OWNER = auto()
    ACTIVE = auto()
    EXPIRED = auto()
    NONE = auto()


class LabelKind(StrEnum):
    TABS = auto()
    CATEGORIES = auto()


class ClassroomSummary(ApiModel):
    coach: PersonResponse
    title: str
    description: str
    cover_id: UUID | None
    cover_url: str | None
    access: ClassroomAccess
    access_ends_at: datetime | None


class CoachPickerEntry(ClassroomSummary):
    new_item_count: int = Field(description="Items added since the caller's last visit")


class CoachPickerResponse(ApiModel):
    items: list[CoachPickerEntry]
    last_coach_id: UUID | None


class LabelResponse(ApiModel):
    id: UUID
    name: str


class KindTotal(ApiModel):
    kind: VideoKind
    item_count: int
    duration_sec: int


class ClassroomResponse(ClassroomSummary):
    is_listed: bool
    tabs: list[LabelResponse]
    categories: list[LabelResponse]
    totals: list[KindTotal]
    continue_watching: VideoSummary | None
    has_requested_access: bool
    access_request_count: int = Field(description="0 unless the caller is the classroom's coach")


class ClassroomItemResponse(VideoSummary):
    matched_chapters: list[Chapter] = Field(description="The chapters that match `search`")


class ItemPlacementResponse(ApiModel):
    tab_id: UUID | None = Field(description="Null unless the video is in a classroom with access")
    next_item: VideoSummary | None


class ClassroomRequest(ApiModel):
    title: SingleLineText = Field(min_length=1, max_length=60)
    description: MultilineText = Field(default="", max_length=1000)
    cover_id: UUID | None = None
    is_listed: bool = False


class LabelRequest(ApiModel):
    name: SingleLineText = Field(min_length=1, max_length=30)


class LabelOrderRequest(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_LABEL_COUNT, description="Omitted labels go last")


class ItemPlacementRequest(ApiModel):
    tab_id: UUID
    before_video_id: UUID | None = Field(
        default=None,
        description="Without it, an item keeps its position or goes last in another tab",
    )
