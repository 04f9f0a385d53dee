import socket
from contextlib import suppress

import httpx
import psutil
import pytest

from system_tests.support.author import CHUNK_BYTES
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.ports import HOST
from uploads.tests.media_files import create_video


@pytest.fixture
def partial_upload(author, photo_content):
    upload = author.start_upload(photo_content)
    author.send_chunk(upload, 0).raise_for_status()
    return upload


@pytest.fixture(scope="module")
def long_video_content(directory):
    """A video whose transcode lasts long enough for a test to find its ffmpeg process."""
    arguments = ("-codec:v", "mpeg4")
    return create_video(directory, duration_sec=60, video_arguments=arguments).read_bytes()


def suspend_transcode(deployment):
    def find_transcode():
        for process in deployment.list_processes():
            with suppress(psutil.NoSuchProcess):
                if "libx264" in process.cmdline():
                    return process
        return None

    process = wait_until(find_transcode, "a transcode")
    process.suspend()
    return process


def test_upload_resumes_after_web_is_killed_inside_a_chunk(deployment, author, partial_upload):
    with socket.create_connection((HOST, deployment.port)) as connection:
        connection.sendall(
            f"PATCH {partial_upload.path}/upload HTTP/1.1\r\nHost: {HOST}\r\n"
            f"Authorization: Bearer {author.token}\r\nTus-Resumable: 1.0.0\r\n"
            f"Upload-Offset: {CHUNK_BYTES}\r\nContent-Length: {CHUNK_BYTES}\r\n"
            "Content-Type: application/offset+octet-stream\r\n\r\n".encode()
            + partial_upload.content[CHUNK_BYTES : CHUNK_BYTES + 1000]
        )
        deployment.find_process("web").kill()
    deployment.wait_until_healthy()

    assert author.get_offset(partial_upload) == CHUNK_BYTES
    author.finish_upload(partial_upload)
    author.assert_intact(partial_upload)


@pytest.mark.parametrize("program_name", ["worker", "redis"])
def test_upload_survives_a_kill(deployment, author, partial_upload, program_name):
    deployment.find_process(program_name).kill()

    author.finish_upload(partial_upload)

    author.assert_intact(partial_upload)


def test_job_is_repeated_after_the_worker_is_killed_inside_it(
    deployment, author, long_video_content
):
    upload = author.upload_media(long_video_content, "video")
    transcode = suspend_transcode(deployment)

    deployment.find_process("worker").kill()
    transcode.kill()

    author.assert_intact(upload)


def test_transcodes_never_delay_a_photo(deployment, author, long_video_content, photo_content):
    videos = [author.upload_media(long_video_content, "video")]
    transcode = suspend_transcode(deployment)
    videos.append(author.upload_media(long_video_content, "video"))
    second_poster_path = f"{videos[1].path}/preview"
    wait_until(lambda: author.client.get(second_poster_path).is_success, "the second poster")

    author.wait_until_ready(author.upload_media(photo_content))

    assert [author.get_processing_state(video) for video in videos] == ["processing"] * 2
    transcode.resume()
    for video in videos:
        author.wait_until_ready(video)


def test_upload_survives_a_postgres_restart(deployment, author, partial_upload, postgres):
    postgres.stop()
    status_without_database = author.send_chunk(partial_upload, CHUNK_BYTES).status_code
    postgres.start()
    deployment.wait_until_healthy()

    author.finish_upload(partial_upload)

    assert status_without_database == 503
    author.assert_intact(partial_upload)


def test_no_token_reaches_the_log(deployment, author, partial_upload, postgres):
    share_token = author.get_share_link()["shareToken"]
    with author.open_socket():
        author.finish_upload(partial_upload)
    postgres.stop()
    httpx.get(f"{author.url}/t/{share_token}{partial_upload.path}/icon", timeout=TIMEOUT_SECONDS)
    postgres.start()

    wait_until(lambda: f"{partial_upload.path}/icon" in deployment.read_log(), "the logged error")
    log = deployment.read_log()
    assert share_token not in log
    assert author.token not in log
