from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.summaries.models import Summary, SummaryParticipant, SummaryPeriod
from underhook.features.summaries.schemas import SummaryParticipantResponse, SummaryResponse


async def list_summaries(
    session: AsyncSession, gym_id: UUID, period: SummaryPeriod, page: PageRequest
) -> Page[SummaryResponse]:
    statement = select(Summary).where(Summary.gym_id == gym_id, Summary.period == period)
    summaries, next_cursor = await fetch_page(
        session, statement, page, [Summary.period_start], descending=True
    )
    items = [SummaryResponse.model_validate(summary) for summary in summaries]
    return Page(items=items, next_cursor=next_cursor)


async def list_participants(
    session: AsyncSession, summary: Summary, page: PageRequest
) -> Page[SummaryParticipantResponse]:
    statement = (
        select(SummaryParticipant)
        .where(SummaryParticipant.summary_id == summary.id)
        .options(joinedload(SummaryParticipant.person))
    )
    participants, next_cursor = await fetch_page(
        session,
        statement,
        page,
        [SummaryParticipant.duration_min, SummaryParticipant.user_id],
        descending=True,
    )
    items = [SummaryParticipantResponse.model_validate(participant) for participant in participants]
    return Page(items=items, next_cursor=next_cursor)
