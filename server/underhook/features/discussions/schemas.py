from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from underhook.core.schemas import ApiModel, MultilineText
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.classroom.schemas import LabelResponse
from underhook.features.media.schemas import MediaResponse


class PostRequest(ApiModel):
    body: MultilineText = Field(max_length=4000)
    category_id: UUID | None = Field(default=None, description="Ignored for a reply")
    media_id: UUID | None = None
    mentioned_user_ids: list[UUID] = Field(
        default_factory=list,
        max_length=50,
        description="An id is ignored unless it is a mention candidate whose @name is in body",
    )

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and self.media_id is None:
            raise ValueError("At least one of body and mediaId is required")
        return self


class CreatePostRequest(PostRequest):
    id: UUID = Field(description="Made by the client. Repeating it creates nothing more")
    parent_post_id: UUID | None = None


class PostFlagRequest(ApiModel):
    is_enabled: bool


class MentionResponse(ApiModel):
    id: UUID
    display_name: str


class PostFields(ApiModel):
    id: UUID
    coach_id: UUID
    parent_post_id: UUID | None
    category: LabelResponse | None
    author: PersonResponse
    is_pinned: bool
    created_at: datetime
    edited_at: datetime | None


class PostActivity(ApiModel):
    reply_count: int
    has_coach_reply: bool
    like_count: int
    is_liked: bool
    is_followed: bool


class PostResponse(PostFields, PostActivity):
    body: str = Field(description="Holds @displayName for each of mentions")
    mentions: list[MentionResponse]
    media: MediaResponse | None
