from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import System
from underhook.core.models import Base


class XpSourceType(StrEnum):
    TRAINING_LOG = auto()
    PATH_STEP = auto()
    CHALLENGE = auto()


class XpEntry(Base):
    """What one source paid one user. `User.xp` and `SkillLevel.points` are its running totals."""

    __tablename__ = "xp_entries"
    __table_args__ = (
        # The leaderboard uses the second index for a gym that has most of the users.
        Index(None, "user_id", "earned_on", postgresql_include=["xp"]),
        Index(None, "earned_on", postgresql_include=["user_id", "xp"]),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    source_type: Mapped[XpSourceType] = mapped_column(primary_key=True)
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    xp: Mapped[int]
    skill_points: Mapped[dict[str, int]] = mapped_column(JSONB)
    earned_on: Mapped[date]


class SkillLevel(Base):
    __tablename__ = "skill_levels"
    __table_args__ = (CheckConstraint("points >= 0", name="points_not_negative"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    system: Mapped[System] = mapped_column(primary_key=True)
    points: Mapped[int]


class LeaderboardUnlock(Base):
    """Records that a gym's XP once reached the leaderboard's threshold."""

    __tablename__ = "leaderboard_unlocks"

    gym_id: Mapped[UUID] = mapped_column(
        ForeignKey("gyms.id", ondelete="CASCADE"), primary_key=True
    )
