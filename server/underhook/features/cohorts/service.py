from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.accounts.access import load_gym_users
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.service import lock_user
from underhook.features.cohorts.access import find_own_cohort
from underhook.features.cohorts.models import Cohort, CohortMember
from underhook.features.cohorts.schemas import CohortRequest, CohortResponse


async def list_cohorts(session: AsyncSession, gym_id: UUID) -> list[CohortResponse]:
    member_id_query = select(CohortMember.user_id).where(CohortMember.cohort_id == Cohort.id)
    rows = await session.execute(
        select(
            Cohort.id,
            Cohort.name,
            func.array(member_id_query.scalar_subquery()).label("member_ids"),
        )
        .where(Cohort.gym_id == gym_id)
        .order_by(func.lower(Cohort.name))
    )
    return [CohortResponse.model_validate(row) for row in rows]


async def save_cohort(
    session: AsyncSession, coach: Member, cohort_id: UUID, request: CohortRequest
) -> None:
    await lock_user(session, coach.id)
    cohort = await find_own_cohort(session, coach, cohort_id) or Cohort(
        id=cohort_id, gym_id=coach.gym_id
    )
    users = await load_gym_users(session, coach, request.member_ids)
    cohort.name = request.name
    session.add(cohort)
    await session.execute(delete(CohortMember).where(CohortMember.cohort_id == cohort_id))
    session.add_all(CohortMember(cohort_id=cohort_id, user_id=user.id) for user in users)


async def delete_cohort(session: AsyncSession, coach: Member, cohort_id: UUID) -> None:
    await lock_user(session, coach.id)
    if cohort := await find_own_cohort(session, coach, cohort_id):
        await session.delete(cohort)


async def remove_from_cohorts(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(CohortMember).where(CohortMember.user_id == user_id))
