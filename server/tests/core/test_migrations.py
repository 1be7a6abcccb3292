from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import select, update

from dev.databases import build_alembic_config
from tests.support.classroom import create_uploaded_video
from tests.support.games import create_game, list_library_titles
from underhook.core.models import Base
from underhook.features.games.models import Game
from underhook.features.library.models import Video


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def run_revision(connection, settings, revision):
    script = ScriptDirectory.from_config(build_alembic_config(settings)).get_revision(revision)
    with Operations.context(MigrationContext.configure(connection)):
        script.module.upgrade()


async def test_migrations_match_the_models(context):
    async with context.database.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []


async def test_revision_0013_indexes_elided_words_of_existing_games(context, coach):
    await create_game(coach, "L’épaule", tags=["Gi"])

    async with context.database.engine.begin() as connection:
        await connection.execute(update(Game).values(search_vector="'lepaule' 'gi'"))
        await connection.run_sync(run_revision, context.settings, "0013")

    assert await list_library_titles(coach, search="épaule gi") == ["L’épaule"]


async def test_revision_0015_unindexes_existing_chapters_past_the_end(context, coach):
    chapters = [{"startSec": 0, "title": "Intro"}, {"startSec": 724, "title": "Sweep"}]
    await create_uploaded_video(context, coach, title="Guard", chapters=chapters)

    async with context.database.engine.begin() as connection:
        await connection.execute(update(Video).values(search_text="guard intro sweep"))
        await connection.run_sync(run_revision, context.settings, "0015")

        assert await connection.scalar(select(Video.search_text)) == "guard intro"
