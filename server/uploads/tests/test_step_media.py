from uploads.selectors import list_media_by_step
from uploads.serializers import MediaSerializer
from uploads.tests.client import create_pending_media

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
