from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Member
from underhook.features.library.access import select_gym_coach_id
from underhook.features.paths.models import Path, PathStep


def build_visible_step_filter(user_id: UUID) -> ColumnElement[bool]:
    """Match the current steps of the user's gym. The statement joins `PathStep` and `Path`."""
    return (Path.coach_id == select_gym_coach_id(user_id)) & ~PathStep.is_archived


async def load_visible_path(session: AsyncSession, member: Member, path_id: UUID) -> Path:
    path = await session.get(Path, path_id)
    if path is None or path.is_archived or path.coach_id != member.coach_id:
        raise NotFoundError("Path", path_id)
    return path


async def lock_path_of_step(session: AsyncSession, user_id: UUID, step_id: UUID) -> Path:
    """Authorize `step_id` and load its path. The lock blocks edits of the path."""
    statement = (
        select(Path)
        .join(PathStep)
        .where(PathStep.id == step_id, build_visible_step_filter(user_id))
    )
    await session.execute(statement.with_for_update(read=True, of=Path))
    # The statement runs again because the edit that held the lock may have removed the step.
    path = await session.scalar(statement)
    if path is None:
        raise NotFoundError("Path step", step_id)
    return path


async def lock_own_path(session: AsyncSession, coach_id: UUID, path_id: UUID) -> Path | None:
    """Return None if `path_id` is unused. Raise 404 if it belongs to another coach."""
    path = await session.get(Path, path_id, with_for_update=True)
    if path and path.coach_id != coach_id:
        raise NotFoundError("Path", path_id)
    return path
