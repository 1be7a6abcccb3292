from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from underhook.core.errors import NotFoundError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Member
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.classroom.access import load_accessible_classroom
from underhook.features.discussions.access import load_visible_post
from underhook.features.discussions.models import Post, PostFollower, PostLike, PostMention
from underhook.features.discussions.rules import rename_mentions
from underhook.features.discussions.schemas import (
    MentionResponse,
    PostActivity,
    PostFields,
    PostResponse,
)
from underhook.features.media.service import build_media_response

Reply = aliased(Post)


@dataclass(frozen=True)
class PostFilter:
    coach_id: UUID
    category_id: UUID | None
    search: str
    is_unanswered: bool


def build_reply_filter(viewer_id: UUID) -> ColumnElement[bool]:
    is_not_blocked = build_not_blocked_filter(viewer_id=viewer_id, author_id=Reply.author_id)
    return (Reply.parent_post_id == Post.id) & is_not_blocked


def build_coach_reply_filter(viewer_id: UUID) -> ColumnElement[bool]:
    return exists().where(build_reply_filter(viewer_id), Reply.author_id == Post.coach_id)


def build_activity_columns(viewer_id: UUID) -> list[Label[Any]]:
    is_like = PostLike.post_id == Post.id
    is_follower = PostFollower.post_id == Post.id
    return [
        select(func.count(Reply.id)).where(build_reply_filter(viewer_id)).label("reply_count"),
        build_coach_reply_filter(viewer_id).label("has_coach_reply"),
        select(func.count(PostLike.user_id)).where(is_like).label("like_count"),
        exists().where(is_like, PostLike.user_id == viewer_id).label("is_liked"),
        exists().where(is_follower, PostFollower.user_id == viewer_id).label("is_followed"),
    ]


def build_response(
    settings: Settings, post: Post, activity: PostActivity, mentions: list[PostMention]
) -> PostResponse:
    current_names = {mention.written_name: mention.user.display_name for mention in mentions}
    return PostResponse(
        **dict(PostFields.model_validate(post)),
        **dict(activity),
        body=rename_mentions(post.body, current_names),
        mentions=[MentionResponse.model_validate(mention.user) for mention in mentions],
        media=build_media_response(settings, post.media) if post.media else None,
    )


async def load_responses(
    session: AsyncSession, settings: Settings, viewer_id: UUID, post_ids: list[UUID]
) -> list[PostResponse]:
    """Load `post_ids` in their order. The caller has checked access."""
    mentions_by_post_id = defaultdict(list)
    for mention in await session.scalars(
        select(PostMention)
        .where(PostMention.post_id.in_(post_ids))
        .options(joinedload(PostMention.user))
    ):
        mentions_by_post_id[mention.post_id].append(mention)
    rows = await session.execute(
        select(Post, *build_activity_columns(viewer_id))
        .where(Post.id.in_(post_ids))
        .options(joinedload(Post.author), joinedload(Post.category), joinedload(Post.media))
    )
    responses = [
        build_response(
            settings, row.Post, PostActivity.model_validate(row), mentions_by_post_id[row.Post.id]
        )
        for row in rows
    ]
    return sorted(responses, key=lambda response: post_ids.index(response.id))


async def get_post(
    session: AsyncSession, settings: Settings, member: Member, post_id: UUID
) -> PostResponse:
    await load_visible_post(session, member, post_id)
    responses = await load_responses(session, settings, member.id, [post_id])
    if not responses:
        raise NotFoundError("Post", post_id)
    return responses[0]


async def list_posts(
    session: AsyncSession,
    settings: Settings,
    member: Member,
    post_filter: PostFilter,
    page: PageRequest,
) -> Page[PostResponse]:
    """List root posts: pinned first, then newest first. A search also matches their replies."""
    await load_accessible_classroom(session, member, post_filter.coach_id)
    statement = select(Post.id).where(
        Post.coach_id == post_filter.coach_id,
        Post.parent_post_id.is_(None),
        build_not_blocked_filter(viewer_id=member.id, author_id=Post.author_id),
    )
    if post_filter.category_id:
        statement = statement.where(Post.category_id == post_filter.category_id)
    if post_filter.is_unanswered:
        statement = statement.where(
            Post.author_id != Post.coach_id, ~build_coach_reply_filter(member.id)
        )
    if search := post_filter.search:
        has_matching_reply = exists().where(
            build_reply_filter(member.id),
            Reply.coach_id == post_filter.coach_id,
            build_search_filter(Reply.search_text, search),
        )
        statement = statement.where(
            build_search_filter(Post.search_text, search) | has_matching_reply
        )
    post_ids, next_cursor = await fetch_page(
        session, statement, page, [Post.is_pinned, Post.created_at, Post.id], descending=True
    )
    items = await load_responses(session, settings, member.id, post_ids)
    return Page(items=items, next_cursor=next_cursor)


async def list_replies(
    session: AsyncSession, settings: Settings, member: Member, post_id: UUID, page: PageRequest
) -> Page[PostResponse]:
    """List replies, newest first."""
    await load_visible_post(session, member, post_id)
    statement = select(Post.id).where(
        Post.parent_post_id == post_id,
        build_not_blocked_filter(viewer_id=member.id, author_id=Post.author_id),
    )
    reply_ids, next_cursor = await fetch_page(
        session, statement, page, [Post.created_at, Post.id], descending=True
    )
    items = await load_responses(session, settings, member.id, reply_ids)
    return Page(items=items, next_cursor=next_cursor)
