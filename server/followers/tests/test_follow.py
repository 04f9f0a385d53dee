from datetime import timedelta

import pytest
from django.utils import timezone

from tests import factories
from tests.concurrency import run_concurrently
from trips.services import replace_share_link, revoke_share_link


def follow_trip(share_token, client=None, **fields):
    client = client or factories.create_client()
    return client.post("/follow", {"shareToken": share_token, "name": "Mia"} | fields)


def test_follower_token_reads_the_trip(trip, share_link):
    session = follow_trip(share_link.token).json()

    client = factories.create_client(f"Bearer {session['followerToken']}")
    assert client.get(f"/trips/{session['tripId']}/sync").json()["trip"]["title"] == trip.title


def test_unknown_link_is_not_found(db):
    assert follow_trip("0" * 32).status_code == 404


def test_revoked_link_is_refused(trip, share_link):
    revoke_share_link(trip_id=trip.id)

    assert follow_trip(share_link.token).json()["code"] == "link_revoked"


@pytest.mark.parametrize("name", ["", " \t", "x" * 41])
def test_blank_or_long_name_is_refused(share_link, name):
    assert list(follow_trip(share_link.token, name=name).json()["fields"]) == ["name"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_follower(trip, share_link):
    responses = run_concurrently([lambda: follow_trip(share_link.token, requestId="request-1")] * 3)

    follower_ids = {response.json()["followerId"] for response in responses}
    assert follower_ids == {str(trip.followers.get().id)}


def test_request_id_expires_after_ten_minutes(trip, share_link):
    follow_trip(share_link.token, requestId="request-1")
    trip.followers.update(joined_at=timezone.now() - timedelta(minutes=10))

    follow_trip(share_link.token, requestId="request-1")

    assert trip.followers.count() == 2


def test_follower_who_opens_the_new_link_is_the_same_follower(trip, follower, follower_client):
    new_link = replace_share_link(trip_id=trip.id)

    assert follow_trip(new_link.token, follower_client).json()["followerId"] == str(follower.id)
    assert follower_client.get("/shared-trip").status_code == 200


def test_token_of_another_trip_gives_a_new_follower(
    share_link, other_follower, other_follower_client
):
    session = follow_trip(share_link.token, other_follower_client).json()

    assert session["followerId"] != str(other_follower.id)


def test_removed_token_stays_invalid_after_following_again(
    share_link, follower, follower_client, owner_client
):
    owner_client.delete(f"/followers/{follower.id}")

    assert follow_trip(share_link.token, follower_client).status_code == 200
    assert follower_client.get("/shared-trip").status_code == 410


def test_followers_are_capped(settings, share_link, follower):
    settings.MAX_FOLLOWERS_PER_TRIP = 1

    assert follow_trip(share_link.token).json()["code"] == "limit_exceeded"


def test_following_is_rate_limited(settings, share_link):
    settings.RATE_LIMITS = {"follow": 1}

    assert [follow_trip(share_link.token).status_code for _ in range(2)] == [200, 429]
