from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.accounts.models import User
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.discussions.models import Post, PostFollower
from underhook.features.notifications.contents import PostMentionedContent, PostRepliedContent
from underhook.features.notifications.service import notify_users
from underhook.features.subscriptions.access import select_current_subscriber_ids


def select_reader_ids(post: Post, root_post: Post) -> Select[UUID]:
    """Select the users who have access and have blocked neither author."""
    return select(User.id).where(
        (User.id == post.coach_id) | User.id.in_(select_current_subscriber_ids(post.coach_id)),
        build_not_blocked_filter(viewer_id=User.id, author_id=post.author_id),
        build_not_blocked_filter(viewer_id=User.id, author_id=root_post.author_id),
    )


async def notify_mentioned_users(
    session: AsyncSession, post: Post, user_ids: Collection[UUID]
) -> None:
    root_post = await session.get_one(Post, post.root_post_id)
    reader_ids = await session.scalars(
        select_reader_ids(post, root_post).where(User.id.in_(user_ids))
    )
    content = PostMentionedContent(coach_id=post.coach_id, post_id=root_post.id)
    notify_users(session, reader_ids, content, actor_id=post.author_id)


async def notify_followers(
    session: AsyncSession, reply: Post, excluded_ids: Collection[UUID]
) -> None:
    root_post = await session.get_one(Post, reply.root_post_id)
    reader_ids = await session.scalars(
        select_reader_ids(reply, root_post)
        .join(PostFollower, PostFollower.user_id == User.id)
        .where(PostFollower.post_id == root_post.id, User.id.not_in(excluded_ids))
    )
    content = PostRepliedContent(coach_id=reply.coach_id, post_id=root_post.id)
    notify_users(session, reader_ids, content, actor_id=reply.author_id)
