"""Socket.IO clients, connected to the application on a loopback port."""

import asyncio
import socket
from contextlib import asynccontextmanager

import socketio
import uvicorn

TIMEOUT_SECONDS = 10


class SocketClient:
    """One device's connection. `refusal` holds the error body if the server refused it."""

    def __init__(self):
        self.refusal = None
        self._events = []
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload: self._events.append((name, payload)))

    async def connect(self, url, token):
        outcome = asyncio.get_running_loop().create_future()
        self._client.on("connect", lambda: outcome.set_result(None))
        self._client.on("connect_error", lambda error: outcome.set_result(error["data"]))
        await self._client.connect(url, auth={"token": token}, transports=["websocket"], wait=False)
        self.refusal = await asyncio.wait_for(outcome, TIMEOUT_SECONDS)

    async def disconnect(self):
        await self._client.disconnect()

    async def emit_event(self, name, payload):
        """Return the acknowledgement."""
        return await self._client.call(name, payload, timeout=TIMEOUT_SECONDS)

    async def list_payloads(self, event_name):
        """Return the payloads of every `event_name` that the server has emitted so far."""
        # Packets arrive in order, so the acknowledgement of any event follows all earlier ones.
        await self.emit_event("conversation:join", {})
        return [payload for name, payload in self._events if name == event_name]


@asynccontextmanager
async def serve_sockets(app):
    """Serve `app`, and yield a `connect_socket(api_client)` function."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    clients = []

    async def connect_socket(api_client):
        client = SocketClient()
        clients.append(client)
        await client.connect(url, getattr(api_client, "token", ""))
        return client

    try:
        yield connect_socket
    finally:
        await asyncio.gather(*(client.disconnect() for client in clients))
        server.should_exit = True
        await server_task
