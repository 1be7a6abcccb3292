from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from underhook.core.settings import DatabaseSettings


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            # An overflow connection is closed on return, so a busy process would keep reconnecting.
            max_overflow=0,
            hide_parameters=True,
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # Receives each committed session, after its connection has returned to the pool.
        self.after_commit: Callable[[AsyncSession], Awaitable[None]] | None = None

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises. Nothing else commits."""
        async with self._create_session() as session:
            yield session
            await session.commit()
        if self.after_commit:
            await self.after_commit(session)

    def connect_with_autocommit(self) -> AsyncConnection:
        """Run each statement as its own transaction, without BEGIN and COMMIT round trips."""
        return self._autocommit_engine.connect()
