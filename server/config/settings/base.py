from contextlib import suppress
from typing import Any

from config.secret_key import load_secret_key
from config.settings.environment import BASE_DIR, DATA_DIR, DATABASE_URL, PUBLIC_URL, env
from config.settings.limits import DATABASE_POOL_SIZE

SERVER_VERSION = "1.0.0"

DEBUG = False
SECRET_KEY_PATH = DATA_DIR / "secret_key"
SECRET_KEY = load_secret_key(SECRET_KEY_PATH)

INSTALLED_APPS = [
    # simplejwt imports the models of these two apps.
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "drf_spectacular",
    "common",
    "accounts",
    "trips",
    "uploads",
    "followers",
    "comments",
    "notifications",
    "reader",
    "subscriptions",
    "archives",
    "backups",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.middleware.ReleaseConnectionMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
READER_BUILD_DIR = BASE_DIR / "reader" / "static" / "reader"

DATABASES: dict[str, Any] = {"default": {}}
if DATABASE_URL.startswith(("postgres://", "postgresql://")):
    # common.checks reports a malformed address. The parser's error would quote the password.
    with suppress(ValueError):
        DATABASES["default"] = env.db_url_config(DATABASE_URL, engine="common.postgresql")
if DATABASES["default"]:
    DATABASES["default"].setdefault("OPTIONS", {}).update(
        connect_timeout=5,
        pool={
            "min_size": 1,
            "max_size": DATABASE_POOL_SIZE,
            "timeout": 5,
            # Bounds the exponential backoff between reconnection attempts, in seconds.
            "reconnect_timeout": 5,
        },
    )
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TIME_ZONE = "UTC"
USE_I18N = False

# Every absolute URL is built from PUBLIC_URL and never from the Host header.
ALLOWED_HOSTS = ["*"]
CSRF_COOKIE_SECURE = True
# OpenStreetMap requires a Referer, and the path of a reader page holds the share token.
SECURE_REFERRER_POLICY = "strict-origin"
if PUBLIC_URL.lower().startswith("https://"):
    SECURE_SSL_REDIRECT = True
    # With the path of PUBLIC_URL, which PublicUrlMiddleware removes from every request.
    SECURE_SSL_HOST = PUBLIC_URL.partition("://")[2]
    SECURE_HSTS_SECONDS = 180 * 24 * 60 * 60
# HSTS for subdomains and HSTS preloading would bind the operator's other services.
SILENCED_SYSTEM_CHECKS = ["security.W005", "security.W021"]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        "django.request": {"level": "ERROR"},
        # Listing uvicorn's loggers replaces their handlers, which would not redact.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"handlers": [], "propagate": True},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
