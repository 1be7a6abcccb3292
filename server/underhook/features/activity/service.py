from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.activity.models import ChangedDay


def record_changed_day(session: AsyncSession, gym_id: UUID | None, day: date) -> None:
    if gym_id:
        session.add(ChangedDay(gym_id=gym_id, day=day))


async def pop_changed_days(session: AsyncSession) -> list[tuple[UUID, date]]:
    """Delete the recorded changes, and return their distinct gym ids and days in order."""
    rows = await session.execute(delete(ChangedDay).returning(ChangedDay.gym_id, ChangedDay.day))
    return sorted({(gym_id, day) for gym_id, day in rows})
