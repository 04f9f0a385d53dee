"""The production ASGI application under uvicorn, in a thread of the test process."""

import socket
import threading

import httpx
import socketio
import uvicorn
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from redis import Redis

from config.routing import create_application
from realtime.events import get_channel_name
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.ports import HOST


class RecordingSocket:
    def __init__(self):
        self.events = []
        self.refusal = None
        self.is_disconnected = False
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", lambda error: setattr(self, "refusal", error))
        self.client.on("disconnect", lambda reason: setattr(self, "is_disconnected", True))

    def join_trip(self, trip_id):
        return self.client.call("trip:join", {"tripId": str(trip_id)}, timeout=TIMEOUT_SECONDS)

    def wait_for_event(self, name):
        wait_until(lambda: name in dict(self.events))
        return dict(self.events)[name]


class LiveServer:
    def __init__(self, *, wait_for_relay=True):
        self.wait_for_relay = wait_for_relay
        self.listener = socket.create_server((HOST, 0))
        self.port = self.listener.getsockname()[1]
        self.url = f"http://{HOST}:{self.port}"
        self.http = httpx.Client(
            base_url=self.url,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # uvicorn may close an idle connection just as the client reuses it.
            limits=httpx.Limits(max_keepalive_connections=0),
        )
        self.sockets = []
        config = uvicorn.Config(
            create_application(ASGIHandler()), log_config=None, proxy_headers=False, lifespan="on"
        )
        self.server = uvicorn.Server(config)
        self.thread = threading.Thread(target=self.server.run, args=([self.listener],))

    def __enter__(self):
        self.thread.start()
        wait_until(lambda: self.server.started)
        if self.wait_for_relay:
            wait_until(is_relay_subscribed)
        return self

    def __exit__(self, *exception):
        for recording_socket in self.sockets:
            recording_socket.client.disconnect()
        self.http.close()
        self.server.should_exit = True
        self.thread.join()

    def connect_socket(self, auth, path="socket.io"):
        """Return a socket that is either connected or has a `refusal`."""
        recording_socket = RecordingSocket()
        self.sockets.append(recording_socket)
        client = recording_socket.client
        client.connect(self.url, auth=auth, transports="websocket", socketio_path=path, wait=False)
        wait_until(lambda: client.namespaces or recording_socket.refusal)
        return recording_socket


def is_relay_subscribed():
    with Redis.from_url(settings.REDIS_URL) as client:
        return client.pubsub_numsub(get_channel_name())[0][1] > 0
