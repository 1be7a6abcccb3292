from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.enums import System
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.settings import Settings
from underhook.core.text import build_search_filter, normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.accounts.service import lock_user
from underhook.features.library.access import (
    build_openable_video_filter,
    find_own_video,
    load_openable_video,
)
from underhook.features.library.models import Video, VideoKind, WatchProgress
from underhook.features.library.schemas import Chapter, VideoRequest, VideoResponse, VideoSummary
from underhook.features.library.summaries import build_video_summary, list_video_summaries
from underhook.features.media.models import MediaPurpose
from underhook.features.media.service import attach_media
from underhook.features.subscriptions.access import select_subscribed_coach_ids


@dataclass(frozen=True)
class VideoFilter:
    search: str = ""
    system: System | None = None
    kind: VideoKind | None = None
    coach_id: UUID | None = None


async def save_video(
    session: AsyncSession, coach_id: UUID, video_id: UUID, request: VideoRequest
) -> Video:
    """Create or replace a video."""
    await lock_user(session, coach_id)
    video = await find_own_video(session, coach_id, video_id)
    duration_sec = None
    if request.media_id:
        media = await attach_media(session, coach_id, request.media_id, MediaPurpose.LIBRARY_VIDEO)
        duration_sec = media.duration_sec

    video = video or Video(id=video_id, coach_id=coach_id)
    video.title = request.title
    video.description = request.description
    video.kind = request.kind
    video.system = request.system
    video.audience = request.audience
    video.is_free_preview = request.is_free_preview
    video.media_id = request.media_id
    video.link_url = str(request.link_url) if request.link_url else None
    video.chapters = [chapter.model_dump() for chapter in request.chapters]
    chapter_titles = [chapter["title"] for chapter in video.list_playable_chapters(duration_sec)]
    video.search_text = normalize_search_text(" ".join([request.title, *chapter_titles]))
    session.add(video)
    await session.flush()
    return video


async def delete_video(session: AsyncSession, coach_id: UUID, video_id: UUID) -> None:
    await lock_user(session, coach_id)
    if video := await find_own_video(session, coach_id, video_id):
        await session.delete(video)


def set_in_classroom(video: Video, is_in_classroom: bool) -> None:
    added_at = video.classroom_added_at or get_utc_now()
    video.classroom_added_at = added_at if is_in_classroom else None


async def get_video(
    session: AsyncSession, settings: Settings, user_id: UUID, video_id: UUID
) -> VideoResponse:
    video = await load_openable_video(session, user_id, video_id)
    progress = await session.get(WatchProgress, (user_id, video_id))
    return VideoResponse(
        **dict(build_video_summary(settings, video, video.media, progress)),
        description=video.description,
        chapters=[Chapter.model_validate(chapter) for chapter in video.chapters],
        coach=PersonResponse.model_validate(await session.get_one(User, video.coach_id)),
        is_in_classroom=video.classroom_added_at is not None,
    )


async def list_videos(
    session: AsyncSession,
    settings: Settings,
    member: Member,
    video_filter: VideoFilter,
    page: PageRequest,
) -> Page[VideoSummary]:
    """List the videos of the member's gym and subscriptions, newest first."""
    coach_ids = {member.coach_id, *await session.scalars(select_subscribed_coach_ids(member.id))}
    statement = select(Video.id).where(
        Video.coach_id.in_(coach_ids),
        build_openable_video_filter(member.id),
        build_search_filter(Video.search_text, video_filter.search),
    )
    if video_filter.system:
        statement = statement.where(Video.system == video_filter.system)
    if video_filter.kind:
        statement = statement.where(Video.kind == video_filter.kind)
    if video_filter.coach_id:
        statement = statement.where(Video.coach_id == video_filter.coach_id)
    video_ids, next_cursor = await fetch_page(
        session, statement, page, [Video.created_at, Video.id], descending=True
    )
    items = await list_video_summaries(session, settings, member.id, video_ids)
    return Page(items=items, next_cursor=next_cursor)
