"""Reads an untrusted zip. Entries are streamed, and no entry name becomes a path on disk."""

import json
import lzma
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath, PureWindowsPath
from typing import IO, TypeVar
from zipfile import BadZipFile, ZipFile, ZipInfo

from pydantic import BaseModel, ValidationError

from archives import limits
from archives.errors import ArchiveError

ENCRYPTED_FLAG = 0x1

Model = TypeVar("Model", bound=BaseModel)


class ZipReader:
    def __init__(self, zip_file: ZipFile) -> None:
        self.zip_file = zip_file
        self.entries: dict[PurePosixPath, ZipInfo] = {}
        self.escaping_names: list[str] = []
        _check_limits(zip_file.infolist())
        for entry in zip_file.infolist():
            # Some Windows programs write backslashes.
            name = entry.filename.replace("\\", "/")
            path = PurePosixPath(name)
            if PureWindowsPath(name).anchor or ".." in path.parts:
                self.escaping_names.append(entry.filename)
            elif not name.endswith("/") and not _is_file_manager_metadata(path):
                self.entries[path] = entry

    def find_paths(self, file_name: str) -> list[PurePosixPath]:
        return sorted(path for path in self.entries if path.name == file_name)

    def get_byte_size(self, path: PurePosixPath) -> int:
        """An upper bound on what `open_entry` yields, because zipfile stops at this size."""
        if path not in self.entries:
            raise ArchiveError(f"The zip has no entry {str(path)!r}.")
        return self.entries[path].file_size

    @contextmanager
    def open_entry(self, path: PurePosixPath) -> Iterator[IO[bytes]]:
        try:
            with self.zip_file.open(self.entries[path]) as file:
                yield file
        except (BadZipFile, EOFError, NotImplementedError, lzma.LZMAError, zlib.error) as error:
            raise ArchiveError(f"Entry {str(path)!r} cannot be unpacked: {error}") from error

    def read_json(self, path: PurePosixPath, model: type[Model]) -> Model:
        if self.get_byte_size(path) > limits.MAX_JSON_BYTES:
            raise ArchiveError(f"{path} exceeds the limit of {limits.MAX_JSON_BYTES:,} bytes.")
        with self.open_entry(path) as file:
            try:
                return model.model_validate(json.load(file))
            except ValidationError as error:
                raise ArchiveError(f"{path} is invalid: {describe_error(error)}") from error
            except (ValueError, RecursionError) as error:
                raise ArchiveError(f"{path} is not valid JSON: {error}") from error


@contextmanager
def open_zip(path: Path) -> Iterator[ZipReader]:
    try:
        zip_file = ZipFile(path)
    except (BadZipFile, NotImplementedError, UnicodeDecodeError) as error:
        raise ArchiveError(f"{path} is not a zip file, or its download is incomplete.") from error
    with zip_file:
        yield ZipReader(zip_file)


def describe_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    return f"{'.'.join(map(str, first_error['loc'])) or 'top level'}: {first_error['msg']}."


def _check_limits(entries: list[ZipInfo]) -> None:
    if len(entries) > limits.MAX_ENTRY_COUNT:
        raise ArchiveError(
            f"The zip has {len(entries):,} entries; the limit is {limits.MAX_ENTRY_COUNT:,}."
        )
    unpacked_bytes = sum(entry.file_size for entry in entries)
    if unpacked_bytes > limits.MAX_UNPACKED_BYTES:
        raise ArchiveError(
            f"The zip unpacks to {unpacked_bytes:,} bytes; "
            f"the limit is {limits.MAX_UNPACKED_BYTES:,}."
        )
    if any(entry.flag_bits & ENCRYPTED_FLAG for entry in entries):
        raise ArchiveError("The zip is encrypted. Pack it again without a password.")


def _is_file_manager_metadata(path: PurePosixPath) -> bool:
    return "__MACOSX" in path.parts or path.name.startswith(".") or path.name == "Thumbs.db"
