"""The Socket.IO server.

A connection is in one room, named after its auth session. Recipients and their auth sessions are
read from the database for each event, so no process holds a membership that could become stale.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import partial
from typing import Any
from uuid import UUID

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from underhook.core.clock import get_utc_now
from underhook.core.context import AppContext
from underhook.core.error_handlers import convert_to_api_error
from underhook.core.errors import ApiError, ErrorCode
from underhook.core.schemas import ApiModel
from underhook.features.accounts.access import require_member
from underhook.features.accounts.authentication import authenticate_token
from underhook.features.accounts.models import AuthSession
from underhook.features.realtime.events import ClientEvent, PayloadT, get_queued_events
from underhook.features.realtime.schemas import Acknowledgement, SocketCredentials

MAX_PACKET_BYTES = 64 * 1024

logger = structlog.get_logger()


def parse_payload(model: type[PayloadT], data: object) -> PayloadT:
    try:
        return model.model_validate(data)
    except ValidationError as error:
        field_errors = {
            ".".join(map(str, detail["loc"])) or "payload": detail["msg"]
            for detail in error.errors()
        }
        message = "Payload validation failed"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message, field_errors) from error


def serialize_payload(payload: ApiModel) -> dict[str, Any]:
    return payload.model_dump(mode="json", by_alias=True)


def log_and_convert_error(error: Exception, event_name: str) -> ApiError:
    if not isinstance(error, ApiError):
        logger.exception("socket_event_failed", operation=event_name)
    return convert_to_api_error(error)


class SocketServer:
    def __init__(self, context: AppContext, client_events: Sequence[ClientEvent[Any, Any]]) -> None:
        redis_url = context.settings.redis_url
        self._context = context
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
            # The events of one connection run one at a time, which keeps its messages in order.
            async_handlers=False,
            # Authentication uses a token and no cookie, so the Origin header grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self._server.on("connect", self._handle_connect)
        for event in client_events:
            self._server.on(event.name, partial(self._handle_event, event))
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def emit_queued_events(self, session: AsyncSession) -> None:
        """Emit the events of a committed `session`. A failure is logged: the write stands."""
        events = get_queued_events(session)
        if not events:
            return
        try:
            rooms_by_user_id = await self._load_rooms(
                {user_id for event in events for user_id in event.user_ids}
            )
            for event in events:
                rooms = [room for user_id in event.user_ids for room in rooms_by_user_id[user_id]]
                # An empty `to` would broadcast to every connection.
                if rooms:
                    await self._server.emit(event.name, serialize_payload(event.payload), to=rooms)
        except Exception:
            logger.exception("socket_emit_failed")

    async def _load_rooms(self, user_ids: Collection[UUID]) -> dict[UUID, list[str]]:
        async with self._context.database.connect_with_autocommit() as connection:
            rows = await connection.execute(
                select(AuthSession.user_id, AuthSession.id).where(
                    AuthSession.user_id.in_(user_ids), AuthSession.expires_at > get_utc_now()
                )
            )
        rooms_by_user_id = defaultdict(list)
        for user_id, auth_session_id in rows:
            rooms_by_user_id[user_id].append(str(auth_session_id))
        return rooms_by_user_id

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            token = parse_payload(SocketCredentials, auth).token
            caller = await authenticate_token(self._context, token)
        except Exception as error:
            body = log_and_convert_error(error, "connect").body
            raise socketio.exceptions.ConnectionRefusedError(
                body.message, serialize_payload(body)
            ) from error
        await self._server.save_session(socket_id, {"token": token})
        await self._server.enter_room(socket_id, str(caller.auth_session_id))

    async def _handle_event(
        self, event: ClientEvent[Any, Any], socket_id: str, data: object = None
    ) -> dict[str, Any]:
        try:
            token = (await self._server.get_session(socket_id))["token"]
            member = await require_member(await authenticate_token(self._context, token))
            payload = parse_payload(event.payload_model, data)
            async with self._context.database.begin_transaction() as session:
                result = await event.handler(session, member, payload)
            acknowledgement = Acknowledgement[Any](status=200, result=result)
        except Exception as error:
            api_error = log_and_convert_error(error, event.name)
            acknowledgement = Acknowledgement(status=api_error.status_code, error=api_error.body)
        logger.info("socket_event", operation=event.name, status_code=acknowledgement.status)
        return serialize_payload(acknowledgement)
