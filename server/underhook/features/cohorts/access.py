from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.cohorts.models import Cohort


async def find_own_cohort(session: AsyncSession, coach: Member, cohort_id: UUID) -> Cohort | None:
    """Return None if `cohort_id` is unused. Raise 404 if it belongs to another gym."""
    cohort = await session.get(Cohort, cohort_id)
    if cohort and cohort.gym_id != coach.gym_id:
        raise NotFoundError("Cohort", cohort_id)
    return cohort
