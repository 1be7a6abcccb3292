"""Serve the API and the dev entry's web export on a new seeded database, for Playwright."""

import asyncio

import uvicorn
from fastapi.staticfiles import StaticFiles

from dev.app import create_dev_app
from dev.databases import drop_database
from dev.logs import configure_console_logs
from dev.prepare import prepare_database
from dev.settings import PROJECT_DIRECTORY, build_isolated_settings

# Longer than any test, so that Playwright never reuses a connection that is being closed.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


def run_server() -> None:
    settings = build_isolated_settings("e2e")
    configure_console_logs()
    app = create_dev_app(settings)
    app.mount("/", StaticFiles(directory=PROJECT_DIRECTORY / "dev" / "dist", html=True))
    asyncio.run(drop_database(settings))
    asyncio.run(prepare_database(app.state.context))
    uvicorn.run(
        app, port=settings.port, log_level="warning", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS
    )


if __name__ == "__main__":
    run_server()
