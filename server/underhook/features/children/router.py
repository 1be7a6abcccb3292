from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.children import service
from underhook.features.children.schemas import ChildResponse, CreateChildRequest, GymChildResponse

router = APIRouter(tags=["children"])


@router.post("/children", status_code=201)
async def create_child(
    session: Transaction, caller: CurrentCaller, body: CreateChildRequest
) -> ChildResponse:
    return ChildResponse.model_validate(await service.create_child(session, caller, body))


@router.get("/children")
async def list_children(session: Transaction, caller: CurrentCaller) -> ItemList[ChildResponse]:
    children = await service.list_children(session, caller.id)
    return ItemList(items=[ChildResponse.model_validate(child) for child in children])


@router.get("/gym/children")
async def list_gym_children(
    session: Transaction, coach: CurrentCoach, page: PageQuery, search: SearchQuery = ""
) -> Page[GymChildResponse]:
    return await service.list_gym_children(session, coach.gym_id, search, page)
