from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.summaries.models import Summary


async def load_summary(session: AsyncSession, coach: Member, summary_id: UUID) -> Summary:
    summary = await session.get(Summary, summary_id)
    if summary is None or summary.gym_id != coach.gym_id:
        raise NotFoundError("Summary", summary_id)
    return summary
