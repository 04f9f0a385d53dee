"""The cases that tests/access_table.py does not cover."""

import pytest

from tests import factories
from uploads.tests.client import create_pending_media, register_media, send_chunk


def test_coauthor_uploads_to_their_own_step(coauthor_client, coauthor, trip):
    media_id = register_media(coauthor_client, factories.create_step(trip, coauthor), b"x")

    assert send_chunk(coauthor_client, media_id, 0, b"x").status_code == 204


def test_pending_medium_is_not_found_for_a_follower(follower_client, step):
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
