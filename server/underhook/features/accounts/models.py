from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, true
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import AdultBelt, Locale
from underhook.core.models import Base, CreatedAt, UuidPrimaryKey


class Role(StrEnum):
    STUDENT = auto()
    COACH = auto()
    PARENT = auto()


class ActiveView(StrEnum):
    STUDENT = auto()
    GYM = auto()
    FAMILY = auto()


class DepartureReason(StrEnum):
    LEFT = auto()
    REMOVED = auto()
    GYM_CLOSED = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("stripes BETWEEN 0 AND 4", name="stripes_range"),
        CheckConstraint("xp >= 0", name="xp_not_negative"),
        Index(None, "gym_id", "search_text", "id"),
        # Orders a coach's subscribers, who can be in any gym.
        Index(None, "search_text", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    role: Mapped[Role] = mapped_column(default=Role.STUDENT)
    gym_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("gyms.id", ondelete="SET NULL", use_alter=True)
    )
    joined_gym_at: Mapped[datetime | None]
    # Both are set from the end of one membership until the start of the next.
    former_gym_name: Mapped[str | None]
    departure_reason: Mapped[DepartureReason | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    active_view: Mapped[ActiveView] = mapped_column(default=ActiveView.STUDENT)
    belt: Mapped[AdultBelt | None]
    stripes: Mapped[int] = mapped_column(default=0)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    weekly_goal: Mapped[int] = mapped_column(default=3)
    created_at: Mapped[CreatedAt]

    # The sum of the user's XP ledger, and the streak that ended on last_training_date.
    xp: Mapped[int] = mapped_column(default=0)
    streak_days: Mapped[int] = mapped_column(default=0)
    last_training_date: Mapped[date | None]


class Gym(Base):
    __tablename__ = "gyms"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    owner_coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    invite_code: Mapped[str] = mapped_column(unique=True)
    show_belt_progress: Mapped[bool] = mapped_column(server_default=true())
    created_at: Mapped[CreatedAt]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]
