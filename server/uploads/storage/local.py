import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

from django.core.files.storage import FileSystemStorage

from uploads.storage.disk import create_work_directory


class LocalMediaStorage(FileSystemStorage):
    def write(self, key: str, content: IO[bytes]) -> None:
        with create_work_directory() as work_directory:
            path = work_directory / "content"
            with path.open("wb") as file:
                shutil.copyfileobj(content, file)
            self.move_from_path(key, path)

    def move_from_path(self, key: str, path: Path) -> None:
        target_path = Path(self.path(key))
        target_path.parent.mkdir(parents=True, exist_ok=True)
        # DATA_DIR/media may be a mount of its own, where a move is a copy and not atomic.
        staging_path = target_path.with_suffix(".partial")
        shutil.move(path, staging_path)
        # The phone deletes its copy once the medium is ready, so the file must survive a power cut.
        flush_to_disk(staging_path)
        staging_path.replace(target_path)
        flush_to_disk(target_path.parent)

    def open_from_offset(self, key: str, offset: int = 0) -> IO[bytes]:
        file = self.open(key)
        file.seek(offset)
        return file

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        yield Path(self.path(key))

    def delete_directory(self, key: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.path(key))


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
