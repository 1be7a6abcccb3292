from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from underhook.core.context import Transaction
from underhook.core.schemas import ItemList
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.games.schemas import GameResponse
from underhook.features.schedule import class_games
from underhook.features.schedule.access import load_class, lock_class
from underhook.features.schedule.schemas import AddGameToClassesRequest, ClassGameOrderRequest

router = APIRouter(tags=["schedule"])


@router.post("/games/{id}/classes", status_code=204)
async def add_game_to_classes(
    session: Transaction, coach: CurrentCoach, id: UUID, body: AddGameToClassesRequest
) -> None:
    await class_games.add_game_to_classes(session, coach, id, body.class_ids)


@router.get("/classes/{id}/games")
async def list_class_games(
    session: Transaction, member: CurrentMember, id: UUID
) -> ItemList[GameResponse]:
    await load_class(session, member, id)
    games_by_class_id = await class_games.fetch_class_games(session, [id])
    return ItemList(items=[GameResponse.model_validate(game) for game in games_by_class_id[id]])


@router.put("/classes/{id}/games/order", status_code=204)
async def reorder_class_games(
    session: Transaction, coach: CurrentCoach, id: UUID, body: ClassGameOrderRequest
) -> None:
    await class_games.reorder_games(session, await lock_class(session, coach, id), body.game_ids)


@router.delete("/classes/{id}/games/{gameId}", status_code=204)
async def remove_class_game(
    session: Transaction,
    coach: CurrentCoach,
    id: UUID,
    game_id: Annotated[UUID, Path(alias="gameId")],
) -> None:
    await class_games.remove_game(session, await lock_class(session, coach, id), game_id)
