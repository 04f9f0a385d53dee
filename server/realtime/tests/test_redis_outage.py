import subprocess
import uuid

import pytest

from tests import factories
from tests.concurrency import wait_until
from tests.live_server import LiveServer, is_relay_subscribed
from tests.ports import HOST, find_free_port, is_port_open
from trips.services import revoke_share_link


@pytest.fixture
def start_redis(settings, tmp_path):
    """Point the server at a private Redis, which is down until this function is called."""
    port = find_free_port()
    settings.REDIS_URL = f"redis://{HOST}:{port}"
    processes = []

    def start_process():
        command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
        processes.append(subprocess.Popen(command, cwd=tmp_path, stdout=subprocess.DEVNULL))
        wait_until(lambda: is_port_open(port))
        wait_until(is_relay_subscribed)

    yield start_process
    for process in processes:
        process.kill()
        process.wait()


@pytest.fixture
def server(start_redis, transactional_db):
    with LiveServer(wait_for_relay=False) as live_server:
        yield live_server


def test_write_succeeds_while_redis_is_down(server, trip, owner_client):
    response = owner_client.put(f"/steps/{uuid.uuid4()}", factories.build_step_body(trip))

    assert response.status_code == 200


def test_events_resume_when_redis_returns(server, start_redis, trip, follower):
    follower_socket = server.connect_socket({"token": factories.create_token(follower)})
    follower_socket.join_trip(trip.id)

    start_redis()
    step = factories.create_step(trip)

    assert follower_socket.wait_for_event("step:new")["revision"] == step.revision


def test_revocation_during_an_outage_disconnects_afterwards(server, start_redis, trip, follower):
    follower_socket = server.connect_socket({"token": factories.create_token(follower)})
    revoke_share_link(trip_id=trip.id)

    start_redis()

    wait_until(lambda: follower_socket.is_disconnected)
