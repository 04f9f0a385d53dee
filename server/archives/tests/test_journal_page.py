import re
from datetime import UTC, datetime

from tests import factories
from uploads.tests.client import create_processed_media
from uploads.tests.media_files import (
    HEVC_ARGUMENTS,
    create_photo,
    create_video,
    decode_image,
    probe_streams,
)


def find_attribute(entries, tag, name):
    return re.findall(rf'<{tag} [^>]*?\b{name}="([^"]*)"', entries["index.html"].decode())


def test_page_refers_only_to_files_of_the_archive(trip, step, read_archive):
    create_processed_media(step, create_photo())

    entries = read_archive(trip)

    references = re.findall(r'(?:src|href|poster)="([^"]*)"', entries["index.html"].decode())
    assert set(references) - entries.keys() == {"data:,"}


def test_page_shows_a_heic_photo_as_jpeg(trip, step, read_archive):
    create_processed_media(step, create_photo(image_format="HEIF"))

    entries = read_archive(trip)

    sources = find_attribute(entries, "img", "src")
    assert {decode_image(entries[source]).format for source in sources} == {"JPEG"}


def test_page_plays_an_hevc_video_as_h264(trip, step, read_archive, tmp_path):
    content = create_video(tmp_path, video_arguments=HEVC_ARGUMENTS).read_bytes()
    create_processed_media(step, content, "video")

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


def test_page_of_an_empty_trip_has_an_empty_state(trip, read_archive):
    assert "This trip has no steps yet." in read_archive(trip)["index.html"].decode()
