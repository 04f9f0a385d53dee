"""Mail for followers. `subscriptions.checks` validates these settings at start-up."""

from contextlib import suppress
from typing import Any
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import EMAIL_URL, PUBLIC_URL, env

_smtp: dict[str, Any] = {}
_public_host = None
with suppress(ValueError, ImproperlyConfigured):
    _public_host = urlsplit(PUBLIC_URL).hostname
    _smtp = env.email_url_config(EMAIL_URL) if EMAIL_URL.startswith("smtp") else {}

EMAIL_HOST: str = _smtp.get("EMAIL_HOST") or ""
EMAIL_HOST_USER: str = _smtp.get("EMAIL_HOST_USER") or ""
EMAIL_HOST_PASSWORD: str = _smtp.get("EMAIL_HOST_PASSWORD") or ""
# Port 465 starts with TLS (RFC 8314), but django-environ reads smtps:// as STARTTLS.
EMAIL_USE_SSL: bool = _smtp.get("EMAIL_USE_SSL", False) or _smtp.get("EMAIL_PORT") == 465
EMAIL_USE_TLS: bool = _smtp.get("EMAIL_USE_TLS", False) and not EMAIL_USE_SSL
EMAIL_PORT: int = _smtp.get("EMAIL_PORT") or (
    465 if EMAIL_USE_SSL else 587 if EMAIL_USE_TLS else 25
)
EMAIL_TIMEOUT = 20

# Most providers accept only the account's own address as the sender.
_default_sender = EMAIL_HOST_USER if "@" in EMAIL_HOST_USER else f"roampost@{_public_host}"
DEFAULT_FROM_EMAIL: str = (
    env.str("EMAIL_FROM", default="").strip() or f"Roampost <{_default_sender}>"
)

# Confirmation mails in 24 hours. Anyone who holds a link can name any address.
MAX_CONFIRMATIONS_PER_ADDRESS = 5
MAX_CONFIRMATIONS_PER_TRIP = 300
