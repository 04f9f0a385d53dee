import pytest
import socketio
from django.db import transaction

from accounts.services import revoke_device
from followers.services import remove_follower
from tests import factories
from tests.concurrency import wait_until
from trips.services import delete_trip, remove_coauthor, revoke_share_link, update_trip


@pytest.fixture
def join_trip_as(asgi_server, trip):
    def join_trip(person):
        socket = asgi_server.connect_socket({"token": factories.create_token(person)})
        assert socket.join_trip(trip.id) == {"tripId": str(trip.id)}
        return socket

    return join_trip


def test_event_names_the_trip_and_its_revision(join_trip_as, trip, follower):
    socket = join_trip_as(follower)

    step = factories.create_step(trip)

    assert socket.wait_for_event("step:new") == {"tripId": str(trip.id), "revision": step.revision}


def test_rolled_back_write_sends_no_event(join_trip_as, trip, follower):
    socket = join_trip_as(follower)

    with transaction.atomic():
        factories.create_step(trip)
        transaction.set_rollback(True)
    update_trip(trip_id=trip.id, changes={"title": "Norway"})

    socket.wait_for_event("trip:changed")
    assert "step:new" not in dict(socket.events)


def test_revoking_the_link_disconnects_followers_but_not_authors(
    join_trip_as, trip, owner, follower
):
    owner_socket, follower_socket = join_trip_as(owner), join_trip_as(follower)

    revoke_share_link(trip_id=trip.id)

    wait_until(lambda: follower_socket.is_disconnected)
    assert owner_socket.join_trip(trip.id) == {"tripId": str(trip.id)}


def test_deleting_the_trip_disconnects_a_link_reader(asgi_server, trip, share_link):
    socket = asgi_server.connect_socket({"shareToken": share_link.token})

    delete_trip(trip_id=trip.id)

    wait_until(lambda: socket.is_disconnected)


def test_removed_follower_gets_link_revoked_and_is_disconnected(join_trip_as, trip, follower):
    socket = join_trip_as(follower)

    remove_follower(follower=follower)

    assert socket.wait_for_event("link:revoked")["tripId"] == str(trip.id)
    wait_until(lambda: socket.is_disconnected)


def test_removed_coauthor_is_disconnected(join_trip_as, trip, coauthor):
    socket = join_trip_as(coauthor)

    remove_coauthor(trip_id=trip.id, user_id=coauthor.id)

    wait_until(lambda: socket.is_disconnected)


def test_revoking_a_device_disconnects_only_that_device(join_trip_as, trip, owner):
    kept_socket, lost_socket = join_trip_as(owner), join_trip_as(owner)

    revoke_device(user=owner, device_id=owner.devices.latest("created_at").id)

    wait_until(lambda: lost_socket.is_disconnected)
    assert kept_socket.join_trip(trip.id) == {"tripId": str(trip.id)}


def test_malformed_join_is_acknowledged_with_an_error(join_trip_as, follower):
    client = join_trip_as(follower).client

    replies = [client.call("trip:join", payload) for payload in (None, "text", {"tripId": 1})]

    assert [reply["code"] for reply in replies] == ["validation_error"] * 3


@pytest.mark.parametrize("cap_name", ["MAX_SOCKETS", "MAX_SOCKETS_PER_ADDRESS"])
def test_sockets_are_capped(settings, join_trip_as, follower, cap_name):
    setattr(settings, cap_name, 1)
    join_trip_as(follower)

    with pytest.raises(socketio.exceptions.ConnectionError):
        join_trip_as(follower)
