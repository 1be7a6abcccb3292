from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.service import lock_user
from underhook.features.library.access import load_own_videos
from underhook.features.library.schemas import VideoSummary
from underhook.features.library.summaries import list_video_summaries
from underhook.features.parent_resources.models import ParentResource


async def list_parent_resources(
    session: AsyncSession, settings: Settings, member: Member
) -> list[VideoSummary]:
    """List the picks that `member` may open. Picking a video does not widen its audience."""
    video_ids = await session.scalars(
        select(ParentResource.video_id)
        .where(ParentResource.gym_id == member.gym_id)
        .order_by(ParentResource.sort_index)
    )
    return await list_video_summaries(session, settings, member.id, list(video_ids))


async def replace_parent_resources(
    session: AsyncSession, coach: Member, video_ids: list[UUID]
) -> None:
    await lock_user(session, coach.id)
    await load_own_videos(session, coach.id, video_ids)
    await session.execute(delete(ParentResource).where(ParentResource.gym_id == coach.gym_id))
    session.add_all(
        ParentResource(gym_id=coach.gym_id, video_id=video_id, sort_index=index)
        for index, video_id in enumerate(video_ids)
    )
