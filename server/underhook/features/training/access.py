from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.training.models import TrainingLog, TrainingLogGame

# Loads everything that TrainingLogResponse reads.
LOG_LOAD_OPTIONS = (
    selectinload(TrainingLog.rolls),
    selectinload(TrainingLog.game_links).joinedload(TrainingLogGame.game, innerjoin=True),
)


def build_readable_log_filter(caller: Caller) -> ColumnElement[bool]:
    """Match the caller's own logs and, for a coach, the logs written in their gym."""
    is_author = TrainingLog.user_id == caller.id
    if isinstance(caller, Member) and caller.is_coach:
        return is_author | (TrainingLog.gym_id == caller.gym_id)
    return is_author


async def load_readable_log(session: AsyncSession, caller: Caller, log_id: UUID) -> TrainingLog:
    log = await session.scalar(
        select(TrainingLog)
        .where(TrainingLog.id == log_id, build_readable_log_filter(caller))
        .options(*LOG_LOAD_OPTIONS)
    )
    if log is None:
        raise NotFoundError("Training log", log_id)
    return log


async def find_own_log(session: AsyncSession, caller: Caller, log_id: UUID) -> TrainingLog | None:
    """Return None if `log_id` is unused. Raise 404 if it belongs to another user."""
    log = await session.get(TrainingLog, log_id, options=LOG_LOAD_OPTIONS)
    if log and log.user_id != caller.id:
        raise NotFoundError("Training log", log_id)
    return log
