import asyncio
import socket
from collections import Counter

import httpx

from system_tests.support.author import CHUNK_BYTES, TUS_HEADERS
from tests.concurrency import TIMEOUT_SECONDS
from tests.ports import HOST
from uploads.tests.media_files import create_padded_video

CLIENT_COUNT = 200
REQUESTS_PER_CLIENT = 3
SLOW_CLIENT_COUNT = 10


async def upload_slowly(client, upload, is_finished):
    async def generate_body():
        yield upload.content[:1000]
        await is_finished.wait()
        yield upload.content[1000:CHUNK_BYTES]

    headers = TUS_HEADERS | {"Upload-Offset": "0", "Content-Length": str(CHUNK_BYTES)}
    response = await client.patch(f"{upload.path}/upload", content=generate_body(), headers=headers)
    return [response.status_code]


async def download_slowly(client, video, is_finished):
    async with client.stream("GET", f"{video.path}/original") as response:
        await is_finished.wait()
        assert await response.aread() == video.content
    return [response.status_code]


async def request_paths(client, paths):
    return [(await client.get(path)).status_code for path in paths]


async def count_statuses(author, video, uploads):
    """The slow clients stay stalled until every other client has had all of its replies."""
    is_finished = asyncio.Event()
    paths = ["/trips", f"/trips/{author.trip_id}/sync", f"{video.path}/thumbnail"]
    async with httpx.AsyncClient(
        base_url=author.url,
        headers={"Authorization": f"Bearer {author.token}"},
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
        timeout=TIMEOUT_SECONDS,
    ) as client:
        slow_clients = asyncio.gather(
            *(upload_slowly(client, upload, is_finished) for upload in uploads),
            *(download_slowly(client, video, is_finished) for _ in range(SLOW_CLIENT_COUNT)),
        )
        batches = await asyncio.gather(*(request_paths(client, paths) for _ in range(CLIENT_COUNT)))
        is_finished.set()
        return Counter(status for batch in batches + await slow_clients for status in batch)


def test_200_clients_are_served_beside_slow_uploads_and_readers(author, photo_content, tmp_path):
    video = author.upload_media(create_padded_video(tmp_path, 30_000_000), "video")
    author.wait_until_ready(video)
    uploads = [author.start_upload(photo_content) for _ in range(SLOW_CLIENT_COUNT)]

    status_counts = asyncio.run(count_statuses(author, video, uploads))

    assert status_counts == {
        200: CLIENT_COUNT * REQUESTS_PER_CLIENT + SLOW_CLIENT_COUNT,
        204: SLOW_CLIENT_COUNT,
    }


def test_500_mb_body_without_a_token_is_refused_before_it_is_sent(deployment, author):
    upload = author.start_upload(b"x")

    with socket.create_connection((HOST, deployment.port), timeout=TIMEOUT_SECONDS) as connection:
        connection.sendall(
            f"PATCH {upload.path}/upload HTTP/1.1\r\nHost: {HOST}\r\n"
            "Content-Length: 500000000\r\n\r\n".encode()
        )

        assert connection.recv(1000).startswith(b"HTTP/1.1 413")
