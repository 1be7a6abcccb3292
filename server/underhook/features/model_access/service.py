from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.errors import ApiError, ErrorCode
from underhook.features.accounts.rate_limits import RateLimit, consume_rate_limit
from underhook.features.model_access.models import ModelConsent

CALLS_PER_USER = RateLimit("model_calls_per_user", 60, timedelta(hours=1))


async def has_model_consent(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(ModelConsent, user_id) is not None


async def set_model_consent(session: AsyncSession, user_id: UUID, has_consented: bool) -> None:
    if has_consented:
        await session.execute(insert(ModelConsent).values(user_id=user_id).on_conflict_do_nothing())
    else:
        await session.execute(delete(ModelConsent).where(ModelConsent.user_id == user_id))


async def require_model_consent(session: AsyncSession, user_id: UUID) -> None:
    if not await has_model_consent(session, user_id):
        raise ApiError(403, ErrorCode.MODEL_CONSENT_REQUIRED, f"User {user_id} has not consented")


async def authorize_model_call(session: AsyncSession, user_id: UUID) -> None:
    """Require the user's consent, and count the call against their rate limit."""
    await require_model_consent(session, user_id)
    await consume_rate_limit(session, CALLS_PER_USER, str(user_id))
