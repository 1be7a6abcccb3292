from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User


class ChildBelt(StrEnum):
    """The kids' belts, then the adult belts that children of 16 and 17 can hold."""

    WHITE = auto()
    GREY_WHITE = auto()
    GREY = auto()
    GREY_BLACK = auto()
    YELLOW_WHITE = auto()
    YELLOW = auto()
    YELLOW_BLACK = auto()
    ORANGE_WHITE = auto()
    ORANGE = auto()
    ORANGE_BLACK = auto()
    GREEN_WHITE = auto()
    GREEN = auto()
    GREEN_BLACK = auto()
    BLUE = auto()
    PURPLE = auto()
    BROWN = auto()
    BLACK = auto()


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
