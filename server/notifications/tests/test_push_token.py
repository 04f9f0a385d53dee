def test_push_token_is_stored_per_device(owner, owner_client):
    owner_client.put("/push-token", {"pushToken": "token-1"})

    assert owner.devices.get().push_token == "token-1"


def test_push_token_is_stored_per_follower(trip, follower_client):
    follower_client.put("/push-token", {"pushToken": "token-1"})

    assert trip.followers.get().push_token == "token-1"


def test_delete_clears_the_push_token(trip, follower_client):
    trip.followers.update(push_token="token-1")

    follower_client.delete("/push-token")

    assert trip.followers.get().push_token is None
