from typing import Any

import socketio
from channels.routing import ProtocolTypeRouter
from django.conf import settings
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from common.asgi_middleware import (
    Application,
    BodyLimitMiddleware,
    ConcurrencyLimitMiddleware,
    PublicUrlMiddleware,
    SocketLimitMiddleware,
)
from reader.assets import ReaderAssetMiddleware
from realtime.relay import EventRelay
from realtime.server import EventServer


def create_application(django_application: Any) -> Application:
    event_server = EventServer()
    relay = EventRelay(event_server)
    socket_application = socketio.ASGIApp(
        event_server.socket_server, on_startup=relay.start, on_shutdown=relay.stop
    )
    router: Any = ProtocolTypeRouter(
        {
            "http": BodyLimitMiddleware(
                ReaderAssetMiddleware(ConcurrencyLimitMiddleware(django_application))
            ),
            "websocket": SocketLimitMiddleware(socket_application),
            "lifespan": socket_application,
        }
    )
    proxied_router: Any = ProxyHeadersMiddleware(router, trusted_hosts=settings.TRUSTED_PROXIES)
    return PublicUrlMiddleware(proxied_router)
