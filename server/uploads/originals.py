"""How an original arrives: in chunks from a phone, or whole from an importer.

Each chunk is its own file in the media storage, so any web process can take the next one.
"""

import shutil
from contextlib import closing, suppress
from pathlib import Path
from typing import IO

from django.utils import timezone

from common.errors import ChecksumMismatchError, InvalidRequestError, OffsetMismatchError
from common.files import compute_checksum
from config.celery import enqueue_on_commit
from uploads.limits import MAX_BYTE_SIZE
from uploads.locks import acquire_upload_lock
from uploads.models import Media, ProcessingState, Variant
from uploads.services import delete_chunks, update_media
from uploads.storage import build_chunk_key, build_variant_key, get_media_storage
from uploads.storage.disk import create_work_directory, require_free_space
from uploads.tasks import process_media

COPY_BLOCK_BYTES = 128 * 1024


def append_chunk(*, media: Media, offset: int, chunk: IO[bytes]) -> None:
    """Store `chunk` and advance `media.upload_offset`. The last chunk completes the upload."""
    with acquire_upload_lock(media.id), create_work_directory() as work_directory:
        media.refresh_from_db(fields=["upload_offset"])
        if offset != media.upload_offset:
            raise OffsetMismatchError(
                f"Upload-Offset {offset} does not match stored offset {media.upload_offset}.",
                headers={"Upload-Offset": str(media.upload_offset)},
            )
        chunk_path = work_directory / "chunk"
        end_offset = offset + _copy_to_path(chunk, chunk_path, max_bytes=media.byte_size - offset)
        if end_offset > media.byte_size:
            raise InvalidRequestError(f"The chunk ends past byteSize {media.byte_size}.")
        if end_offset == offset:
            return

        if end_offset == media.byte_size:
            _complete_upload(media, last_chunk_path=chunk_path)
        else:
            get_media_storage().move_from_path(build_chunk_key(media.id, offset), chunk_path)
            _save_upload_offset(media, end_offset)


def import_original(*, media: Media, file: IO[bytes]) -> None:
    """Store `file` as the original of the unsaved `media`, and set the fields that describe it.

    The caller has checked the size, saves the row, and then enqueues `process_imported_media`.
    """
    with create_work_directory() as work_directory:
        path = work_directory / "original"
        media.byte_size = _copy_to_path(file, path, max_bytes=MAX_BYTE_SIZE[media.kind])
        media.sha256 = _compute_sha256(path)
        get_media_storage().move_from_path(build_variant_key(media.id, Variant.ORIGINAL), path)
    media.upload_offset = media.byte_size
    media.variant_sizes = {Variant.ORIGINAL: media.byte_size}
    media.processing_state = ProcessingState.PROCESSING
    media.is_imported = True


def _copy_to_path(source: IO[bytes], path: Path, *, max_bytes: int) -> int:
    """Return the number of bytes copied. Copying stops as soon as that exceeds `max_bytes`."""
    with path.open("wb") as target:
        while target.tell() <= max_bytes and (block := source.read(COPY_BLOCK_BYTES)):
            require_free_space(len(block))
            target.write(block)
        return target.tell()


def _complete_upload(media: Media, *, last_chunk_path: Path) -> None:
    require_free_space(media.byte_size)
    path = last_chunk_path.with_name("original")
    with path.open("wb") as target, last_chunk_path.open("rb") as last_chunk:
        # Chunks are missing after a restore from a backup. The checksum then differs.
        with suppress(FileNotFoundError):
            _concatenate_chunks(media, target)
        shutil.copyfileobj(last_chunk, target)

    if _compute_sha256(path) != media.sha256:
        _save_upload_offset(media, 0)
        delete_chunks(media=media)
        raise ChecksumMismatchError(headers={"Upload-Offset": "0"})
    _store_original(media, path)
    delete_chunks(media=media)


def _concatenate_chunks(media: Media, target: IO[bytes]) -> None:
    while (offset := target.tell()) < media.upload_offset:
        key = build_chunk_key(media.id, offset)
        with closing(get_media_storage().open_from_offset(key)) as chunk_file:
            shutil.copyfileobj(chunk_file, target)
        if target.tell() == offset:
            raise FileNotFoundError(f"Chunk {key} is empty")


def _store_original(media: Media, path: Path) -> None:
    get_media_storage().move_from_path(build_variant_key(media.id, Variant.ORIGINAL), path)
    update_media(
        media,
        upload_offset=media.byte_size,
        processing_state=ProcessingState.PROCESSING,
        variant_sizes={Variant.ORIGINAL: media.byte_size},
    )
    enqueue_on_commit(process_media, str(media.id))


def _save_upload_offset(media: Media, offset: int) -> None:
    media.upload_offset = offset
    media.last_chunk_at = timezone.now()
    media.save(update_fields=["upload_offset", "last_chunk_at"])


def _compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return compute_checksum(file)
