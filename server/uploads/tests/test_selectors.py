import pytest

from uploads.selectors import list_media_by_step
from uploads.serializers import MediaSerializer
from uploads.tests.client import create_pending_media, create_ready_media, read_body
from uploads.tests.media_files import create_photo, create_video

AUTHOR_FIELDS = {"assetId", "byteSize", "failureCode"}


def list_media(step, *, is_author=True):
    return list_media_by_step(step_ids=[step.id], is_author=is_author)[str(step.id)]


def test_authors_get_every_documented_field(step, photo):
    [entry] = list_media(step)

    assert entry.keys() == MediaSerializer().fields.keys()
    assert (entry["id"], entry["width"], entry["failureCode"]) == (str(photo.id), 320, None)


def test_followers_get_only_ready_media_without_author_fields(step, photo):
    create_pending_media(step, b"x")

    [entry] = list_media(step, is_author=False)

    assert entry.keys() == MediaSerializer().fields.keys() - AUTHOR_FIELDS


def test_media_follow_their_new_order(owner_client, step, photo):
    second_media = create_pending_media(step, b"x", order=1)

    owner_client.patch(f"/media/{photo.id}", {"order": 2})

    assert [entry["id"] for entry in list_media(step)] == [str(second_media.id), str(photo.id)]


def test_deleting_removes_the_medium_and_may_be_repeated(owner_client, step, photo):
    statuses = [owner_client.delete(f"/media/{photo.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_media(step) == []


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
    create_ready_media(step, create_photo(image_format="PNG"))
    create_ready_media(step, create_video(tmp_path, name="a.mov").read_bytes(), "video", order=1)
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
    create_ready_media(step, create_photo())

    (entry,) = client.get(f"/trips/{trip.id}/media-manifest").json()

    assert {file["variant"]: file["byteSize"] for file in entry["otherRenditions"]} == {
        variant: len(read_body(client.get(f"/media/{entry['id']}/{variant}")))
        for variant in expected_variants
    }
