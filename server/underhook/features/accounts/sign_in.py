import asyncio
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.errors import ErrorCode
from underhook.features.accounts.models import SignInCode
from underhook.features.accounts.rate_limits import (
    RateLimit,
    enforce_rate_limit,
    record_rate_limit_event,
)

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

REQUESTS_PER_EMAIL = RateLimit("sign_in_requests_per_email", 5, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 20, timedelta(days=1))
# Five each for 150 people behind one gym's network address.
REQUESTS_PER_ADDRESS = RateLimit("sign_in_requests_per_address", 750, timedelta(hours=1))
FAILURES_PER_ADDRESS = RateLimit("sign_in_failures_per_address", 750, timedelta(hours=1))


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def issue_sign_in_code(session: AsyncSession, email: str, client_address: str) -> str:
    """Store the hash of a new code, which replaces any earlier code for `email`."""
    await enforce_rate_limit(session, REQUESTS_PER_EMAIL, email)
    code = generate_sign_in_code()
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    # Checked after hashing, because a whole gym waits on this lock.
    await enforce_rate_limit(session, REQUESTS_PER_ADDRESS, client_address)
    record_rate_limit_event(session, REQUESTS_PER_EMAIL, email)
    record_rate_limit_event(session, REQUESTS_PER_ADDRESS, client_address)

    expires_at = get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    await session.merge(
        SignInCode(email=email, code_hash=code_hash, expires_at=expires_at, failure_count=0)
    )
    return code


async def redeem_sign_in_code(
    session: AsyncSession, email: str, code: str, client_address: str
) -> ErrorCode | None:
    """Consume the code, or return the refusal. Raising would roll back the failure counters."""
    await enforce_rate_limit(session, FAILURES_PER_EMAIL, email)
    refusal = await consume_stored_code(session, email, code)
    await enforce_rate_limit(session, FAILURES_PER_ADDRESS, client_address)
    if refusal:
        record_rate_limit_event(session, FAILURES_PER_EMAIL, email)
        record_rate_limit_event(session, FAILURES_PER_ADDRESS, client_address)
    return refusal


async def consume_stored_code(session: AsyncSession, email: str, code: str) -> ErrorCode | None:
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        return ErrorCode.SIGN_IN_CODE_EXPIRED
    if stored_code.failure_count >= MAX_FAILURES_PER_CODE:
        return ErrorCode.SIGN_IN_CODE_VOIDED
    if await asyncio.to_thread(pbkdf2_sha256.verify, code, stored_code.code_hash):
        await session.delete(stored_code)
        return None
    stored_code.failure_count += 1
    if stored_code.failure_count == MAX_FAILURES_PER_CODE:
        return ErrorCode.SIGN_IN_CODE_VOIDED
    return ErrorCode.SIGN_IN_CODE_INVALID
