"""Each dump is a backup without media, which restore_backup accepts."""

import shutil
from pathlib import Path

from django.conf import settings
from django.utils import timezone

from backups.manifest import MANIFEST_NAME, write_manifest
from backups.postgres import export_snapshot
from backups.snapshots import write_snapshot
from uploads.storage.disk import require_free_space

DATE_DIRECTORY_PATTERN = "????-??-??"


def create_nightly_dump() -> None:
    dumps_directory: Path = settings.NIGHTLY_DUMP_DIR
    directory = dumps_directory / timezone.now().date().isoformat()
    if (directory / MANIFEST_NAME).exists():
        return
    require_free_space(0)
    with export_snapshot() as snapshot_id:
        manifest = write_snapshot(directory, snapshot_id=snapshot_id)
    write_manifest(directory, manifest)

    # Only finished dumps count, so that a run of failures never displaces them.
    directories = sorted(dumps_directory.glob(DATE_DIRECTORY_PATTERN), reverse=True)
    finished_directories = [path for path in directories if (path / MANIFEST_NAME).exists()]
    for path in set(directories) - set(finished_directories[: settings.NIGHTLY_DUMP_COUNT]):
        shutil.rmtree(path)
