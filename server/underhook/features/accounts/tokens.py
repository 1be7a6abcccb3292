"""Bearer tokens. A token names an auth session, whose row decides whether it is still valid."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.settings import Settings
from underhook.features.accounts.models import AuthSession

ALGORITHM = "HS256"
AUDIENCE = "underhook:api"
IDLE_TIMEOUT = timedelta(days=90)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


async def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_utc_now() + IDLE_TIMEOUT)
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id), "aud": AUDIENCE}
    return jwt.encode(claims, load_signing_key(settings.token_secret))


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings.token_secret), [ALGORITHM], audience=AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(401, ErrorCode.UNAUTHENTICATED, "Bearer token is invalid") from error
    return UUID(claims["sid"])


async def revoke_token(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
