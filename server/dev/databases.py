"""Creation and migration of the dev, test and benchmark databases."""

import asyncio
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from dev.settings import SERVER_DIRECTORY, get_media_directory
from underhook.core.database import build_driver_url
from underhook.core.settings import DatabaseSettings


def get_database_name(settings: DatabaseSettings) -> str:
    return build_driver_url(settings.database_url).database or ""


@asynccontextmanager
async def connect_to_maintenance_database(
    settings: DatabaseSettings,
) -> AsyncIterator[AsyncConnection]:
    url = build_driver_url(settings.database_url).set(database="postgres")
    engine = create_async_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    async with engine.connect() as connection:
        yield connection


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


async def create_database_if_missing(settings: DatabaseSettings) -> None:
    name = get_database_name(settings)
    async with connect_to_maintenance_database(settings) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


async def drop_database(settings: DatabaseSettings) -> None:
    """Drop the database and delete its media files."""
    media_directory = get_media_directory(settings.database_url)
    await asyncio.to_thread(shutil.rmtree, media_directory, ignore_errors=True)
    async with connect_to_maintenance_database(settings) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(settings))
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


async def migrate_database(settings: DatabaseSettings) -> None:
    # migrations/env.py starts its own event loop, so it needs its own thread.
    await asyncio.to_thread(command.upgrade, build_alembic_config(settings), "head")


async def recreate_database(settings: DatabaseSettings) -> None:
    await drop_database(settings)
    await create_database_if_missing(settings)
    await migrate_database(settings)
