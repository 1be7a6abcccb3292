from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.settings import Settings
from underhook.features.games.models import Game
from underhook.features.games.schemas import GameSummary
from underhook.features.library.summaries import load_video_summaries
from underhook.features.materials.schemas import (
    GameMaterial,
    MaterialResponse,
    PathStepMaterial,
    VideoMaterial,
)
from underhook.features.materials.search import build_recommendable_game_filter
from underhook.features.paths.access import build_visible_step_filter
from underhook.features.paths.models import Path, PathStep


async def load_material_cards(
    session: AsyncSession, settings: Settings, user_id: UUID, material_ids: Collection[UUID]
) -> dict[UUID, MaterialResponse]:
    """Load cards by id, omitting the materials that the user may not open now."""
    videos = await load_video_summaries(session, settings, user_id, material_ids)
    games = await session.scalars(
        select(Game).where(Game.id.in_(material_ids), build_recommendable_game_filter(user_id))
    )
    step_rows = await session.execute(
        select(PathStep, Path)
        .join_from(PathStep, Path)
        .where(PathStep.id.in_(material_ids), build_visible_step_filter(user_id))
    )
    cards: list[MaterialResponse] = [
        *(VideoMaterial(id=video.id, video=video) for video in videos.values()),
        *(GameMaterial(id=game.id, game=GameSummary.model_validate(game)) for game in games),
        *(PathStepMaterial(id=step.id, path=path, step=step) for step, path in step_rows),
    ]
    return {card.id: card for card in cards}
