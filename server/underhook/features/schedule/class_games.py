"""The ordered games of classes. Writers hold the lock of each class that they change."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.authentication import Member
from underhook.features.games.access import load_plannable_game
from underhook.features.games.models import Game
from underhook.features.games.service import record_usage
from underhook.features.schedule.access import lock_classes
from underhook.features.schedule.models import MAX_CLASS_GAME_COUNT, ClassGame, ClassSession


async def fetch_class_games(
    session: AsyncSession, class_ids: Collection[UUID]
) -> defaultdict[UUID, list[Game]]:
    result = await session.execute(
        select(ClassGame.class_id, Game)
        .join(Game, Game.id == ClassGame.game_id)
        .where(ClassGame.class_id.in_(class_ids))
        .order_by(ClassGame.sort_index)
    )
    games_by_class_id = defaultdict(list)
    for class_id, game in result:
        games_by_class_id[class_id].append(game)
    return games_by_class_id


async def replace_class_games(
    session: AsyncSession, gym_id: UUID, game_ids_by_class_id: Mapping[UUID, Sequence[UUID]]
) -> None:
    if any(len(game_ids) > MAX_CLASS_GAME_COUNT for game_ids in game_ids_by_class_id.values()):
        message = f"A class holds at most {MAX_CLASS_GAME_COUNT} games"
        raise ApiError(409, ErrorCode.LIST_FULL, message)
    await session.execute(
        delete(ClassGame).where(ClassGame.class_id.in_(list(game_ids_by_class_id)))
    )
    rows = [
        {"class_id": class_id, "game_id": game_id, "sort_index": index}
        for class_id, game_ids in game_ids_by_class_id.items()
        for index, game_id in enumerate(game_ids)
    ]
    if rows:
        await session.execute(insert(ClassGame), rows)
    await record_usage(session, gym_id, set().union(*game_ids_by_class_id.values()))


async def set_games_target(
    session: AsyncSession, class_ids: Collection[UUID], games_target: int
) -> None:
    await session.execute(
        update(ClassSession).where(ClassSession.id.in_(class_ids)).values(games_target=games_target)
    )


async def add_game_to_classes(
    session: AsyncSession, coach: Member, game_id: UUID, class_ids: Collection[UUID]
) -> None:
    """Append the game to each of `class_ids` that does not have it yet."""
    await lock_classes(session, coach, class_ids)
    game = await load_plannable_game(session, coach, game_id)
    games_by_class_id = await fetch_class_games(session, class_ids)
    game_ids_by_class_id = {
        class_id: [*(existing.id for existing in games_by_class_id[class_id]), game.id]
        for class_id in class_ids
        if game not in games_by_class_id[class_id]
    }
    await replace_class_games(session, coach.gym_id, game_ids_by_class_id)


async def reorder_games(
    session: AsyncSession, class_session: ClassSession, ordered_ids: Sequence[UUID]
) -> None:
    """Sort the class's games like `ordered_ids`. A game that it omits stays, at the end."""
    games = (await fetch_class_games(session, [class_session.id]))[class_session.id]
    index_by_id = {game_id: index for index, game_id in enumerate(ordered_ids)}
    games.sort(key=lambda game: index_by_id.get(game.id, len(ordered_ids)))
    game_ids = [game.id for game in games]
    await replace_class_games(session, class_session.gym_id, {class_session.id: game_ids})


async def remove_game(session: AsyncSession, class_session: ClassSession, game_id: UUID) -> None:
    await session.execute(
        delete(ClassGame).where(
            ClassGame.class_id == class_session.id, ClassGame.game_id == game_id
        )
    )
