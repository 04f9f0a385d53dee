"""manifest.json lists a backup's files. It is written last, so a backup that has one is whole."""

import json
import re
from dataclasses import asdict, dataclass
from pathlib import Path

from backups.errors import BackupError
from common.files import compute_checksum, open_for_replacement

FORMAT_VERSION = 1
MANIFEST_NAME = "manifest.json"
SECRET_KEY_NAME = "secret_key"
MEDIA_PREFIX = "media/"
# A manifest names the files that get read, written and deleted, so no other path is accepted.
FILE_PATH_PATTERN = re.compile(r"secret_key|database-\w+\.dump|media/\w\w/[\w-]+/\w+")


@dataclass(frozen=True)
class FileEntry:
    byte_size: int
    sha256: str


@dataclass(frozen=True)
class Manifest:
    # ISO 8601.
    created_at: str
    server_version: str
    # Identifies the server, also across a restore. None while it has no owner.
    owner_id: str | None
    # The applied migrations, as "app.name".
    migrations: list[str]
    dump_name: str
    # By path, relative to the backup directory.
    files: dict[str, FileEntry]

    @property
    def media_files(self) -> dict[str, FileEntry]:
        return {path: entry for path, entry in self.files.items() if path.startswith(MEDIA_PREFIX)}


def describe_file(path: Path) -> FileEntry:
    with path.open("rb") as file:
        return FileEntry(byte_size=path.stat().st_size, sha256=compute_checksum(file))


def write_manifest(directory: Path, manifest: Manifest) -> None:
    fields = {"format_version": FORMAT_VERSION, **asdict(manifest)}
    with open_for_replacement(directory / MANIFEST_NAME) as file:
        file.write(json.dumps(fields, indent=1).encode())


def read_manifest(directory: Path) -> Manifest:
    path = directory / MANIFEST_NAME
    if not path.exists():
        raise BackupError(f"{directory} is not a finished backup: it has no {MANIFEST_NAME}.")
    try:
        fields = json.loads(path.read_bytes())
        if (format_version := fields.pop("format_version")) != FORMAT_VERSION:
            raise BackupError(
                f"{path} has format_version {format_version}, and this server reads "
                f"{FORMAT_VERSION}. Upgrade the server."
            )
        files = {name: FileEntry(**entry) for name, entry in fields.pop("files").items()}
        manifest = Manifest(**fields, files=files)
    except (AttributeError, KeyError, TypeError, ValueError) as error:
        raise BackupError(f"{path} is damaged or not a Roampost manifest: {error!r}") from error

    if invalid_paths := [name for name in files if not FILE_PATH_PATTERN.fullmatch(name)]:
        raise BackupError(f"{path} lists the invalid path {invalid_paths[0]!r}.")
    if not {SECRET_KEY_NAME, manifest.dump_name} <= files.keys():
        raise BackupError(f"{path} does not list {SECRET_KEY_NAME} and {manifest.dump_name}.")
    return manifest
