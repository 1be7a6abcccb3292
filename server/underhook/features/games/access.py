from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.games.models import Game, GameUsage, PartnerLink


def build_library_filter(coach_id: UUID | ScalarSelect[UUID]) -> ColumnElement[bool]:
    """Match the games that the Library of `coach_id` lists."""
    return (Game.owner_coach_id == coach_id) & ~Game.is_archived


def build_plannable_game_filter(member: Member) -> ColumnElement[bool]:
    """Match the games that `member` may add to a class: a coach's own and their partners'."""
    if not member.is_coach:
        return false()
    is_partner_game = exists().where(
        PartnerLink.coach_id == member.id, PartnerLink.partner_id == Game.owner_coach_id
    )
    return ~Game.is_archived & ((Game.owner_coach_id == member.id) | is_partner_game)


def build_gym_game_filter(gym_id: UUID, coach_id: UUID) -> ColumnElement[bool]:
    """Match the games that every member of a gym may open, archived ones included."""
    is_used_by_gym = exists().where(GameUsage.game_id == Game.id, GameUsage.gym_id == gym_id)
    return (Game.owner_coach_id == coach_id) | is_used_by_gym


def build_openable_game_filter(caller: Caller) -> ColumnElement[bool]:
    """Match the games that `caller` may open, archived ones included."""
    if not isinstance(caller, Member):
        return false()
    is_gym_game = build_gym_game_filter(caller.gym_id, caller.coach_id)
    return is_gym_game | build_plannable_game_filter(caller)


async def find_games(
    session: AsyncSession, game_ids: Sequence[UUID], condition: ColumnElement[bool]
) -> list[Game]:
    """Return the `game_ids` that match `condition`, in order, locked against deletion."""
    if not game_ids:
        return []
    games = await session.scalars(
        select(Game)
        .where(Game.id.in_(game_ids), condition)
        .with_for_update(read=True, key_share=True, of=Game)
    )
    game_by_id = {game.id: game for game in games}
    return [game_by_id[game_id] for game_id in game_ids if game_id in game_by_id]


async def load_plannable_game(session: AsyncSession, coach: Member, game_id: UUID) -> Game:
    games = await find_games(session, [game_id], build_plannable_game_filter(coach))
    if not games:
        raise NotFoundError("Game", game_id)
    return games[0]


async def lock_own_game(session: AsyncSession, coach_id: UUID, game_id: UUID) -> Game:
    game = await session.scalar(
        select(Game).where(Game.id == game_id, Game.owner_coach_id == coach_id).with_for_update()
    )
    if game is None:
        raise NotFoundError("Game", game_id)
    return game


async def is_partner(session: AsyncSession, coach_id: UUID, partner_id: UUID) -> bool:
    return await session.get(PartnerLink, (coach_id, partner_id)) is not None


async def resolve_library_owner_id(
    session: AsyncSession, member: Member, partner_id: UUID | None
) -> UUID:
    """Return the gym's coach id, or `partner_id` if `member` is linked to that coach."""
    if partner_id is None:
        return member.coach_id
    if not await is_partner(session, member.id, partner_id):
        raise NotFoundError("Partner", partner_id)
    return partner_id
