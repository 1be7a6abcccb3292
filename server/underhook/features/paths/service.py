from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_local_date
from underhook.core.settings import Settings
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.accounts.service import lock_user
from underhook.features.library.access import find_locked_video_ids
from underhook.features.library.summaries import load_video_summaries
from underhook.features.paths.access import (
    build_visible_step_filter,
    load_visible_path,
    lock_path_of_step,
)
from underhook.features.paths.models import Path, PathProgress, PathStep
from underhook.features.paths.schemas import (
    PathFields,
    PathResponse,
    PathStepResponse,
    PathStepSummary,
    PathSummary,
)
from underhook.features.xp_ledger.models import XpSourceType
from underhook.features.xp_ledger.service import Award, remove_award, set_award

XP_PER_STEP = 15
SKILL_POINTS_PER_STEP = 15

StepProgress = tuple[PathStep, datetime | None]


def select_steps(user_id: UUID) -> Select[PathStep, datetime]:
    """Select the visible steps in order, each with the user's completion time or NULL."""
    return (
        select(PathStep, PathProgress.completed_at)
        .join_from(PathStep, Path)
        .outerjoin(
            PathProgress, (PathProgress.step_id == PathStep.id) & (PathProgress.user_id == user_id)
        )
        .where(build_visible_step_filter(user_id))
        .order_by(Path.created_at, Path.id, PathStep.sort_index)
    )


def select_next_step_ids(user_id: UUID) -> Select[UUID]:
    """Select from each path the first step that the user has not completed."""
    return (
        select_steps(user_id)
        .with_only_columns(PathStep.id)
        .where(PathProgress.step_id.is_(None))
        .ext(distinct_on(Path.created_at, Path.id))
        .correlate(None)
    )


def build_summary(path: Path, steps: list[StepProgress]) -> PathSummary:
    completion_times = [completed_at for _, completed_at in steps if completed_at]
    next_step = next((step for step, completed_at in steps if completed_at is None), None)
    return PathSummary(
        **dict(PathFields.model_validate(path)),
        step_count=len(steps),
        completed_step_count=len(completion_times),
        next_step=PathStepSummary.model_validate(next_step) if next_step else None,
        last_completed_at=max(completion_times, default=None),
    )


async def list_paths(session: AsyncSession, user_id: UUID) -> list[PathSummary]:
    steps_by_path: dict[Path, list[StepProgress]] = defaultdict(list)
    for step, completed_at, path in await session.execute(select_steps(user_id).add_columns(Path)):
        steps_by_path[path].append((step, completed_at))
    return [build_summary(path, steps) for path, steps in steps_by_path.items()]


async def get_path(
    session: AsyncSession, settings: Settings, member: Member, path_id: UUID
) -> PathResponse:
    path = await load_visible_path(session, member, path_id)
    rows = (await session.execute(select_steps(member.id).where(Path.id == path_id))).all()
    video_ids = {step.video_id for step, _ in rows if step.video_id}
    video_by_id = await load_video_summaries(session, settings, member.id, video_ids)
    locked_video_ids = await find_locked_video_ids(session, member.id, video_ids)
    steps = [
        PathStepResponse(
            **dict(PathStepSummary.model_validate(step)),
            notes=step.notes,
            video=video_by_id.get(step.video_id) if step.video_id else None,
            is_video_locked=step.video_id in locked_video_ids,
            is_completed=completed_at is not None,
        )
        for step, completed_at in rows
    ]
    return PathResponse(
        **dict(PathFields.model_validate(path)),
        coach=PersonResponse.model_validate(await session.get_one(User, path.coach_id)),
        xp_per_step=XP_PER_STEP,
        steps=steps,
    )


async def complete_step(session: AsyncSession, member: Member, step_id: UUID) -> None:
    user = await lock_user(session, member.id)
    path = await lock_path_of_step(session, member.id, step_id)
    if await session.get(PathProgress, (member.id, step_id)):
        return
    session.add(PathProgress(user_id=member.id, step_id=step_id))
    skill_points = {path.system: SKILL_POINTS_PER_STEP}
    award = Award(XP_PER_STEP, skill_points, get_local_date(member.time_zone))
    await set_award(session, user, XpSourceType.PATH_STEP, step_id, award)


async def reset_step(session: AsyncSession, user_id: UUID, step_id: UUID) -> None:
    user = await lock_user(session, user_id)
    await lock_path_of_step(session, user_id, step_id)
    await session.execute(
        delete(PathProgress).where(PathProgress.user_id == user_id, PathProgress.step_id == step_id)
    )
    await remove_award(session, user, XpSourceType.PATH_STEP, step_id)
