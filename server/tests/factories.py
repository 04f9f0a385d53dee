"""Rows and clients for tests. Trips and steps go through the services, as in production."""

import uuid
from datetime import UTC, date, datetime

from rest_framework.test import APIClient

from accounts.models import Device, Role, User
from accounts.principals import AuthorPrincipal, FollowerPrincipal
from accounts.tokens import create_follower_token, create_session_token
from comments import services as comment_services
from followers.models import Follower
from trips import services, step_services
from trips.models import TripAuthor
from uploads.models import Media, MediaKind, ProcessingState, Variant


def create_trip(owner, **fields):
    defaults = {
        "trip_id": uuid.uuid4(),
        "title": "Alps to Sicily",
        "description": None,
        "start_date": date(2025, 6, 1),
        "end_date": None,
    }
    return services.create_trip(owner=owner, **defaults | fields)


def create_step(trip, author=None, **fields):
    defaults = {
        "step_id": uuid.uuid4(),
        "lat": 46.75,
        "lon": 8.03,
        "place_name": "Brienz",
        "taken_at": datetime(2025, 6, 1, 10, tzinfo=UTC),
        "utc_offset_minutes": 120,
        "text": "",
        "expected_media_count": 1,
    }
    return step_services.create_step(
        trip_id=trip.id, author=author or trip.owner, **defaults | fields
    )


def create_coauthor(trip, name="Jonas"):
    user = User.objects.create(name=name, role=Role.COAUTHOR)
    TripAuthor.objects.create(trip=trip, user=user)
    return user


def create_follower(trip, name="Mia"):
    return Follower.objects.create(trip=trip, share_link=get_share_link(trip), name=name)


def get_share_link(trip):
    return trip.share_links.get(revoked_at=None)


def create_token(person):
    """Return a token for a Follower, or for a new device of a User."""
    if isinstance(person, Follower):
        return create_follower_token(person)
    return create_session_token(Device.objects.create(user=person, name="Phone"))


def create_client(authorization=None):
    client = APIClient()
    client.default_format = "json"
    if authorization:
        client.credentials(HTTP_AUTHORIZATION=authorization)
    return client


def create_client_for(person):
    return create_client(f"Bearer {create_token(person)}")


def create_comment(step, person, text="Beautiful!"):
    if isinstance(person, Follower):
        author = FollowerPrincipal(person)
    else:
        author = AuthorPrincipal(Device(user=person))
    return comment_services.create_comment(
        comment_id=uuid.uuid4(), step=step, author=author, text=text
    )


def create_ready_media(step, **fields):
    """Create the row of a processed photo, without files."""
    defaults = {
        "kind": MediaKind.PHOTO,
        "order": 0,
        "byte_size": 1000,
        "processing_state": ProcessingState.READY,
        "dominant_color": "#336699",
        "variant_sizes": dict.fromkeys(Variant.values, 1000),
    }
    return Media.objects.create(step=step, **defaults | fields)


def build_step_body(trip, **fields):
    return {
        "tripId": str(trip.id),
        "lat": 46.75,
        "lon": 8.03,
        "placeName": "Brienz",
        "takenAt": "2025-06-01T10:00:00Z",
        "utcOffsetMinutes": 120,
        "text": "",
        "expectedMediaCount": 0,
    } | fields
