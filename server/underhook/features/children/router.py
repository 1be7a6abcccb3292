"""Writes to a child. The routes that also involve classes are in `features.family`."""

from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.features.accounts.access import CurrentCaller, CurrentCoach
from underhook.features.children import service
from underhook.features.children.access import lock_gym_child, lock_own_child
from underhook.features.children.schemas import (
    ChildRankRequest,
    ChildResponse,
    CreateChildRequest,
    UpdateChildRequest,
)

router = APIRouter(tags=["children"])


@router.post("/children", status_code=201)
async def create_child(
    session: Transaction, caller: CurrentCaller, body: CreateChildRequest
) -> ChildResponse:
    child = await service.create_child(session, caller, body)
    [response] = await service.build_responses_for_parent(session, caller.id, [child])
    return response


@router.patch("/children/{id}")
async def update_child(
    session: Transaction, caller: CurrentCaller, id: UUID, body: UpdateChildRequest
) -> ChildResponse:
    child = await lock_own_child(session, caller, id)
    service.update_child(child, body)
    [response] = await service.build_responses_for_parent(session, caller.id, [child])
    return response


@router.put("/children/{id}/rank")
async def set_child_rank(
    session: Transaction, coach: CurrentCoach, id: UUID, body: ChildRankRequest
) -> ChildResponse:
    child = await lock_gym_child(session, coach, id)
    service.set_child_rank(session, coach.id, child, body)
    return ChildResponse.model_validate(child)
