import errno
import os
from pathlib import Path

import pytest

from system_tests.support.author import CHUNK_BYTES
from system_tests.support.deployment import START_SCRIPT, build_environment, run_deployment
from system_tests.support.processes import find_program
from tests.concurrency import wait_until

DISK_BYTES = 40_000_000


@pytest.fixture(scope="module")
def deployment(directory, postgres):
    """DATA_DIR is a small tmpfs that exists only in the server's mount namespace."""
    environment = build_environment(directory, postgres.create_database(), MIN_FREE_DISK_MB=0)
    Path(environment["DATA_DIR"]).mkdir()
    script = f'mount -t tmpfs -o size={DISK_BYTES} tmpfs "$DATA_DIR" && exec "$0"'
    command = [find_program("unshare"), "--mount", "--map-root-user", "sh", "-c", script]
    with run_deployment(directory, environment, [*command, START_SCRIPT]) as running_deployment:
        yield running_deployment


@pytest.fixture
def filler_path(deployment):
    return Path(f"/proc/{deployment.process.pid}/root{deployment.environment['DATA_DIR']}/filler")


def fill_disk(filler_path):
    with pytest.raises(OSError, match=os.strerror(errno.ENOSPC)):
        filler_path.write_bytes(bytes(DISK_BYTES))


def test_upload_is_refused_and_later_finishes(author, photo_content, filler_path):
    upload = author.start_upload(photo_content)
    author.send_chunk(upload, 0).raise_for_status()
    fill_disk(filler_path)

    response = author.send_chunk(upload, CHUNK_BYTES)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    filler_path.unlink()
    author.finish_upload(upload)
    author.assert_intact(upload)


def test_renditions_wait_for_free_space(deployment, author, photo_content, filler_path):
    author.wait_until_ready(author.upload_media(photo_content))
    worker = deployment.find_process("worker")
    worker.suspend()
    upload = author.upload_media(photo_content)
    fill_disk(filler_path)

    worker.resume()

    wait_until(lambda: os.strerror(errno.ENOSPC) in deployment.read_log(), "the failed job")
    filler_path.unlink()
    author.assert_intact(upload)
