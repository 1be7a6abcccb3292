"""Definitions of socket events, and the queue that holds them until their transaction commits."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.schemas import ApiModel
from underhook.features.accounts.authentication import Member

PayloadT = TypeVar("PayloadT", bound=ApiModel)
ResultT = TypeVar("ResultT", bound=ApiModel)


@dataclass(frozen=True)
class ClientEvent(Generic[PayloadT, ResultT]):
    """An event that the app emits. `handler` runs in one transaction, like a route."""

    name: str
    payload_model: type[PayloadT]
    result_model: type[ResultT]
    handler: Callable[[AsyncSession, Member, PayloadT], Awaitable[ResultT]]


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    """An event that the server emits."""

    name: str
    payload_model: type[PayloadT]


@dataclass(frozen=True)
class QueuedEvent:
    name: str
    payload: ApiModel
    user_ids: frozenset[UUID]


def get_queued_events(session: AsyncSession) -> list[QueuedEvent]:
    events: list[QueuedEvent] = session.info.setdefault("queued_socket_events", [])
    return events


def queue_event(
    session: AsyncSession, user_ids: Iterable[UUID], event: ServerEvent[PayloadT], payload: PayloadT
) -> None:
    """Emit `event` to every device of `user_ids` after `session` commits. A rollback drops it."""
    if recipient_ids := frozenset(user_ids):
        get_queued_events(session).append(QueuedEvent(event.name, payload, recipient_ids))
