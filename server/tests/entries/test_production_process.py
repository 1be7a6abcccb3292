"""Runs the commands of docs/deployment.md as real processes."""

import asyncio
import os
import shutil
import sys

import pytest
from httpx import ASGITransport

from benchmarks.processes import build_environment, run_process
from dev.app import create_dev_app
from dev.databases import create_database_if_missing, drop_database
from dev.settings import SERVER_DIRECTORY, build_isolated_settings
from tests.support.api import Api, parse_json
from tests.support.classroom import create_uploaded_video
from tests.support.network import find_free_port
from tests.support.training import save_log
from underhook.core.models import Base

# .ci/run sets it to an environment that holds only requirements.lock.
PRODUCTION_PYTHON = os.environ.get("PRODUCTION_PYTHON", sys.executable)


async def run_command(*command, environment=None):
    process = await asyncio.create_subprocess_exec(
        *command, cwd=SERVER_DIRECTORY, env=os.environ | (environment or {})
    )
    assert await process.wait() == 0, command


@pytest.fixture
async def empty_settings(worker_id):
    """Settings for a database with no tables."""
    settings = build_isolated_settings(f"empty_{worker_id}")
    await drop_database(settings)
    await create_database_if_missing(settings)
    yield settings
    await drop_database(settings)


@pytest.fixture
async def production_api(empty_settings, smtp_server):
    port = find_free_port()
    environment = build_environment(empty_settings) | {
        "PORT": str(port),
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
    }
    await run_command(
        PRODUCTION_PYTHON, "-m", "alembic", "upgrade", "head", environment=environment
    )
    async with run_process([PRODUCTION_PYTHON, "-m", "underhook.main"], port, environment):
        yield Api(transport=None, base_url=f"http://127.0.0.1:{port}")


async def test_production_server_signs_in_through_smtp(production_api, smtp_server):
    await production_api.anonymous.post("/auth/request", json={"email": "ana@example.com"})
    [mail] = smtp_server.handler.messages

    response = await production_api.verify_code("ana@example.com", mail["Subject"].split()[0])

    assert parse_json(response).keys() == {"token", "userId"}


@pytest.fixture
async def restored_app(context, coach, student, empty_settings, tmp_path):
    await save_log(student, roll_count=2)
    await create_uploaded_video(context, coach)
    dump_path = tmp_path / "underhook.dump"
    await run_command(
        "pg_dump", "--format=custom", f"--file={dump_path}", context.settings.database_url
    )
    shutil.copytree(
        context.settings.media_directory, empty_settings.media_directory, dirs_exist_ok=True
    )
    await run_command(
        "pg_restore", "--no-owner", f"--dbname={empty_settings.database_url}", dump_path
    )
    app = create_dev_app(empty_settings)
    yield app
    await app.state.context.database.engine.dispose()


async def read_all_rows(context):
    async with context.database.begin_transaction() as session:
        return [
            (await session.execute(table.select().order_by(*table.primary_key))).all()
            for table in Base.metadata.sorted_tables
        ]


async def test_restored_backup_holds_every_row(context, restored_app):
    assert await read_all_rows(restored_app.state.context) == await read_all_rows(context)


async def test_restored_backup_streams_its_video(coach, restored_app):
    client = Api(ASGITransport(restored_app)).create_client()
    client.headers = coach.headers
    [video] = await client.get_items("/videos")
    stream = await client.get_json(f"/videos/{video['id']}/stream")

    response = await client.get(stream["url"])

    assert response.text.startswith("#EXTM3U")
