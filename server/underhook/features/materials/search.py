"""Search over the videos, games and path steps that one user may open."""

import operator
import re
from collections.abc import Collection
from dataclasses import dataclass
from functools import reduce
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    FromClause,
    Integer,
    Select,
    Text,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.text import normalize_search_text
from underhook.features.games.access import build_library_filter
from underhook.features.games.models import Game
from underhook.features.library.access import (
    build_openable_video_filter,
    build_playable_filter,
    select_gym_coach_id,
)
from underhook.features.library.models import Video
from underhook.features.paths.models import Path, PathStep
from underhook.features.paths.service import select_next_step_ids
from underhook.features.subscriptions.access import select_subscribed_coach_ids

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
    return build_library_filter(select_gym_coach_id(user_id))


def list_material_statements(user_id: UUID) -> list[Select[*tuple[Any, ...]]]:
    """Return one statement per type of material. All have the same columns."""
    # A free preview opens for anyone, but is recommended only to its coach's own students.
    coach_ids = select_subscribed_coach_ids(user_id).union(select(select_gym_coach_id(user_id)))
    videos = select(
        Video.id,
        literal("video").label("type"),
        Video.title,
        Video.description,
        Video.system,
        Video.search_text,
        Video.created_at,
    ).where(
        Video.coach_id.in_(coach_ids), build_openable_video_filter(user_id), build_playable_filter()
    )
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
    return [videos, games, path_steps]


def select_material_columns(materials: FromClause) -> Select[UUID, str, str, str, System | None]:
    columns = materials.c
    return select(columns.id, columns.type, columns.title, columns.description, columns.system)


async def find_materials_by_system(
    session: AsyncSession, user_id: UUID, systems: Collection[System], limit: int
) -> list[Material]:
    """Return the newest `limit` materials of each type in each of `systems`, videos first."""
    system_rows = (
        func.unnest(cast(list(systems), ARRAY(Text))).table_valued("system").render_derived()
    )
    newest_of_each_type = [
        statement.where(statement.selected_columns.system == system_rows.c.system)
        .order_by(statement.selected_columns.created_at.desc(), statement.selected_columns.id)
        .limit(limit)
        .correlate(system_rows)
        for statement in list_material_statements(user_id)
    ]
    materials = union_all(*newest_of_each_type).lateral()
    rows = await session.execute(
        select_material_columns(materials)
        .join_from(system_rows, materials, true())
        .order_by(materials.c.type.desc(), materials.c.created_at.desc(), materials.c.id)
    )
    return [Material(*row) for row in rows]


async def find_materials_by_text(session: AsyncSession, user_id: UUID, text: str) -> list[Material]:
    """Return the materials that share the most words with `text`."""
    words = set(KEYWORD_PATTERN.findall(normalize_search_text(text)))
    keywords = sorted(words, key=lambda word: (-len(word), word))[:MAX_KEYWORD_COUNT]
    if not keywords:
        return []
    materials = union_all(*list_material_statements(user_id)).subquery()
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
