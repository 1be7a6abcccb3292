from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.core.pagination import Page, PageRequest, fetch_page
from underhook.features.accounts.access import load_gym_user
from underhook.features.accounts.authentication import Member
from underhook.features.accounts.models import User
from underhook.features.accounts.schemas import PersonResponse
from underhook.features.blocks.models import Block


async def block_member(session: AsyncSession, member: Member, user_id: UUID) -> None:
    await load_gym_user(session, member, user_id)
    await add_block(session, member.id, user_id)


async def add_block(session: AsyncSession, blocker_id: UUID, user_id: UUID) -> None:
    """Block `user_id`. The caller has checked that the blocker may see that user."""
    if user_id == blocker_id:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, f"id {user_id} is the caller's own id")
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=user_id).on_conflict_do_nothing()
    )


async def unblock_member(session: AsyncSession, blocker_id: UUID, user_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == user_id)
    )


async def load_blocked_ids(
    session: AsyncSession, blocker_ids: Collection[UUID]
) -> dict[UUID, frozenset[UUID]]:
    """Map each of `blocker_ids` to the ids of the users that it has blocked."""
    blocked_ids = dict.fromkeys(blocker_ids, frozenset[UUID]())
    for block in await session.scalars(select(Block).where(Block.blocker_id.in_(blocker_ids))):
        blocked_ids[block.blocker_id] |= {block.blocked_id}
    return blocked_ids


async def list_blocked_members(
    session: AsyncSession, blocker_id: UUID, page: PageRequest
) -> Page[PersonResponse]:
    statement = (
        select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == blocker_id)
    )
    users, next_cursor = await fetch_page(session, statement, page, [User.search_text, User.id])
    items = [PersonResponse.model_validate(user) for user in users]
    return Page(items=items, next_cursor=next_cursor)
