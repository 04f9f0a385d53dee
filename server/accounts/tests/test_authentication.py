from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from tests import factories


@pytest.mark.django_db
@pytest.mark.parametrize(
    "authorization", ["Bearer", "Bearer a.b.c", "Bearer é", "Share", "Share 00ff", "Basic eDp5"]
)
def test_malformed_credential_answers_invalid_token(authorization):
    response = factories.create_client(authorization).get("/trips")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_token_of_another_server_is_invalid(owner):
    claims = jwt.decode(factories.create_token(owner), options={"verify_signature": False})
    token = jwt.encode(claims, "the secret key of another Roampost server")

    assert factories.create_client(f"Bearer {token}").get("/trips").status_code == 401


def test_request_updates_a_stale_last_seen_time(trip, follower, follower_client):
    trip.followers.update(last_seen_at=timezone.now() - timedelta(days=1))
    start_time = timezone.now()

    follower_client.get(f"/trips/{trip.id}/sync")

    follower.refresh_from_db()
    assert follower.last_seen_at >= start_time
