from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.enums import System
from underhook.core.schemas import ApiModel
from underhook.features.training.models import TrainingLog


class TopStruggleResponse(ApiModel):
    system: System
    student_count: int


async def find_top_struggle(
    session: AsyncSession, log_query: Select[TrainingLog]
) -> TopStruggleResponse | None:
    """Return the system that the most authors of `log_query` tagged as a struggle."""
    logs = log_query.with_only_columns(TrainingLog.user_id, TrainingLog.struggled_with).subquery()
    tags = select(logs.c.user_id, func.unnest(logs.c.struggled_with).label("system")).subquery()
    student_count = func.count(tags.c.user_id.distinct()).label("student_count")
    result = await session.execute(
        select(tags.c.system, student_count)
        .group_by(tags.c.system)
        .order_by(student_count.desc(), func.count().desc(), tags.c.system)
        .limit(1)
    )
    row = result.first()
    return TopStruggleResponse.model_validate(row) if row else None
