from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.features.library import rules
from underhook.features.library.access import load_openable_video
from underhook.features.library.models import WatchProgress
from underhook.features.library.schemas import WatchProgressRequest


async def save_watch_progress(
    session: AsyncSession, user_id: UUID, video_id: UUID, request: WatchProgressRequest
) -> None:
    """Store the position unless a newer one is stored. A watched video stays watched."""
    await load_openable_video(session, user_id, video_id)
    # A device with a fast clock must not block the reports of other devices.
    recorded_at = min(request.recorded_at, get_utc_now())
    is_watched = rules.is_watched(request.position_sec, request.duration_sec)
    values = {
        "position_sec": rules.calculate_resume_position(request.position_sec, request.duration_sec),
        "duration_sec": request.duration_sec,
        "recorded_at": recorded_at,
    }
    await session.execute(
        insert(WatchProgress)
        .values(user_id=user_id, video_id=video_id, is_watched=is_watched, **values)
        .on_conflict_do_update(
            constraint="pk_watch_progress",
            set_={**values, "is_watched": WatchProgress.is_watched | is_watched},
            where=WatchProgress.recorded_at <= recorded_at,
        )
    )


async def set_watched(
    session: AsyncSession, user_id: UUID, video_id: UUID, is_watched: bool
) -> None:
    """Set the watched mark and clear the resume position."""
    await load_openable_video(session, user_id, video_id)
    values = {"position_sec": 0, "is_watched": is_watched, "recorded_at": get_utc_now()}
    await session.execute(
        insert(WatchProgress)
        .values(user_id=user_id, video_id=video_id, **values)
        .on_conflict_do_update(constraint="pk_watch_progress", set_=values)
    )
