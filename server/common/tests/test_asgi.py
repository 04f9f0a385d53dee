import errno
import socket
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from tempfile import SpooledTemporaryFile

import pytest
from django.db import connection

from tests import factories
from tests.concurrency import TIMEOUT_SECONDS
from tests.live_server import LiveServer
from tests.ports import HOST

pytestmark = pytest.mark.django_db(transaction=True)

UPLOAD_PATH = f"/media/{uuid.uuid4()}/upload"


def send_headers(server, request_line, content_length):
    """Open a request and send none of its body."""
    client = socket.create_connection((HOST, server.port), timeout=TIMEOUT_SECONDS)
    head = f"{request_line} HTTP/1.1\r\nHost: test\r\nContent-Length: {content_length}\r\n\r\n"
    client.sendall(head.encode())
    return client


@pytest.mark.parametrize(
    ("request_line", "content_length"),
    [(f"PATCH {UPLOAD_PATH}", 500_000_000), ("POST /auth", 1_000_000)],
    ids=["chunk", "json"],
)
def test_oversized_body_is_refused_before_it_is_sent(asgi_server, request_line, content_length):
    with send_headers(asgi_server, request_line, content_length) as client:
        assert client.recv(12) == b"HTTP/1.1 413"


def test_chunk_may_have_eight_mebibytes(asgi_server):
    assert asgi_server.http.patch(UPLOAD_PATH, content=bytes(8 * 2**20)).status_code == 401


def test_body_without_a_length_is_refused(asgi_server):
    assert asgi_server.http.post("/auth", content=iter([b"{}"])).status_code == 411


def test_empty_chunked_body_is_accepted(asgi_server):
    assert asgi_server.http.request("GET", "/health", content=iter([])).status_code == 200


def test_full_disk_while_spooling_answers_storage_full(monkeypatch, asgi_server):
    def refuse_write(*arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", refuse_write)

    assert asgi_server.http.patch(UPLOAD_PATH, content=b"chunk").json()["code"] == "storage_full"


def test_many_clients_beside_slow_uploads_get_no_error(asgi_server, trip, step, share_link):
    def get_sync_status(_):
        headers = {"Authorization": f"Share {share_link.token}"}
        return asgi_server.http.get(f"/trips/{trip.id}/sync", headers=headers).status_code

    with ExitStack() as slow_uploads, ThreadPoolExecutor(50) as executor:
        for _ in range(10):
            slow_uploads.enter_context(send_headers(asgi_server, f"PATCH {UPLOAD_PATH}", 1000))

        assert set(executor.map(get_sync_status, range(50))) == {200}


@pytest.fixture
def full_connection_pool(transactional_db):
    # Open the pool, and return this thread's connection, without which it never fills.
    connection.ensure_connection()
    connection.close()
    pool = connection.pool
    min_size, max_size = pool.min_size, pool.max_size
    pool.resize(max_size, max_size)
    pool.wait(TIMEOUT_SECONDS)
    yield
    pool.resize(min_size, max_size)


@pytest.mark.usefixtures("full_connection_pool")
def test_request_succeeds_after_postgresql_drops_every_connection(asgi_server):
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND backend_type = 'client backend'"
            " AND pid <> pg_backend_pid()"
        )

    assert asgi_server.http.get("/health").status_code == 200


@pytest.mark.parametrize("prefix", ["/trips", ""], ids=["kept", "stripped"])
def test_routes_work_under_a_sub_path(settings, trip, owner, prefix):
    settings.PUBLIC_URL = "https://example.com/trips"
    token = factories.create_token(owner)
    paths = ["/health", "/trips", f"/trips/{trip.id}/sync"]

    with LiveServer() as server:
        server.http.headers["Authorization"] = f"Bearer {token}"
        statuses = [server.http.get(prefix + path).status_code for path in paths]
        reply = server.connect_socket({"token": token}, f"{prefix}/socket.io").join_trip(trip.id)

    assert statuses == [200] * 3
    assert reply == {"tripId": str(trip.id)}


@pytest.mark.parametrize("path", ["/journal", "/journal/"])
def test_sub_path_itself_shows_the_root_page(settings, path):
    settings.PUBLIC_URL = "https://example.com/journal"

    with LiveServer() as server:
        assert server.http.get(path).status_code == 200


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [({}, 200), ({"X-Forwarded-Proto": "https"}, 200), ({"X-Forwarded-Proto": "http"}, 301)],
)
def test_only_a_request_that_the_proxy_reports_as_plain_is_redirected(
    settings, headers, expected_status
):
    settings.PUBLIC_URL = "https://example.com"
    settings.SECURE_SSL_REDIRECT = True

    with LiveServer() as server:
        assert server.http.get("/health", headers=headers).status_code == expected_status
