import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

COPY_BLOCK_BYTES = 1024 * 1024


def copy_with_checksum(source: IO[bytes], target: IO[bytes]) -> str:
    """Return the SHA-256 of the bytes copied."""
    digest = hashlib.sha256()
    while block := source.read(COPY_BLOCK_BYTES):
        digest.update(block)
        target.write(block)
    return digest.hexdigest()


def compute_checksum(source: IO[bytes]) -> str:
    digest = hashlib.sha256()
    while block := source.read(COPY_BLOCK_BYTES):
        digest.update(block)
    return digest.hexdigest()


@contextmanager
def open_for_replacement(path: Path, *, mode: int = 0o666) -> Iterator[IO[bytes]]:
    """Yield a file that replaces `path` only if the block ends without an exception."""
    staging_path = path.with_name(f"{path.name}.partial")
    staging_path.touch(mode=mode)
    try:
        with staging_path.open("wb") as file:
            yield file
            file.flush()
            os.fsync(file.fileno())
        staging_path.replace(path)
    finally:
        staging_path.unlink(missing_ok=True)
