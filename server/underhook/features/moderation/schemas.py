from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, MultilineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.media.schemas import MediaResponse
from underhook.features.moderation.models import ReportKind, ReportReason


class ReportRequest(ApiModel):
    kind: ReportKind
    subject_id: UUID = Field(description="For advice, the id of the training log")
    reason: ReportReason
    note: MultilineText = Field(default="", max_length=500)


class ReportResponse(ApiModel):
    id: UUID
    kind: ReportKind
    reason: ReportReason
    note: str
    created_at: datetime
    reporter: PersonResponse | None = Field(description="Null if the caller wrote the content")
    author: PersonResponse | None = Field(description="Null if the model generated the content")
    text: str
    media: MediaResponse | None


class ReportResolution(StrEnum):
    REMOVE = auto()
    DISMISS = auto()


class ResolveReportRequest(ApiModel):
    resolution: ReportResolution
