from uuid import UUID

from celery import shared_task

from uploads import jobs, services
from uploads.models import Media
from uploads.storage.disk import delete_stale_work_directories


@shared_task
def process_media(media_id: str) -> None:
    jobs.generate_renditions(UUID(media_id))
    if Media.objects.awaiting_playback().filter(id=media_id).exists():
        transcode_video.delay(media_id)


@shared_task
def transcode_video(media_id: str) -> None:
    if jobs.transcode_video(UUID(media_id)):
        enqueue_transcodes()


@shared_task
def requeue_pending_media() -> None:
    """Recover the jobs that were lost with Redis, a worker or a failed write."""
    for media_id in Media.objects.awaiting_stills().values_list("id", flat=True):
        process_media.delay(str(media_id))
    enqueue_transcodes()


@shared_task
def delete_expired_media() -> None:
    services.expire_abandoned_uploads()
    services.purge_deleted_media()
    delete_stale_work_directories()


def enqueue_transcodes() -> None:
    for media_id in Media.objects.awaiting_playback().values_list("id", flat=True):
        transcode_video.delay(str(media_id))
