"""An archive's index.html, which needs no script, server or network."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from itertools import pairwise
from typing import IO, Any
from uuid import UUID

from django.template.loader import render_to_string

from archives import route_drawing
from archives.records import StepRecord, TripRecord
from trips.stop_rule import RoutePoint, compute_distance_km, group_points_into_stops
from uploads.models import Variant

RenditionPaths = Mapping[UUID, Mapping[str, str]]


def write_journal_page(
    file: IO[bytes], trip: TripRecord, *, rendition_paths: RenditionPaths
) -> None:
    """Render one day at a time, so that the page of a long trip is never in memory whole."""
    steps_by_date: defaultdict[date, list[StepRecord]] = defaultdict(list)
    for step in trip.steps:
        steps_by_date[step.local_time.date()].append(step)
    dates = sorted(steps_by_date)

    _write_template(file, "page_start", _build_overview(trip, rendition_paths) | {"dates": dates})
    for local_date in dates:
        day = {
            "date": local_date,
            "number": (local_date - trip.start_date).days + 1,
            "cards": [
                _build_card(trip, step, rendition_paths) for step in steps_by_date[local_date]
            ],
        }
        _write_template(file, "day", day)
    _write_template(file, "page_end", {"trip": trip})


def _write_template(file: IO[bytes], name: str, context: dict[str, Any]) -> None:
    file.write(render_to_string(f"archives/{name}.html", context).encode())


def _build_overview(trip: TripRecord, rendition_paths: RenditionPaths) -> dict[str, Any]:
    steps_by_id = {step.id: step for step in trip.steps}
    points = [RoutePoint(step.taken_at, step.id, step.lat, step.lon) for step in trip.steps]
    stops = [group[0] for group in group_points_into_stops(points)]
    preview_paths = (paths.get(Variant.PREVIEW) for paths in rendition_paths.values())
    return {
        "trip": trip,
        "authors": [author for author in (trip.owner, *trip.coauthors) if author],
        "cover_path": next(filter(None, preview_paths), None),
        "stop_count": len(stops),
        "media_count": sum(len(step.media) for step in trip.steps),
        "distance_km": f"{sum(compute_distance_km(*pair) for pair in pairwise(stops)):,.0f}",
        "markers": route_drawing.build_markers([steps_by_id[stop.id] for stop in stops]),
        "route_view_box": f"0 0 {route_drawing.WIDTH} {route_drawing.HEIGHT}",
    }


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
