import socket
from uuid import UUID

from celery import shared_task

from uploads import jobs, services
from uploads.locks import try_acquire_lock
from uploads.models import Media
from uploads.storage.disk import delete_stale_work_directories


@shared_task
def process_media(media_id: str) -> None:
    jobs.generate_renditions(UUID(media_id))
    if Media.objects.awaiting_playback().filter(id=media_id).exists():
        transcode_video.delay(media_id)


@shared_task
def process_imported_media(previous_media_id: str | None = None) -> None:
    """Process one imported medium, then enqueue the next behind whatever has arrived meanwhile.

    The lock ends duplicate chains, so an import occupies one worker thread of a machine.
    """
    backlog = Media.objects.awaiting_stills().filter(is_imported=True).order_by("id")
    if previous_media_id:
        backlog = backlog.filter(id__gt=previous_media_id)
    media_id = None
    try:
        with try_acquire_lock(f"imported-media:{socket.gethostname()}") as is_acquired:
            if is_acquired and (media_id := backlog.values_list("id", flat=True).first()):
                jobs.generate_renditions(media_id)
    finally:
        # Also after an exception, so that one file cannot block the backlog.
        if media_id:
            process_imported_media.delay(str(media_id))


@shared_task
def transcode_video(media_id: str) -> None:
    if jobs.transcode_video(UUID(media_id)):
        enqueue_transcodes()


@shared_task
def requeue_pending_media() -> None:
    """Recover the jobs that were lost with Redis, a worker or a failed write."""
    pending_media = Media.objects.awaiting_stills()
    for media_id in pending_media.filter(is_imported=False).values_list("id", flat=True):
        process_media.delay(str(media_id))
    if pending_media.filter(is_imported=True).exists():
        process_imported_media.delay()
    enqueue_transcodes()


@shared_task
def delete_expired_media() -> None:
    services.expire_abandoned_uploads()
    services.purge_deleted_media()
    delete_stale_work_directories()


def enqueue_transcodes() -> None:
    """Enqueue the imported videos only while no uploaded video is waiting."""
    video_ids = Media.objects.awaiting_playback().values_list("id", flat=True)
    for media_id in video_ids.filter(is_imported=False) or video_ids:
        transcode_video.delay(str(media_id))
