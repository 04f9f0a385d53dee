import json
from datetime import UTC, datetime
from xml.etree import ElementTree

import pytest
from django.core.management import CommandError

from archives.gpx import GPX_NAMESPACE
from comments.services import delete_comment
from tests import factories
from tests.commands import run_command
from tests.files import list_files
from trips.step_services import delete_step
from uploads.services import delete_media, delete_media_files
from uploads.tests.client import create_pending_media, create_processed_media
from uploads.tests.media_files import (
    create_photo,
)

PATH_LIKE_TITLE = "日本 🗾, ../京都/大阪"


NAMESPACES = {"": GPX_NAMESPACE}


def test_title_is_intact_in_every_file(owner, read_archive):
    entries = read_archive(factories.create_trip(owner, title=PATH_LIKE_TITLE))

    gpx = ElementTree.fromstring(entries["route.gpx"])
    assert json.loads(entries["trip.json"])["trip"]["title"] == PATH_LIKE_TITLE
    assert gpx.findtext("metadata/name", namespaces=NAMESPACES) == PATH_LIKE_TITLE
    assert f"<title>{PATH_LIKE_TITLE}</title>" in entries["index.html"].decode()


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        (PATH_LIKE_TITLE, "2025-06-01-日本-京都-大阪.zip"),
        ("🗾", "2025-06-01-trip.zip"),
        ("𠮷" * 80, f"2025-06-01-{'𠮷' * 50}.zip"),
    ],
)
def test_file_name_is_safe(owner, tmp_path, title, expected_name):
    factories.create_trip(owner, title=title)

    run_command("export_trip", title, tmp_path)

    assert list_files(tmp_path) == [tmp_path / expected_name]


def test_json_has_a_format_version(trip, read_archive):
    assert json.loads(read_archive(trip)["trip.json"])["formatVersion"] == 1


def test_archive_holds_no_share_token(trip, step, share_link, read_archive):
    assert share_link.token.encode() not in b"".join(read_archive(trip).values())


def test_deleted_content_is_left_out(trip, step, owner, read_archive):
    delete_step(step=factories.create_step(trip, text="Regretted"))
    delete_comment(comment=factories.create_comment(step, owner, "Regretted"))
    delete_media(media=create_pending_media(step, b"Regretted"))

    assert b"Regretted" not in b"".join(read_archive(trip).values())


def test_gpx_track_follows_the_route(trip, read_archive):
    factories.create_step(trip, lat=2, lon=180, taken_at=datetime(2025, 6, 3, tzinfo=UTC))
    factories.create_step(trip, lat=1e-7, lon=8, text="Control \x08 character")

    gpx = ElementTree.fromstring(read_archive(trip)["route.gpx"])

    assert [
        (point.get("lat"), point.get("lon"), point.findtext("time", namespaces=NAMESPACES))
        for point in gpx.iterfind("trk/trkseg/trkpt", NAMESPACES)
    ] == [
        ("0.0000001", "8.0000000", "2025-06-01T10:00:00Z"),
        ("2.0000000", "-180.0000000", "2025-06-03T00:00:00Z"),
    ]


def test_original_has_the_suffix_of_its_type(trip, step, read_archive):
    content = create_photo(image_format="HEIF")
    create_processed_media(step, content)

    assert read_archive(trip)["originals/2025-06-01_0001-01.heic"] == content


def test_medium_without_a_file_is_reported(trip, step, tmp_path):
    delete_media_files(media=create_pending_media(step, b"photo"))

    assert "0001-01: skipped" in run_command("export_trip", trip.id, tmp_path)


def test_existing_file_is_not_overwritten(trip, export_trip):
    export_trip(trip)

    with pytest.raises(CommandError, match="exists"):
        export_trip(trip)


def test_ambiguous_title_lists_the_ids(trip, owner, tmp_path):
    factories.create_trip(owner, title=trip.title)

    with pytest.raises(CommandError, match=str(trip.id)):
        run_command("export_trip", trip.title, tmp_path)


def test_trips_are_listed_without_arguments(trip):
    assert run_command("export_trip") == f"{trip.id}  2025-06-01  Alps to Sicily\n"
