"""The registry of socket events."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel, create_model

from underhook.core.context import AppContext
from underhook.features.chat.events import CONVERSATION_UPDATED, MESSAGE_NEW, MESSAGE_UPDATED
from underhook.features.chat.router import CONVERSATION_JOIN, MESSAGE_SEND
from underhook.features.notifications.events import NOTIFICATION_NEW
from underhook.features.realtime.events import ClientEvent, ServerEvent
from underhook.features.realtime.schemas import Acknowledgement, SocketCredentials
from underhook.features.realtime.server import SocketServer

CLIENT_EVENTS: list[ClientEvent[Any, Any]] = [
    CONVERSATION_JOIN,
    MESSAGE_SEND,
]

SERVER_EVENTS: list[ServerEvent[Any]] = [
    CONVERSATION_UPDATED,
    MESSAGE_NEW,
    MESSAGE_UPDATED,
    NOTIFICATION_NEW,
]


def build_model(name: str, type_by_field_name: Mapping[str, Any]) -> type[BaseModel]:
    return create_model(name, **type_by_field_name)


def build_protocol_model() -> type[BaseModel]:
    """Return a model that maps each event name to its schema, for the app's generated types."""
    client_payloads = {event.name: event.payload_model for event in CLIENT_EVENTS}
    server_payloads = {event.name: event.payload_model for event in SERVER_EVENTS}
    acknowledgements = {
        event.name: Acknowledgement[event.result_model]  # type: ignore[name-defined]
        for event in CLIENT_EVENTS
    }
    return create_model(
        "SocketProtocol",
        auth=SocketCredentials,
        clientEvents=build_model("SocketClientEvents", client_payloads),
        acknowledgements=build_model("SocketAcknowledgements", acknowledgements),
        serverEvents=build_model("SocketServerEvents", server_payloads),
    )


def mount_socket_server(app: FastAPI) -> None:
    context: AppContext = app.state.context
    socket_server = SocketServer(context, CLIENT_EVENTS)
    context.database.after_commit = socket_server.emit_queued_events
    app.mount("/socket.io", socket_server.asgi_app)

    # OpenAPI has no section for socket events. A webhook entry adds schemas and serves no route.
    @app.webhooks.post("socket.io", response_model=build_protocol_model())
    def describe_socket_protocol() -> None:
        """The payloads of the Socket.IO connection at /socket.io, by event name."""
