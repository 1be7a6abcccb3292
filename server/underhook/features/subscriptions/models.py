from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.clock import get_utc_now
from underhook.core.models import Base, CreatedAt
from underhook.features.accounts.models import User


class SubscriptionSource(StrEnum):
    PURCHASE = auto()
    GRANT = auto()


class Subscription(Base):
    """A purchase and a grant are separate rows, so a coach cannot shorten or revoke paid access."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    source: Mapped[SubscriptionSource] = mapped_column(primary_key=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    expires_at: Mapped[datetime]
    purchase_id: Mapped[str | None] = mapped_column(unique=True)

    user: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise")

    @property
    def is_current(self) -> bool:
        return self.is_active and self.expires_at > get_utc_now()


class AccessRequest(Base):
    __tablename__ = "access_requests"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise")
