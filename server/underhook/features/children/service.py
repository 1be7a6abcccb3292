from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, ForbiddenError
from underhook.core.text import normalize_search_text
from underhook.features.accounts.authentication import Caller
from underhook.features.accounts.models import Role
from underhook.features.accounts.service import lock_user
from underhook.features.children.access import can_see_belt_progress, find_own_child
from underhook.features.children.models import Child
from underhook.features.children.rules import validate_belt_for_age
from underhook.features.children.schemas import (
    ChildRankRequest,
    ChildResponse,
    CreateChildRequest,
    UpdateChildRequest,
)
from underhook.features.notifications.contents import ChildRankChangedContent, NotifiedChild
from underhook.features.notifications.service import delete_child_notifications, notify_users

MAX_CHILD_COUNT = 12


def set_child_name(child: Child, name: str) -> None:
    child.name = name
    child.search_text = normalize_search_text(name)


async def create_child(session: AsyncSession, caller: Caller, request: CreateChildRequest) -> Child:
    parent = await lock_user(session, caller.id)
    if parent.role != Role.PARENT:
        raise ForbiddenError(f"Role {parent.role} cannot add a child")
    child_id = request.id or uuid4()
    if existing_child := await find_own_child(session, caller, child_id):
        return existing_child
    if len(await list_children(session, parent.id)) >= MAX_CHILD_COUNT:
        message = f"User {parent.id} already has {MAX_CHILD_COUNT} children"
        raise ApiError(409, ErrorCode.CHILD_LIMIT_REACHED, message)

    child = Child(id=child_id, parent_id=parent.id, age=request.age)
    set_child_name(child, request.name)
    session.add(child)
    await session.flush()
    return child


async def list_children(session: AsyncSession, parent_id: UUID) -> list[Child]:
    statement = select(Child).where(Child.parent_id == parent_id)
    return list(await session.scalars(statement.order_by(Child.created_at, Child.id)))


async def build_responses_for_parent(
    session: AsyncSession, parent_id: UUID, children: list[Child]
) -> list[ChildResponse]:
    """Apply the gym's `show_belt_progress`. Every child that a parent receives goes through it."""
    responses = [ChildResponse.model_validate(child) for child in children]
    if not await can_see_belt_progress(session, parent_id):
        for response in responses:
            response.belt_progress_pct = None
    return responses


def update_child(child: Child, changes: UpdateChildRequest) -> None:
    age = changes.age or child.age
    validate_belt_for_age(child.belt, age)
    child.age = age
    set_child_name(child, changes.name or child.name)


def set_child_rank(
    session: AsyncSession, coach_id: UUID, child: Child, rank: ChildRankRequest
) -> None:
    """Notify the parent of a new belt or stripe count. A change of progress alone is silent."""
    validate_belt_for_age(rank.belt, child.age)
    if (rank.belt, rank.stripes) != (child.belt, child.stripes):
        content = ChildRankChangedContent(
            child=NotifiedChild.model_validate(child), belt=rank.belt, stripes=rank.stripes
        )
        notify_users(session, [child.parent_id], content, actor_id=coach_id)
    child.belt = rank.belt
    child.stripes = rank.stripes
    child.belt_progress_pct = rank.belt_progress_pct


async def delete_child(session: AsyncSession, child: Child) -> None:
    await session.delete(child)
    # The flush waits for concurrent writes to the child, so their notifications are deleted too.
    await session.flush()
    await delete_child_notifications(session, child.parent_id, child.id)
