from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ForbiddenError, NotFoundError
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.service import lock_user
from underhook.features.blocks.service import add_block
from underhook.features.classroom.access import load_accessible_classroom
from underhook.features.discussions.access import load_visible_post, lock_category, lock_root_post
from underhook.features.discussions.mentions import replace_mentions
from underhook.features.discussions.models import Post, PostFollower, PostLike, PostUserLink
from underhook.features.discussions.notifications import notify_followers, notify_mentioned_users
from underhook.features.discussions.schemas import CreatePostRequest, PostRequest
from underhook.features.media.models import MediaPurpose
from underhook.features.media.service import attach_media


async def save_content(
    session: AsyncSession, author: Member, post: Post, request: PostRequest
) -> set[UUID]:
    """Store `request` in `post`. Notify the newly mentioned users, and return their ids."""
    category_id = None if post.parent_post_id else request.category_id
    if category_id:
        await lock_category(session, post.coach_id, category_id)
    if request.media_id:
        await attach_media(session, author.id, request.media_id, MediaPurpose.CLIP)
    post.category_id = category_id
    post.media_id = request.media_id
    post.body = request.body
    post.search_text = normalize_search_text(request.body)
    session.add(post)
    await session.flush()
    mentioned_ids = await replace_mentions(session, author, post, request.mentioned_user_ids)
    await notify_mentioned_users(session, post, mentioned_ids)
    return mentioned_ids


async def create_post(
    session: AsyncSession, author: Member, coach_id: UUID, request: CreatePostRequest
) -> Post:
    """Create a post or a reply. A repeated `request.id` replaces content that was never edited."""
    await lock_user(session, author.id)
    await load_accessible_classroom(session, author, coach_id)
    if post := await session.get(Post, request.id, with_for_update={"key_share": True}):
        if (post.author_id, post.coach_id) != (author.id, coach_id):
            raise NotFoundError("Post", request.id)
        if post.edited_at is None:
            await save_content(session, author, post, request)
        return post

    if request.parent_post_id:
        root_post = await lock_root_post(session, author, request.parent_post_id)
        if root_post.coach_id != coach_id:
            raise NotFoundError("Post", root_post.id)
    post = Post(
        id=request.id, coach_id=coach_id, author_id=author.id, parent_post_id=request.parent_post_id
    )
    mentioned_ids = await save_content(session, author, post, request)
    if post.parent_post_id:
        await notify_followers(session, post, excluded_ids=mentioned_ids)
    await set_link(session, PostFollower, post.root_post_id, author.id, is_linked=True)
    return post


async def update_post(
    session: AsyncSession, member: Member, post_id: UUID, request: PostRequest
) -> None:
    post = await load_visible_post(session, member, post_id, lock=True)
    if post.author_id != member.id:
        raise ForbiddenError(f"Only the author may edit post {post_id}")
    if (post.body, post.media_id) != (request.body, request.media_id):
        post.edited_at = get_utc_now()
    await save_content(session, member, post, request)


async def delete_post(session: AsyncSession, member: Member, post_id: UUID) -> None:
    """Delete a post with its replies, as its author or as the classroom's coach."""
    post = await session.get(Post, post_id)
    if post is None:
        return
    await load_accessible_classroom(session, member, post.coach_id)
    if member.id not in (post.author_id, post.coach_id):
        raise ForbiddenError(f"Only the author or the classroom's coach may delete post {post_id}")
    await session.execute(delete(Post).where(Post.id == post_id))


async def block_author(session: AsyncSession, member: Member, post_id: UUID) -> None:
    """Authorize without the block filter, so that a repeated request succeeds."""
    post = await session.get(Post, post_id)
    if post is None:
        raise NotFoundError("Post", post_id)
    await load_accessible_classroom(session, member, post.coach_id)
    await add_block(session, member.id, post.author_id)


async def set_link(
    session: AsyncSession, model: type[PostUserLink], post_id: UUID, user_id: UUID, is_linked: bool
) -> None:
    key = {"post_id": post_id, "user_id": user_id}
    if is_linked:
        await session.execute(insert(model).values(key).on_conflict_do_nothing())
    else:
        await session.execute(delete(model).filter_by(**key))


async def set_pinned(session: AsyncSession, member: Member, post_id: UUID, is_pinned: bool) -> None:
    post = await lock_root_post(session, member, post_id)
    if post.coach_id != member.id:
        raise ForbiddenError(f"Only the classroom's coach may pin post {post_id}")
    post.is_pinned = is_pinned


async def set_liked(session: AsyncSession, member: Member, post_id: UUID, is_liked: bool) -> None:
    await load_visible_post(session, member, post_id, lock=True)
    await set_link(session, PostLike, post_id, member.id, is_liked)


async def set_followed(
    session: AsyncSession, member: Member, post_id: UUID, is_followed: bool
) -> None:
    await lock_root_post(session, member, post_id)
    await set_link(session, PostFollower, post_id, member.id, is_followed)
