"""Media storage: DATA_DIR/media, or an S3-compatible bucket when S3_BUCKET is set."""

from typing import Any

from config.settings.environment import DATA_DIR, env, read_integer

S3_BUCKET: str = env.str("S3_BUCKET", default="").strip()
MEDIA_WORK_DIR = DATA_DIR / "tmp"
MIN_FREE_DISK_BYTES: int = read_integer("MIN_FREE_DISK_MB", default=500) * 1_000_000

NIGHTLY_DUMP_DIR = DATA_DIR / "dumps"
NIGHTLY_DUMP_COUNT = 14

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "uploads.storage.local.LocalMediaStorage",
        "OPTIONS": {"location": DATA_DIR / "media"},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if S3_BUCKET:
    STORAGES["default"] = {
        "BACKEND": "uploads.storage.s3.S3MediaStorage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            # Storage.open() otherwise keeps a whole file in memory.
            "max_memory_size": 1024 * 1024,
        },
    }
