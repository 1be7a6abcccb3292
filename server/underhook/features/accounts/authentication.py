from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.models import AuthSession, Gym, User
from underhook.features.accounts.tokens import IDLE_TIMEOUT, decode_auth_session_id

RENEWAL_INTERVAL = timedelta(days=1)

CALLER_STATEMENT = (
    select(
        AuthSession.user_id, AuthSession.expires_at, User.gym_id, Gym.owner_coach_id, Gym.time_zone
    )
    .join(User, User.id == AuthSession.user_id)
    .outerjoin(Gym, Gym.id == User.gym_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Caller:
    """A signed-in user."""

    id: UUID
    auth_session_id: UUID


@dataclass(frozen=True)
class Member(Caller):
    """A signed-in user who belongs to a gym."""

    gym_id: UUID
    coach_id: UUID
    time_zone: str

    @property
    def is_coach(self) -> bool:
        return self.id == self.coach_id


async def authenticate_token(context: AppContext, token: str) -> Caller:
    """Resolve `token`, and extend its auth session at most once per RENEWAL_INTERVAL."""
    auth_session_id = decode_auth_session_id(context.settings, token)
    now = get_utc_now()
    async with context.database.connect_with_autocommit() as connection:
        result = await connection.execute(CALLER_STATEMENT, {"auth_session_id": auth_session_id})
        row = result.one_or_none()
        if row is None or row.expires_at <= now:
            raise ApiError(401, ErrorCode.UNAUTHENTICATED, "Bearer token is revoked or expired")
        if row.expires_at < now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
            await connection.execute(
                update(AuthSession)
                .where(AuthSession.id == auth_session_id)
                .values(expires_at=now + IDLE_TIMEOUT)
            )
    if row.gym_id is None:
        return Caller(row.user_id, auth_session_id)
    return Member(row.user_id, auth_session_id, row.gym_id, row.owner_coach_id, row.time_zone)
