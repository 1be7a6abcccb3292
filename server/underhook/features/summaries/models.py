from datetime import date
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User


class SummaryPeriod(StrEnum):
    DAY = auto()
    WEEK = auto()


class Summary(Base):
    """Figures only. The app writes the text, in the coach's current language."""

    __tablename__ = "summaries"
    __table_args__ = (UniqueConstraint("gym_id", "period", "period_start"),)

    id: Mapped[UuidPrimaryKey]
    gym_id: Mapped[UUID] = mapped_column(ForeignKey("gyms.id", ondelete="CASCADE"))
    period: Mapped[SummaryPeriod]
    period_start: Mapped[date]
    participant_count: Mapped[int] = mapped_column(default=0)
    session_count: Mapped[int] = mapped_column(default=0)
    roll_count: Mapped[int] = mapped_column(default=0)
    duration_min: Mapped[int] = mapped_column(default=0)
    check_in_count: Mapped[int] = mapped_column(default=0)
    top_struggle: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]


class SummaryParticipant(Base):
    __tablename__ = "summary_participants"
    __table_args__ = (Index(None, "summary_id", "duration_min", "user_id"),)

    summary_id: Mapped[UUID] = mapped_column(
        ForeignKey("summaries.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    session_count: Mapped[int]
    roll_count: Mapped[int]
    duration_min: Mapped[int]

    person: Mapped[User] = relationship(lazy="raise")
