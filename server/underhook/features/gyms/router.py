from fastapi import APIRouter

from underhook.core.context import ClientAddress, Context, Transaction
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageQuery
from underhook.core.schemas import ItemList, SearchQuery
from underhook.features.accounts.access import CurrentCaller, CurrentCoach, CurrentMember
from underhook.features.accounts.schemas import GymResponse, PersonResponse
from underhook.features.accounts.service import build_gym_response
from underhook.features.gyms import service
from underhook.features.gyms.schemas import (
    CreateGymRequest,
    JoinGymRequest,
    TimeZoneResponse,
    UpdateGymRequest,
)
from underhook.features.gyms.time_zones import search_time_zones

router = APIRouter(tags=["gyms"])


@router.post("/gyms", status_code=201)
async def create_gym(
    session: Transaction, caller: CurrentCaller, body: CreateGymRequest
) -> GymResponse:
    gym = await service.create_gym(session, caller.id, body)
    return build_gym_response(gym, caller.id)


@router.post("/gyms/join")
async def join_gym(
    context: Context, caller: CurrentCaller, client_address: ClientAddress, body: JoinGymRequest
) -> GymResponse:
    async with context.database.begin_transaction() as session:
        gym = await service.find_gym_by_invite_code(
            session, caller.id, body.invite_code, client_address
        )
        if gym:
            await service.join_gym(session, caller.id, gym, body)
            return build_gym_response(gym, caller.id)
    # Raised after the commit, so that the failure is counted.
    raise ApiError(404, ErrorCode.INVITE_CODE_INVALID, "inviteCode matches no gym")


@router.patch("/gym")
async def update_gym(
    session: Transaction, coach: CurrentCoach, body: UpdateGymRequest
) -> GymResponse:
    return build_gym_response(await service.update_gym(session, coach.gym_id, body), coach.id)


# Not a coroutine: the first call reads every zone's file, so it runs in the thread pool.
@router.get("/time-zones")
def list_time_zones(search: SearchQuery = "") -> ItemList[TimeZoneResponse]:
    time_zones = search_time_zones(search)
    return ItemList(items=[TimeZoneResponse.model_validate(zone) for zone in time_zones])


@router.post("/gym/invite-code")
async def replace_invite_code(session: Transaction, coach: CurrentCoach) -> GymResponse:
    return build_gym_response(await service.replace_invite_code(session, coach.gym_id), coach.id)


@router.get("/members")
async def list_members(
    session: Transaction, member: CurrentMember, page: PageQuery, search: SearchQuery = ""
) -> Page[PersonResponse]:
    return await service.list_members(session, member.gym_id, search, page)
