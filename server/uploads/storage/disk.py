"""This machine's disk, which holds files in progress even when media is stored in S3."""

import errno
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from django.conf import settings
from django.utils import timezone

STALE_WORK_DIRECTORY_AGE = timedelta(days=1)


@contextmanager
def create_work_directory() -> Iterator[Path]:
    settings.MEDIA_WORK_DIR.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=settings.MEDIA_WORK_DIR) as directory:
        yield Path(directory)


def delete_stale_work_directories() -> None:
    """Delete what killed processes have left behind."""
    cutoff = (timezone.now() - STALE_WORK_DIRECTORY_AGE).timestamp()
    for directory in settings.MEDIA_WORK_DIR.glob("*"):
        # A request or job may delete its directory after the listing.
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < cutoff:
                shutil.rmtree(directory)


def require_free_space(byte_count: int) -> None:
    """Keep MIN_FREE_DISK_BYTES free, because PostgreSQL often shares this disk."""
    free_bytes = shutil.disk_usage(settings.DATA_DIR).free
    if free_bytes - byte_count < settings.MIN_FREE_DISK_BYTES:
        raise OSError(errno.ENOSPC, f"{byte_count} bytes needed, {free_bytes} bytes free")
