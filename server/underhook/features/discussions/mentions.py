from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.blocks.access import build_not_blocked_filter
from underhook.features.classroom.access import load_accessible_classroom
from underhook.features.discussions.models import Post, PostMention
from underhook.features.discussions.rules import find_mentioned_names

MAX_CANDIDATE_COUNT = 8


def build_candidate_filter(member: Member, coach_id: UUID) -> ColumnElement[bool]:
    is_known = (User.gym_id == member.gym_id) | (User.id == coach_id)
    is_not_blocked = build_not_blocked_filter(viewer_id=member.id, author_id=User.id)
    return is_known & is_not_blocked & (User.id != member.id)


async def list_candidates(
    session: AsyncSession, member: Member, coach_id: UUID, search: str
) -> list[User]:
    """List the coach first. Each word of `search` must begin a word of the name."""
    await load_accessible_classroom(session, member, coach_id)
    prefix_filters = [
        (" " + User.search_text).contains(f" {word}", autoescape=True)
        for word in normalize_search_text(search).split()
    ]
    matching_ids = select(User.id).where(build_candidate_filter(member, coach_id), *prefix_filters)
    # Selected apart from the coach, the gym's members are read in index order up to the limit.
    member_ids = (
        matching_ids.where(User.gym_id == member.gym_id)
        .order_by(User.search_text, User.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    statement = (
        select(User)
        .where(User.id.in_(union_all(matching_ids.where(User.id == coach_id), member_ids)))
        .order_by(User.id != coach_id, User.search_text, User.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    return list(await session.scalars(statement))


async def replace_mentions(
    session: AsyncSession, author: Member, post: Post, user_ids: Collection[UUID]
) -> set[UUID]:
    """Store the mentions of `post`, and return the ids that it did not mention before."""
    previous_ids = set(
        await session.scalars(
            delete(PostMention).where(PostMention.post_id == post.id).returning(PostMention.user_id)
        )
    )
    is_allowed = build_candidate_filter(author, post.coach_id) | User.id.in_(previous_ids)
    users = list(await session.scalars(select(User).where(User.id.in_(user_ids), is_allowed)))
    names = find_mentioned_names(post.body, [user.display_name for user in users])
    mentions = [
        PostMention(post_id=post.id, user_id=user.id, written_name=user.display_name)
        for user in users
        if user.display_name in names
    ]
    session.add_all(mentions)
    return {mention.user_id for mention in mentions} - previous_ids
