from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.context import get_context
from underhook.core.errors import ApiError, ErrorCode, ForbiddenError, NotFoundError
from underhook.features.accounts.authentication import Caller, Member, authenticate_token
from underhook.features.accounts.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def require_caller(request: Request, credentials: BearerCredentials) -> Caller:
    return await authenticate_token(await get_context(request), credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def require_member(caller: CurrentCaller) -> Member:
    if not isinstance(caller, Member):
        raise ApiError(403, ErrorCode.GYM_REQUIRED, f"User {caller.id} belongs to no gym")
    return caller


CurrentMember = Annotated[Member, Depends(require_member)]


async def require_coach(member: CurrentMember) -> Member:
    if not member.is_coach:
        raise ForbiddenError(f"User {member.id} is not the coach of gym {member.gym_id}")
    return member


CurrentCoach = Annotated[Member, Depends(require_coach)]


async def load_gym_users(
    session: AsyncSession, member: Member, user_ids: Collection[UUID]
) -> list[User]:
    """Load `user_ids`, or raise 404 if any of them is outside the gym of `member`."""
    users = list(
        await session.scalars(
            select(User).where(User.id.in_(user_ids), User.gym_id == member.gym_id)
        )
    )
    missing_ids = set(user_ids) - {user.id for user in users}
    if missing_ids:
        raise NotFoundError("Member", min(missing_ids))
    return users


async def load_gym_user(session: AsyncSession, member: Member, user_id: UUID) -> User:
    [user] = await load_gym_users(session, member, [user_id])
    return user
