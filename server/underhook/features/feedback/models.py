from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, CreatedAt


class Feedback(Base):
    """The model's advice on a log. Recommendations are selected when the feedback is read."""

    __tablename__ = "feedback"

    log_id: Mapped[UUID] = mapped_column(
        ForeignKey("training_logs.id", ondelete="CASCADE"), primary_key=True
    )
    # The version of the log that `text` is about.
    log_edited_at: Mapped[datetime]
    # None if every attempt failed.
    text: Mapped[str | None]
    created_at: Mapped[CreatedAt]
