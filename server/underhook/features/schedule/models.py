import datetime as dt
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey

DEFAULT_GAMES_TARGET = 4
MAX_CLASS_GAME_COUNT = 20


class ClassType(StrEnum):
    FUNDAMENTALS = auto()
    ADVANCED = auto()
    OPEN_MAT = auto()
    KIDS = auto()
    COMPETITION = auto()


class ReservationStatus(StrEnum):
    BOOKED = auto()
    WAITLISTED = auto()
    CANCELLED = auto()


class AttendanceStatus(StrEnum):
    PRESENT = auto()
    ABSENT = auto()


class ClassColumns:
    """The values that a series gives to each of its classes."""

    gym_id: Mapped[UUID] = mapped_column(ForeignKey("gyms.id", ondelete="CASCADE"))
    name: Mapped[str]
    type: Mapped[ClassType]
    # Wall-clock time at the gym. Instants are derived, so they follow the gym's time zone.
    start_time: Mapped[dt.time]
    duration_min: Mapped[int]
    capacity: Mapped[int]


class ClassSeries(ClassColumns, Base):
    """A class that repeats on one weekday."""

    __tablename__ = "class_series"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_range"),
        UniqueConstraint("gym_id", "request_id", "weekday"),
    )

    id: Mapped[UuidPrimaryKey]
    request_id: Mapped[UUID]
    weekday: Mapped[int]
    # Deleting the class of this date does not move it, so an extension never restores that class.
    last_date: Mapped[dt.date]
    is_ended: Mapped[bool] = mapped_column(default=False)


class ClassSession(ClassColumns, Base):
    """One day of a series."""

    __tablename__ = "class_sessions"
    __table_args__ = (
        CheckConstraint("capacity BETWEEN 1 AND 200", name="capacity_range"),
        UniqueConstraint("series_id", "date"),
        Index(None, "gym_id", "date", "start_time"),
    )

    id: Mapped[UuidPrimaryKey]
    series_id: Mapped[UUID] = mapped_column(ForeignKey("class_series.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    games_target: Mapped[int] = mapped_column(default=DEFAULT_GAMES_TARGET)


class ClassGame(Base):
    __tablename__ = "class_games"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("class_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sort_index: Mapped[int]


class ClassPick(Base):
    """A series that a member chose for My Training. It reserves nothing."""

    __tablename__ = "class_picks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    series_id: Mapped[UUID] = mapped_column(
        ForeignKey("class_series.id", ondelete="CASCADE"), primary_key=True, index=True
    )


@dataclass(frozen=True)
class Attendee:
    """A member, or the child `child_id` of the member `user_id`."""

    user_id: UUID
    child_id: UUID | None = None

    @property
    def id(self) -> UUID:
        return self.child_id or self.user_id


class AttendeeColumns:
    """Links one attendee to one class."""

    id: Mapped[UuidPrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("class_sessions.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    child_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("children.id", ondelete="CASCADE"), index=True
    )

    @property
    def attendee(self) -> Attendee:
        return Attendee(self.user_id, self.child_id)


class Reservation(AttendeeColumns, Base):
    __tablename__ = "reservations"
    __table_args__ = (
        Index(None, "class_id", "status"),
        Index(
            "uq_reservations_active_attendee",
            "class_id",
            "user_id",
            "child_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
    )

    status: Mapped[ReservationStatus]
    # Orders the waitlist. Unlike created_at, it does not depend on the clock of a process.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[CreatedAt]


class Attendance(AttendeeColumns, Base):
    """The coach's mark for one attendee. Without a booking, it records a walk-in."""

    __tablename__ = "attendances"
    __table_args__ = (
        UniqueConstraint("class_id", "user_id", "child_id", postgresql_nulls_not_distinct=True),
    )

    status: Mapped[AttendanceStatus]

    class_session: Mapped[ClassSession] = relationship(lazy="raise")
