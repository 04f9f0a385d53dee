"""The operator's settings. `common.checks` validates them at start-up."""

from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def read_integer(name: str, *, default: int) -> int:
    text = env.str(name, default="").strip() or str(default)
    if not text.isdecimal():
        raise ImproperlyConfigured(f"{name} is {text!r}. It must be a whole number.")
    return int(text)


BASE_DIR = Path(__file__).resolve().parents[2]
DATA_DIR = Path(env.str("DATA_DIR", default="").strip() or BASE_DIR.parent / ".data").resolve()

PUBLIC_URL: str = env.str("PUBLIC_URL", default="").strip().rstrip("/")
DATABASE_URL: str = env.str("DATABASE_URL", default="").strip()
REDIS_URL: str = env.str("REDIS_URL", default="").strip() or "redis://127.0.0.1:6379/0"
REDIS_NAMESPACE: str = env.str("REDIS_NAMESPACE", default="").strip() or "roampost"
EMAIL_URL: str = env.str("EMAIL_URL", default="").strip()

TILE_URL: str = (
    env.str("TILE_URL", default="").strip() or "https://tile.openstreetmap.org/{z}/{x}/{y}.png"
)
TILE_ATTRIBUTION: str = (
    env.str("TILE_ATTRIBUTION", default="").strip() or "© OpenStreetMap contributors"
)

# Peers whose X-Forwarded-For and X-Forwarded-Proto headers are trusted.
TRUSTED_PROXIES: list[str] = (
    env.str(
        "TRUSTED_PROXIES",
        default="127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16,::1,fc00::/7",
    )
    .replace(",", " ")
    .split()
)
