"""Create, migrate and seed the dev database: `python -m dev.prepare`."""

import asyncio
import sys

from asyncpg import PostgresError
from sqlalchemy import make_url, select, text
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, get_database_name, migrate_database
from dev.seed.accounts import TEST_ACCOUNTS
from dev.seed.run import seed_database
from dev.settings import DevSettings
from underhook.core.context import AppContext
from underhook.features.accounts.models import User


async def list_user_emails(context: AppContext) -> list[str]:
    async with context.database.begin_transaction() as session:
        if await session.scalar(text("SELECT to_regclass('users')")) is None:
            return []
        return list(await session.scalars(select(User.email)))


async def prepare_database(context: AppContext) -> None:
    try:
        await create_database_if_missing(context.settings)
    except (OSError, PostgresError, DBAPIError) as error:
        url = make_url(context.settings.database_url)
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at {url} ({cause}). Start it, or set DATABASE_URL.")

    emails = await list_user_emails(context)
    if emails and TEST_ACCOUNTS["coach"].email not in emails:
        name = get_database_name(context.settings)
        sys.exit(f"Database {name} holds users but not the dev seed. Set another DATABASE_URL.")
    await migrate_database(context.settings)
    if not emails:
        print("Seeding the dev database...", flush=True)
        await seed_database(context)
    # Pooled connections belong to this event loop, and the server starts another.
    await context.database.engine.dispose()


if __name__ == "__main__":
    asyncio.run(prepare_database(create_dev_app(DevSettings()).state.context))
