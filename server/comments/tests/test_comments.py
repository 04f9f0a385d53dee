import uuid

import pytest

from tests import factories
from trips.step_services import delete_step


def put_comment(client, step, comment_id=None, text="Beautiful!"):
    return client.put(f"/comments/{comment_id or uuid.uuid4()}", {"stepId": step.id, "text": text})


def test_comment_arrives_through_sync(trip, step, follower_client, owner_client):
    comment = put_comment(follower_client, step, text="<b>すごい</b> 🌸").json()

    assert (comment["authorName"], comment["text"]) == ("Mia", "<b>すごい</b> 🌸")
    assert owner_client.get(f"/trips/{trip.id}/sync").json()["comments"] == [comment]


def test_follower_named_like_an_author_is_marked_as_a_follower(trip, step, owner, owner_client):
    namesake_client = factories.create_client_for(factories.create_follower(trip, owner.name))

    assert put_comment(namesake_client, step).json()["authorKind"] == "follower"
    assert put_comment(owner_client, step).json()["authorKind"] == "user"


def test_repeated_put_changes_nothing(step, follower_client):
    comment = put_comment(follower_client, step).json()

    assert put_comment(follower_client, step, comment["id"], text="Other").json() == comment


def test_put_never_restores_a_deleted_comment(step, follower_client):
    comment_id = put_comment(follower_client, step).json()["id"]
    follower_client.delete(f"/comments/{comment_id}")

    assert put_comment(follower_client, step, comment_id).status_code == 404


def test_put_does_not_return_a_comment_of_another_trip(step, other_trip, owner, follower_client):
    other_comment = factories.create_comment(factories.create_step(other_trip), owner)

    assert put_comment(follower_client, step, other_comment.id).status_code == 404


def test_deleted_step_takes_no_comment(step, follower_client):
    delete_step(step=step)

    assert put_comment(follower_client, step).status_code == 404


@pytest.mark.parametrize("text", ["", " \n", "x" * 1001], ids=["empty", "blank", "long"])
def test_invalid_text_is_refused(step, follower_client, text):
    assert list(put_comment(follower_client, step, text=text).json()["fields"]) == ["text"]


def test_follower_cannot_delete_the_comment_of_another(step, owner, follower_client):
    comment = factories.create_comment(step, owner)

    assert follower_client.delete(f"/comments/{comment.id}").status_code == 403


def test_deleting_twice_succeeds(step, follower, follower_client):
    path = f"/comments/{factories.create_comment(step, follower).id}"

    assert [follower_client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_comments_are_rate_limited(settings, step, follower_client):
    settings.RATE_LIMITS = {"comment": 1}

    assert [put_comment(follower_client, step).status_code for _ in range(2)] == [200, 429]
