from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.features.account_data import membership
from underhook.features.accounts.access import CurrentCoach

router = APIRouter(tags=["accountData"])


@router.delete("/members/{id}", status_code=204)
async def remove_member(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await membership.remove_member(session, coach, id)
