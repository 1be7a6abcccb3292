from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from underhook.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=PROJECT_DIRECTORY / ".env")

    database_url: str = "postgresql:///underhook_dev"
    token_secret: SecretStr = SecretStr("token-secret-for-local-development-only")
    port: int = 8000


def build_isolated_settings(suffix: str) -> DevSettings:
    """Return settings whose database is the dev database's name followed by `suffix`."""
    url = make_url(DevSettings().database_url)
    isolated_url = url.set(database=f"{url.database}_{suffix}")
    return DevSettings(database_url=isolated_url.render_as_string(hide_password=False))
