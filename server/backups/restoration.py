"""Restores a backup. Nothing changes until every file has been verified."""

from contextlib import closing
from pathlib import Path

from django.conf import settings
from django.core.management import call_command
from django.db import connection
from django.db.migrations.loader import MigrationLoader
from django.utils import timezone

from backups.errors import BackupError
from backups.manifest import MEDIA_PREFIX, SECRET_KEY_NAME, FileEntry, Manifest, describe_file
from backups.postgres import has_other_clients, replace_database
from backups.snapshots import copy_secret_key
from common.commands import create_progress_bar
from common.files import compute_checksum
from common.models import ServerState
from trips.models import Trip
from uploads.models import Media, ProcessingState
from uploads.storage import get_media_storage
from uploads.storage.disk import require_free_space


def list_damaged_files(directory: Path, manifest: Manifest) -> list[str]:
    """Return the paths of the files that are missing or differ from the manifest."""
    damaged_paths = []
    total_bytes = sum(entry.byte_size for entry in manifest.files.values())
    with create_progress_bar("Verifying", total_bytes=total_bytes) as progress_bar:
        for name, entry in manifest.files.items():
            if not (directory / name).is_file() or describe_file(directory / name) != entry:
                damaged_paths.append(name)
            progress_bar.update(entry.byte_size)
    return damaged_paths


def check_target(manifest: Manifest, *, should_replace: bool) -> None:
    known_migrations = {".".join(key) for key in MigrationLoader(None).disk_migrations}
    if not known_migrations.issuperset(manifest.migrations):
        raise BackupError(
            f"The backup is from Roampost {manifest.server_version} and has migrations that "
            f"this server ({settings.SERVER_VERSION}) lacks. Upgrade the server first."
        )
    has_tables = Trip._meta.db_table in connection.introspection.table_names()
    if has_tables and Trip.objects.exists() and not should_replace:
        raise BackupError("The database has trips. Pass --replace to overwrite them.")
    if has_other_clients():
        raise BackupError("Other programs are connected to the database. Stop the server first.")


def restore_backup(directory: Path, manifest: Manifest, *, skipped_paths: list[str]) -> None:
    """Media come first, so that the database never names a file that has not arrived."""
    media_files = manifest.media_files
    for name in skipped_paths:
        del media_files[name]
    _restore_media(directory, media_files)
    replace_database(directory / manifest.dump_name)
    copy_secret_key(directory / SECRET_KEY_NAME, settings.SECRET_KEY_PATH)
    call_command("migrate", interactive=False, verbosity=0)

    # A backup holds no chunks, so phones must send unfinished uploads from the start.
    Media.objects.filter(processing_state=ProcessingState.UPLOADING).update(
        upload_offset=0, last_chunk_at=timezone.now()
    )
    if media_files:
        ServerState.objects.update(last_backup_at=manifest.created_at)


def _restore_media(directory: Path, media_files: dict[str, FileEntry]) -> None:
    total_bytes = sum(entry.byte_size for entry in media_files.values())
    with create_progress_bar("Restoring media", total_bytes=total_bytes) as progress_bar:
        for name, entry in media_files.items():
            key = name.removeprefix(MEDIA_PREFIX)
            if not _is_stored(key, entry):
                require_free_space(entry.byte_size)
                with (directory / name).open("rb") as file:
                    get_media_storage().write(key, file)
                if not _is_stored(key, entry):
                    raise BackupError(f"The media storage returns other bytes for {key}.")
            progress_bar.update(entry.byte_size)


def _is_stored(key: str, entry: FileEntry) -> bool:
    try:
        with closing(get_media_storage().open_from_offset(key)) as file:
            return compute_checksum(file) == entry.sha256
    except FileNotFoundError:
        return False
