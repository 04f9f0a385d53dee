"""Guards and rewrites that must run before Django, which spools a whole body before any view."""

import asyncio
import re
from collections import Counter
from collections.abc import Awaitable, Callable
from typing import Any, TypeAlias
from urllib.parse import unquote, urlsplit

import orjson
from django.conf import settings
from django.urls import is_valid_path

from common import errors
from common.rate_limits import get_address_group

Scope: TypeAlias = dict[str, Any]
Message: TypeAlias = dict[str, Any]
Receive: TypeAlias = Callable[[], Awaitable[Message]]
Send: TypeAlias = Callable[[Message], Awaitable[None]]
Application: TypeAlias = Callable[[Scope, Receive, Send], Awaitable[None]]

UPLOAD_PATH_PATTERN = re.compile(r"/media/[^/]+/upload")


class PublicUrlMiddleware:
    """Maps a request under PUBLIC_URL to a route, whether or not the proxy strips the path."""

    def __init__(self, application: Application) -> None:
        self.application = application
        public_url = urlsplit(settings.PUBLIC_URL)
        self.prefix = unquote(public_url.path)
        self.scheme = public_url.scheme

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            scope = scope | {"path": self._remove_prefix(scope["path"])}
        if scope["type"] == "http":
            # TLS ends at the proxy. Its X-Forwarded-Proto header overrides this default.
            scope["scheme"] = self.scheme
        await self.application(scope, receive, send)

    def _remove_prefix(self, path: str) -> str:
        if not self.prefix or not f"{path}/".startswith(f"{self.prefix}/"):
            return path
        suffix = path.removeprefix(self.prefix) or "/"
        # Under the prefix /trips, /trips/<id>/sync is a route that the proxy has already stripped.
        # So is /trips itself.
        is_already_stripped = is_valid_path(path) and (suffix == "/" or not is_valid_path(suffix))
        return path if is_already_stripped else suffix


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, before any of it is read."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self._limit_body(scope, receive, send)
        except OSError as error:
            # Django spools a large body to a temporary file, outside its exception handling.
            if error.errno not in errors.DISK_FULL_ERRNOS:
                raise
            await send_error(send, errors.StorageFullError())

    async def _limit_body(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        is_upload = UPLOAD_PATH_PATTERN.fullmatch(scope["path"])
        max_bytes = settings.MAX_CHUNK_BYTES if is_upload else settings.MAX_BODY_BYTES
        content_length = int(headers.get(b"content-length", 0))
        if b"transfer-encoding" in headers:
            await self._require_empty_body(scope, receive, send)
        elif content_length > max_bytes:
            message = f"Content-Length {content_length} exceeds the limit of {max_bytes} bytes."
            await send_error(send, errors.PayloadTooLargeError(message))
        else:
            await self.application(scope, receive, send)

    async def _require_empty_body(self, scope: Scope, receive: Receive, send: Send) -> None:
        """A proxy may forward a bodiless HTTP/2 or HTTP/3 request with chunked encoding."""
        unread_messages = [await receive()]
        if unread_messages[0].get("body") or unread_messages[0].get("more_body"):
            await send_error(send, errors.LengthRequiredError())
            return

        async def receive_again() -> Message:
            return unread_messages.pop() if unread_messages else await receive()

        await self.application(scope, receive_again, send)


class ConcurrencyLimitMiddleware:
    """Queues requests, so that they never outnumber the pooled database connections.

    A slot is held from the end of the request body to the start of the response, so neither a
    slow upload nor a slow download occupies one.
    """

    def __init__(self, application: Application) -> None:
        self.application = application
        self.semaphore = asyncio.Semaphore(settings.MAX_CONCURRENT_REQUESTS)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_slot = False

        def release_slot() -> None:
            nonlocal has_slot
            if has_slot:
                has_slot = False
                self.semaphore.release()

        async def receive_and_acquire() -> Message:
            nonlocal has_slot
            message = await receive()
            if message["type"] == "http.request" and not message.get("more_body"):
                has_slot = await self.semaphore.acquire()
            return message

        async def release_and_send(message: Message) -> None:
            release_slot()
            await send(message)

        try:
            await self.application(scope, receive_and_acquire, release_and_send)
        finally:
            release_slot()


class SocketLimitMiddleware:
    """Caps open WebSockets, authenticated or not, in total and per client address."""

    def __init__(self, application: Application) -> None:
        self.application = application
        self.socket_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        address_group = get_address_group(scope["client"][0] if scope.get("client") else "")
        if (
            self.socket_counts.total() >= settings.MAX_SOCKETS
            or self.socket_counts[address_group] >= settings.MAX_SOCKETS_PER_ADDRESS
        ):
            await send({"type": "websocket.close"})
            return
        self.socket_counts[address_group] += 1
        try:
            await self.application(scope, receive, send)
        finally:
            # Subtracting a Counter also drops the key at zero.
            self.socket_counts -= Counter([address_group])


async def send_error(send: Send, error: errors.ApiError) -> None:
    body = orjson.dumps(error.to_body())
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
