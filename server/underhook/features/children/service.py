from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode, ForbiddenError
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.core.text import build_search_filter, normalize_search_text
from underhook.features.accounts.authentication import Caller
from underhook.features.accounts.models import Role
from underhook.features.accounts.service import lock_user
from underhook.features.children.access import load_own_child, select_gym_children
from underhook.features.children.models import Child
from underhook.features.children.schemas import CreateChildRequest, GymChildResponse

MAX_CHILD_COUNT = 12


def set_child_name(child: Child, name: str) -> None:
    child.name = name
    child.search_text = normalize_search_text(name)


async def create_child(session: AsyncSession, caller: Caller, request: CreateChildRequest) -> Child:
    parent = await lock_user(session, caller.id)
    if parent.role != Role.PARENT:
        raise ForbiddenError(f"Role {parent.role} cannot add a child")
    child_id = request.id or uuid4()
    if await session.get(Child, child_id):
        return await load_own_child(session, caller, child_id)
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


async def list_gym_children(
    session: AsyncSession, gym_id: UUID, search: str, page: PageRequest
) -> Page[GymChildResponse]:
    statement = select_gym_children(gym_id).where(build_search_filter(Child.search_text, search))
    children, next_cursor = await fetch_page(
        session, statement, page, [Child.search_text, Child.id]
    )
    items = [GymChildResponse.model_validate(child) for child in children]
    return Page(items=items, next_cursor=next_cursor)
