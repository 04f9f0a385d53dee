from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Q, Sum

from trips.models import Step, Stop, Trip
from trips.stop_rule import RoutePoint, compute_distance_km, group_points_into_stops

BATCH_SIZE = 200


def regroup_stops(trip: Trip, *, changed_times: Collection[datetime] = ()) -> None:
    """Bring stops, `Step.stop_id` and the trip's totals in line with its steps.

    `trip` is locked and already has the write's revision. `changed_times` holds the old and new
    `taken_at` of the changed steps, and limits the work to that part of the route. Without it,
    the whole route is regrouped.
    """
    first_stop = last_stop = None
    if changed_times:
        stops = trip.stops.order_by("taken_at", "id")
        first_stop = stops.filter(taken_at__lt=min(changed_times)).last()
        # The next stop may merge with the changed step, so the range ends at the one after it.
        last_stop = stops.filter(taken_at__gt=max(changed_times))[1:].first()

    scope = _build_route_range(first_stop, last_stop)
    stored_stop_ids = _load_stop_ids(trip, scope)
    groups = group_points_into_stops(stored_stop_ids)
    if last_stop and groups[-1][0].id != last_stop.id:
        # last_stop no longer starts a stop, so every later stop may change too.
        scope = _build_route_range(first_stop, None)
        stored_stop_ids = _load_stop_ids(trip, scope)
        groups = group_points_into_stops(stored_stop_ids)

    Step.objects.bulk_update(
        [
            Step(id=point.id, stop_id=group[0].id, revision=trip.revision)
            for group in groups
            for point in group
            if stored_stop_ids[point] != group[0].id
        ],
        ["stop_id", "revision"],
        batch_size=BATCH_SIZE,
    )
    _replace_stops(
        trip,
        scope=scope,
        points=[group[0] for group in groups],
        first_distance_km=first_stop.distance_from_previous_km if first_stop else 0,
    )
    _update_totals(trip)


def _build_route_range(first: Stop | None, last: Stop | None) -> Q:
    """Match the steps or stops from `first` to `last`, both inclusive, in route order."""
    scope = Q()
    if first:
        scope &= Q(taken_at__gte=first.taken_at) & ~Q(taken_at=first.taken_at, id__lt=first.id)
    if last:
        scope &= Q(taken_at__lte=last.taken_at) & ~Q(taken_at=last.taken_at, id__gt=last.id)
    return scope


def _load_stop_ids(trip: Trip, scope: Q) -> dict[RoutePoint, UUID]:
    rows = trip.steps.filter(scope, deleted_at=None).values_list(*RoutePoint._fields, "stop_id")
    return {RoutePoint(*row[:-1]): row[-1] for row in rows}


def _replace_stops(
    trip: Trip, *, scope: Q, points: list[RoutePoint], first_distance_km: float
) -> None:
    """Make the stops in `scope` equal to `points`, writing only the rows that differ."""
    expected = {
        point: compute_distance_km(points[index - 1], point) if index else first_distance_km
        for index, point in enumerate(points)
    }
    rows = trip.stops.filter(scope).values_list(*RoutePoint._fields, "distance_from_previous_km")
    stored = {RoutePoint(*row[:-1]): row[-1] for row in rows}

    stale_ids = [point.id for point, _ in stored.items() - expected.items()]
    Stop.objects.filter(id__in=stale_ids).delete()
    new_stops = [
        Stop(trip=trip, distance_from_previous_km=distance_km, **point._asdict())
        for point, distance_km in expected.items() - stored.items()
    ]
    Stop.objects.bulk_create(new_stops, batch_size=BATCH_SIZE)


def _update_totals(trip: Trip) -> None:
    totals = trip.stops.aggregate(
        stop_count=Count("*"), distance_km=Sum("distance_from_previous_km", default=0)
    )
    trip.step_count = trip.steps.filter(deleted_at=None).count()
    trip.stop_count = totals["stop_count"]
    trip.distance_km = totals["distance_km"]
    trip.save(update_fields=["step_count", "stop_count", "distance_km"])
