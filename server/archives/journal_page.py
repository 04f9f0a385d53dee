"""An archive's index.html, which needs no script, server or network."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from itertools import pairwise
from typing import Any
from uuid import UUID

from django.template.loader import render_to_string

from archives import route_drawing
from archives.records import StepRecord, TripRecord
from trips.stop_rule import RoutePoint, compute_distance_km, group_points_into_stops
from uploads.models import Variant

RenditionPaths = Mapping[UUID, Mapping[str, str]]


def render_journal_page(trip: TripRecord, *, rendition_paths: RenditionPaths) -> str:
    steps_by_id = {step.id: step for step in trip.steps}
    points = [RoutePoint(step.taken_at, step.id, step.lat, step.lon) for step in trip.steps]
    stops = [group[0] for group in group_points_into_stops(points)]
    preview_paths = (paths.get(Variant.PREVIEW) for paths in rendition_paths.values())
    context = {
        "trip": trip,
        "authors": [author for author in (trip.owner, *trip.coauthors) if author],
        "cover_path": next(filter(None, preview_paths), None),
        "stop_count": len(stops),
        "media_count": sum(len(step.media) for step in trip.steps),
        "distance_km": f"{sum(compute_distance_km(*pair) for pair in pairwise(stops)):,.0f}",
        "markers": route_drawing.build_markers([steps_by_id[stop.id] for stop in stops]),
        "route_view_box": f"0 0 {route_drawing.WIDTH} {route_drawing.HEIGHT}",
        "days": _list_days(trip, rendition_paths),
    }
    return render_to_string("archives/index.html", context)


def _list_days(trip: TripRecord, rendition_paths: RenditionPaths) -> list[dict[str, Any]]:
    cards_by_date: defaultdict[date, list[dict[str, Any]]] = defaultdict(list)
    for step in trip.steps:
        cards_by_date[step.local_time.date()].append(_build_card(trip, step, rendition_paths))
    return [
        {"date": local_date, "number": (local_date - trip.start_date).days + 1, "cards": cards}
        for local_date, cards in sorted(cards_by_date.items())
    ]


def _build_card(
    trip: TripRecord, step: StepRecord, rendition_paths: RenditionPaths
) -> dict[str, Any]:
    coauthors = (author for author in trip.coauthors if author.id == step.coauthor_id)
    return {
        "step": step,
        "time": step.local_time.time(),
        "author": next(coauthors, trip.owner) if trip.coauthors else None,
        "media": [
            {"kind": media.kind, "original": media.path, **rendition_paths.get(media.id, {})}
            for media in step.media
        ],
    }
