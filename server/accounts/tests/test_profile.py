import pytest

from tests import factories


def test_profile_describes_the_caller(coauthor, coauthor_client):
    assert coauthor_client.get("/me").json() == {
        "id": str(coauthor.id),
        "name": "Jonas",
        "role": "coauthor",
        "hasRecoveryCode": False,
    }


def test_new_name_reaches_readers_through_sync(trip, step, owner, owner_client, follower_client):
    revision = factories.create_comment(step, owner).revision

    owner_client.patch("/me", {"name": "Magdalena"})

    page = follower_client.get(f"/trips/{trip.id}/sync?since={revision}").json()
    assert page["trip"]["authors"][0]["name"] == "Magdalena"
    assert page["comments"][0]["authorName"] == "Magdalena"


@pytest.mark.parametrize("name", ["", "   ", "x" * 41])
def test_blank_or_long_name_is_refused(owner_client, name):
    assert list(owner_client.patch("/me", {"name": name}).json()["fields"]) == ["name"]
