import errno
import socket
import subprocess
from unittest.mock import Mock

import pytest

from notifications.models import Notification
from tests.locks import hold_lock_in_another_session
from uploads import jobs, tasks
from uploads.renditions import photos
from uploads.tests.client import create_pending_media, create_processed_media, run_jobs
from uploads.tests.media_files import HEVC_ARGUMENTS, create_photo, create_video


@pytest.fixture
def pending_photo(step):
    return create_pending_media(step, create_photo())


@pytest.fixture
def pending_hevc_video(step, tmp_path):
    content = create_video(tmp_path, video_arguments=HEVC_ARGUMENTS).read_bytes()
    return create_pending_media(step, content, "video")


def test_first_ready_medium_notifies_followers_once(step, follower):
    create_processed_media(step, create_photo())
    create_processed_media(step, create_photo())

    assert Notification.objects.filter(recipient_ref=follower.id).count() == 1


def test_repeated_job_changes_nothing(photo, trip):
    trip.refresh_from_db()
    previous_revision = trip.revision

    run_jobs(photo)

    trip.refresh_from_db()
    assert trip.revision == previous_revision


def test_invalid_file_fails_with_its_reason(step):
    media = run_jobs(create_pending_media(step, b"Not an image"))

    assert (media.processing_state, media.failure_code) == ("failed", "unsupported_type")


def test_kind_is_read_from_the_content(step, tmp_path):
    video = create_processed_media(step, create_video(tmp_path).read_bytes(), kind="photo")
    photo = create_processed_media(step, create_photo(image_format="HEIF"), kind="video")

    assert (video.kind, photo.kind) == ("video", "photo")


def test_job_is_skipped_while_another_process_holds_its_lock(pending_photo):
    with hold_lock_in_another_session(f"job:{pending_photo.id}"):
        assert run_jobs(pending_photo).processing_state == "processing"


def test_video_gets_its_poster_and_waits_while_another_is_transcoded(pending_hevc_video):
    with hold_lock_in_another_session(f"transcode:{socket.gethostname()}"):
        video = run_jobs(pending_hevc_video)
        assert (video.processing_state, "preview" in video.variant_sizes) == ("processing", True)

    assert run_jobs(video).processing_state == "ready"


def test_video_waits_until_ffmpeg_is_installed(pending_hevc_video, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setenv("PATH", "")
        assert run_jobs(pending_hevc_video).processing_state == "processing"

    assert run_jobs(pending_hevc_video).processing_state == "ready"


def test_file_that_keeps_crashing_the_decoder_fails(pending_photo, monkeypatch):
    monkeypatch.setattr(photos, "DECODER_COMMAND", ("sh", "-c", "kill -KILL $$"))
    for _ in range(jobs.MAX_CRASH_COUNT):
        with pytest.raises(subprocess.CalledProcessError):
            run_jobs(pending_photo)

    assert run_jobs(pending_photo).processing_state == "failed"


def test_full_disk_never_fails_a_video(pending_hevc_video, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "render_playback", Mock(side_effect=OSError(errno.ENOSPC, "full")))
        for _ in range(jobs.MAX_CRASH_COUNT):
            with pytest.raises(OSError, match="full"):
                run_jobs(pending_hevc_video)

    assert run_jobs(pending_hevc_video).processing_state == "ready"


def test_requeue_sends_each_pending_medium_to_its_next_job(
    photo, pending_photo, pending_hevc_video, monkeypatch
):
    jobs.generate_renditions(pending_hevc_video.id)
    monkeypatch.setattr(tasks, "process_media", Mock())
    monkeypatch.setattr(tasks, "transcode_video", Mock())

    tasks.requeue_pending_media()

    tasks.process_media.delay.assert_called_once_with(str(pending_photo.id))
    tasks.transcode_video.delay.assert_called_once_with(str(pending_hevc_video.id))
