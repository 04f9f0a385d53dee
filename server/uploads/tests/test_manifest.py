import pytest

from uploads.tests.client import create_pending_media, create_processed_media, read_body
from uploads.tests.media_files import create_photo, create_video


@pytest.mark.parametrize(
    ("client_name", "expected_files"),
    [
        ("owner_client", [("original", "image/png"), ("original", "video/quicktime")]),
        ("follower_client", [("preview", "image/jpeg"), ("playback", "video/mp4")]),
    ],
)
def test_manifest_lists_the_best_file_of_each_ready_medium(
    request, trip, step, tmp_path, client_name, expected_files
):
    client = request.getfixturevalue(client_name)
    create_processed_media(step, create_photo(image_format="PNG"))
    create_processed_media(
        step, create_video(tmp_path, name="a.mov").read_bytes(), "video", order=1
    )
    create_pending_media(step, b"x", order=2)

    entries = client.get(f"/trips/{trip.id}/media-manifest").json()

    assert [(entry["variant"], entry["mimeType"]) for entry in entries] == expected_files
    for entry in entries:
        body = read_body(client.get(f"/media/{entry['id']}/{entry['variant']}"))
        assert len(body) == entry["byteSize"]


@pytest.mark.parametrize(
    ("client_name", "expected_variants"),
    [
        ("owner_client", {"icon", "thumbnail", "preview"}),
        ("follower_client", {"icon", "thumbnail"}),
    ],
)
def test_manifest_lists_the_other_renditions(request, trip, step, client_name, expected_variants):
    client = request.getfixturevalue(client_name)
    create_processed_media(step, create_photo())

    (entry,) = client.get(f"/trips/{trip.id}/media-manifest").json()

    assert {file["variant"]: file["byteSize"] for file in entry["otherRenditions"]} == {
        variant: len(read_body(client.get(f"/media/{entry['id']}/{variant}")))
        for variant in expected_variants
    }


def test_manifest_of_a_trip_without_media_is_empty(trip, owner_client):
    assert owner_client.get(f"/trips/{trip.id}/media-manifest").json() == []
