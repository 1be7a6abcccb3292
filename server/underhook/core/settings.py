from pathlib import Path

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: str
    database_pool_size: int = Field(default=20, ge=1)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    # Required only when several processes serve one database: it carries their socket events.
    redis_url: str | None = None
    token_secret: SecretStr = Field(min_length=32)
    media_directory: Path = Path(".media")
    gym_storage_quota_gb: float = Field(default=200, gt=0)
    # Who runs this server. The Privacy and Terms screens show both.
    operator_name: str | None = None
    operator_email: EmailStr | None = None
