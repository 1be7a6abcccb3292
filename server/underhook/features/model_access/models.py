from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, CreatedAt


class ModelConsent(Base):
    """The user agreed that their training data goes to the language model."""

    __tablename__ = "model_consents"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreatedAt]
