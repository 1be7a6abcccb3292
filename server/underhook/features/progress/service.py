from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from underhook.core.clock import get_week_start
from underhook.features.accounts.models import User
from underhook.features.progress.schemas import (
    ProgressResponse,
    RollCounts,
    SkillResponse,
    WeekStatistics,
)
from underhook.features.training import rules as training_rules
from underhook.features.training.models import Roll, TrainingLog
from underhook.features.xp_ledger import rules as xp_rules
from underhook.features.xp_ledger.models import SkillLevel

STATISTICS_WEEK_COUNT = 52

PROGRESS_STATEMENT = select(
    User.xp,
    func.array(select(TrainingLog.date).where(TrainingLog.user_id == User.id).scalar_subquery()),
).where(User.id == bindparam("user_id"))


def build_progress(xp: int, log_dates: list[date], today: date) -> ProgressResponse:
    return ProgressResponse(
        xp=xp,
        level=xp_rules.calculate_level(xp),
        streak_days=training_rules.calculate_streak_days(log_dates, today),
        log_dates=log_dates,
    )


async def get_progress(connection: AsyncConnection, user_id: UUID, today: date) -> ProgressResponse:
    xp, log_dates = (await connection.execute(PROGRESS_STATEMENT, {"user_id": user_id})).one()
    return build_progress(xp, log_dates, today)


async def get_progress_in_gym(session: AsyncSession, user: User, today: date) -> ProgressResponse:
    """Return what the coach of `user` may see, which omits the log dates of a former gym."""
    log_dates = await session.scalars(
        select(TrainingLog.date).where(
            TrainingLog.user_id == user.id, TrainingLog.gym_id == user.gym_id
        )
    )
    return build_progress(user.xp, list(log_dates), today)


async def list_week_statistics(
    session: AsyncSession, user_id: UUID, today: date
) -> list[WeekStatistics]:
    start_date = get_week_start(today) - timedelta(weeks=STATISTICS_WEEK_COUNT - 1)
    is_in_range = (TrainingLog.user_id == user_id) & (TrainingLog.date >= start_date)
    log_week = cast(func.date_trunc("week", cast(TrainingLog.date, DateTime)), Date).label("week")

    roll_rows = await session.execute(
        select(log_week, Roll.result, func.count())
        .join_from(TrainingLog, Roll)
        .where(is_in_range)
        .group_by(log_week, Roll.result)
    )
    roll_counts_by_week: defaultdict[date, dict[str, int]] = defaultdict(dict)
    for week_start, result, roll_count in roll_rows:
        roll_counts_by_week[week_start][result] = roll_count

    week_rows = await session.execute(
        select(log_week, func.count(), func.sum(TrainingLog.duration_min))
        .where(is_in_range)
        .group_by(log_week)
        .order_by(log_week)
    )
    return [
        WeekStatistics(
            week_start=week_start,
            session_count=session_count,
            duration_min=duration_min,
            roll_counts=RollCounts(**roll_counts_by_week[week_start]),
        )
        for week_start, session_count, duration_min in week_rows
    ]


async def list_skills(session: AsyncSession, user_id: UUID) -> list[SkillResponse]:
    skills = await session.scalars(
        select(SkillLevel)
        .where(SkillLevel.user_id == user_id, SkillLevel.points > 0)
        .order_by(SkillLevel.points.desc(), SkillLevel.system)
    )
    return [
        SkillResponse(
            system=skill.system,
            points=skill.points,
            level=xp_rules.calculate_skill_level(skill.points),
            level_fraction=xp_rules.calculate_skill_level_fraction(skill.points),
        )
        for skill in skills
    ]
