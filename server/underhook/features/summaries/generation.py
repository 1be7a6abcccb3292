from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_week_start
from underhook.core.context import AppContext
from underhook.core.locks import acquire_advisory_lock
from underhook.features.accounts.models import Gym
from underhook.features.activity.service import pop_changed_days
from underhook.features.summaries.figures import calculate_figures
from underhook.features.summaries.models import Summary, SummaryPeriod

DUE_TIME = time(22)
SUNDAY = 6
ONE_DAY = timedelta(days=1)

GYMS_WITH_LAST_SUMMARIZED_DAY = select(
    Gym,
    select(func.max(Summary.period_start))
    .where(Summary.gym_id == Gym.id, Summary.period == SummaryPeriod.DAY)
    .scalar_subquery(),
)


def list_due_days(gym: Gym, last_summarized_day: date | None) -> list[date]:
    """List the days without a summary whose DUE_TIME has passed in the gym's time zone."""
    time_zone = ZoneInfo(gym.time_zone)
    now = datetime.now(time_zone)
    last_day = now.date() if now.time() >= DUE_TIME else now.date() - ONE_DAY
    opening_day = gym.created_at.astimezone(time_zone).date()
    first_day = last_summarized_day + ONE_DAY if last_summarized_day else opening_day
    return [first_day + offset * ONE_DAY for offset in range((last_day - first_day).days + 1)]


async def lock_gym_summaries(session: AsyncSession, gym_id: UUID) -> None:
    await acquire_advisory_lock(session, f"summaries:{gym_id}")


async def create_summary(
    session: AsyncSession, gym: Gym, period: SummaryPeriod, period_start: date
) -> None:
    summary = Summary(gym_id=gym.id, period=period, period_start=period_start)
    session.add(summary)
    await session.flush()
    await calculate_figures(session, gym, summary)


async def summarize_day(session: AsyncSession, gym: Gym, day: date) -> None:
    await create_summary(session, gym, SummaryPeriod.DAY, day)
    if day.weekday() == SUNDAY:
        await create_summary(session, gym, SummaryPeriod.WEEK, get_week_start(day))


async def summarize_due_days(session: AsyncSession, gym_id: UUID) -> None:
    await lock_gym_summaries(session, gym_id)
    # Read under the lock, since another process may have just done this work.
    rows = await session.execute(GYMS_WITH_LAST_SUMMARIZED_DAY.where(Gym.id == gym_id))
    for gym, last_summarized_day in rows:
        for day in list_due_days(gym, last_summarized_day):
            await summarize_day(session, gym, day)


async def generate_due_summaries(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        rows = await session.execute(GYMS_WITH_LAST_SUMMARIZED_DAY)
        due_gym_ids = [gym.id for gym, last_day in rows if list_due_days(gym, last_day)]
    for gym_id in due_gym_ids:
        async with context.database.begin_transaction() as session:
            await summarize_due_days(session, gym_id)


async def revise_summaries(session: AsyncSession, gym_id: UUID, day: date) -> None:
    """Recalculate the existing summaries that cover `day`."""
    await lock_gym_summaries(session, gym_id)
    periods = [(SummaryPeriod.DAY, day), (SummaryPeriod.WEEK, get_week_start(day))]
    rows = await session.execute(
        select(Gym, Summary)
        .join(Summary)
        .where(Gym.id == gym_id, tuple_(Summary.period, Summary.period_start).in_(periods))
    )
    for gym, summary in rows:
        await calculate_figures(session, gym, summary)


async def revise_changed_summaries(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        for gym_id, day in await pop_changed_days(session):
            await revise_summaries(session, gym_id, day)
