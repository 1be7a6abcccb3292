from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.pagination import PageRequest
from underhook.features.accounts.access import load_gym_user
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.accounts.service import lock_user, set_rank
from underhook.features.check_ins.service import count_unanswered_check_ins
from underhook.features.dashboard import roster, rules
from underhook.features.dashboard.schemas import (
    DashboardResponse,
    RankRequest,
    RosterSort,
    SetupResponse,
    StudentDetailResponse,
)
from underhook.features.focus.service import list_focus_history
from underhook.features.games.models import Game
from underhook.features.library.models import Video
from underhook.features.moderation.service import count_open_reports
from underhook.features.notifications.contents import RankChangedContent
from underhook.features.notifications.service import notify_users
from underhook.features.progress.service import get_progress_in_gym, list_skills
from underhook.features.schedule.models import ClassSession
from underhook.features.training.models import TrainingLog
from underhook.features.training.struggles import find_top_struggle

RECENT_STUDENTS_PAGE = PageRequest(cursor=None, limit=6)
INACTIVE_PREVIEW_COUNT = 3
# Bounds the work for a large gym, where these logs cover only the last few days.
STRUGGLE_LOG_COUNT = 200


async def get_setup(session: AsyncSession, coach: Member) -> SetupResponse:
    result = await session.execute(
        select(
            exists().where(ClassSession.gym_id == coach.gym_id).label("has_class"),
            exists().where(Game.owner_coach_id == coach.id).label("has_game"),
            exists().where(Video.coach_id == coach.id).label("has_video"),
        )
    )
    return SetupResponse.model_validate(result.one())


async def get_dashboard(session: AsyncSession, coach: Member) -> DashboardResponse:
    is_student = roster.build_student_filter(coach)
    is_inactive = roster.build_inactive_filter(coach)
    counts = await session.execute(
        select(func.count(), func.count().filter(is_inactive)).where(is_student)
    )
    student_count, inactive_count = counts.one()
    inactive_users = await session.scalars(
        select(User).where(is_inactive).order_by(User.search_text).limit(INACTIVE_PREVIEW_COUNT)
    )
    recent_students = await roster.list_students(
        session, coach, is_student, RosterSort.LAST_SESSION, RECENT_STUDENTS_PAGE
    )
    window_start = get_local_date(coach.time_zone) - rules.TAG_WINDOW
    recent_logs = (
        select(TrainingLog)
        .where(
            TrainingLog.gym_id == coach.gym_id,
            TrainingLog.user_id != coach.id,
            TrainingLog.date > window_start,
        )
        .order_by(TrainingLog.date.desc())
        .limit(STRUGGLE_LOG_COUNT)
    )
    return DashboardResponse(
        setup=await get_setup(session, coach),
        student_count=student_count,
        inactive_count=inactive_count,
        unanswered_check_in_count=await count_unanswered_check_ins(session, coach),
        open_report_count=await count_open_reports(session, coach),
        top_struggle=await find_top_struggle(session, recent_logs),
        recent_students=recent_students.items,
        inactive_students=[PersonResponse.model_validate(user) for user in inactive_users],
    )


async def get_student_detail(
    session: AsyncSession, coach: Member, user_id: UUID
) -> StudentDetailResponse:
    user = await load_gym_user(session, coach, user_id)
    [student] = await roster.build_students(session, coach, [user])
    today = get_local_date(coach.time_zone)
    return StudentDetailResponse(
        student=student,
        joined_gym_at=user.joined_gym_at,
        weekly_goal=user.weekly_goal,
        progress=await get_progress_in_gym(session, user, today),
        skills=await list_skills(session, user.id),
        focus_history=await list_focus_history(session, user.id),
    )


async def set_student_rank(
    session: AsyncSession, coach: Member, user_id: UUID, rank: RankRequest
) -> None:
    await load_gym_user(session, coach, user_id)
    user = await lock_user(session, user_id)
    if rank.belt and (rank.belt, rank.stripes) != (user.belt, user.stripes):
        content = RankChangedContent(belt=rank.belt, stripes=rank.stripes)
        notify_users(session, [user.id], content, actor_id=coach.id)
    set_rank(user, rank.belt, rank.stripes)
