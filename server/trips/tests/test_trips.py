import uuid
from datetime import UTC, datetime

import pytest

from tests import factories
from trips.step_services import delete_step

TRIP_BODY = {"title": "Norway", "description": None, "startDate": "2025-12-25", "endDate": None}


def put_trip(client, trip_id=None, **fields):
    return client.put(f"/trips/{trip_id or uuid.uuid4()}", TRIP_BODY | fields)


def test_put_creates_the_trip(owner_client):
    trip = put_trip(owner_client).json()

    assert trip.items() >= TRIP_BODY.items()
    assert owner_client.get("/trips").json() == [trip]


def test_repeated_put_changes_nothing(owner_client):
    trip = put_trip(owner_client).json()

    assert put_trip(owner_client, trip["id"], title="Other").json() == trip


def test_put_never_restores_a_deleted_trip(trip, owner_client):
    owner_client.delete(f"/trips/{trip.id}")

    assert put_trip(owner_client, trip.id).status_code == 404


@pytest.mark.parametrize("title", ["日本, 春/夏 🌸", "🌸" * 80, '<b>"Rome"</b>\'; --'])
def test_title_is_stored_as_typed(owner_client, title):
    assert put_trip(owner_client, title=title).json()["title"] == title


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " "), ("title", "🌸" * 81), ("startDate", "25.12."), ("endDate", "2025-12-24")],
)
def test_invalid_field_is_named(owner_client, field, value):
    error = put_trip(owner_client, **{field: value}).json()

    assert (error["code"], list(error["fields"])) == ("validation_error", [field])


def test_trip_may_end_on_its_first_day(owner_client):
    assert put_trip(owner_client, endDate="2025-12-25").status_code == 200


def test_patch_changes_only_the_given_fields(trip, owner_client):
    updated_trip = owner_client.patch(f"/trips/{trip.id}", {"endDate": "2025-06-20"}).json()

    assert (updated_trip["title"], updated_trip["endDate"]) == (trip.title, "2025-06-20")
    assert updated_trip["revision"] > trip.revision


def test_patch_refuses_an_end_before_the_stored_start(trip, owner_client):
    assert owner_client.patch(f"/trips/{trip.id}", {"endDate": "2025-05-31"}).status_code == 400


def test_deleted_trip_leaves_the_list(trip, owner_client):
    owner_client.delete(f"/trips/{trip.id}")

    assert owner_client.get("/trips").json() == []


def test_deleting_twice_succeeds(trip, owner_client):
    assert [owner_client.delete(f"/trips/{trip.id}").status_code for _ in range(2)] == [204, 204]


def test_deleted_trip_answers_link_revoked_to_followers(trip, owner_client, follower_client):
    owner_client.delete(f"/trips/{trip.id}")

    assert follower_client.get(f"/trips/{trip.id}/sync").json()["code"] == "link_revoked"


def test_coauthor_lists_only_their_trips(trip, other_trip, coauthor_client):
    assert [listed["id"] for listed in coauthor_client.get("/trips").json()] == [str(trip.id)]


def test_cover_is_the_first_ready_medium_of_the_route(trip, owner_client):
    steps = [
        factories.create_step(trip, taken_at=datetime(2025, 6, day, tzinfo=UTC))
        for day in (1, 2, 3)
    ]
    factories.create_ready_media(steps[0])
    delete_step(step=steps[0])
    factories.create_ready_media(steps[2])
    factories.create_ready_media(steps[1], processing_state="uploading")
    cover = factories.create_ready_media(steps[1], order=1, dominant_color="#aabbcc")

    summary = owner_client.get("/trips").json()[0]

    assert (summary["coverMediaId"], summary["coverColor"]) == (str(cover.id), "#aabbcc")


def test_list_takes_two_queries(
    trip, other_trip, coauthor, owner_client, django_assert_num_queries
):
    with django_assert_num_queries(2):
        owner_client.get("/trips")
