from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.features.accounts.models import Gym
from underhook.features.check_ins.models import CheckIn
from underhook.features.summaries.models import Summary, SummaryParticipant, SummaryPeriod
from underhook.features.training.models import Roll, TrainingLog
from underhook.features.training.struggles import find_top_struggle

PERIOD_LENGTHS = {SummaryPeriod.DAY: timedelta(days=1), SummaryPeriod.WEEK: timedelta(weeks=1)}


async def replace_participants(
    session: AsyncSession, summary: Summary, log_query: Select[TrainingLog]
) -> list[SummaryParticipant]:
    log_roll_count = select(func.count()).where(Roll.log_id == TrainingLog.id).scalar_subquery()
    rows = await session.execute(
        log_query.with_only_columns(
            TrainingLog.user_id,
            func.count().label("session_count"),
            func.sum(log_roll_count).cast(Integer).label("roll_count"),
            func.sum(TrainingLog.duration_min).label("duration_min"),
        ).group_by(TrainingLog.user_id)
    )
    participants = [SummaryParticipant(summary_id=summary.id, **row) for row in rows.mappings()]
    await session.execute(
        delete(SummaryParticipant).where(SummaryParticipant.summary_id == summary.id)
    )
    session.add_all(participants)
    return participants


async def count_check_ins(session: AsyncSession, gym: Gym, summary: Summary) -> int:
    start_time = datetime.combine(summary.period_start, time.min, ZoneInfo(gym.time_zone))
    statement = select(func.count()).where(
        CheckIn.gym_id == gym.id,
        CheckIn.user_id != gym.owner_coach_id,
        CheckIn.created_at >= start_time,
        CheckIn.created_at < start_time + PERIOD_LENGTHS[summary.period],
    )
    return (await session.execute(statement)).scalar_one()


async def calculate_figures(session: AsyncSession, gym: Gym, summary: Summary) -> None:
    """Set the figures and participants of `summary` from the logs as they are now."""
    log_query = select(TrainingLog).where(
        TrainingLog.gym_id == gym.id,
        TrainingLog.date >= summary.period_start,
        TrainingLog.date < summary.period_start + PERIOD_LENGTHS[summary.period],
    )
    top_struggle = await find_top_struggle(
        session, log_query.where(TrainingLog.user_id != gym.owner_coach_id)
    )
    check_in_count = await count_check_ins(session, gym, summary)
    participants = await replace_participants(session, summary, log_query)

    summary.participant_count = len(participants)
    summary.session_count = sum(participant.session_count for participant in participants)
    summary.roll_count = sum(participant.roll_count for participant in participants)
    summary.duration_min = sum(participant.duration_min for participant in participants)
    summary.check_in_count = check_in_count
    summary.top_struggle = top_struggle.model_dump() if top_struggle else None
