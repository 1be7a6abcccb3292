from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Caller
from underhook.features.accounts.models import User
from underhook.features.children.models import Child


def select_gym_children(gym_id: UUID) -> Select[Child]:
    return (
        select(Child)
        .join(Child.parent)
        .where(User.gym_id == gym_id)
        .options(contains_eager(Child.parent))
    )


async def load_own_child(session: AsyncSession, caller: Caller, child_id: UUID) -> Child:
    child = await session.get(Child, child_id)
    if child is None or child.parent_id != caller.id:
        raise NotFoundError("Child", child_id)
    return child
