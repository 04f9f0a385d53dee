"""GPX 1.1: https://www.topografix.com/GPX/1/1/"""

import re
from typing import IO
from xml.etree.ElementTree import Element, ElementTree, SubElement, indent

from archives.records import StepRecord, TripRecord

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
# XML 1.0 cannot represent these characters, not even escaped.
INVALID_XML_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def write_gpx(file: IO[bytes], trip: TripRecord) -> None:
    """Write a waypoint for each step, and one track through all of them."""
    root = Element("gpx", xmlns=GPX_NAMESPACE, version="1.1", creator="Roampost")
    metadata = SubElement(root, "metadata")
    _append_text(metadata, "name", trip.title)
    _append_text(metadata, "desc", trip.description)
    for step in trip.steps:
        waypoint = _append_point(root, "wpt", step)
        _append_text(waypoint, "name", step.place_name)
        _append_text(waypoint, "desc", step.text)

    track = SubElement(root, "trk")
    _append_text(track, "name", trip.title)
    segment = SubElement(track, "trkseg")
    for step in trip.steps:
        _append_point(segment, "trkpt", step)
    indent(root)
    ElementTree(root).write(file, encoding="UTF-8", xml_declaration=True)


def _append_point(parent: Element, tag: str, step: StepRecord) -> Element:
    # The schema's longitude range excludes 180, and its decimals have no exponent.
    lon = -180 if step.lon == 180 else step.lon
    point = SubElement(parent, tag, lat=f"{step.lat:.7f}", lon=f"{lon:.7f}")
    _append_text(point, "time", step.taken_at.isoformat().replace("+00:00", "Z"))
    return point


def _append_text(parent: Element, tag: str, text: str | None) -> None:
    if text:
        SubElement(parent, tag).text = INVALID_XML_PATTERN.sub(" ", text)
