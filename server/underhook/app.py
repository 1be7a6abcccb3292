from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from underhook.core.context import AppContext
from underhook.core.database import Database
from underhook.core.error_handlers import register_error_handlers
from underhook.core.errors import ErrorResponse
from underhook.core.middleware import PayloadTooLargeMiddleware, RequestLogMiddleware
from underhook.core.services import Services
from underhook.core.settings import Settings
from underhook.features.accounts.access import require_caller
from underhook.routers import AUTHENTICATED_ROUTERS, PUBLIC_ROUTERS
from underhook.scheduler import create_scheduler
from underhook.sockets import mount_socket_server

# A route raises its own limit with `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    yield
    scheduler.shutdown()
    await context.database.engine.dispose()


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(
        title="Underhook",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(PayloadTooLargeMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES),
        ],
    )
    app.state.context = AppContext(settings, services, Database(settings))
    register_error_handlers(app)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(require_caller)])
    mount_socket_server(app)
    return app
