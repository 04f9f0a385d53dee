"""The part of a backup that the nightly dump shares: the database and the secret key."""

from pathlib import Path

from django.conf import settings
from django.db import connection
from django.db.migrations.recorder import MigrationRecorder
from django.utils import timezone

from accounts.models import Role, User
from backups.manifest import SECRET_KEY_NAME, Manifest, describe_file
from backups.postgres import dump_database
from common.files import open_for_replacement


def get_owner_id() -> str | None:
    owner = User.objects.filter(role=Role.OWNER).first()
    return str(owner.id) if owner else None


def write_snapshot(directory: Path, *, snapshot_id: str) -> Manifest:
    """Write the dump and the key, and return a manifest that lists the two."""
    created_at = timezone.now()
    # A new name each time, so that the previous backup stays whole until the manifest changes.
    dump_name = f"database-{created_at:%Y%m%dT%H%M%S_%f}.dump"
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    (directory / dump_name).touch(mode=0o600)
    dump_database(directory / dump_name, snapshot_id=snapshot_id)
    copy_secret_key(settings.SECRET_KEY_PATH, directory / SECRET_KEY_NAME)
    applied_migrations = MigrationRecorder(connection).applied_migrations()
    return Manifest(
        created_at=created_at.isoformat(),
        server_version=settings.SERVER_VERSION,
        owner_id=get_owner_id(),
        migrations=sorted(".".join(key) for key in applied_migrations),
        dump_name=dump_name,
        files={name: describe_file(directory / name) for name in (dump_name, SECRET_KEY_NAME)},
    )


def copy_secret_key(source_path: Path, target_path: Path) -> None:
    with open_for_replacement(target_path, mode=0o600) as file:
        file.write(source_path.read_bytes())
