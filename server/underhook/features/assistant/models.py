from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, CreatedAt


class AssistantExchange(Base):
    """One question and its answer. `id` is the request id, which is unique per user."""

    __tablename__ = "assistant_exchanges"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    question: Mapped[str]
    answer: Mapped[str]
    session_count: Mapped[int]
    material_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[CreatedAt]
