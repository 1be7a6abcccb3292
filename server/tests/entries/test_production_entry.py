import pytest
from httpx import ASGITransport

from tests.support.api import Api
from underhook.app import create_app
from underhook.main import load_settings

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///underhook",
    "TOKEN_SECRET": "x" * 32,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "codes@example.com",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


async def test_production_app_has_no_dev_route(context, student):
    production_api = Api(ASGITransport(create_app(context.settings, context.services)))

    response = await production_api.anonymous.get(
        "/dev/sign-in-code", params={"email": student.email}
    )

    assert response.status_code == 404
