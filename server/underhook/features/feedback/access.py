from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import NotFoundError
from underhook.features.training.models import TrainingLog


async def load_own_log(session: AsyncSession, user_id: UUID, log_id: UUID) -> TrainingLog:
    """Feedback is for the log's author only."""
    log = await session.get(TrainingLog, log_id)
    if log is None or log.user_id != user_id:
        raise NotFoundError("Training log", log_id)
    return log
