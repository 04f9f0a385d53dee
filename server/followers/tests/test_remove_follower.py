from tests import factories


def test_removal_ends_only_that_token(trip, follower, follower_client, owner_client):
    second_client = factories.create_client_for(factories.create_follower(trip, "Ida"))

    owner_client.delete(f"/followers/{follower.id}")

    assert follower_client.get("/shared-trip").json()["code"] == "link_revoked"
    assert second_client.get("/shared-trip").status_code == 200


def test_follower_cannot_remove_another(trip, follower_client):
    second_follower = factories.create_follower(trip, "Ida")

    assert follower_client.delete(f"/followers/{second_follower.id}").status_code == 403


def test_removing_twice_succeeds(follower, owner_client):
    statuses = [owner_client.delete(f"/followers/{follower.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
