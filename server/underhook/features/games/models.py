from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import System
from underhook.core.models import Base, CreatedAt, UuidPrimaryKey


class GamePhase(StrEnum):
    """The parts of a class, in teaching order."""

    WARMUP = auto()
    DRILL = auto()
    POSITIONAL = auto()
    LIVE = auto()


class Game(Base):
    __tablename__ = "games"
    __table_args__ = (
        CheckConstraint("cardinality(win_conditions) BETWEEN 1 AND 5", name="win_condition_count"),
        Index(None, "owner_coach_id", "is_archived", "sort_title", "id"),
        Index(None, "owner_coach_id", "system", "created_at"),
        # With fastupdate, every search would also scan the entries added since the last vacuum.
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    id: Mapped[UuidPrimaryKey]
    # Null if the coach deleted their account while another gym used the game.
    owner_coach_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str]
    system: Mapped[System]
    phase: Mapped[GamePhase]
    win_conditions: Mapped[list[str]] = mapped_column(ARRAY(Text))
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    start_position: Mapped[str]
    round_length_sec: Mapped[int | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    sort_title: Mapped[str]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)
    created_at: Mapped[CreatedAt]


class GameUsage(Base):
    """Records that a gym once put a game on a class or in a training log.

    A used game is archived instead of deleted, and that gym can still open it after unlinking.
    """

    __tablename__ = "game_usages"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    gym_id: Mapped[UUID] = mapped_column(
        ForeignKey("gyms.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class PartnerCode(Base):
    __tablename__ = "partner_codes"

    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(unique=True)


class PartnerLink(Base):
    """One direction of a partnership. Both directions are added and removed together."""

    __tablename__ = "partner_links"
    __table_args__ = (CheckConstraint("coach_id <> partner_id", name="distinct_coaches"),)

    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    partner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
