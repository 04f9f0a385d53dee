import socket
from unittest.mock import Mock, call

import pytest

from tests.locks import hold_lock_in_another_session
from uploads import jobs, tasks
from uploads.models import Media
from uploads.tests.client import create_pending_media
from uploads.tests.media_files import create_photo


@pytest.fixture
def imported_ids(step):
    """The ids of three pending imported photos, in the order of their jobs."""
    media_ids = sorted(str(create_pending_media(step, create_photo()).id) for _ in range(3))
    Media.objects.update(is_imported=True)
    return media_ids


@pytest.fixture
def queue(monkeypatch):
    """Records the enqueued tasks in order."""
    queue = Mock()
    for name in ("process_media", "process_imported_media", "transcode_video"):
        monkeypatch.setattr(getattr(tasks, name), "delay", getattr(queue, name))
    return queue


def test_whole_backlog_is_one_task_behind_the_uploads(step, imported_ids, queue):
    upload = create_pending_media(step, create_photo())

    tasks.requeue_pending_media()

    assert queue.mock_calls == [call.process_media(str(upload.id)), call.process_imported_media()]


def test_task_returns_to_the_queue_after_one_medium(imported_ids, queue):
    tasks.process_imported_media()

    assert str(Media.objects.ready().get().id) == imported_ids[0]
    assert queue.mock_calls == [call.process_imported_media(imported_ids[0])]


def test_chain_ends_after_the_last_medium(imported_ids, queue):
    tasks.process_imported_media(imported_ids[-1])

    assert queue.mock_calls == []


def test_second_chain_ends_at_once(imported_ids, queue):
    with hold_lock_in_another_session(f"imported-media:{socket.gethostname()}"):
        tasks.process_imported_media()

    assert queue.mock_calls == []


def test_chain_continues_after_an_exception(imported_ids, queue, monkeypatch):
    monkeypatch.setattr(jobs, "generate_renditions", Mock(side_effect=FileNotFoundError))

    with pytest.raises(FileNotFoundError):
        tasks.process_imported_media()

    assert queue.mock_calls == [call.process_imported_media(imported_ids[0])]


def test_imported_videos_wait_for_an_uploaded_video(step, imported_ids, queue):
    upload = create_pending_media(step, b"video", "video")
    Media.objects.update(kind="video", width=320)

    tasks.enqueue_transcodes()

    assert queue.mock_calls == [call.transcode_video(str(upload.id))]


def test_imported_videos_are_transcoded_when_no_upload_waits(imported_ids, queue):
    Media.objects.update(kind="video", width=320)

    tasks.enqueue_transcodes()

    assert queue.transcode_video.call_count == len(imported_ids)
