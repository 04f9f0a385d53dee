"""A backup taken during uploads, restored into an empty database and an empty media storage."""

import threading
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from types import SimpleNamespace

import httpx
import pytest

from system_tests.support.deployment import (
    build_environment,
    run_deployment,
    run_management_command,
)
from system_tests.support.services import run_s3_server
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from uploads.tests.media_files import create_noisy_photo

MIN_UPLOAD_COUNT = 3
UPLOAD_INTERVAL_SEC = 0.2


@contextmanager
def upload_continuously(author):
    """Yield a list that grows by each finished upload."""
    uploads = []
    stop_event = threading.Event()

    def upload_photos():
        while not stop_event.wait(UPLOAD_INTERVAL_SEC):
            uploads.append(author.upload_media(create_noisy_photo((640, 480)), chunk_bytes=20_000))

    with ThreadPoolExecutor() as executor:
        future = executor.submit(upload_photos)
        try:
            yield uploads
        finally:
            stop_event.set()
        future.result()


def follow_trip(author):
    response = httpx.post(
        f"{author.url}/follow",
        json={"shareToken": author.get_share_link()["shareToken"], "name": "Mia"},
        timeout=TIMEOUT_SECONDS,
    )
    return response.raise_for_status().json()["followerToken"]


def list_finished_media_ids(author):
    steps = author.client.get(f"/trips/{author.trip_id}/sync").raise_for_status().json()["steps"]
    media = [medium for step in steps for medium in step["media"]]
    return {medium["id"] for medium in media if medium["processingState"] != "uploading"}


@pytest.fixture(scope="module", params=["directory to S3", "S3 to directory"])
def restored_server(request, directory, postgres, photo_content):
    """The restored server at the first server's address, and what the first one had issued."""
    root = directory / uuid.uuid4().hex
    for name in ("source", "target", "s3"):
        (root / name).mkdir(parents=True)
    with ExitStack() as stack:
        s3_environment = stack.enter_context(run_s3_server(root / "s3"))
        source_storage, target_storage = (
            (s3_environment, {}) if request.param == "S3 to directory" else ({}, s3_environment)
        )

        source = build_environment(root / "source", postgres.create_database(), **source_storage)
        with run_deployment(root / "source", source) as deployment:
            author = deployment.sign_in_as_owner()
            state = SimpleNamespace(
                author=author,
                share_url=author.get_share_link()["url"],
                follower_token=follow_trip(author),
                epoch=author.client.get("/health").json()["epoch"],
                unfinished_upload=author.start_upload(photo_content),
            )
            author.send_chunk(state.unfinished_upload, 0).raise_for_status()
            with upload_continuously(author) as state.uploads:
                wait_until(lambda: len(state.uploads) >= MIN_UPLOAD_COUNT, "the first uploads")
                state.earlier_uploads = list(state.uploads)
                run_management_command(source, "create_backup", root / "backup")

        target = build_environment(
            root / "target", postgres.create_database(), PORT=source["PORT"], **target_storage
        )
        run_management_command(target, "restore_backup", root / "backup")
        stack.enter_context(run_deployment(root / "target", target))
        yield state


def test_uploads_that_finished_before_the_backup_are_present(restored_server):
    expected_ids = {upload.fields["id"] for upload in restored_server.earlier_uploads}

    assert expected_ids <= list_finished_media_ids(restored_server.author)


def test_every_finished_medium_has_an_equal_checksum(restored_server):
    uploads = {upload.fields["id"]: upload for upload in restored_server.uploads}
    media_ids = list_finished_media_ids(restored_server.author) & uploads.keys()

    assert len(media_ids) >= MIN_UPLOAD_COUNT
    for media_id in media_ids:
        restored_server.author.assert_intact(uploads[media_id])


def test_unfinished_upload_completes(restored_server):
    restored_server.author.finish_upload(restored_server.unfinished_upload)

    restored_server.author.assert_intact(restored_server.unfinished_upload)


def test_existing_link_works(restored_server):
    assert httpx.get(restored_server.share_url, timeout=TIMEOUT_SECONDS).status_code == 200


def test_existing_follower_token_works(restored_server):
    response = restored_server.author.client.get(
        f"/trips/{restored_server.author.trip_id}/sync",
        headers={"Authorization": f"Bearer {restored_server.follower_token}"},
    )

    assert response.status_code == 200


def test_epoch_is_new(restored_server):
    assert restored_server.author.client.get("/health").json()["epoch"] != restored_server.epoch
