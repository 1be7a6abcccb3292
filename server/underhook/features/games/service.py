from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.errors import NotFoundError
from underhook.core.locks import acquire_advisory_lock
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.games import access
from underhook.features.games.models import Game, GamePhase, GameUsage
from underhook.features.games.schemas import (
    CreateGameRequest,
    GameDetailResponse,
    GameRequest,
    GameResponse,
)
from underhook.features.games.search import build_game_search_filter, build_search_vector


@dataclass(frozen=True, kw_only=True)
class GameFilter:
    search: str
    system: System | None
    excluded_system: System | None
    phase: GamePhase | None
    partner_id: UUID | None
    is_archived: bool


async def list_games(
    session: AsyncSession, member: Member, game_filter: GameFilter, page: PageRequest
) -> Page[GameResponse]:
    owner_id = await access.resolve_library_owner_id(session, member, game_filter.partner_id)
    if game_filter.is_archived and owner_id != member.id:
        raise NotFoundError("Game archive of coach", owner_id)
    statement = select(Game).where(
        Game.owner_coach_id == owner_id,
        Game.is_archived == game_filter.is_archived,
        build_game_search_filter(game_filter.search),
    )
    if game_filter.system:
        statement = statement.where(Game.system == game_filter.system)
    if game_filter.excluded_system:
        statement = statement.where(Game.system != game_filter.excluded_system)
    if game_filter.phase:
        statement = statement.where(Game.phase == game_filter.phase)
    games, next_cursor = await fetch_page(session, statement, page, [Game.sort_title, Game.id])
    items = [GameResponse.model_validate(game) for game in games]
    return Page(items=items, next_cursor=next_cursor)


async def get_game(session: AsyncSession, member: Member, game_id: UUID) -> GameDetailResponse:
    result = await session.execute(
        select(
            Game,
            User.display_name,
            exists().where(GameUsage.game_id == Game.id),
            access.build_plannable_game_filter(member),
        )
        .outerjoin(User, User.id == Game.owner_coach_id)
        .where(Game.id == game_id, access.build_openable_game_filter(member))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Game", game_id)
    game, owner_name, is_used, is_plannable = row
    return GameDetailResponse(
        **dict(GameResponse.model_validate(game)),
        owner_name=owner_name,
        is_used=is_used,
        is_plannable=is_plannable,
    )


def apply_request(game: Game, request: GameRequest) -> None:
    game.title = request.title
    game.description = request.description
    game.system = request.system
    game.phase = request.phase
    game.win_conditions = request.win_conditions
    game.tags = request.tags
    game.start_position = request.start_position
    game.round_length_sec = request.round_length_sec
    game.sort_title = normalize_search_text(request.title)
    game.search_vector = build_search_vector(game)


async def create_game(session: AsyncSession, coach_id: UUID, request: CreateGameRequest) -> Game:
    """Create a game. A repeated `request.id` updates the game that its first request created."""
    game_id = request.id or uuid4()
    await acquire_advisory_lock(session, f"game:{game_id}")
    game = await session.get(Game, game_id) or Game(id=game_id, owner_coach_id=coach_id)
    if game.owner_coach_id != coach_id:
        raise NotFoundError("Game", game_id)
    apply_request(game, request)
    session.add(game)
    return game


async def delete_or_archive_game(session: AsyncSession, coach_id: UUID, game_id: UUID) -> None:
    game = await access.lock_own_game(session, coach_id, game_id)
    if await session.scalar(select(exists().where(GameUsage.game_id == game_id))):
        game.is_archived = True
    else:
        await session.delete(game)


async def record_usage(session: AsyncSession, gym_id: UUID, game_ids: Collection[UUID]) -> None:
    if game_ids:
        # A fixed row order keeps concurrent inserts from deadlocking.
        rows = [{"game_id": game_id, "gym_id": gym_id} for game_id in sorted(game_ids)]
        await session.execute(insert(GameUsage).on_conflict_do_nothing(), rows)


async def disown_shared_games(session: AsyncSession, coach_id: UUID, own_gym_id: UUID) -> None:
    """Archive the coach's games that another gym has used, so that they outlast the account."""
    is_shared = exists().where(GameUsage.game_id == Game.id, GameUsage.gym_id != own_gym_id)
    await session.execute(
        update(Game)
        .where(Game.owner_coach_id == coach_id, is_shared)
        .values(owner_coach_id=None, is_archived=True)
    )


async def delete_unused_ownerless_games(session: AsyncSession) -> None:
    is_used = exists().where(GameUsage.game_id == Game.id)
    await session.execute(delete(Game).where(Game.owner_coach_id.is_(None), ~is_used))
