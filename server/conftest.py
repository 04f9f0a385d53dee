"""One trip, with a person and an API client for every role."""

import hypothesis
import pytest
from django.utils import timezone

from accounts.models import Role, User
from followers.models import Follower
from tests import factories
from tests.live_server import LiveServer
from trips.models import ShareLink
from uploads.tests.client import create_processed_media
from uploads.tests.media_files import create_photo

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture
def owner(db):
    return User.objects.create(name="Lena", role=Role.OWNER)


@pytest.fixture
def trip(owner):
    return factories.create_trip(owner)


@pytest.fixture
def other_trip(owner):
    return factories.create_trip(owner, title="Japan")


@pytest.fixture
def share_link(trip):
    return factories.get_share_link(trip)


@pytest.fixture
def step(trip):
    """The owner's step, which still expects its first medium."""
    return factories.create_step(trip)


@pytest.fixture
def photo(step):
    """A ready photo in the owner's step, with its files."""
    return create_processed_media(step, create_photo())


@pytest.fixture
def coauthor(trip):
    return factories.create_coauthor(trip)


@pytest.fixture
def removed_coauthor(trip):
    user = factories.create_coauthor(trip, name="Paul")
    user.memberships.update(removed_at=timezone.now())
    return user


@pytest.fixture
def follower(trip):
    return factories.create_follower(trip)


@pytest.fixture
def revoked_follower(trip):
    revoked_link = ShareLink.objects.create(trip=trip, revoked_at=timezone.now())
    return Follower.objects.create(trip=trip, share_link=revoked_link, name="Noah")


@pytest.fixture
def other_follower(other_trip):
    return factories.create_follower(other_trip, name="Yuki")


@pytest.fixture
def owner_client(owner):
    return factories.create_client_for(owner)


@pytest.fixture
def coauthor_client(coauthor):
    return factories.create_client_for(coauthor)


@pytest.fixture
def removed_coauthor_client(removed_coauthor):
    return factories.create_client_for(removed_coauthor)


@pytest.fixture
def follower_client(follower):
    return factories.create_client_for(follower)


@pytest.fixture
def revoked_follower_client(revoked_follower):
    return factories.create_client_for(revoked_follower)


@pytest.fixture
def other_follower_client(other_follower):
    return factories.create_client_for(other_follower)


@pytest.fixture
def link_reader_client(share_link):
    return factories.create_client(f"Share {share_link.token}")


@pytest.fixture
def anonymous_client(db):
    return factories.create_client()


@pytest.fixture
def media_directory(settings, tmp_path):
    """An empty media storage that no other test has written to."""
    directory = tmp_path / "stored-media"
    storage = settings.STORAGES["default"] | {"OPTIONS": {"location": directory}}
    settings.STORAGES = settings.STORAGES | {"default": storage}
    return directory


@pytest.fixture
def asgi_server(transactional_db):
    """The ASGI application on a loopback port."""
    with LiveServer() as server:
        yield server
