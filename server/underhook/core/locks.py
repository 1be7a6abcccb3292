from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Serialize the transactions that use `key`, where there is no row to lock."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
