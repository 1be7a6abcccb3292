from datetime import datetime
from uuid import UUID

from pydantic import Field

from underhook.core.schemas import ApiModel, Instant, MultilineText
from underhook.features.accounts.schemas import PersonResponse


class CheckInRequest(ApiModel):
    mood: int = Field(ge=1, le=5)
    note: MultilineText = Field(default="", max_length=2000)
    created_at: Instant | None = Field(
        default=None, description="When it was written, if it waited offline"
    )


class CheckInReplyRequest(ApiModel):
    reply_text: MultilineText = Field(min_length=1, max_length=2000)


class CheckInResponse(ApiModel):
    id: UUID
    mood: int
    note: str
    created_at: datetime
    reply_text: str | None
    replied_at: datetime | None


class InboxCheckInResponse(CheckInResponse):
    author: PersonResponse
