from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.family import service
from underhook.features.family.schemas import FamilyChildResponse, GymChildResponse

router = APIRouter(tags=["children"])


@router.get("/children")
async def list_children(
    session: Transaction, caller: CurrentCaller
) -> ItemList[FamilyChildResponse]:
    return ItemList(items=await service.list_own_children(session, caller))


@router.delete("/children/{id}", status_code=204)
async def delete_child(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await service.delete_child(session, caller, id)


@router.get("/gym/children")
async def list_gym_children(
    session: Transaction, coach: CurrentCoach, page: PageQuery, search: SearchQuery = ""
) -> Page[GymChildResponse]:
    return await service.list_gym_children(session, coach, search, page)
