import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.gyms import SeedGym
from dev.seed.media import create_clip
from dev.seed.videos import HUES
from underhook.core.clock import get_utc_now
from underhook.core.services import MediaStorage
from underhook.features.accounts.models import User
from underhook.features.classroom.models import ClassroomCategory
from underhook.features.discussions.models import Post, PostLike
from underhook.features.discussions.schemas import CreatePostRequest
from underhook.features.discussions.service import create_post

CATALOG = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
REPLY_INTERVAL = timedelta(minutes=25)


class PostEntry(BaseModel):
    author: str
    body: str
    like_count: int = 0


class ThreadEntry(PostEntry):
    coach: str
    age_hours: int
    category: str | None = None
    clip_title: str | None = None
    is_pinned: bool = False
    replies: list[PostEntry] = []


def index_users_by_name(seed: SeedGym) -> dict[str, User]:
    return {user.display_name: user for user in [seed.coach, seed.partner_coach, *seed.students]}


async def add_post(
    session: AsyncSession, seed: SeedGym, coach_id: UUID, entry: PostEntry, **ids: UUID | None
) -> Post:
    users = index_users_by_name(seed)
    mentioned_ids = [user.id for name, user in users.items() if f"@{name}" in entry.body]
    request = CreatePostRequest(
        id=uuid4(), body=entry.body, mentioned_user_ids=mentioned_ids, **ids
    )
    post = await create_post(session, seed.build_member(users[entry.author]), coach_id, request)
    likers = seed.students[1 : entry.like_count + 1]
    session.add_all(PostLike(post_id=post.id, user_id=liker.id) for liker in likers)
    return post


async def add_thread(
    session: AsyncSession, storage: MediaStorage, seed: SeedGym, entry: ThreadEntry, hue: int
) -> None:
    users = index_users_by_name(seed)
    coach_id = users[entry.coach].id
    category_id = await session.scalar(
        select(ClassroomCategory.id).filter_by(coach_id=coach_id, name=entry.category)
    )
    post = await add_post(session, seed, coach_id, entry, category_id=category_id)
    post.created_at = get_utc_now() - timedelta(hours=entry.age_hours)
    post.is_pinned = entry.is_pinned
    if entry.clip_title:
        clip = await create_clip(session, storage, users[entry.author], entry.clip_title, hue)
        post.media_id = clip.id
    for index, reply_entry in enumerate(entry.replies, start=1):
        reply = await add_post(session, seed, coach_id, reply_entry, parent_post_id=post.id)
        reply.created_at = post.created_at + index * REPLY_INTERVAL


async def seed_discussions(session: AsyncSession, storage: MediaStorage, seed: SeedGym) -> None:
    for thread, hue in zip(CATALOG["threads"], HUES[1:], strict=False):
        await add_thread(session, storage, seed, ThreadEntry.model_validate(thread), hue)
