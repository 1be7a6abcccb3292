from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, UuidPrimaryKey
from underhook.features.accounts.models import User


class Classroom(Base):
    """Created with defaults on first use, by `defaults.create_missing_classrooms`."""

    __tablename__ = "classrooms"

    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    cover_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    is_listed: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(default="")

    coach: Mapped[User] = relationship(lazy="raise")


class ClassroomLabel(Base):
    """The columns that tabs and discussion categories share."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("classrooms.coach_id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    sort_index: Mapped[int]


class ClassroomTab(ClassroomLabel):
    __tablename__ = "classroom_tabs"


class ClassroomCategory(ClassroomLabel):
    """Reference it with ON DELETE SET NULL: deleting a category must delete no post."""

    __tablename__ = "classroom_categories"


class ClassroomItem(Base):
    __tablename__ = "classroom_items"
    __table_args__ = (Index(None, "tab_id", "sort_index", "video_id"),)

    video_id: Mapped[UUID] = mapped_column(
        ForeignKey("videos.id", ondelete="CASCADE"), primary_key=True
    )
    tab_id: Mapped[UUID] = mapped_column(ForeignKey("classroom_tabs.id", ondelete="CASCADE"))
    # Ascending within a tab, with gaps.
    sort_index: Mapped[int]


class ClassroomVisit(Base):
    """A user's latest visit to a classroom. The newest of them names the last coach."""

    __tablename__ = "classroom_visits"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("classrooms.coach_id", ondelete="CASCADE"), primary_key=True, index=True
    )
    visited_at: Mapped[datetime]
