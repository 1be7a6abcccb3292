from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.errors import NotFoundError
from underhook.features.accounts.models import Gym, User
from underhook.features.library.models import Video, VideoAudience, VideoNote
from underhook.features.media.models import Media, MediaStatus
from underhook.features.subscriptions.access import (
    SubscriptionRequiredError,
    build_access_filter,
    select_subscribed_coach_ids,
)


def select_gym_coach_id(user_id: UUID) -> ScalarSelect[UUID]:
    return (
        select(Gym.owner_coach_id)
        .join(User, User.gym_id == Gym.id)
        .where(User.id == user_id)
        .correlate(None)
        .scalar_subquery()
    )


def build_playable_filter() -> ColumnElement[bool]:
    # With the comparison outside the subquery, PostgreSQL expects 0.5% of the rows to match and
    # chooses a quadratic join.
    is_ready = select(Media.status == MediaStatus.READY).where(Media.id == Video.media_id)
    return Video.media_id.is_(None) | is_ready.correlate(Video).scalar_subquery()


def build_openable_video_filter(user_id: UUID) -> ColumnElement[bool]:
    """Match the `Video` rows that the user may open. Every read of videos goes through it.

    A coach's own videos also match while they are processing or have failed.
    """
    is_in_classroom = Video.classroom_added_at.is_not(None)
    is_for_gym = Video.audience == VideoAudience.GYM
    is_shared = or_(
        (Video.coach_id == select_gym_coach_id(user_id)) & (is_for_gym | Video.is_free_preview),
        build_access_filter(user_id, Video.coach_id) & (~is_for_gym | is_in_classroom),
        Video.is_free_preview & is_in_classroom,
    )
    return (Video.coach_id == user_id) | (is_shared & build_playable_filter())


async def find_locked_video_ids(
    session: AsyncSession, user_id: UUID, video_ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `video_ids` that are playable, but not for the user."""
    is_locked = build_playable_filter() & ~build_openable_video_filter(user_id)
    return set(await session.scalars(select(Video.id).where(Video.id.in_(video_ids), is_locked)))


async def load_openable_video(session: AsyncSession, user_id: UUID, video_id: UUID) -> Video:
    """Load a video with its media. Raise 403 for a former subscriber, and 404 for anyone else."""
    video = await session.scalar(
        select(Video)
        .where(Video.id == video_id, build_openable_video_filter(user_id))
        .options(joinedload(Video.media))
    )
    if video:
        return video
    former_coach_id = await session.scalar(
        select(Video.coach_id).where(
            Video.id == video_id,
            Video.coach_id.in_(select_subscribed_coach_ids(user_id)),
            ~build_access_filter(user_id, Video.coach_id),
        )
    )
    if former_coach_id:
        raise SubscriptionRequiredError(former_coach_id)
    raise NotFoundError("Video", video_id)


async def load_own_videos(
    session: AsyncSession, coach_id: UUID, video_ids: Collection[UUID]
) -> list[Video]:
    """Load `video_ids`, or raise 404 if any is not the coach's. The lock blocks their deletion."""
    videos = list(
        await session.scalars(
            select(Video)
            .where(Video.id.in_(video_ids), Video.coach_id == coach_id)
            .with_for_update(read=True, key_share=True)
        )
    )
    if missing_ids := set(video_ids) - {video.id for video in videos}:
        raise NotFoundError("Video", min(missing_ids))
    return videos


async def load_own_video(session: AsyncSession, coach_id: UUID, video_id: UUID) -> Video:
    [video] = await load_own_videos(session, coach_id, [video_id])
    return video


async def find_own_video(session: AsyncSession, coach_id: UUID, video_id: UUID) -> Video | None:
    """Return None if `video_id` is unused. Raise 404 if it belongs to another coach."""
    video = await session.get(Video, video_id)
    if video and video.coach_id != coach_id:
        raise NotFoundError("Video", video_id)
    return video


async def find_own_note(session: AsyncSession, user_id: UUID, note_id: UUID) -> VideoNote | None:
    """Return None if `note_id` is unused. Raise 404 if it belongs to another user."""
    note = await session.get(VideoNote, note_id)
    if note and note.user_id != user_id:
        raise NotFoundError("Video note", note_id)
    return note
