"""Start-up checks that name a bad setting and the form that it needs."""

from ipaddress import ip_network
from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.core.checks import CheckMessage, Error


def check_environment(**kwargs: Any) -> list[CheckMessage]:
    checks = [
        (
            _is_url(settings.PUBLIC_URL, {"http", "https"})
            and not set("?#@ ").intersection(settings.PUBLIC_URL),
            f"PUBLIC_URL is {settings.PUBLIC_URL!r}. It must be the address that phones and "
            "browsers use, such as https://trips.example.com or https://example.com/trips.",
        ),
        (
            settings.DATABASES["default"].get("ENGINE") == "common.postgresql",
            "DATABASE_URL must be a PostgreSQL address, such as "
            "postgres://user:password@host:5432/roampost. Percent-encode special characters.",
        ),
        (
            _is_url(settings.REDIS_URL, {"redis", "rediss"}),
            "REDIS_URL must be a Redis address, such as redis://host:6379/0.",
        ),
        (
            _is_url(settings.TILE_URL, {"http", "https"})
            and all(name in settings.TILE_URL for name in ("{z}", "{x}", "{y}")),
            "TILE_URL must be an http or https address that contains {z}, {x} and {y}.",
        ),
        (
            all(map(_is_network, settings.TRUSTED_PROXIES)),
            f"TRUSTED_PROXIES is {settings.TRUSTED_PROXIES!r}. It must list IP addresses or "
            "networks, such as 127.0.0.1,172.16.0.0/12.",
        ),
    ]
    return [
        Error(message, id=f"roampost.E{number:03}")
        for number, (is_valid, message) in enumerate(checks, start=1)
        if not is_valid
    ]


def _is_url(value: str, schemes: set[str]) -> bool:
    try:
        url = urlsplit(value)
        return url.scheme in schemes and bool(url.hostname) and url.port != 0
    except ValueError:
        return False


def _is_network(value: str) -> bool:
    try:
        ip_network(value)
    except ValueError:
        return False
    return True
