import math
from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.enums import System
from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.media.models import Media


class VideoKind(StrEnum):
    TECHNIQUE = auto()
    FULL_CLASS = auto()
    SEMINAR = auto()


class VideoAudience(StrEnum):
    GYM = auto()
    SUBSCRIBERS = auto()


class Video(Base):
    __tablename__ = "videos"
    __table_args__ = (
        CheckConstraint("(media_id IS NULL) != (link_url IS NULL)", name="one_source"),
        Index(None, "coach_id", "created_at", "id"),
        Index(None, "coach_id", "classroom_added_at"),
        Index(None, "coach_id", "system", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    kind: Mapped[VideoKind] = mapped_column(default=VideoKind.TECHNIQUE)
    system: Mapped[System | None]
    audience: Mapped[VideoAudience] = mapped_column(default=VideoAudience.GYM)
    is_free_preview: Mapped[bool] = mapped_column(default=False)
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="RESTRICT"), index=True
    )
    link_url: Mapped[str | None]
    # Dumps of `schemas.Chapter`, ordered by start.
    chapters: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    search_text: Mapped[str]
    # Null unless the video is an item of its coach's classroom.
    classroom_added_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    media: Mapped[Media | None] = relationship(lazy="raise")

    def list_playable_chapters(self, duration_sec: int | None) -> list[dict[str, Any]]:
        """Omit the chapters past the end. They can be saved before `duration_sec` is known."""
        end_sec = duration_sec or math.inf
        return [chapter for chapter in self.chapters if chapter["start_sec"] < end_sec]


class WatchProgress(Base):
    __tablename__ = "watch_progress"
    __table_args__ = (Index(None, "user_id", "recorded_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    video_id: Mapped[UUID] = mapped_column(
        ForeignKey("videos.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Where playback resumes: 0 once the user has reached the end.
    position_sec: Mapped[int]
    # As the player reported it. For a linked video the server knows no other duration.
    duration_sec: Mapped[int | None]
    is_watched: Mapped[bool]
    recorded_at: Mapped[datetime]


class VideoNote(Base):
    __tablename__ = "video_notes"
    __table_args__ = (Index(None, "user_id", "video_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    video_id: Mapped[UUID] = mapped_column(ForeignKey("videos.id", ondelete="CASCADE"), index=True)
    position_sec: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]
