from datetime import timedelta

import pytest

from archives.tests.polarsteps_export import (
    build_location,
    build_step,
)
from archives.tests.server_content import list_steps
from notifications.models import Notification
from notifications.services import announce_overdue_steps
from tests import factories
from trips.models import Step, Trip
from uploads.models import Media
from uploads.tests.client import run_jobs
from uploads.tests.media_files import create_photo


def get_local_time(step):
    return f"{step.taken_at + timedelta(minutes=step.utc_offset_minutes):%Y-%m-%d %H:%M}"


def test_step_has_its_place_text_and_local_time(import_steps):
    import_steps(build_step(name="Petronas 🏙", description="Grüße aus クアラルンプール"))

    [step] = list_steps()
    assert (step.place_name, step.text) == ("Petronas 🏙", "Grüße aus クアラルンプール")
    assert (step.lat, step.lon, get_local_time(step)) == (3.139, 101.687, "2023-03-02 07:31")


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"name": None, "display_name": "Old Town"}, "Old Town"),
        ({"name": " ", "display_name": None}, "Kuala Lumpur"),
        ({"name": None, "location": build_location(name=None)}, None),
    ],
)
def test_place_name_falls_back(import_steps, fields, expected_name):
    import_steps(build_step(**fields))

    assert Step.objects.get().place_name == expected_name


def test_steps_without_text_or_directory_are_imported(import_steps):
    import_steps(build_step(1, description=None), build_step(2, description=""))

    assert [step.text for step in list_steps()] == ["", ""]


@pytest.mark.parametrize("location", [None, build_location(lat=0, lon=0), build_location(lat=None)])
def test_step_without_a_position_takes_that_of_its_neighbour(import_steps, location):
    import_steps(build_step(1, location=location), build_step(2))

    assert [(step.lat, step.lon) for step in list_steps()] == [(3.139, 101.687)] * 2


def test_stops_and_totals_are_computed(import_steps):
    penang = build_location("Penang", 5.414, 100.329)

    import_steps(build_step(1), build_step(2), build_step(3, location=penang))

    trip = Trip.objects.get()
    assert (trip.step_count, trip.stop_count, round(trip.distance_km)) == (3, 2, 294)


def test_half_an_emoji_does_not_stop_the_import(import_steps):
    import_steps(build_step(description="Cut \ud83d\0"))

    assert Step.objects.get().text == "Cut \ufffd"


def test_import_notifies_nobody(import_steps):
    import_steps()
    factories.create_follower(Trip.objects.get())

    import_steps(build_step(1), build_step(2), files={"step_1/photos/a.jpg": create_photo()})
    run_jobs(Media.objects.get())
    announce_overdue_steps()

    assert not Notification.objects.exists()


def test_owner_can_edit_an_imported_step(import_steps, owner_client):
    import_steps(build_step(description="a" * 6000))
    step = list_steps()[0]
    text = "b" + step.text[1:]

    response = owner_client.patch(f"/steps/{step.id}", {"text": text, "previousText": step.text})

    assert response.json()["text"] == text
