import pytest
import time_machine
from httpx import ASGITransport
from hypothesis import settings as hypothesis_settings
from passlib.hash import pbkdf2_sha256

from dev.app import create_dev_app
from dev.databases import drop_database, recreate_database
from dev.logs import configure_console_logs
from dev.settings import build_isolated_settings
from tests.support.api import Api
from tests.support.children import create_parent
from tests.support.smtp import run_smtp_server
from tests.support.sockets import serve_sockets
from underhook.core.models import Base

# Wednesday, 17:20 in Toronto.
DEFAULT_NOW = "2027-01-13T22:20:00+00:00"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")
configure_console_logs()
# Every test signs users in, and full-strength hashing would take half of the suite's time.
pbkdf2_sha256.default_rounds = 1


@pytest.fixture(scope="session")
async def settings(worker_id):
    test_settings = build_isolated_settings(f"test_{worker_id}")
    test_settings.database_pool_size = 10
    await recreate_database(test_settings)
    yield test_settings
    await drop_database(test_settings)


@pytest.fixture(scope="session")
async def app(settings):
    dev_app = create_dev_app(settings)
    yield dev_app
    await dev_app.state.context.database.engine.dispose()


@pytest.fixture
async def context(app):
    """The application's context. Every table is emptied after the test."""
    yield app.state.context
    deletions = " ".join(
        f'DELETE FROM "{table.name}";' for table in Base.metadata.sorted_tables[::-1]
    )
    async with app.state.context.database.connect_with_autocommit() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {deletions} END $$")


@pytest.fixture
def clock():
    """A running clock that starts at DEFAULT_NOW. Use `move_to` or `shift` to change it."""
    with time_machine.travel(DEFAULT_NOW) as traveller:
        yield traveller


@pytest.fixture
def api(app, context, clock):
    return Api(ASGITransport(app))


@pytest.fixture
async def connect_socket(app, api):
    """A function that opens a socket connection with the token of an ApiClient."""
    async with serve_sockets(app) as connect:
        yield connect


@pytest.fixture
async def coach(api):
    return await api.create_coach()


@pytest.fixture
async def student(api, coach):
    return await api.create_member(coach)


@pytest.fixture
async def parent(api, coach):
    return await create_parent(api, coach)


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server
