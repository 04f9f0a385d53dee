from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.errors import InvalidRequestError, LimitExceededError, NotFoundError
from trips.models import MAX_MEDIA_PER_STEP, Step
from trips.revisions import lock_trip, mark_step_changed
from uploads.limits import ABANDONED_UPLOAD_RETENTION, DELETED_MEDIA_RETENTION, MAX_BYTE_SIZE
from uploads.locks import acquire_upload_lock
from uploads.models import Media, ProcessingState
from uploads.storage import build_chunk_directory_key, build_media_directory_key, get_media_storage


@transaction.atomic
def create_media(
    *,
    media_id: UUID,
    step: Step,
    kind: str,
    byte_size: int,
    sha256: str,
    order: int,
    taken_at: datetime | None = None,
    asset_id: str | None = None,
) -> Media:
    """Register a medium for upload. A repeat changes nothing and never restores a deleted one."""
    lock_trip(step.trip_id)
    if stored_media := Media.objects.filter(id=media_id).first():
        if stored_media.deleted_at or stored_media.step_id != step.id:
            raise NotFoundError(f"Medium {media_id} was not found.")
        if (stored_media.byte_size, stored_media.sha256) != (byte_size, sha256.lower()):
            raise InvalidRequestError(f"Medium {media_id} has another byteSize or sha256.")
        return stored_media

    if byte_size > MAX_BYTE_SIZE[kind]:
        raise LimitExceededError(f"A {kind} may have at most {MAX_BYTE_SIZE[kind]} bytes.")
    if Media.objects.active().filter(step=step).count() >= MAX_MEDIA_PER_STEP:
        raise LimitExceededError(f"A step may have at most {MAX_MEDIA_PER_STEP} media.")
    mark_step_changed(step)
    return Media.objects.create(
        id=media_id,
        step=step,
        kind=kind,
        byte_size=byte_size,
        sha256=sha256.lower(),
        order=order,
        taken_at=taken_at,
        asset_id=asset_id or "",
    )


@transaction.atomic
def update_media(media: Media, **changes: Any) -> None:
    """Store changes that clients must learn of through sync."""
    mark_step_changed(media.step)
    for field_name, value in changes.items():
        setattr(media, field_name, value)
    media.save(update_fields=changes)


def reorder_media(*, media: Media, order: int) -> None:
    if media.order != order:
        update_media(media, order=order)


def delete_media(*, media: Media) -> None:
    if media.deleted_at is None:
        update_media(media, deleted_at=timezone.now())


def delete_media_files(*, media: Media) -> None:
    """Delete the original, the renditions and any chunks. The row is left to the caller."""
    get_media_storage().delete_directory(build_media_directory_key(media.id))


def delete_chunks(*, media: Media) -> None:
    get_media_storage().delete_directory(build_chunk_directory_key(media.id))


def purge_deleted_media() -> None:
    for media in Media.objects.filter(deleted_at__lt=timezone.now() - DELETED_MEDIA_RETENTION):
        delete_media_files(media=media)
        media.delete()


def expire_abandoned_uploads() -> None:
    """Remove the row too, so that a phone that returns can register the medium again."""
    abandoned_media = Media.objects.filter(
        processing_state=ProcessingState.UPLOADING,
        last_chunk_at__lt=timezone.now() - ABANDONED_UPLOAD_RETENTION,
    )
    for media in abandoned_media.select_related("step"):
        with acquire_upload_lock(media.id):
            # The phone may have resumed since the list was read.
            if abandoned_media.filter(id=media.id).exists():
                _delete_upload(media)


def _delete_upload(media: Media) -> None:
    delete_media_files(media=media)
    with transaction.atomic():
        mark_step_changed(media.step)
        media.delete()
