from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.schemas import ItemList
from underhook.features.accounts.access import CurrentCoach
from underhook.features.cohorts import service
from underhook.features.cohorts.schemas import CohortRequest, CohortResponse

router = APIRouter(prefix="/cohorts", tags=["cohorts"])


@router.get("")
async def list_cohorts(session: Transaction, coach: CurrentCoach) -> ItemList[CohortResponse]:
    return ItemList(items=await service.list_cohorts(session, coach.gym_id))


@router.put("/{id}", status_code=204)
async def save_cohort(
    session: Transaction, coach: CurrentCoach, id: UUID, body: CohortRequest
) -> None:
    await service.save_cohort(session, coach, id, body)


@router.delete("/{id}", status_code=204)
async def delete_cohort(session: Transaction, coach: CurrentCoach, id: UUID) -> None:
    await service.delete_cohort(session, coach, id)
