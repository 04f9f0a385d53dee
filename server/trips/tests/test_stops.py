import json
import uuid
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from pathlib import Path

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests import factories
from trips.step_services import delete_step, update_step
from trips.stop_rule import RoutePoint, compute_distance_km, group_points_into_stops

VECTORS = json.loads((Path(__file__).parent / "stop_vectors.json").read_text())

# Few distinct values, so that equal times and joined stops are common.
route_fields = st.fixed_dictionaries(
    {
        "lat": st.integers(0, 5).map(lambda index: 46 + index * 0.006),
        "taken_at": st.integers(0, 5).map(
            lambda hour: datetime(2025, 6, 1, tzinfo=UTC) + timedelta(hours=hour)
        ),
    }
)
edits = st.tuples(st.sampled_from(["create", "move", "delete"]), st.integers(0, 9), route_fields)


def list_stored_stops(trip):
    steps = trip.steps.filter(deleted_at=None).order_by("taken_at", "id")
    return [
        [step.id for step in steps if step.stop_id == stop.id]
        for stop in trip.stops.order_by("taken_at", "id")
    ]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_stored_stops_match_the_shared_vector(trip, vector):
    for step in vector["steps"]:
        factories.create_step(
            trip,
            step_id=uuid.UUID(step["id"]),
            lat=step["lat"],
            lon=step["lon"],
            taken_at=datetime.fromisoformat(step["takenAt"]),
        )

    trip.refresh_from_db()
    assert [list(map(str, stop)) for stop in list_stored_stops(trip)] == vector["expectedStops"]
    assert trip.distance_km == pytest.approx(vector["expectedDistanceKm"], abs=1e-5)


@settings(
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(edits=st.lists(edits, min_size=5, max_size=15), step_ids=st.permutations(range(15)))
def test_incremental_regrouping_equals_grouping_all_steps(trip, edits, step_ids):
    with transaction.atomic():
        steps = []
        for (action, index, fields), step_id in zip(edits, step_ids, strict=False):
            if action == "create" or index >= len(steps):
                steps.append(factories.create_step(trip, step_id=uuid.UUID(int=step_id), **fields))
            elif action == "move":
                update_step(step=steps[index], changes=fields)
            else:
                delete_step(step=steps.pop(index))
        trip.refresh_from_db()
        stored_stops = list_stored_stops(trip)
        transaction.set_rollback(True)

    points = [RoutePoint(step.taken_at, step.id, step.lat, step.lon) for step in steps]
    stops = group_points_into_stops(points)
    assert stored_stops == [[point.id for point in stop] for stop in stops]
    assert (trip.step_count, trip.stop_count) == (len(steps), len(stops))
    assert trip.distance_km == pytest.approx(
        sum(compute_distance_km(start[0], end[0]) for start, end in pairwise(stops))
    )


def test_earlier_step_can_shift_every_later_stop(trip):
    def create_step_on_line(index):
        taken_at = datetime(2025, 6, 1, index, tzinfo=UTC)
        return factories.create_step(trip, lat=46 + index * 0.006, taken_at=taken_at).id

    later_ids = [create_step_on_line(index) for index in range(1, 8)]

    step_ids = [create_step_on_line(0), *later_ids]

    assert list_stored_stops(trip) == [step_ids[index : index + 2] for index in range(0, 8, 2)]
