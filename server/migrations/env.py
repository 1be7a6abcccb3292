import asyncio

from alembic import context
from sqlalchemy import Connection

import underhook.app  # noqa: F401  (registers every model in Base.metadata)
from underhook.core.database import Database
from underhook.core.models import Base
from underhook.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = Database(settings).engine
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
