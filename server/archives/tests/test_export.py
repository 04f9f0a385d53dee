import json
import re
from datetime import UTC, datetime
from xml.etree import ElementTree

import pytest
from django.core.management import CommandError

from archives.gpx import GPX_NAMESPACE
from archives.tests.polarsteps_export import read_zip
from comments.services import delete_comment
from tests import factories
from tests.commands import list_files, run_command
from trips.step_services import delete_step
from uploads.services import delete_media, delete_media_files
from uploads.tests.client import create_pending_media, create_ready_media
from uploads.tests.media_files import (
    HEVC_ARGUMENTS,
    create_photo,
    create_video,
    decode_image,
    probe_streams,
)

AWKWARD_TITLE = "日本 🗾, ../京都/大阪"
NAMESPACES = {"": GPX_NAMESPACE}


@pytest.fixture
def read_archive(export_trip):
    return lambda trip: read_zip(export_trip(trip))


def find_attribute(entries, tag, name):
    return re.findall(rf'<{tag} [^>]*?\b{name}="([^"]*)"', entries["index.html"].decode())


def test_title_is_intact_in_every_file(owner, read_archive):
    entries = read_archive(factories.create_trip(owner, title=AWKWARD_TITLE))

    gpx = ElementTree.fromstring(entries["route.gpx"])
    assert json.loads(entries["trip.json"])["trip"]["title"] == AWKWARD_TITLE
    assert gpx.findtext("metadata/name", namespaces=NAMESPACES) == AWKWARD_TITLE
    assert f"<title>{AWKWARD_TITLE}</title>" in entries["index.html"].decode()


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        (AWKWARD_TITLE, "2025-06-01-日本-京都-大阪.zip"),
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


def test_page_refers_only_to_files_of_the_archive(trip, step, read_archive):
    create_ready_media(step, create_photo())

    entries = read_archive(trip)

    references = re.findall(r'(?:src|href|poster)="([^"]*)"', entries["index.html"].decode())
    assert set(references) - entries.keys() == {"data:,"}


def test_page_shows_a_heic_photo_as_jpeg(trip, step, read_archive):
    create_ready_media(step, create_photo(image_format="HEIF"))

    entries = read_archive(trip)

    sources = find_attribute(entries, "img", "src")
    assert {decode_image(entries[source]).format for source in sources} == {"JPEG"}


def test_original_has_the_suffix_of_its_type(trip, step, read_archive):
    content = create_photo(image_format="HEIF")
    create_ready_media(step, content)

    assert read_archive(trip)["originals/2025-06-01_0001-01.heic"] == content


def test_page_plays_an_hevc_video_as_h264(trip, step, read_archive, tmp_path):
    content = create_video(tmp_path, video_arguments=HEVC_ARGUMENTS).read_bytes()
    create_ready_media(step, content, "video")

    entries = read_archive(trip)

    [source] = find_attribute(entries, "video", "src")
    (tmp_path / "played.mp4").write_bytes(entries[source])
    assert probe_streams(tmp_path / "played.mp4")[0]["codec_name"] == "h264"


def test_page_groups_steps_by_local_date(trip, read_archive):
    taken_at = datetime(2025, 6, 3, 4, 47, tzinfo=UTC)
    factories.create_step(trip, taken_at=taken_at, utc_offset_minutes=-480)

    page = read_archive(trip)["index.html"].decode()

    assert "<span>Day 2</span> Monday 2 June" in page
    assert "20:47" in page


def test_page_draws_the_short_way_across_the_180th_meridian(trip, read_archive):
    factories.create_step(trip, lat=35.7, lon=139.7)
    factories.create_step(trip, lat=21.3, lon=-157.9, taken_at=datetime(2025, 6, 3, tzinfo=UTC))

    tokyo_x, honolulu_x = map(int, find_attribute(read_archive(trip), "circle", "cx"))

    assert tokyo_x < honolulu_x


def test_page_escapes_the_text_of_users(owner, read_archive):
    markup = "<script>"
    trip = factories.create_trip(owner, title=markup, description=markup)
    step = factories.create_step(trip, place_name=markup, text=markup)
    factories.create_step(trip, lat=1, place_name=markup)
    factories.create_comment(step, factories.create_follower(trip, markup), markup)

    assert markup not in read_archive(trip)["index.html"].decode()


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
