from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import System
from underhook.core.models import Base, CreatedAt, UuidPrimaryKey


class Path(Base):
    __tablename__ = "paths"

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    system: Mapped[System]
    # Every step of an archived path is archived too.
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class PathStep(Base):
    __tablename__ = "path_steps"
    __table_args__ = (Index(None, "path_id", "sort_index"),)

    id: Mapped[UuidPrimaryKey]
    path_id: Mapped[UUID] = mapped_column(ForeignKey("paths.id", ondelete="CASCADE"))
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    video_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("videos.id", ondelete="SET NULL"), index=True
    )
    # Consecutive from 0 among the steps of a path that are not archived.
    sort_index: Mapped[int]
    search_text: Mapped[str]
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    @property
    def number(self) -> int:
        return self.sort_index + 1


class PathProgress(Base):
    __tablename__ = "path_progress"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    step_id: Mapped[UUID] = mapped_column(
        ForeignKey("path_steps.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    completed_at: Mapped[CreatedAt]
