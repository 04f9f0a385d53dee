import re
from urllib.parse import urljoin

import httpx
import pytest

from system_tests.support.deployment import build_environment, run_deployment
from system_tests.support.services import run_nginx
from tests.concurrency import TIMEOUT_SECONDS
from tests.ports import HOST, find_free_port
from uploads.tests.media_files import create_video


@pytest.fixture(scope="module")
def deployment(directory, postgres):
    port = find_free_port()
    public_url = f"http://{HOST}:{port}/trips"
    environment = build_environment(directory, postgres.create_database(), PUBLIC_URL=public_url)
    with (
        run_deployment(directory, environment) as running_deployment,
        run_nginx(directory, port=port, upstream_port=running_deployment.port),
    ):
        yield running_deployment


@pytest.fixture
def reader():
    """A client without a credential."""
    with httpx.Client(timeout=TIMEOUT_SECONDS) as client:
        yield client


def test_upload_passes_the_default_body_limit_in_chunks(author, photo_content):
    upload = author.start_upload(photo_content)
    assert author.send_chunk(upload, 0, chunk_bytes=2_000_000).status_code == 413

    author.finish_upload(upload)

    author.assert_intact(upload)


def test_link_reader_seeks_in_a_video(author, reader, tmp_path):
    upload = author.upload_media(create_video(tmp_path, duration_sec=3).read_bytes(), "video")
    author.wait_until_ready(upload)
    url = f"{author.get_share_link()['url']}{upload.path}/playback"

    response = reader.get(url, headers={"Range": "bytes=5000-5999"})

    assert response.status_code == 206
    assert response.content == reader.get(url).content[5000:6000]


def test_reader_page_keeps_the_path(author, reader):
    share_url = author.get_share_link()["url"]

    response = reader.get(share_url)

    assert response.status_code == 200
    assert f'property="og:url" content="{share_url}"' in response.text
    assert '"basePath": "/trips"' in response.text


def test_live_updates_arrive(author):
    with author.open_socket() as socket:
        step = author.create_step()

        assert socket.receive(timeout=TIMEOUT_SECONDS) == [
            "step:new",
            {"tripId": author.trip_id, "revision": step["revision"]},
        ]


def test_reader_page_loads_its_files_under_the_sub_path(author, reader, photo_content):
    author.wait_until_ready(author.upload_media(photo_content))
    page_url = author.get_share_link()["url"]

    page = reader.get(page_url).raise_for_status().text

    urls = {urljoin(page_url, path) for path in re.findall(r'(?:src|href)="([^"]+)"', page)}
    assert any(url.endswith(".js") for url in urls), "Run `npm run build:reader` first."
    assert [url for url in urls if not url.startswith(f"{author.url}/")] == []
    assert {url: reader.get(url).status_code for url in urls} == dict.fromkeys(urls, 200)


def test_share_token_stays_out_of_the_access_log(author, reader, directory):
    share_link = author.get_share_link()

    reader.get(share_link["url"])
    author.client.get("/health")

    assert share_link["shareToken"] not in (directory / "access.log").read_text()
