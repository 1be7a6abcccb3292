from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey


class MediaPurpose(StrEnum):
    LIBRARY_VIDEO = auto()
    # A video in a post or a challenge entry.
    CLIP = auto()
    COVER = auto()
    AVATAR = auto()

    @property
    def is_video(self) -> bool:
        return self in (MediaPurpose.LIBRARY_VIDEO, MediaPurpose.CLIP)


class MediaStatus(StrEnum):
    UPLOADING = auto()
    PROCESSING = auto()
    READY = auto()
    FAILED = auto()


class MediaFailure(StrEnum):
    DAMAGED_FILE = auto()
    SERVER_ERROR = auto()


class Media(Base):
    """An uploaded file. Only `cleanup.delete_unused_media` deletes rows, with their files."""

    __tablename__ = "media"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The gym whose storage quota the item counts against.
    gym_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("gyms.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[MediaPurpose]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UPLOADING)
    # The declared size of the upload, then the size of the converted files.
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    received_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    processing_pct: Mapped[int] = mapped_column(default=0)
    failure: Mapped[MediaFailure | None]
    duration_sec: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Until this time the item is kept even if no row references it.
    retained_until: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
