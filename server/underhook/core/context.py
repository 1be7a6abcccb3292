from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.database import Database
from underhook.core.services import Services
from underhook.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The process-wide objects that routes and background tasks use."""

    settings: Settings
    services: Services
    database: Database


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    context = await get_context(request)
    async with context.database.begin_transaction() as session:
        yield session


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
Transaction = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
