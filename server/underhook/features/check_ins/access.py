from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.check_ins.models import CheckIn


def build_inbox_filter(coach: Member) -> ColumnElement[bool]:
    """Match the check-ins that current members wrote in the gym of `coach`."""
    is_from_member = CheckIn.author.has(gym_id=coach.gym_id)
    return (CheckIn.gym_id == coach.gym_id) & (CheckIn.user_id != coach.id) & is_from_member


async def lock_inbox_check_in(session: AsyncSession, coach: Member, check_in_id: UUID) -> CheckIn:
    check_in = await session.scalar(
        select(CheckIn)
        .where(CheckIn.id == check_in_id, build_inbox_filter(coach))
        .with_for_update()
    )
    if check_in is None:
        raise NotFoundError("Check-in", check_in_id)
    return check_in


async def find_own_check_in(
    session: AsyncSession, user_id: UUID, check_in_id: UUID
) -> CheckIn | None:
    """Return None if `check_in_id` is unused. Raise 404 if it belongs to another user."""
    check_in = await session.get(CheckIn, check_in_id)
    if check_in and check_in.user_id != user_id:
        raise NotFoundError("Check-in", check_in_id)
    return check_in
