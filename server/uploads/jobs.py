"""The jobs that take a medium from `processing` to `ready` or `failed`.

A job may be started any number of times: it does nothing unless the medium is still pending and
no other process is working on it.
"""

import io
import logging
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

from django.db import transaction

from common.errors import DISK_FULL_ERRNOS
from notifications.services import announce_step
from uploads.limits import MAX_BYTE_SIZE
from uploads.locks import try_acquire_lock
from uploads.models import FailureCode, Media, MediaKind, ProcessingState, Variant
from uploads.renditions.errors import InvalidMediaError
from uploads.renditions.ffmpeg import is_ffmpeg_installed
from uploads.renditions.photos import RenderedPhoto, render_photo
from uploads.renditions.probe import VideoInfo, has_video_signature, probe_video
from uploads.renditions.videos import can_remux, render_playback, render_poster
from uploads.services import delete_chunks, update_media
from uploads.storage import build_variant_key, get_media_storage
from uploads.storage.disk import create_work_directory

logger = logging.getLogger(__name__)

# Restarts of the server count too, so this allows for a few during one long transcode.
MAX_CRASH_COUNT = 5


def generate_renditions(media_id: UUID) -> None:
    """Do the quick work: all of a photo, or a video's poster and, if that suffices, its remux."""
    _run_job(media_id, _process_original)


def transcode_video(media_id: UUID) -> bool:
    """Return whether the video was finished.

    A machine runs one transcode at a time, which leaves its other worker threads to photos.
    """
    with try_acquire_lock(f"transcode:{socket.gethostname()}") as is_acquired:
        return is_acquired and _run_job(media_id, _transcode_original)


def _run_job(media_id: UUID, process: Callable[[Media, Path], None]) -> bool:
    with try_acquire_lock(f"job:{media_id}") as is_acquired:
        media = Media.objects.pending().filter(id=media_id).first() if is_acquired else None
        if media is None or (media.kind == MediaKind.VIDEO and not is_ffmpeg_installed()):
            return False
        try:
            key = build_variant_key(media.id, Variant.ORIGINAL)
            with get_media_storage().open_local_path(key) as path:
                process(media, path)
        except InvalidMediaError as error:
            logger.warning("Medium %s failed with %s: %s", media.id, error.failure_code, error)
            update_media(
                media, processing_state=ProcessingState.FAILED, failure_code=error.failure_code
            )
        return media.processing_state != ProcessingState.PROCESSING


def _process_original(media: Media, path: Path) -> None:
    # The web process may have died between completing the upload and deleting its chunks.
    delete_chunks(media=media)
    kind = MediaKind.VIDEO if has_video_signature(path) else MediaKind.PHOTO
    if media.byte_size > MAX_BYTE_SIZE[kind]:
        raise InvalidMediaError(FailureCode.TOO_LARGE, f"A {kind} of {media.byte_size} bytes")
    if kind != media.kind:
        update_media(media, kind=kind)

    if kind == MediaKind.PHOTO:
        _process_photo(media, path)
    elif is_ffmpeg_installed() and not media.has_stills:
        _process_video(media, path)


def _process_photo(media: Media, path: Path) -> None:
    with _count_crash(media):
        photo = render_photo(path)
    _mark_ready(
        media,
        mime_type=photo.mime_type,
        width=photo.width,
        height=photo.height,
        dominant_color=photo.dominant_color,
        variant_sizes=_store_stills(media, photo),
    )


def _process_video(media: Media, path: Path) -> None:
    with _count_crash(media), create_work_directory() as work_directory:
        video = probe_video(path)
        poster = render_poster(path, video, work_directory)
    update_media(
        media,
        mime_type=video.mime_type,
        width=video.size[0],
        height=video.size[1],
        duration_sec=video.duration_sec,
        dominant_color=poster.dominant_color,
        variant_sizes=_store_stills(media, poster),
    )
    if can_remux(video):
        _create_playback(media, path, video)


def _transcode_original(media: Media, path: Path) -> None:
    _create_playback(media, path, probe_video(path))


def _create_playback(media: Media, path: Path, video: VideoInfo) -> None:
    with create_work_directory() as work_directory:
        with _count_crash(media):
            playback_path = render_playback(path, video, work_directory)
        variant_sizes = media.variant_sizes | {Variant.PLAYBACK: playback_path.stat().st_size}
        key = build_variant_key(media.id, Variant.PLAYBACK)
        get_media_storage().move_from_path(key, playback_path)
    _mark_ready(media, variant_sizes=variant_sizes)


def _store_stills(media: Media, photo: RenderedPhoto) -> dict[str, int]:
    """Return the medium's `variant_sizes` with the stored renditions added."""
    variant_sizes = dict(media.variant_sizes)
    for variant, content in photo.renditions.items():
        get_media_storage().write(build_variant_key(media.id, variant), io.BytesIO(content))
        variant_sizes[variant] = len(content)
    return variant_sizes


@transaction.atomic
def _mark_ready(media: Media, **changes: object) -> None:
    update_media(media, processing_state=ProcessingState.READY, **changes)
    announce_step(step=media.step)


@contextmanager
def _count_crash(media: Media) -> Iterator[None]:
    """Count the attempt before decoding, since a killed process cannot, and uncount it after."""
    if media.crash_count >= MAX_CRASH_COUNT:
        raise InvalidMediaError(FailureCode.CORRUPT_FILE, f"{media.crash_count} attempts crashed")
    row = Media.objects.filter(id=media.id)
    row.update(crash_count=media.crash_count + 1)
    try:
        yield
    except OSError as error:
        if error.errno in DISK_FULL_ERRNOS:
            row.update(crash_count=media.crash_count)
        raise
    row.update(crash_count=media.crash_count)
