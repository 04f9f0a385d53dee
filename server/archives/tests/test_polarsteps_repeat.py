import pytest

from archives.tests.polarsteps_export import (
    PHOTO_FILES,
    build_entries,
    build_step,
)
from archives.tests.server_content import read_content
from trips.models import Step, Trip
from trips.services import delete_trip
from trips.step_services import delete_step


def test_second_run_adds_nothing(import_steps):
    step = build_step(description="long " * 1100)
    import_steps(step, files=PHOTO_FILES)
    expected_content = read_content()

    import_steps(step, files=PHOTO_FILES)

    assert read_content() == expected_content


def test_second_run_keeps_a_step_deleted(import_steps):
    import_steps(build_step())
    delete_step(step=Step.objects.get())

    import_steps(build_step())

    assert Step.objects.get().deleted_at is not None


@pytest.mark.parametrize(("options", "trip_count"), [([], 0), (["--reimport-deleted"], 1)])
def test_deleted_trip_is_imported_again_only_on_request(import_entries, options, trip_count):
    entries = build_entries([build_step()], files=PHOTO_FILES)
    import_entries(entries)
    delete_trip(trip_id=Trip.objects.get().id)

    import_entries(entries, *options)

    assert Trip.objects.filter(deleted_at=None).count() == trip_count


def test_steps_of_a_newer_export_arrive_with_the_next_sync(import_steps, owner_client):
    import_steps(build_step(1))
    trip = Trip.objects.get()

    import_steps(build_step(1), build_step(2))

    steps = owner_client.get(f"/trips/{trip.id}/sync?since={trip.revision}").json()["steps"]
    assert [step["placeName"] for step in steps] == ["Step 2"]
