from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, UuidPrimaryKey


class JobKind(StrEnum):
    """Each member has a JobDefinition in `underhook.scheduler.JOB_DEFINITIONS`."""

    CONVERT_VIDEO = auto()
    ENCODE_LONG_VIDEO = auto()
    GENERATE_ADVICE = auto()
    MAIL_ESCALATION = auto()


class Job(Base):
    """Work that is waiting or running. The row is deleted on success or final failure."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "kind", "available_at"),)

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[JobKind]
    # The row to work on. It may have been deleted by the time the job runs.
    subject_id: Mapped[UUID]
    # The earliest time of the next claim: the end of the current lease or of the retry delay.
    available_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
