from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.schemas import ItemList
from underhook.features.accounts.access import CurrentCoach, CurrentMember
from underhook.features.focus import service
from underhook.features.focus.schemas import AssignFocusRequest, FocusResponse

router = APIRouter(prefix="/focus-assignments", tags=["focus"])


@router.get("")
async def list_focus_assignments(
    session: Transaction, member: CurrentMember
) -> ItemList[FocusResponse]:
    return ItemList(items=await service.list_focus_history(session, member.id))


@router.post("", status_code=204)
async def assign_focus(session: Transaction, coach: CurrentCoach, body: AssignFocusRequest) -> None:
    await service.assign_focus(session, coach, body)
