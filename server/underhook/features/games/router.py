from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from underhook.core.context import ClientAddress, Context, Transaction
from underhook.core.enums import System
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.games import partners, service
from underhook.features.games.access import lock_own_game
from underhook.features.games.models import GamePhase
from underhook.features.games.schemas import (
    ArchiveGameRequest,
    CreateGameRequest,
    GameDetailResponse,
    GameRequest,
    GameResponse,
    LinkPartnerRequest,
    PartnerCodeResponse,
    PartnerResponse,
)

router = APIRouter(tags=["games"])


@router.get("/games")
async def list_games(
    session: Transaction,
    member: CurrentMember,
    page: PageQuery,
    search: SearchQuery = "",
    system: System | None = None,
    excluded_system: Annotated[System | None, Query(alias="excludedSystem")] = None,
    phase: GamePhase | None = None,
    partner_id: Annotated[UUID | None, Query(alias="partnerId")] = None,
    is_archived: Annotated[bool, Query(alias="isArchived")] = False,
) -> Page[GameResponse]:
    game_filter = service.GameFilter(
        search=search,
        system=system,
        excluded_system=excluded_system,
        phase=phase,
        partner_id=partner_id,
        is_archived=is_archived,
    )
    return await service.list_games(session, member, game_filter, page)


@router.post("/games", status_code=201)
async def create_game(
    session: Transaction, coach: CurrentCoach, body: CreateGameRequest
) -> GameDetailResponse:
    game = await service.create_game(session, coach.id, body)
    return await service.get_game(session, coach, game.id)


@router.get("/games/{id}")
async def get_game(session: Transaction, member: CurrentMember, id: UUID) -> GameDetailResponse:
    return await service.get_game(session, member, id)


@router.put("/games/{id}")
async def update_game(
    session: Transaction, coach: CurrentCoach, id: UUID, body: GameRequest
) -> GameDetailResponse:
    service.apply_request(await lock_own_game(session, coach.id, id), body)
    return await service.get_game(session, coach, id)


@router.put("/games/{id}/archive")
async def set_game_archived(
    session: Transaction, coach: CurrentCoach, id: UUID, body: ArchiveGameRequest
) -> GameDetailResponse:
    game = await lock_own_game(session, coach.id, id)
    game.is_archived = body.is_archived
    return await service.get_game(session, coach, id)


@router.delete("/games/{id}", status_code=204)
async def delete_game(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    """Delete an unused game. A game that a class or a log has used is archived instead."""
    await service.delete_or_archive_game(session, coach.id, id)


@router.get("/partner-code")
async def get_partner_code(session: Transaction, coach: CurrentCoach) -> PartnerCodeResponse:
    return PartnerCodeResponse(code=await partners.get_or_create_code(session, coach.id))


@router.get("/partners")
async def list_partners(session: Transaction, coach: CurrentCoach) -> ItemList[PartnerResponse]:
    return ItemList(items=await partners.list_partners(session, coach.id))


@router.post("/partners", status_code=204)
async def link_partner(
    context: Context, coach: CurrentCoach, client_address: ClientAddress, body: LinkPartnerRequest
) -> None:
    async with context.database.begin_transaction() as session:
        partner_id = await partners.find_code_owner_id(session, coach.id, body.code, client_address)
        if partner_id:
            await partners.link_partner(session, coach.id, partner_id)
            return
    # Raised after the commit, so that the failure is counted.
    raise ApiError(404, ErrorCode.PARTNER_CODE_INVALID, "code matches no coach")


@router.delete("/partners/{id}", status_code=204)
async def unlink_partner(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await partners.unlink_partner(session, coach.id, id)
