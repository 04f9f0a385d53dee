"""Each dump is a backup without media, which restore_backup accepts."""

import shutil
from pathlib import Path

from django.conf import settings
from django.utils import timezone

from backups.manifest import MANIFEST_NAME, read_manifest, write_manifest
from backups.postgres import export_snapshot
from backups.snapshots import write_snapshot
from uploads.storage.disk import require_free_space

DATE_DIRECTORY_PATTERN = "????-??-??"


def create_nightly_dump() -> None:
    """Only the first successful call of a UTC day writes a dump."""
    dumps_directory: Path = settings.NIGHTLY_DUMP_DIR
    directory = dumps_directory / timezone.now().date().isoformat()
    if (directory / MANIFEST_NAME).exists():
        return
    require_free_space(0)
    with export_snapshot() as snapshot_id:
        manifest = write_snapshot(directory, snapshot_id=snapshot_id)
    write_manifest(directory, manifest)
    _delete_old_dumps(dumps_directory, owner_id=manifest.owner_id)


def _delete_old_dumps(dumps_directory: Path, *, owner_id: str | None) -> None:
    """After the loss of a database, dumps of the empty one must not displace the good ones."""
    own_directories = []
    for directory in sorted(dumps_directory.glob(DATE_DIRECTORY_PATTERN), reverse=True):
        if not (directory / MANIFEST_NAME).exists():
            shutil.rmtree(directory)
        elif read_manifest(directory).owner_id in (None, owner_id):
            own_directories.append(directory)
    for directory in own_directories[settings.NIGHTLY_DUMP_COUNT :]:
        shutil.rmtree(directory)
