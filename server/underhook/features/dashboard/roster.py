from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.enums import System
from underhook.core.pagination import Page, PageRequest, SortColumn, fetch_page
from underhook.core.text import build_search_filter
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import Role, User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.cohorts.models import CohortMember
from underhook.features.dashboard import rules
from underhook.features.dashboard.schemas import RosterSort, StudentResponse
from underhook.features.focus.service import get_focus_by_student
from underhook.features.training.models import TrainingLog
from underhook.features.training.rules import is_streak_current

SORT_COLUMNS: dict[RosterSort, SortColumn] = {
    RosterSort.NAME: User.search_text,
    RosterSort.LAST_SESSION: func.coalesce(User.last_training_date, date(1970, 1, 1)),
    RosterSort.XP: User.xp,
}


@dataclass(frozen=True)
class RosterFilter:
    search: str
    cohort_id: UUID | None
    inactive_only: bool


def build_student_filter(coach: Member) -> ColumnElement[bool]:
    """Match the gym's students, and its parents who log training of their own."""
    is_training_parent = (User.role == Role.PARENT) & User.last_training_date.is_not(None)
    return (User.gym_id == coach.gym_id) & ((User.role == Role.STUDENT) | is_training_parent)


def build_inactive_filter(coach: Member) -> ColumnElement[bool]:
    """A student who has never logged counts from the day when they joined."""
    cutoff_date = get_local_date(coach.time_zone) - rules.INACTIVITY_PERIOD
    cutoff_time = datetime.combine(cutoff_date, time.max, ZoneInfo(coach.time_zone))
    return build_student_filter(coach) & func.coalesce(
        User.last_training_date <= cutoff_date, User.joined_gym_at <= cutoff_time
    )


def build_roster_filter(coach: Member, roster_filter: RosterFilter) -> ColumnElement[bool]:
    condition = (User.gym_id == coach.gym_id) & (User.id != coach.id)
    condition &= build_search_filter(User.search_text, roster_filter.search)
    if roster_filter.cohort_id:
        condition &= User.id.in_(
            select(CohortMember.user_id).where(CohortMember.cohort_id == roster_filter.cohort_id)
        )
    if roster_filter.inactive_only:
        condition &= build_inactive_filter(coach)
    return condition


async def count_net_tags(
    session: AsyncSession, coach: Member, user_ids: Sequence[UUID], today: date
) -> defaultdict[UUID, Counter[System]]:
    """Count "went well" minus "struggled with" per user and system."""
    rows = await session.execute(
        select(TrainingLog.user_id, TrainingLog.went_well, TrainingLog.struggled_with).where(
            TrainingLog.user_id.in_(user_ids),
            TrainingLog.gym_id == coach.gym_id,
            TrainingLog.date > today - rules.TAG_WINDOW,
        )
    )
    net_tags: defaultdict[UUID, Counter[System]] = defaultdict(Counter)
    for user_id, went_well, struggled_with in rows:
        net_tags[user_id].update(went_well)
        net_tags[user_id].subtract(struggled_with)
    return net_tags


async def build_students(
    session: AsyncSession, coach: Member, users: Sequence[User]
) -> list[StudentResponse]:
    today = get_local_date(coach.time_zone)
    user_ids = [user.id for user in users]
    net_tags = await count_net_tags(session, coach, user_ids, today)
    focus_by_student = await get_focus_by_student(session, user_ids, today)
    inactive_ids = set(
        await session.scalars(
            select(User.id).where(User.id.in_(user_ids), build_inactive_filter(coach))
        )
    )
    return [
        StudentResponse(
            **PersonResponse.model_validate(user).model_dump(),
            xp=user.xp,
            streak_days=user.streak_days
            if is_streak_current(user.last_training_date, today)
            else 0,
            last_training_date=user.last_training_date,
            is_inactive=user.id in inactive_ids,
            strengths=rules.list_top_systems(net_tags[user.id]),
            struggles=rules.list_top_systems(-net_tags[user.id]),
            focus=focus_by_student.get(user.id),
        )
        for user in users
    ]


async def list_student_ids(session: AsyncSession, coach: Member) -> list[UUID]:
    """Return the id of everyone in the unfiltered roster."""
    statement = select(User.id).where(User.gym_id == coach.gym_id, User.id != coach.id)
    return list(await session.scalars(statement))


async def list_students(
    session: AsyncSession,
    coach: Member,
    condition: ColumnElement[bool],
    sort: RosterSort,
    page: PageRequest,
) -> Page[StudentResponse]:
    users, next_cursor = await fetch_page(
        session,
        select(User).where(condition),
        page,
        [SORT_COLUMNS[sort], User.id],
        descending=sort != RosterSort.NAME,
    )
    return Page(items=await build_students(session, coach, users), next_cursor=next_cursor)
