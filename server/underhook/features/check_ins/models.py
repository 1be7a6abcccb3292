from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base
from underhook.features.accounts.models import User


class CheckIn(Base):
    __tablename__ = "check_ins"
    __table_args__ = (
        CheckConstraint("mood BETWEEN 1 AND 5", name="mood_range"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "gym_id", "is_unanswered", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The gym where the check-in was written. Only its coach may read it.
    gym_id: Mapped[UUID | None] = mapped_column(ForeignKey("gyms.id", ondelete="SET NULL"))
    mood: Mapped[int]
    note: Mapped[str]
    created_at: Mapped[datetime]
    reply_text: Mapped[str | None]
    replied_at: Mapped[datetime | None]
    is_unanswered: Mapped[bool] = mapped_column(Computed("replied_at IS NULL", persisted=True))

    author: Mapped[User] = relationship(lazy="raise")
