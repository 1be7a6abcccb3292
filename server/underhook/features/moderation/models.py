from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User
from underhook.features.media.models import Media


class ReportKind(StrEnum):
    POST = auto()
    REPLY = auto()
    MESSAGE = auto()
    CHALLENGE_ENTRY = auto()
    ASSISTANT_ANSWER = auto()
    ADVICE = auto()


class ReportReason(StrEnum):
    HARASSMENT = auto()
    INAPPROPRIATE = auto()
    UNSAFE = auto()
    SPAM = auto()
    OTHER = auto()


class Report(Base):
    """An open report. Resolving it deletes the row, and with it the copy of the content."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "kind", "subject_id"),
        Index(None, "coach_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[ReportKind]
    # Not a foreign key: a report outlasts an edit or a deletion by the author.
    subject_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    note: Mapped[str]
    created_at: Mapped[CreatedAt]

    # The content when it was reported. `author_id` is null for text that the model generated.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="RESTRICT"), index=True
    )

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="raise")
    author: Mapped[User | None] = relationship(foreign_keys=author_id, lazy="raise")
    media: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def is_about_coach(self) -> bool:
        return self.author_id == self.coach_id


class Escalation(Base):
    """The operator's copy of a report about a coach. It outlasts the report, whose `id` it has."""

    __tablename__ = "escalations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Keeps the clip that `mail_body` links to from garbage collection.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="RESTRICT"), index=True
    )
    mail_body: Mapped[str]
    expires_at: Mapped[datetime]
