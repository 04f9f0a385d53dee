"""Pass the messages that any process publishes on Redis to this process's sockets.

python-socketio's Redis manager is not used, because it cannot order a disconnect from a process
that does not know the socket ids, and does not report that it has missed messages.
"""

import asyncio
import logging
from contextlib import suppress

import orjson
from django.conf import settings
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from realtime.events import get_channel_name
from realtime.server import EventServer

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 5


class EventRelay:
    def __init__(self, event_server: EventServer) -> None:
        self.event_server = event_server
        self.retry_delay_seconds = MIN_RETRY_DELAY_SECONDS

    async def start(self) -> None:
        self.task = asyncio.create_task(self._relay_forever())

    async def stop(self) -> None:
        self.task.cancel()
        with suppress(asyncio.CancelledError):
            await self.task

    async def _relay_forever(self) -> None:
        while True:
            try:
                await self._relay_messages()
            except Exception as error:
                if self.retry_delay_seconds == MIN_RETRY_DELAY_SECONDS:
                    logger.warning("Socket events are paused until the relay recovers: %r", error)
            await asyncio.sleep(self.retry_delay_seconds)
            self.retry_delay_seconds = min(self.retry_delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)

    async def _relay_messages(self) -> None:
        client = Redis.from_url(
            settings.REDIS_URL,
            socket_timeout=None,
            socket_keepalive=True,
            retry=Retry(NoBackoff(), retries=0),
        )
        async with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(get_channel_name())
            # A revocation may have been missed while there was no subscription.
            await self.event_server.verify_all_connections()
            self.retry_delay_seconds = MIN_RETRY_DELAY_SECONDS
            async for message in subscription.listen():
                await self.event_server.deliver_message(orjson.loads(message["data"]))
