from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User
from underhook.features.media.models import Media


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (UniqueConstraint("gym_id", "week_start"),)

    id: Mapped[UuidPrimaryKey]
    gym_id: Mapped[UUID] = mapped_column(ForeignKey("gyms.id", ondelete="CASCADE"))
    week_start: Mapped[date]
    title: Mapped[str]
    instructions: Mapped[str] = mapped_column(default="")
    video_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("videos.id", ondelete="SET NULL"), index=True
    )
    points: Mapped[int]


class ChallengeEntry(Base):
    __tablename__ = "challenge_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "challenge_id"),
        Index(None, "challenge_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="RESTRICT"), index=True)
    caption: Mapped[str] = mapped_column(default="")
    # The challenge's points when the entry was first posted.
    earned_xp: Mapped[int]
    created_at: Mapped[CreatedAt]

    author: Mapped[User] = relationship(lazy="raise")
    media: Mapped[Media] = relationship(lazy="raise")
