"""Where media files live: a directory or an S3 bucket, as STORAGES["default"] selects."""

from contextlib import AbstractContextManager
from pathlib import Path
from typing import IO, Protocol, cast
from uuid import UUID

from django.core.files.storage import storages


class MediaStorage(Protocol):
    """What Django's Storage API lacks for media: atomic writes, ranged reads and local paths."""

    def write(self, key: str, content: IO[bytes]) -> None:
        """Store `content` durably. A reader sees the old file or the new one, never a part."""

    def move_from_path(self, key: str, path: Path) -> None:
        """Like write, for a file in a work directory that the caller no longer needs."""

    def open_from_offset(self, key: str, offset: int = 0) -> IO[bytes]:
        """Return a stream without buffering the file. Raises FileNotFoundError."""

    def open_local_path(self, key: str) -> AbstractContextManager[Path]:
        """Provide the file on this machine's disk, for decoders that seek."""

    def delete_directory(self, key: str) -> None: ...


def get_media_storage() -> MediaStorage:
    return cast(MediaStorage, storages["default"])


def build_media_directory_key(media_id: UUID) -> str:
    return f"{media_id.hex[:2]}/{media_id}"


def build_variant_key(media_id: UUID, variant: str) -> str:
    return f"{build_media_directory_key(media_id)}/{variant}"


def build_chunk_directory_key(media_id: UUID) -> str:
    return f"{build_media_directory_key(media_id)}/chunks"


def build_chunk_key(media_id: UUID, offset: int) -> str:
    return f"{build_chunk_directory_key(media_id)}/{offset}"
