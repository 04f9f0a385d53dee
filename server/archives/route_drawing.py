"""Projects a route into the SVG of an archive's index.html, which can load no map tiles."""

import math
from dataclasses import dataclass

from archives.records import StepRecord

WIDTH = 720
HEIGHT = 440
MARGIN = 56
MAX_MERCATOR_LAT = 85
# In degrees. It keeps the scale finite when all stops share a coordinate.
MIN_SPAN = 0.001
MAX_LABEL_WIDTH = 250
LABEL_HEIGHT = 30


@dataclass
class Marker:
    step: StepRecord
    x: int
    y: int
    has_label: bool = False

    @property
    def is_label_on_left(self) -> bool:
        """A label points away from the middle of the route, unless that would leave the image."""
        return MAX_LABEL_WIDTH < self.x < WIDTH / 2 or self.x > WIDTH - MAX_LABEL_WIDTH


def build_markers(stops: list[StepRecord]) -> list[Marker]:
    """`stops` holds the first step of each stop, in route order."""
    if not stops:
        return []
    x_values = _unwrap_longitudes([stop.lon for stop in stops])
    y_values = [-_project_latitude(stop.lat) for stop in stops]
    scale = min(
        (WIDTH - 2 * MARGIN) / max(max(x_values) - min(x_values), MIN_SPAN),
        (HEIGHT - 2 * MARGIN) / max(max(y_values) - min(y_values), MIN_SPAN),
    )
    center_x, center_y = (max(x_values) + min(x_values)) / 2, (max(y_values) + min(y_values)) / 2
    markers = [
        Marker(
            stop,
            round(WIDTH / 2 + (x - center_x) * scale),
            round(HEIGHT / 2 + (y - center_y) * scale),
        )
        for stop, x, y in zip(stops, x_values, y_values, strict=True)
    ]
    _assign_labels(markers)
    return markers


def _unwrap_longitudes(longitudes: list[float]) -> list[float]:
    """Take the short way across the 180th meridian."""
    unwrapped = longitudes[:1]
    for lon in longitudes[1:]:
        unwrapped.append(unwrapped[-1] + (lon - unwrapped[-1] + 180) % 360 - 180)
    return unwrapped


def _project_latitude(lat: float) -> float:
    clamped_lat = max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, lat))
    return math.degrees(math.asinh(math.tan(math.radians(clamped_lat))))


def _assign_labels(markers: list[Marker]) -> None:
    """Label the first stop, the last stop, and then each one whose label overlaps no other."""
    labeled_markers: list[Marker] = []
    for marker in [markers[0], *markers[1:][-1:], *markers[1:-1]]:
        marker.has_label = bool(marker.step.place_name) and all(
            abs(marker.x - other.x) > 2 * MAX_LABEL_WIDTH or abs(marker.y - other.y) > LABEL_HEIGHT
            for other in labeled_markers
        )
        if marker.has_label:
            labeled_markers.append(marker)
