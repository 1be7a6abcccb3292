from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import System
from underhook.core.models import Base, UuidPrimaryKey, build_enum_type


class WeekPlan(Base):
    """The settings of a coach's latest plan for one week."""

    __tablename__ = "week_plans"
    __table_args__ = (
        CheckConstraint("games_per_class BETWEEN 1 AND 6", name="games_per_class_range"),
        UniqueConstraint("coach_id", "week_start"),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    systems: Mapped[list[System]] = mapped_column(ARRAY(build_enum_type(System)))
    is_custom_lane: Mapped[bool]
    games_per_class: Mapped[int]
    # Null selects the coach's own library.
    partner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_draft: Mapped[bool]


class ClassDraft(Base):
    """The slots of one class in an uncommitted plan."""

    __tablename__ = "class_drafts"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("week_plans.id", ondelete="CASCADE"), index=True
    )
    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("class_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # The games that the class had when it was filled. Commit requires that it still has them.
    base_game_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    game_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The games that Replace swapped out, oldest first, so that it cycles through alternatives.
    replaced_game_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    unmatched_count: Mapped[int]
