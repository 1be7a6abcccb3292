from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.enums import ChildBelt
from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User


class Child(Base):
    """A student without an account. A child belongs to the gym of its parent."""

    __tablename__ = "children"
    __table_args__ = (
        CheckConstraint("age BETWEEN 3 AND 17", name="age_range"),
        CheckConstraint("stripes BETWEEN 0 AND 4", name="stripes_range"),
        CheckConstraint("belt_progress_pct BETWEEN 0 AND 100", name="belt_progress_range"),
    )

    id: Mapped[UuidPrimaryKey]
    parent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    search_text: Mapped[str]
    age: Mapped[int]
    belt: Mapped[ChildBelt] = mapped_column(default=ChildBelt.WHITE)
    stripes: Mapped[int] = mapped_column(default=0)
    belt_progress_pct: Mapped[int | None]
    created_at: Mapped[CreatedAt]

    parent: Mapped[User] = relationship(lazy="raise")
