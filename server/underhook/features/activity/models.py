from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.models import Base, UuidPrimaryKey


class ChangedDay(Base):
    """A day whose logs or check-ins changed, until the summaries that cover it are revised."""

    __tablename__ = "changed_days"

    id: Mapped[UuidPrimaryKey]
    gym_id: Mapped[UUID] = mapped_column(ForeignKey("gyms.id", ondelete="CASCADE"))
    day: Mapped[date]
