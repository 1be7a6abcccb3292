from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.classroom.access import load_accessible_classroom
from underhook.features.classroom.models import ClassroomCategory
from underhook.features.discussions.models import Post

ParentPost = aliased(Post)


async def load_visible_post(
    session: AsyncSession, member: Member, post_id: UUID, *, lock: bool = False
) -> Post:
    """Load a post or a reply. Without access to its classroom, raise 403 or 404.

    A block hides the blocked member's replies, and their posts with all the replies to them.
    """
    statement = (
        select(Post)
        .outerjoin(ParentPost, ParentPost.id == Post.parent_post_id)
        .where(
            Post.id == post_id,
            build_not_blocked_filter(viewer_id=member.id, author_id=Post.author_id),
            build_not_blocked_filter(viewer_id=member.id, author_id=ParentPost.author_id),
        )
    )
    if lock:
        statement = statement.with_for_update(key_share=True, of=Post)
    post = await session.scalar(statement)
    if post is None:
        raise NotFoundError("Post", post_id)
    await load_accessible_classroom(session, member, post.coach_id)
    return post


async def lock_root_post(session: AsyncSession, member: Member, post_id: UUID) -> Post:
    post = await load_visible_post(session, member, post_id, lock=True)
    if post.parent_post_id:
        raise NotFoundError("Root post", post_id)
    return post


async def lock_category(session: AsyncSession, coach_id: UUID, category_id: UUID) -> None:
    """Raise 404 unless the category is in the coach's classroom. The lock blocks its deletion."""
    category = await session.get(
        ClassroomCategory, category_id, with_for_update={"read": True, "key_share": True}
    )
    if category is None or category.coach_id != coach_id:
        raise NotFoundError("Category", category_id)
