from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.settings import Settings
from underhook.features.library.summaries import load_video_summaries
from underhook.features.materials.schemas import MaterialResponse, VideoMaterial


async def load_material_cards(
    session: AsyncSession, settings: Settings, user_id: UUID, material_ids: Collection[UUID]
) -> dict[UUID, MaterialResponse]:
    """Load cards by id, omitting the materials that the user may not open now."""
    videos = await load_video_summaries(session, settings, user_id, material_ids)
    cards: list[MaterialResponse] = [
        *(VideoMaterial(id=video.id, video=video) for video in videos.values()),
    ]
    return {card.id: card for card in cards}
