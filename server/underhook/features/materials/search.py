"""Search over the videos, games and path steps that one user may open."""

import operator
import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import reduce
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Subquery,
    Text,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.text import normalize_search_text
from underhook.features.games.models import Game
from underhook.features.library.access import (
    build_openable_video_filter,
    build_playable_filter,
    select_gym_coach_id,
)
from underhook.features.library.models import Video
from underhook.features.paths.models import Path, PathStep
from underhook.features.paths.service import select_next_step_ids

KEYWORD_PATTERN = re.compile(r"\w{3,}")
MAX_KEYWORD_COUNT = 12
MIN_MATCHED_KEYWORD_COUNT = 2
TEXT_MATCH_LIMIT = 6


@dataclass(frozen=True)
class Material:
    id: UUID
    type: str
    title: str
    description: str
    system: System | None


def build_recommendable_game_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Game.owner_coach_id == select_gym_coach_id(user_id)) & ~Game.is_archived


def select_openable_materials(user_id: UUID) -> Subquery:
    videos = select(
        Video.id,
        literal("video").label("type"),
        Video.title,
        Video.description,
        Video.system,
        Video.search_text,
        Video.created_at,
    ).where(build_openable_video_filter(user_id), build_playable_filter())
    games = select(
        Game.id,
        literal("game"),
        Game.title,
        Game.description,
        Game.system,
        cast(Game.search_vector, Text),
        Game.created_at,
    ).where(build_recommendable_game_filter(user_id))
    path_steps = (
        select(
            PathStep.id,
            literal("path_step"),
            PathStep.title,
            PathStep.notes,
            Path.system,
            PathStep.search_text,
            PathStep.created_at,
        )
        .join_from(PathStep, Path)
        .where(PathStep.id.in_(select_next_step_ids(user_id)))
    )
    return union_all(videos, games, path_steps).subquery()


def select_material_columns(materials: Subquery) -> Select[UUID, str, str, str, System | None]:
    columns = materials.c
    return select(columns.id, columns.type, columns.title, columns.description, columns.system)


async def find_materials_by_system(
    session: AsyncSession, user_id: UUID, systems: Collection[System], limit: int
) -> list[Material]:
    """Return the newest `limit` materials of each type in each of `systems`, videos first."""
    materials = select_openable_materials(user_id)
    recency_rank = func.row_number().over(
        partition_by=[materials.c.system, materials.c.type],
        order_by=[materials.c.created_at.desc(), materials.c.id],
    )
    ranked = (
        select(materials, recency_rank.label("rank"))
        .where(materials.c.system.in_(systems))
        .subquery()
    )
    rows = await session.execute(
        select_material_columns(ranked)
        .where(ranked.c.rank <= limit)
        .order_by(ranked.c.type.desc(), ranked.c.rank)
    )
    return [Material(*row) for row in rows]


async def find_materials_by_text(session: AsyncSession, user_id: UUID, text: str) -> list[Material]:
    """Return the materials that share the most words with `text`."""
    words = set(KEYWORD_PATTERN.findall(normalize_search_text(text)))
    keywords = sorted(words, key=lambda word: (-len(word), word))[:MAX_KEYWORD_COUNT]
    if not keywords:
        return []
    materials = select_openable_materials(user_id)
    matches = [
        cast(materials.c.search_text.contains(word, autoescape=True), Integer) for word in keywords
    ]
    match_count = reduce(operator.add, matches)
    rows = await session.execute(
        select_material_columns(materials)
        .where(match_count >= min(MIN_MATCHED_KEYWORD_COUNT, len(keywords)))
        .order_by(match_count.desc(), materials.c.id)
        .limit(TEXT_MATCH_LIMIT)
    )
    return [Material(*row) for row in rows]
