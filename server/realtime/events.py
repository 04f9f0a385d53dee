"""Publish socket events from any process. `realtime.relay` delivers them.

An event only says that something changed, so one that is lost while Redis is down delays a
client until its next sync and loses no data.
"""

import logging
from collections.abc import Iterable
from enum import StrEnum
from functools import cache
from typing import Any, TypedDict
from uuid import UUID

import orjson
from django.conf import settings
from django.db import transaction
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


class EventName(StrEnum):
    STEP_NEW = "step:new"
    STEP_DELETED = "step:deleted"
    COMMENT_NEW = "comment:new"
    LINK_REVOKED = "link:revoked"
    TRIP_CHANGED = "trip:changed"
    NOTIFICATION_NEW = "notification:new"


class Message(TypedDict):
    """Without an `event`, the message asks to verify the access of the sockets in `rooms`."""

    rooms: list[str]
    event: str | None
    payload: dict[str, Any]


def get_channel_name() -> str:
    return f"{settings.REDIS_NAMESPACE}:events"


def get_trip_room(trip_id: UUID) -> str:
    return f"trip:{trip_id}"


def get_recipient_room(recipient_id: UUID) -> str:
    """The sockets of one user or follower."""
    return f"recipient:{recipient_id}"


def get_link_holder_room(trip_id: UUID) -> str:
    """The sockets of a trip's followers and link readers, whether or not they joined the trip."""
    return f"link-holders:{trip_id}"


def publish_trip_event(event: EventName, *, trip_id: UUID, revision: int) -> None:
    payload = {"tripId": trip_id, "revision": revision}
    _publish_on_commit({"rooms": [get_trip_room(trip_id)], "event": event, "payload": payload})


def publish_recipient_event(
    event: EventName, *, recipient_ids: Iterable[UUID], payload: dict[str, Any]
) -> None:
    if rooms := [get_recipient_room(recipient_id) for recipient_id in recipient_ids]:
        _publish_on_commit({"rooms": rooms, "event": event, "payload": payload})


def request_access_check(room: str) -> None:
    """After the commit, disconnect each socket in `room` that has lost access."""
    _publish_on_commit({"rooms": [room], "event": None, "payload": {}})


def _publish_on_commit(message: Message) -> None:
    def publish_message() -> None:
        try:
            _get_redis_client(settings.REDIS_URL).publish(get_channel_name(), orjson.dumps(message))
        except RedisError as error:
            logger.warning("Event %s was not published: %s", message["event"], error)

    transaction.on_commit(publish_message)


@cache
def _get_redis_client(url: str) -> Redis:
    return Redis.from_url(
        url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )
