"""Fixed-window limits per client address. `settings.RATE_LIMITS` names the scopes."""

import math
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from django.conf import settings
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone

from common.errors import RateLimitedError
from common.models import RateLimitCounter


def enforce_rate_limit(request: HttpRequest, scope: str) -> None:
    """Count the request, or raise RateLimitedError. Call it outside a transaction."""
    check_rate_limit(request, scope)
    count_request(request, scope)


def check_rate_limit(request: HttpRequest, scope: str) -> None:
    now = timezone.now()
    exhausted_counter = RateLimitCounter.objects.filter(
        key=_get_counter_key(request, scope),
        expires_at__gt=now,
        request_count__gte=settings.RATE_LIMITS[scope],
    ).first()
    if exhausted_counter:
        wait_seconds = math.ceil((exhausted_counter.expires_at - now).total_seconds())
        raise RateLimitedError(headers={"Retry-After": str(wait_seconds)})


def count_request(request: HttpRequest, scope: str) -> None:
    now = timezone.now()
    key = _get_counter_key(request, scope)
    current_counter = RateLimitCounter.objects.filter(key=key, expires_at__gt=now)
    if not current_counter.update(request_count=F("request_count") + 1):
        RateLimitCounter.objects.filter(expires_at__lte=now).delete()
        expires_at = now + timedelta(seconds=settings.RATE_LIMIT_WINDOW_SECONDS)
        RateLimitCounter.objects.get_or_create(
            key=key, defaults={"request_count": 1, "expires_at": expires_at}
        )


def get_address_group(address: str) -> str:
    """Return the IPv4 address, or the /64 network that one IPv6 subscriber controls."""
    try:
        parsed_address = ip_address(address)
    except ValueError:
        return "unknown"
    if isinstance(parsed_address, IPv6Address):
        network = IPv6Network((int(parsed_address), 64), strict=False)
        return str(parsed_address.ipv4_mapped or network)
    return str(parsed_address)


def _get_counter_key(request: HttpRequest, scope: str) -> str:
    return f"{scope}:{get_address_group(request.META.get('REMOTE_ADDR', ''))}"
