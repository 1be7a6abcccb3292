import json
from dataclasses import dataclass

from dev.settings import PROJECT_DIRECTORY


@dataclass(frozen=True)
class SeedAccount:
    email: str
    name: str
    description: str


ACCOUNTS_PATH = PROJECT_DIRECTORY / "dev" / "accounts.json"
TEST_ACCOUNTS = {
    key: SeedAccount(**fields) for key, fields in json.loads(ACCOUNTS_PATH.read_bytes()).items()
}
