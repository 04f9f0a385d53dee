from datetime import date

import pytest

from archives.tests.polarsteps_export import (
    build_location,
    build_step,
    parse_timestamp,
)
from archives.tests.server_content import list_steps
from trips.models import Step, Trip


@pytest.mark.parametrize(
    ("zone", "offset"), [("Asia/Kuala_Lumpur", "+08:00"), ("America/Lima", "-05:00")]
)
def test_trip_dates_are_read_in_the_zone_of_the_trip(import_steps, zone, offset):
    import_steps(
        timezone_id=zone,
        start_date=parse_timestamp(f"2023-03-01T00:00{offset}"),
        end_date=parse_timestamp(f"2023-03-20T23:59{offset}"),
    )

    trip = Trip.objects.get()
    assert (trip.start_date, trip.end_date) == (date(2023, 3, 1), date(2023, 3, 20))


def test_trip_without_a_zone_uses_that_of_its_first_step(import_steps):
    import_steps(build_step(), timezone_id=None)

    assert Trip.objects.get().start_date == date(2023, 3, 1)


def test_trip_may_have_no_end(import_steps):
    import_steps(end_date=None)

    assert Trip.objects.get().end_date is None


@pytest.mark.parametrize("zone", ["Africa/Malabo", "Asia/Bangkok", "No/Such_Zone", "Asia", None])
def test_position_overrules_a_wrong_zone(import_steps, zone):
    import_steps(build_step(timezone_id=zone))

    assert Step.objects.get().utc_offset_minutes == 480


def test_offset_follows_daylight_saving_time(import_steps):
    rome = {"location": build_location("Rome", 41.9, 12.5), "timezone_id": "Europe/Rome"}

    import_steps(
        build_step(1, start_time=parse_timestamp("2023-03-25T12:00Z"), **rome),
        build_step(2, start_time=parse_timestamp("2023-03-26T12:00Z"), **rome),
    )

    assert [step.utc_offset_minutes for step in list_steps()] == [60, 120]


def test_step_at_sea_keeps_a_plausible_declared_zone(import_steps):
    import_steps(build_step(location=build_location("Ship", 30, -30), timezone_id="Europe/Lisbon"))

    assert Step.objects.get().utc_offset_minutes == 0


def test_array_order_breaks_a_tie_in_time(import_steps):
    step_ids = [5, 3, 8, 1, 9, 2]

    import_steps(*(build_step(step_id, start_time=1_677_713_400.0) for step_id in step_ids))

    assert [step.place_name for step in list_steps()] == [f"Step {number}" for number in step_ids]
