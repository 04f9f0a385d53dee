"""The Socket.IO server of one web process."""

from typing import Any
from uuid import UUID

import socketio
from channels.db import database_sync_to_async
from django.db import OperationalError

from common.errors import (
    ApiError,
    DatabaseUnavailableError,
    InvalidRequestError,
    InvalidTokenError,
)
from realtime import authorization
from realtime.authorization import Connection
from realtime.events import Message, get_trip_room

MAX_MESSAGE_BYTES = 16 * 1024


class EventServer:
    def __init__(self) -> None:
        self.connections: dict[str, Connection] = {}
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # Sockets authenticate with a token and never a cookie, so Origin proves nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.socket_server.on("connect", self._handle_connect)
        self.socket_server.on("disconnect", self._handle_disconnect)
        self.socket_server.on("trip:join", self._handle_join)

    async def deliver_message(self, message: Message) -> None:
        if message["event"]:
            await self.socket_server.emit(message["event"], message["payload"], to=message["rooms"])
        else:
            participants = self.socket_server.manager.get_participants("/", message["rooms"])
            await self._disconnect_unauthorized([socket_id for socket_id, _ in participants])

    async def verify_all_connections(self) -> None:
        await self._disconnect_unauthorized(list(self.connections))

    async def _disconnect_unauthorized(self, socket_ids: list[str]) -> None:
        has_access = database_sync_to_async(authorization.has_access)
        for socket_id in socket_ids:
            connection = self.connections.get(socket_id)
            if connection and not await has_access(connection):
                await self.socket_server.disconnect(socket_id)

    async def _handle_connect(
        self, socket_id: str, environ: dict[str, Any], auth: object = None
    ) -> None:
        try:
            principal = await database_sync_to_async(authorization.authenticate_socket)(auth)
        except ApiError as error:
            raise _create_refusal(error) from error
        except OperationalError as error:
            raise _create_refusal(DatabaseUnavailableError()) from error
        self.connections[socket_id] = Connection(auth)
        for room in authorization.list_identity_rooms(principal):
            await self.socket_server.enter_room(socket_id, room)

    async def _handle_disconnect(self, socket_id: str, reason: str) -> None:
        self.connections.pop(socket_id, None)

    async def _handle_join(self, socket_id: str, payload: Any = None) -> dict[str, Any]:
        """Acknowledge with `{tripId}` or with an error body."""
        try:
            trip_id = UUID(str(payload["tripId"]))
        except (KeyError, TypeError, ValueError):
            return InvalidRequestError("tripId must be a UUID.").to_body()
        connection = self.connections.get(socket_id)
        if connection is None:
            return InvalidTokenError().to_body()
        try:
            await database_sync_to_async(authorization.authorize_join)(connection, trip_id)
        except ApiError as error:
            return error.to_body()
        except OperationalError:
            return DatabaseUnavailableError().to_body()
        if socket_id in self.connections:
            connection.trip_ids.add(trip_id)
            await self.socket_server.enter_room(socket_id, get_trip_room(trip_id))
        return {"tripId": str(trip_id)}


def _create_refusal(error: ApiError) -> Exception:
    """The client sees the code as `error.message` and the error body as `error.data`."""
    refusal: Exception = socketio.exceptions.ConnectionRefusedError(
        error.code.value, error.to_body()
    )
    return refusal
