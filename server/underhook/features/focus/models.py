from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from underhook.core.enums import System
from underhook.core.models import Base, UuidPrimaryKey


class FocusAssignment(Base):
    __tablename__ = "focus_assignments"
    __table_args__ = (UniqueConstraint("student_id", "week_start"),)

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    coach_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    week_start: Mapped[date]
    area: Mapped[str]
    # The system that `area` names, or None for other text.
    system: Mapped[System | None]
