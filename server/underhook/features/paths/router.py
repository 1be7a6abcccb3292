from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Context, Transaction
from underhook.core.schemas import ItemList
from underhook.features.accounts.access import CurrentCoach, CurrentMember, load_gym_user
from underhook.features.paths import editing, service
from underhook.features.paths.schemas import PathRequest, PathResponse, PathSummary

router = APIRouter(tags=["paths"])


@router.get("/paths")
async def list_paths(session: Transaction, member: CurrentMember) -> ItemList[PathSummary]:
    return ItemList(items=await service.list_paths(session, member.id))


@router.get("/students/{id}/paths")
async def list_student_paths(
    session: Transaction, coach: CurrentCoach, id: UUID
) -> ItemList[PathSummary]:
    student = await load_gym_user(session, coach, id)
    return ItemList(items=await service.list_paths(session, student.id))


@router.get("/paths/{id}")
async def get_path(
    context: Context, session: Transaction, member: CurrentMember, id: UUID
) -> PathResponse:
    return await service.get_path(session, context.settings, member, id)


@router.put("/paths/{id}")
async def save_path(
    context: Context, session: Transaction, coach: CurrentCoach, id: UUID, body: PathRequest
) -> PathResponse:
    await editing.save_path(session, coach.id, id, body)
    return await service.get_path(session, context.settings, coach, id)


@router.delete("/paths/{id}", status_code=204)
async def delete_path(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await editing.delete_path(session, coach.id, id)


@router.put("/path-steps/{id}/completion", status_code=204)
async def complete_path_step(session: Transaction, member: CurrentMember, id: UUID) -> None:
    await service.complete_step(session, member, id)


@router.delete("/path-steps/{id}/completion", status_code=204)
async def reset_path_step(session: Transaction, member: CurrentMember, id: UUID) -> None:
    await service.reset_step(session, member.id, id)
