import pytest


@pytest.fixture
def path(trip):
    return f"/trips/{trip.id}/share-link"


def test_url_keeps_the_path_of_public_url(settings, path, share_link, owner_client):
    settings.PUBLIC_URL = "https://example.com/trips"

    assert owner_client.get(path).json() == {
        "shareToken": share_link.token,
        "url": f"https://example.com/trips/t/{share_link.token}",
    }


def test_revoked_link_is_null(path, owner_client):
    owner_client.delete(path)

    assert owner_client.get(path).json() == {"shareToken": None, "url": None}


@pytest.mark.parametrize("method", ["delete", "post"])
def test_revoking_or_replacing_ends_all_reading(
    method, path, owner_client, follower_client, link_reader_client
):
    getattr(owner_client, method)(path)

    assert follower_client.get("/shared-trip").json()["code"] == "link_revoked"
    assert link_reader_client.get("/shared-trip").json()["code"] == "link_revoked"


def test_new_link_reads_the_trip(trip, path, owner_client, anonymous_client):
    share_token = owner_client.post(path).json()["shareToken"]

    response = anonymous_client.get("/shared-trip", HTTP_AUTHORIZATION=f"Share {share_token}")

    assert response.json()["id"] == str(trip.id)
