"""Generate the next migration from the models: `python -m dev.create_migration "Add games"`."""

import asyncio
import sys

from alembic import command
from alembic.script import ScriptDirectory

from dev.databases import build_alembic_config, drop_database, recreate_database
from dev.settings import build_isolated_settings


def create_migration(message: str) -> None:
    settings = build_isolated_settings("migration")
    config = build_alembic_config(settings)
    asyncio.run(recreate_database(settings))
    head_number = int(ScriptDirectory.from_config(config).get_current_head() or 0)
    command.revision(config, message, autogenerate=True, rev_id=f"{head_number + 1:04d}")
    asyncio.run(drop_database(settings))


if __name__ == "__main__":
    create_migration(sys.argv[1])
