from uuid import UUID

from fastapi import APIRouter

from underhook.core.context import Transaction
from underhook.core.pagination import Page, PageQuery
from underhook.features.accounts.access import CurrentCoach
from underhook.features.summaries import service
from underhook.features.summaries.access import load_summary
from underhook.features.summaries.models import SummaryPeriod
from underhook.features.summaries.schemas import SummaryParticipantResponse, SummaryResponse

router = APIRouter(prefix="/summaries", tags=["summaries"])


@router.get("")
async def list_summaries(
    session: Transaction,
    coach: CurrentCoach,
    page: PageQuery,
    period: SummaryPeriod = SummaryPeriod.DAY,
) -> Page[SummaryResponse]:
    return await service.list_summaries(session, coach.gym_id, period, page)


@router.get("/{id}")
async def get_summary(session: Transaction, coach: CurrentCoach, id: UUID) -> SummaryResponse:
    return SummaryResponse.model_validate(await load_summary(session, coach, id))


@router.get("/{id}/participants")
async def list_summary_participants(
    session: Transaction, coach: CurrentCoach, id: UUID, page: PageQuery
) -> Page[SummaryParticipantResponse]:
    return await service.list_participants(session, await load_summary(session, coach, id), page)
