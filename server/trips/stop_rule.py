"""The stop rule. The app has the same rule; tests/stop_vectors.json checks both."""

import math
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

EARTH_RADIUS_KM = 6371.0088
STOP_RADIUS_KM = 1


class RoutePoint(NamedTuple):
    """Sorts in route order: by instant, then by id."""

    taken_at: datetime
    id: UUID
    lat: float
    lon: float


def compute_distance_km(start: RoutePoint, end: RoutePoint) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lon_delta = math.radians(end.lon - start.lon)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lon_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


def group_points_into_stops(points: Iterable[RoutePoint]) -> list[list[RoutePoint]]:
    """A point joins the previous stop when it is within STOP_RADIUS_KM of its first point."""
    stops: list[list[RoutePoint]] = []
    for point in sorted(points):
        if stops and compute_distance_km(stops[-1][0], point) <= STOP_RADIUS_KM:
            stops[-1].append(point)
        else:
            stops.append([point])
    return stops
