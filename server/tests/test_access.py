"""Runs tests/access_table.py against the server."""

import uuid

import pytest
import yaml
from django.conf import settings
from django.db import transaction

from accounts.invite_services import create_owner_invite
from realtime.events import EventName
from tests import factories
from tests.access_table import EVENT_RECIPIENTS, ROLES, ROUTE_STATUSES, SOCKET_REFUSALS
from trips.services import revoke_share_link, update_trip
from trips.step_services import delete_step


@pytest.fixture
def clients(request):
    return {role: request.getfixturevalue(f"{role}_client") for role in ROLES}


@pytest.fixture
def path_parameters(clients, trip, step, photo, share_link, owner, coauthor, follower):
    return {
        "tripId": trip.id,
        "stepId": step.id,
        "mediaId": photo.id,
        "variant": "preview",
        "shareToken": share_link.token,
        "userId": coauthor.id,
        "deviceId": owner.devices.get().id,
        "followerId": follower.id,
        "commentId": factories.create_comment(step, follower).id,
    }


@pytest.fixture
def request_options(trip, step, photo, share_link):
    """The test client's arguments for each route that takes a body."""
    bodies = {
        "POST /auth": {"code": create_owner_invite().code, "deviceName": "Phone"},
        "PATCH /me": {"name": "Alex"},
        "PUT /trips/{tripId}": {"title": "Norway", "startDate": "2025-06-01"},
        "PATCH /trips/{tripId}": {"title": "Norway"},
        "PUT /steps/{stepId}": factories.build_step_body(trip),
        "PATCH /steps/{stepId}": {"text": "Edited"},
        "POST /steps/{stepId}/views": {"deviceId": "device", "day": "2025-06-01"},
        "POST /media": {
            "id": uuid.uuid4(),
            "stepId": step.id,
            "kind": "photo",
            "byteSize": 10,
            "sha256": "0" * 64,
            "order": 1,
        },
        "PATCH /media/{mediaId}": {"order": 2},
        "POST /follow": {"shareToken": share_link.token, "name": "Ida"},
        "PUT /comments/{commentId}": {"stepId": step.id, "text": "Hello"},
        "POST /notifications/read": {"notificationIds": []},
        "PUT /email-subscription": {"email": "mia@example.org"},
        "PUT /push-token": {"pushToken": "token"},
    }
    return {route: {"data": body} for route, body in bodies.items()} | {
        "PATCH /media/{mediaId}/upload": {
            "data": b"",
            "content_type": "application/offset+octet-stream",
            "headers": {"Tus-Resumable": "1.0.0", "Upload-Offset": str(photo.byte_size)},
        }
    }


def test_table_has_a_row_for_every_route_in_the_openapi_file():
    schema = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
    routes = {
        f"{method.upper()} {path}"
        for path, methods in schema["paths"].items()
        for method in methods
    }

    assert routes - ROUTE_STATUSES.keys() == set()


def test_table_has_a_row_for_every_socket_event():
    assert EVENT_RECIPIENTS.keys() == set(EventName)


@pytest.mark.parametrize("route", ROUTE_STATUSES)
def test_route_status_of_each_role_matches_the_table(
    route, clients, path_parameters, request_options
):
    method, path = route.split()

    statuses = {}
    for role, client in clients.items():
        with transaction.atomic():
            send_request = getattr(client, method.lower())
            response = send_request(
                path.format(**path_parameters), **request_options.get(route, {})
            )
            statuses[role] = response.status_code
            transaction.set_rollback(True)

    assert statuses == dict(zip(ROLES, ROUTE_STATUSES[route], strict=True))


@pytest.fixture
def sockets(request, asgi_server, share_link):
    auths = {"link_reader": {"shareToken": share_link.token}, "anonymous": {}}
    for role in ROLES - auths.keys():
        auths[role] = {"token": factories.create_token(request.getfixturevalue(role))}
    return {role: asgi_server.connect_socket(auth) for role, auth in auths.items()}


def join_trip_with_each_socket(sockets, trip):
    """Return the error code of each role that was refused."""
    replies = {
        role: socket.refusal["data"] if socket.refusal else socket.join_trip(trip.id)
        for role, socket in sockets.items()
    }
    return {role: reply["code"] for role, reply in replies.items() if "code" in reply}


def test_socket_refusals_match_the_table(sockets, trip):
    assert join_trip_with_each_socket(sockets, trip) == SOCKET_REFUSALS


def test_event_recipients_match_the_table(sockets, trip, owner):
    join_trip_with_each_socket(sockets, trip)

    step = factories.create_step(trip, expected_media_count=0)
    factories.create_comment(step, owner)
    update_trip(trip_id=trip.id, changes={"title": "Norway"})
    delete_step(step=step)
    revoke_share_link(trip_id=trip.id)
    for event, roles in EVENT_RECIPIENTS.items():
        for role in roles:
            sockets[role].wait_for_event(event)
    # The reply to a call is sent after every earlier event on that socket.
    for role in ("owner", "removed_coauthor", "other_follower"):
        sockets[role].join_trip(trip.id)

    assert {
        event: {role for role, socket in sockets.items() if event in dict(socket.events)}
        for event in EVENT_RECIPIENTS
    } == EVENT_RECIPIENTS
