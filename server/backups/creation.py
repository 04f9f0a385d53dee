"""Writes a backup while the server runs.

The dump and the list of media come from one database snapshot, and a listed file never changes,
so the files can be copied afterwards without a lock. For the same reason, a run into an earlier
backup's directory copies only the files that are new.
"""

from contextlib import closing, suppress
from dataclasses import replace
from pathlib import Path
from typing import NamedTuple

from django.conf import settings

from backups.errors import BackupError
from backups.manifest import (
    MANIFEST_NAME,
    MEDIA_PREFIX,
    FileEntry,
    Manifest,
    read_manifest,
    write_manifest,
)
from backups.postgres import export_snapshot
from backups.purging import list_expired_media
from backups.snapshots import get_owner_id, write_snapshot
from common.commands import create_progress_bar
from common.files import copy_with_checksum, open_for_replacement
from common.models import ServerState
from uploads.locks import try_acquire_lock
from uploads.models import Media, Variant
from uploads.selectors import list_stored_keys
from uploads.storage import build_variant_key, get_media_storage
from uploads.storage.local import flush_to_disk


class BackupResult(NamedTuple):
    manifest: Manifest
    copied_file_count: int
    warnings: list[str]


def create_backup(directory: Path) -> BackupResult:
    with try_acquire_lock("backup") as is_acquired:
        if not is_acquired:
            raise BackupError("Another backup is running.")
        previous_files = _read_previous_files(directory)
        with export_snapshot() as snapshot_id:
            manifest = write_snapshot(directory, snapshot_id=snapshot_id)
            media_rows = list(Media.objects.only("sha256", "variant_sizes"))

        copier = MediaCopier(directory, previous_files)
        copier.copy_media(media_rows)
        manifest = replace(manifest, files=manifest.files | copier.files)
        write_manifest(directory, manifest)
        flush_to_disk(directory)
        _delete_obsolete_files(directory, manifest, previous_files)
        ServerState.objects.update(last_backup_at=manifest.created_at)
    return BackupResult(manifest, copier.copied_file_count, copier.warnings)


class MediaCopier:
    def __init__(self, directory: Path, previous_files: dict[str, FileEntry]) -> None:
        self.directory = directory
        self.previous_files = previous_files
        self.files: dict[str, FileEntry] = {}
        self.copied_file_count = 0
        self.warnings: list[str] = []

    def copy_media(self, media_rows: list[Media]) -> None:
        total_bytes = sum(sum(media.variant_sizes.values()) for media in media_rows)
        with create_progress_bar("Copying media", total_bytes=total_bytes) as progress_bar:
            for media in media_rows:
                for key, byte_size in list_stored_keys(media).items():
                    if not self._reuse_file(key, byte_size):
                        self._copy_file(media, key)
                    progress_bar.update(byte_size)

    def _reuse_file(self, key: str, byte_size: int) -> bool:
        entry = self.previous_files.get(MEDIA_PREFIX + key)
        path = self.directory / MEDIA_PREFIX / key
        if entry and path.exists() and entry.byte_size == byte_size == path.stat().st_size:
            self.files[MEDIA_PREFIX + key] = entry
            return True
        return False

    def _copy_file(self, media: Media, key: str) -> None:
        try:
            source = get_media_storage().open_from_offset(key)
        except FileNotFoundError:
            if not _was_purged(media):
                self.warnings.append(f"{key} is missing from the server's media storage.")
            return
        path = self.directory / MEDIA_PREFIX / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with closing(source), open_for_replacement(path, mode=0o600) as target:
            sha256 = copy_with_checksum(source, target)
        if key == build_variant_key(media.id, Variant.ORIGINAL) and sha256 != media.sha256:
            self.warnings.append(f"{key} has changed on the server since its upload.")
        self.files[MEDIA_PREFIX + key] = FileEntry(path.stat().st_size, sha256)
        self.copied_file_count += 1


def _was_purged(media: Media) -> bool:
    """The purge may run between the snapshot and the copy."""
    row = Media.objects.filter(id=media.id)
    return not row.active().exists() or list_expired_media().filter(id=media.id).exists()


def _read_previous_files(directory: Path) -> dict[str, FileEntry]:
    if directory.resolve() == settings.DATA_DIR:
        raise BackupError(f"{directory} is DATA_DIR. Choose a directory on another disk.")
    if not (directory / MANIFEST_NAME).exists():
        return {}
    previous_manifest = read_manifest(directory)
    # After the loss of a database, a scheduled backup must not replace the only good one.
    if previous_manifest.owner_id not in (None, get_owner_id()):
        raise BackupError(
            f"{directory} holds the backup of another server, or of this one before its database "
            "was lost. Restore that backup, or choose another directory."
        )
    return previous_manifest.media_files


def _delete_obsolete_files(
    directory: Path, manifest: Manifest, previous_files: dict[str, FileEntry]
) -> None:
    for dump_path in directory.glob("database-*.dump"):
        if dump_path.name != manifest.dump_name:
            dump_path.unlink()
    for name in previous_files.keys() - manifest.files.keys():
        (directory / name).unlink(missing_ok=True)
        # This succeeds with the medium's last file.
        with suppress(OSError):
            (directory / name).parent.rmdir()
