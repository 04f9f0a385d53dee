import json
import uuid

import pytest

from tests import factories
from tests.concurrency import run_concurrently


def put_step(client, trip, step_id=None, **fields):
    body = json.dumps(factories.build_step_body(trip, **fields))
    return client.put(f"/steps/{step_id or uuid.uuid4()}", body, content_type="application/json")


def test_put_creates_the_step(trip, coauthor, coauthor_client):
    step = put_step(coauthor_client, trip, text="Cold water").json()

    assert (step["authorId"], step["text"]) == (str(coauthor.id), "Cold water")
    assert coauthor_client.get(f"/trips/{trip.id}/sync").json()["steps"] == [step]


def test_repeated_put_changes_nothing(trip, owner_client):
    step = put_step(owner_client, trip).json()

    assert put_step(owner_client, trip, step["id"], text="Other").json() == step


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_create_one_step(trip, owner_client):
    step_id = uuid.uuid4()

    responses = run_concurrently([lambda: put_step(owner_client, trip, step_id)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert trip.steps.count() == 1


def test_put_never_restores_a_deleted_step(trip, step, owner_client):
    owner_client.delete(f"/steps/{step.id}")

    assert put_step(owner_client, trip, step.id).status_code == 404


def test_put_does_not_return_a_step_of_another_trip(trip, other_trip, coauthor_client):
    other_step = factories.create_step(other_trip)

    assert put_step(coauthor_client, trip, other_step.id).status_code == 404


def test_time_is_stored_as_an_instant_in_milliseconds(trip, owner_client):
    step = put_step(owner_client, trip, takenAt="2025-11-23T16:09:00.123456-08:00").json()

    assert step["takenAt"] == "2025-11-24T00:09:00.123Z"


def test_text_that_postgresql_cannot_store_is_repaired(trip, owner_client):
    assert put_step(owner_client, trip, text="a\0b\ud83d").json()["text"] == "ab\ufffd"


def test_text_limit_counts_code_points(trip, owner_client):
    assert put_step(owner_client, trip, text="🌸" * 5000).status_code == 200


def test_blank_place_name_is_null(trip, owner_client):
    assert put_step(owner_client, trip, placeName="  ").json()["placeName"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lat", float("nan")),
        ("lon", None),
        ("takenAt", "0000:00:00 00:00:00"),
        ("utcOffsetMinutes", 2000),
        ("text", "x" * 5001),
        ("expectedMediaCount", 31),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named(trip, owner_client, field, value):
    assert list(put_step(owner_client, trip, **{field: value}).json()["fields"]) == [field]


def test_coauthor_edits_their_own_step(trip, coauthor, coauthor_client):
    step = factories.create_step(trip, coauthor)

    response = coauthor_client.patch(f"/steps/{step.id}", {"placeName": "Zermatt"})

    assert response.json()["placeName"] == "Zermatt"


def test_owner_deletes_a_step_of_a_coauthor(trip, coauthor, owner_client):
    step = factories.create_step(trip, coauthor)

    assert owner_client.delete(f"/steps/{step.id}").status_code == 204


def test_repeated_text_edit_is_no_conflict(step, owner_client):
    edit = {"text": "Mine ", "previousText": ""}
    edited_step = owner_client.patch(f"/steps/{step.id}", edit).json()

    assert owner_client.patch(f"/steps/{step.id}", edit).json() == edited_step


def test_edit_of_changed_text_is_a_conflict_and_changes_nothing(step, owner_client):
    owner_client.patch(f"/steps/{step.id}", {"text": "Theirs", "previousText": ""})

    response = owner_client.patch(
        f"/steps/{step.id}", {"text": "Mine", "previousText": "", "placeName": "Zermatt"}
    )

    step.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert (step.text, step.place_name) == ("Theirs", "Brienz")


def test_deleted_step_cannot_be_edited(step, owner_client):
    owner_client.delete(f"/steps/{step.id}")

    assert owner_client.patch(f"/steps/{step.id}", {"text": "Late"}).status_code == 404


def test_deleting_twice_succeeds(step, owner_client):
    assert [owner_client.delete(f"/steps/{step.id}").status_code for _ in range(2)] == [204, 204]
