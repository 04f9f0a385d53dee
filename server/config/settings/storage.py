"""Media storage: DATA_DIR/media, or an S3-compatible bucket when S3_BUCKET is set."""

from pathlib import Path
from typing import Any

import environ


def build_media_storage_setting(env: environ.Env, data_directory: Path) -> dict[str, Any]:
    bucket_name = env.str("S3_BUCKET", default="")
    if not bucket_name:
        return {
            "BACKEND": "uploads.storage.local.LocalMediaStorage",
            "OPTIONS": {"location": data_directory / "media"},
        }
    return {
        "BACKEND": "uploads.storage.s3.S3MediaStorage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            # Storage.open() otherwise keeps a whole file in memory.
            "max_memory_size": 1024 * 1024,
        },
    }
