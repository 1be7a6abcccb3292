import pytest
from httpx import ASGITransport

from dev.app import create_dev_app
from dev.prepare import prepare_database
from dev.settings import DevSettings
from tests.support.api import Api
from tests.support.network import find_free_port


async def test_sign_in_code_is_hidden_from_a_remote_client(app, student):
    remote_api = Api(ASGITransport(app, client=("192.0.2.1", 50000)))

    response = await remote_api.anonymous.get("/dev/sign-in-code", params={"email": student.email})

    assert response.status_code == 404


@pytest.mark.usefixtures("student")
async def test_database_with_other_users_is_refused(context):
    with pytest.raises(SystemExit, match="holds users but not the dev seed"):
        await prepare_database(context)


async def test_stopped_postgresql_is_reported_in_one_line():
    settings = DevSettings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/underhook")

    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL at [^\n]+$"):
        await prepare_database(create_dev_app(settings).state.context)
