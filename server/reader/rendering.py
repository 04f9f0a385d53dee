from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpResponse
from django.template.loader import render_to_string

from reader.assets import ASSET_PREFIX, find_reader_build


def render_page(
    template_name: str, context: dict[str, Any] | None = None, *, status: int = 200
) -> HttpResponse:
    """Render a template that extends reader/base.html, with the headers of a private page."""
    asset_context = {"build": find_reader_build(), "asset_path": get_base_path() + ASSET_PREFIX}
    return HttpResponse(
        render_to_string(template_name, asset_context | (context or {})),
        status=status,
        headers={
            "Cache-Control": "no-store",
            "Content-Security-Policy": _build_content_security_policy(),
            "X-Robots-Tag": "noindex, nofollow",
        },
    )


def get_base_path() -> str:
    """Return the path of PUBLIC_URL. Pages omit the host, so they also work on a LAN address."""
    path: str = urlsplit(settings.PUBLIC_URL).path
    return path


def _build_content_security_policy() -> str:
    tile_url = urlsplit(settings.TILE_URL)
    tile_origin = f"{tile_url.scheme}://{tile_url.netloc.replace('{s}', '*')}"
    public_url = urlsplit(settings.PUBLIC_URL)
    socket_origin = f"{public_url.scheme.replace('http', 'ws')}://{public_url.netloc}"
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "media-src 'self'",
        # Leaflet cancels a tile request by assigning a data: image.
        f"img-src 'self' data: {tile_origin}",
        # Safari before 15.4 does not match a WebSocket with 'self'.
        f"connect-src 'self' {socket_origin}",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)
