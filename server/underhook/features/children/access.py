from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from underhook.core.errors import NotFoundError
from underhook.features.accounts.authentication import Caller, Member
from underhook.features.accounts.models import Gym, Role, User
from underhook.features.children.models import Child


def select_gym_children(gym_id: UUID) -> Select[Child]:
    """Exclude the children of a former parent who joined `gym_id` in another role."""
    return (
        select(Child)
        .join(Child.parent)
        .where(User.gym_id == gym_id, User.role == Role.PARENT)
        .options(contains_eager(Child.parent))
    )


async def find_own_child(session: AsyncSession, caller: Caller, child_id: UUID) -> Child | None:
    """Return None if `child_id` is unused. Raise 404 if it belongs to another parent.

    The lock blocks the child's deletion until the transaction ends.
    """
    child = await session.get(Child, child_id, with_for_update={"read": True, "key_share": True})
    if child and child.parent_id != caller.id:
        raise NotFoundError("Child", child_id)
    return child


async def load_own_child(session: AsyncSession, caller: Caller, child_id: UUID) -> Child:
    child = await find_own_child(session, caller, child_id)
    if child is None:
        raise NotFoundError("Child", child_id)
    return child


async def lock_child(session: AsyncSession, statement: Select[Child], child_id: UUID) -> Child:
    """Serialize writes to one row of `statement`, so that its age and its belt stay compatible."""
    child = await session.scalar(
        statement.where(Child.id == child_id).with_for_update(key_share=True, of=Child)
    )
    if child is None:
        raise NotFoundError("Child", child_id)
    return child


async def lock_own_child(session: AsyncSession, caller: Caller, child_id: UUID) -> Child:
    return await lock_child(session, select(Child).where(Child.parent_id == caller.id), child_id)


async def lock_gym_child(session: AsyncSession, coach: Member, child_id: UUID) -> Child:
    return await lock_child(session, select_gym_children(coach.gym_id), child_id)


async def can_see_belt_progress(session: AsyncSession, parent_id: UUID) -> bool:
    """Return the setting of the parent's gym, or False for a parent with no gym."""
    statement = (
        select(Gym.show_belt_progress).join(User, User.gym_id == Gym.id).where(User.id == parent_id)
    )
    return bool(await session.scalar(statement))
