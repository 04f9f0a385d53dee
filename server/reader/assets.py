"""The files that `npm run build:reader` writes to settings.READER_BUILD_DIR."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import Any

import orjson
from asgiref.sync import ThreadSensitiveContext
from asgiref.wsgi import WsgiToAsgi
from django.conf import settings
from whitenoise import WhiteNoise

from common.asgi_middleware import Application, Receive, Scope, Send

ASSET_PREFIX = "/static/reader/"
MANIFEST_NAME = ".vite/manifest.json"


@dataclass(frozen=True)
class ReaderBuild:
    """File names are relative to ASSET_PREFIX."""

    script: str
    preloaded_scripts: list[str]
    stylesheet: str
    icon: str
    file_application: Application


def find_reader_build() -> ReaderBuild | None:
    """Return None while the reader is not built. A rebuild takes effect without a restart."""
    build_directory: Path = settings.READER_BUILD_DIR
    try:
        return _load_build(build_directory, (build_directory / MANIFEST_NAME).stat().st_mtime_ns)
    except FileNotFoundError:
        return None


@lru_cache(maxsize=1)
def _load_build(build_directory: Path, manifest_mtime_ns: int) -> ReaderBuild:
    """`manifest_mtime_ns` is only part of the cache key."""
    manifest = orjson.loads((build_directory / MANIFEST_NAME).read_bytes())
    entry = manifest["main.tsx"]
    files = WhiteNoise(
        _send_not_found,
        root=build_directory / "assets",
        prefix=f"{ASSET_PREFIX}assets",
        allow_all_origins=False,
        # Vite puts a content hash into the name of every asset.
        immutable_file_test=".",
    )
    return ReaderBuild(
        script=entry["file"],
        preloaded_scripts=[manifest[name]["file"] for name in entry.get("imports", [])],
        stylesheet=entry["css"][0],
        icon=manifest["styles/logo.svg"]["file"],
        file_application=WsgiToAsgi(files),
    )


def _send_not_found(environ: dict[str, Any], start_response: Callable[..., Any]) -> list[bytes]:
    start_response("404 Not Found", [("Content-Length", "0")])
    return []


class ReaderAssetMiddleware:
    """Serves the assets ahead of Django.

    WhiteNoise's Django middleware is synchronous, so it would tie a thread to every media stream.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        build = find_reader_build() if scope["path"].startswith(ASSET_PREFIX) else None
        if build is None:
            await self.application(scope, receive, send)
            return
        # Without a context of its own, every download would share one thread.
        async with ThreadSensitiveContext():
            await build.file_application(scope, receive, send)
