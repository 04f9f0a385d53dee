from datetime import datetime

from django.db.models import Count, Q, Sum

from trips.models import Step, Stop, Trip
from trips.stop_rule import RoutePoint, compute_distance_km, group_points_into_stops


def regroup_stops(trip: Trip, *, changed_from: datetime | None = None) -> None:
    """Bring stops, `Step.stop_id` and the trip's totals in line with its steps.

    `trip` is locked and already has the write's revision. `changed_from` is the earliest
    `taken_at` that the write affected: only the route from the stop before it is recomputed.
    """
    anchor = None
    if changed_from is not None:
        anchor = trip.stops.filter(taken_at__lt=changed_from).order_by("taken_at", "id").last()
    from_anchor = Q()
    if anchor is not None:
        from_anchor = Q(taken_at__gte=anchor.taken_at) & ~Q(
            taken_at=anchor.taken_at, id__lt=anchor.id
        )

    rows = trip.steps.filter(from_anchor, deleted_at=None).values_list(
        *RoutePoint._fields, "stop_id"
    )
    stored_stop_ids = {RoutePoint(*row[:-1]): row[-1] for row in rows}
    groups = group_points_into_stops(stored_stop_ids)

    Step.objects.bulk_update(
        [
            Step(id=point.id, stop_id=group[0].id, revision=trip.revision)
            for group in groups
            for point in group
            if stored_stop_ids[point] != group[0].id
        ],
        ["stop_id", "revision"],
        batch_size=500,
    )
    _replace_stops(
        trip,
        scope=from_anchor,
        points=[group[0] for group in groups],
        first_distance_km=anchor.distance_from_previous_km if anchor else 0,
    )
    _update_totals(trip)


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
    Stop.objects.bulk_create(
        Stop(trip=trip, distance_from_previous_km=distance_km, **point._asdict())
        for point, distance_km in expected.items() - stored.items()
    )


def _update_totals(trip: Trip) -> None:
    totals = trip.stops.aggregate(
        stop_count=Count("*"), distance_km=Sum("distance_from_previous_km", default=0)
    )
    trip.step_count = trip.steps.filter(deleted_at=None).count()
    trip.stop_count = totals["stop_count"]
    trip.distance_km = totals["distance_km"]
    trip.save(update_fields=["step_count", "stop_count", "distance_km"])
