import pytest

from uploads.services import delete_media_files
from uploads.tests.client import create_pending_media, read_body
from uploads.tests.media_files import CAMERA_NAME, create_photo, decode_image

CONTENT = b"0123456789"


@pytest.fixture
def url(step):
    return f"/media/{create_pending_media(step, CONTENT).id}/original"


def test_rendition_is_a_privately_cached_jpeg(follower_client, photo):
    response = follower_client.get(f"/media/{photo.id}/preview", headers={"Accept": "image/*"})

    body = read_body(response)
    assert decode_image(body).format == "JPEG"
    assert (response["Content-Type"], response["Content-Length"]) == ("image/jpeg", str(len(body)))
    assert response["Cache-Control"].startswith("private")


def test_follower_gets_no_position_while_the_original_keeps_it(
    owner_client, follower_client, photo
):
    original = read_body(owner_client.get(f"/media/{photo.id}/original"))
    preview = read_body(follower_client.get(f"/media/{photo.id}/preview"))

    assert original == create_photo()
    assert CAMERA_NAME.encode() not in preview
    assert not decode_image(preview).getexif()


def test_delivery_takes_two_queries(follower_client, photo, django_assert_num_queries):
    with django_assert_num_queries(2):
        follower_client.head(f"/media/{photo.id}/thumbnail")


@pytest.mark.parametrize(
    ("range_header", "expected_body", "expected_content_range"),
    [
        ("bytes=0-1", b"01", "bytes 0-1/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-3", b"789", "bytes 7-9/10"),
        ("bytes=-99", CONTENT, "bytes 0-9/10"),
    ],
)
def test_serves_a_range(owner_client, url, range_header, expected_body, expected_content_range):
    response = owner_client.get(url, headers={"Range": range_header})

    assert (response.status_code, response["Content-Range"]) == (206, expected_content_range)
    assert read_body(response) == expected_body


@pytest.mark.parametrize(
    "headers",
    [
        {"Range": "bytes=0-1,4-5"},
        {"Range": "bytes=5-2"},
        {"Range": "bytes=-"},
        {"Range": "lines=1-2"},
        {"Range": "bytes=0-1", "If-Range": '"stale"'},
    ],
)
def test_serves_the_whole_file_for_an_ignorable_range(owner_client, url, headers):
    response = owner_client.get(url, headers=headers)

    assert (response.status_code, read_body(response)) == (200, CONTENT)


@pytest.mark.parametrize("range_header", ["bytes=10-", "bytes=-0"])
def test_refuses_a_range_outside_the_file(owner_client, url, range_header):
    response = owner_client.get(url, headers={"Range": range_header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


def test_matching_etag_answers_not_modified(owner_client, url):
    etag = owner_client.head(url)["ETag"]

    assert owner_client.get(url, headers={"If-None-Match": etag}).status_code == 304


def test_photo_has_no_playback(owner_client, photo):
    assert owner_client.get(f"/media/{photo.id}/playback").status_code == 404


def test_missing_file_answers_not_found(owner_client, photo):
    delete_media_files(media=photo)

    assert owner_client.get(f"/media/{photo.id}/preview").json()["code"] == "not_found"
