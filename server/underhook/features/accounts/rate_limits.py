"""Sliding-window rate limits, stored in the database so that all processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.locks import acquire_advisory_lock
from underhook.features.accounts.models import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def hash_key(limit: RateLimit, subject: str) -> str:
    return sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Raise 429 if `subject` has reached `limit`. Locks the pair until the transaction ends."""
    key_hash = hash_key(limit, subject)
    await acquire_advisory_lock(session, key_hash)
    result = await session.execute(
        select(func.count()).where(
            RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > get_utc_now()
        )
    )
    if result.scalar_one() >= limit.max_count:
        message = f"Rate limit {limit.name} allows {limit.max_count} per {limit.window}"
        raise ApiError(429, ErrorCode.RATE_LIMITED, message)


def record_rate_limit_event(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    expires_at = get_utc_now() + limit.window
    session.add(RateLimitEvent(key_hash=hash_key(limit, subject), expires_at=expires_at))


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one event, or raise 429 if `subject` has reached `limit`."""
    await enforce_rate_limit(session, limit, subject)
    record_rate_limit_event(session, limit, subject)
