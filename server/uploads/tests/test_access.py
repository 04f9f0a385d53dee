import pytest

from tests import factories
from uploads.tests.client import (
    build_media_fields,
    create_pending_media,
    register_media,
    send_chunk,
)

STATUS_WITHOUT_ACCESS = {
    "removed_coauthor_client": 404,
    "other_follower_client": 404,
    "revoked_follower_client": 410,
    "anonymous_client": 401,
}
READERS = ("coauthor_client", "follower_client", "link_reader_client")
READ_STATUS = dict.fromkeys(("owner_client", *READERS), 200) | STATUS_WITHOUT_ACCESS
WRITE_STATUS = dict.fromkeys(READERS, 403) | STATUS_WITHOUT_ACCESS


@pytest.fixture
def client(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(("client", "expected_status"), READ_STATUS.items(), indirect=["client"])
def test_who_may_read_renditions_and_manifest(client, expected_status, photo, trip):
    paths = [f"/media/{photo.id}/preview", f"/trips/{trip.id}/media-manifest"]

    assert [client.head(path).status_code for path in paths] == [expected_status] * 2


@pytest.mark.parametrize(
    ("client", "expected_status"),
    (READ_STATUS | {"follower_client": 403, "link_reader_client": 403}).items(),
    indirect=["client"],
)
def test_only_authors_may_read_the_original(client, expected_status, photo):
    assert client.head(f"/media/{photo.id}/original").status_code == expected_status


@pytest.mark.parametrize(("client", "expected_status"), WRITE_STATUS.items(), indirect=["client"])
def test_nobody_else_may_change_the_owners_media(client, expected_status, photo, step):
    responses = [
        client.post("/media", build_media_fields(step, b"x")),
        client.head(f"/media/{photo.id}/upload"),
        send_chunk(client, photo.id, 0, b"x"),
        client.patch(f"/media/{photo.id}", {"order": 1}),
        client.delete(f"/media/{photo.id}"),
    ]

    assert [response.status_code for response in responses] == [expected_status] * 5


def test_coauthor_uploads_to_their_own_step(coauthor_client, coauthor, trip):
    media_id = register_media(coauthor_client, factories.create_step(trip, coauthor), b"x")

    assert send_chunk(coauthor_client, media_id, 0, b"x").status_code == 204


def test_follower_does_not_learn_of_a_pending_medium(follower_client, step):
    media = create_pending_media(step, b"x")

    assert follower_client.get(f"/media/{media.id}/original").status_code == 404


@pytest.mark.parametrize("path", ["/media/{media.id}", "/steps/{step.id}", "/trips/{trip.id}"])
def test_deleting_hides_the_files_at_once(owner_client, photo, step, trip, path):
    assert owner_client.delete(path.format(media=photo, step=step, trip=trip)).status_code == 204

    assert owner_client.get(f"/media/{photo.id}/preview").status_code == 404


@pytest.mark.parametrize(("variant", "expected_status"), [("preview", 200), ("original", 403)])
def test_share_path_serves_only_renditions(
    owner_client, share_link, photo, variant, expected_status
):
    response = owner_client.head(f"/t/{share_link.token}/media/{photo.id}/{variant}")

    assert response.status_code == expected_status


def test_share_path_refuses_other_tokens(anonymous_client, photo, other_trip, revoked_follower):
    tokens = [
        "0" * 32,
        factories.get_share_link(other_trip).token,
        revoked_follower.share_link.token,
    ]

    responses = [anonymous_client.get(f"/t/{token}/media/{photo.id}/preview") for token in tokens]

    assert [response.status_code for response in responses] == [404, 404, 410]
