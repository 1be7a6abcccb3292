from uuid import UUID

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, NotFoundError
from underhook.core.text import normalize_search_text
from underhook.features.accounts.service import lock_user
from underhook.features.library.access import load_own_videos
from underhook.features.paths.access import lock_own_path
from underhook.features.paths.models import Path, PathProgress, PathStep
from underhook.features.paths.schemas import PathRequest, PathStepRequest

MAX_PATH_COUNT = 100


async def save_path(
    session: AsyncSession, coach_id: UUID, path_id: UUID, request: PathRequest
) -> None:
    """Create or replace a path with its steps."""
    await lock_user(session, coach_id)
    path = await lock_own_path(session, coach_id, path_id)
    if path is None:
        await enforce_path_limit(session, coach_id)
        path = Path(id=path_id, coach_id=coach_id)
    elif path.is_archived:
        raise NotFoundError("Path", path_id)
    path.title = request.title
    path.description = request.description
    path.system = request.system
    session.add(path)
    await remove_steps(session, path_id, retained_ids=[step.id for step in request.steps])
    await save_steps(session, path, request.steps)


async def enforce_path_limit(session: AsyncSession, coach_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(Path.coach_id == coach_id, ~Path.is_archived)
    )
    if result.scalar_one() >= MAX_PATH_COUNT:
        raise ApiError(409, ErrorCode.LIST_FULL, f"A coach has at most {MAX_PATH_COUNT} paths")


async def save_steps(session: AsyncSession, path: Path, requests: list[PathStepRequest]) -> None:
    video_ids = {request.video_id for request in requests if request.video_id}
    await load_own_videos(session, path.coach_id, video_ids)
    existing_steps = await session.scalars(
        select(PathStep).where(PathStep.id.in_([request.id for request in requests]))
    )
    step_by_id = {step.id: step for step in existing_steps}
    for sort_index, request in enumerate(requests):
        step = step_by_id.get(request.id) or PathStep(id=request.id, path_id=path.id)
        if step.path_id != path.id:
            raise NotFoundError("Path step", step.id)
        step.title = request.title
        step.notes = request.notes
        step.video_id = request.video_id
        step.sort_index = sort_index
        step.search_text = normalize_search_text(f"{path.title} {request.title}")
        step.is_archived = False
        session.add(step)


async def remove_steps(session: AsyncSession, path_id: UUID, retained_ids: list[UUID]) -> None:
    """Remove the steps outside `retained_ids`. A step that someone completed is archived."""
    is_removed = (PathStep.path_id == path_id) & PathStep.id.not_in(retained_ids)
    is_used = exists().where(PathProgress.step_id == PathStep.id)
    await session.execute(delete(PathStep).where(is_removed, ~is_used))
    await session.execute(update(PathStep).where(is_removed).values(is_archived=True))


async def delete_path(session: AsyncSession, coach_id: UUID, path_id: UUID) -> None:
    """Delete a path, or archive it if someone completed one of its steps."""
    path = await lock_own_path(session, coach_id, path_id)
    if path is None:
        return
    await remove_steps(session, path_id, retained_ids=[])
    if await session.scalar(select(exists().where(PathStep.path_id == path_id))):
        path.is_archived = True
    else:
        await session.delete(path)
