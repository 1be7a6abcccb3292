from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from underhook.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent


def get_media_directory(database_url: str) -> Path:
    """Return one directory per database. The leading dot keeps Metro from watching it."""
    return SERVER_DIRECTORY / ".media" / str(make_url(database_url).database)


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=PROJECT_DIRECTORY / ".env")

    database_url: str = "postgresql:///underhook_dev"
    token_secret: SecretStr = SecretStr("token-secret-for-local-development-only")
    media_directory: Path = Field(
        default_factory=lambda values: get_media_directory(values["database_url"])
    )
    operator_name: str = "Underhook Development"
    operator_email: str = "privacy@example.com"
    port: int = 8000


def build_isolated_settings(suffix: str) -> DevSettings:
    """Return settings whose database is the dev database's name followed by `suffix`."""
    url = make_url(DevSettings().database_url)
    isolated_url = url.set(database=f"{url.database}_{suffix}")
    database_url = isolated_url.render_as_string(hide_password=False)
    return DevSettings(database_url=database_url, media_directory=get_media_directory(database_url))
