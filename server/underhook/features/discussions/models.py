from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from underhook.core.models import Base, CreatedAt, UuidPrimaryKey
from underhook.features.accounts.models import User
from underhook.features.classroom.models import ClassroomCategory
from underhook.features.media.models import Media


class Post(Base):
    """The root of a thread, or with `parent_post_id` a reply to a root."""

    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("parent_post_id IS NULL OR NOT is_pinned", name="reply_not_pinned"),
        Index(
            "ix_posts_feed",
            "coach_id",
            "is_pinned",
            "created_at",
            "id",
            postgresql_where=text("parent_post_id IS NULL"),
        ),
        Index(None, "category_id", "is_pinned", "created_at", "id"),
        Index(None, "parent_post_id", "created_at", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    coach_id: Mapped[UUID] = mapped_column(
        ForeignKey("classrooms.coach_id", ondelete="CASCADE"), index=True
    )
    parent_post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    category_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("classroom_categories.id", ondelete="SET NULL")
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    body: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="RESTRICT"), index=True
    )
    is_pinned: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]

    author: Mapped[User] = relationship(lazy="raise")
    category: Mapped[ClassroomCategory | None] = relationship(lazy="raise")
    media: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def root_post_id(self) -> UUID:
        return self.parent_post_id or self.id


class PostUserLink(Base):
    __abstract__ = True

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class PostMention(PostUserLink):
    __tablename__ = "post_mentions"

    # The name that follows "@" in `Post.body`. The user may have changed theirs since.
    written_name: Mapped[str]

    user: Mapped[User] = relationship(lazy="raise")


class PostLike(PostUserLink):
    __tablename__ = "post_likes"


class PostFollower(PostUserLink):
    """A user who is notified of the replies to a root post."""

    __tablename__ = "post_followers"
