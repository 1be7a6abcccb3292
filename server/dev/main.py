"""Dev entry: `python -m dev.main`."""

import asyncio

import uvicorn

from dev.app import create_dev_app
from dev.logs import configure_console_logs
from dev.prepare import prepare_database
from dev.seed.accounts import TEST_ACCOUNTS
from dev.settings import DevSettings


def print_test_logins(port: int) -> None:
    print(f"API: http://localhost:{port}")
    print("Test logins (each sign-in code is printed here):")
    for account in TEST_ACCOUNTS.values():
        print(f"  {account.email:<24} {account.name}, {account.description}", flush=True)


def run_server() -> None:
    settings = DevSettings()
    configure_console_logs()
    app = create_dev_app(settings)
    asyncio.run(prepare_database(app.state.context))
    print_test_logins(settings.port)
    # All interfaces, so that a phone on the same network can connect.
    uvicorn.run(app, host="0.0.0.0", port=settings.port, log_level="warning")


if __name__ == "__main__":
    run_server()
