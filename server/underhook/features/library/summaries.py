from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.settings import Settings
from underhook.features.library.access import build_openable_video_filter
from underhook.features.library.models import Video, WatchProgress
from underhook.features.library.rules import classify_source
from underhook.features.library.schemas import VideoFields, VideoSummary
from underhook.features.media.models import Media
from underhook.features.media.service import build_media_response


def build_video_summary(
    settings: Settings, video: Video, media: Media | None, progress: WatchProgress | None
) -> VideoSummary:
    reported_duration_sec = progress.duration_sec if progress else None
    return VideoSummary(
        **dict(VideoFields.model_validate(video)),
        source=classify_source(video.link_url),
        media=build_media_response(settings, media) if media else None,
        duration_sec=media.duration_sec if media else reported_duration_sec,
        chapter_count=len(video.list_playable_chapters(media.duration_sec if media else None)),
        position_sec=progress.position_sec if progress else 0,
        is_watched=progress.is_watched if progress else False,
    )


async def load_video_summaries(
    session: AsyncSession, settings: Settings, user_id: UUID, video_ids: Collection[UUID]
) -> dict[UUID, VideoSummary]:
    """Load summaries by id in one statement, omitting the videos that the user may not open."""
    rows = await session.execute(
        select(Video, Media, WatchProgress)
        .outerjoin(Video.media)
        .outerjoin(
            WatchProgress, (WatchProgress.video_id == Video.id) & (WatchProgress.user_id == user_id)
        )
        .where(Video.id.in_(video_ids), build_openable_video_filter(user_id))
    )
    return {
        video.id: build_video_summary(settings, video, media, progress)
        for video, media, progress in rows
    }


async def list_video_summaries(
    session: AsyncSession, settings: Settings, user_id: UUID, video_ids: list[UUID]
) -> list[VideoSummary]:
    """Like `load_video_summaries`, in the order of `video_ids`."""
    summary_by_id = await load_video_summaries(session, settings, user_id, video_ids)
    return [summary_by_id[video_id] for video_id in video_ids if video_id in summary_by_id]
