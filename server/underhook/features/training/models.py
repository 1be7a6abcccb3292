import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.enums import System
from underhook.core.models import Base, CreatedAt, build_enum_type
from underhook.features.games.models import Game


class Attire(StrEnum):
    GI = auto()
    NO_GI = auto()


class RollResult(StrEnum):
    WIN = auto()
    LOSS = auto()
    DRAW = auto()
    FLOW = auto()


class Roll(Base):
    __tablename__ = "rolls"

    log_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_logs.id", ondelete="CASCADE"), primary_key=True
    )
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    partner: Mapped[str]
    result: Mapped[RollResult]
    notes: Mapped[str]


class TrainingLogGame(Base):
    __tablename__ = "training_log_games"

    log_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_logs.id", ondelete="CASCADE"), primary_key=True
    )
    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sort_index: Mapped[int]

    game: Mapped[Game] = relationship(lazy="raise")


class TrainingLog(Base):
    __tablename__ = "training_logs"
    __table_args__ = (
        CheckConstraint("duration_min BETWEEN 1 AND 600", name="duration_range"),
        Index(None, "user_id", "date", "created_at", "id"),
        Index(None, "gym_id", "date"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The gym where the log was written. Only its coach may read the log.
    gym_id: Mapped[UUID | None] = mapped_column(ForeignKey("gyms.id", ondelete="SET NULL"))
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("class_sessions.id", ondelete="SET NULL"), index=True
    )
    # Copied at each save, so that the log keeps its title if the class or its gym is deleted.
    class_name: Mapped[str | None]
    date: Mapped[dt.date]
    duration_min: Mapped[int]
    attire: Mapped[Attire]
    notes: Mapped[str]
    went_well: Mapped[list[System]] = mapped_column(ARRAY(build_enum_type(System)))
    struggled_with: Mapped[list[System]] = mapped_column(ARRAY(build_enum_type(System)))
    search_text: Mapped[str]
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[dt.datetime]

    rolls: Mapped[list[Roll]] = relationship(
        order_by=Roll.sort_index, cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )
    game_links: Mapped[list[TrainingLogGame]] = relationship(
        order_by=TrainingLogGame.sort_index,
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    @property
    def games(self) -> list[Game]:
        return [link.game for link in self.game_links]


class TrainingLogTombstone(Base):
    """Marks a deleted log id, so that a late upload cannot restore the log."""

    __tablename__ = "training_log_tombstones"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    log_id: Mapped[UUID] = mapped_column(primary_key=True)
