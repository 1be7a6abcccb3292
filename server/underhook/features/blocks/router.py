from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCaller, CurrentMember
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.blocks import service

router = APIRouter(prefix="/blocked-members", tags=["blocks"])


@router.get("")
async def list_blocked_members(
    session: Transaction, caller: CurrentCaller, page: PageQuery
) -> Page[PersonResponse]:
    return await service.list_blocked_members(session, caller.id, page)


@router.put("/{id}", status_code=204)
async def block_member(session: Transaction, member: CurrentMember, id: UUID) -> None:
    await service.block_member(session, member, id)


@router.delete("/{id}", status_code=204)
async def unblock_member(session: Transaction, caller: CurrentCaller, id: UUID) -> None:
    await service.unblock_member(session, caller.id, id)
