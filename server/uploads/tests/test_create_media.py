import pytest

from tests import factories
from uploads.models import Media
from uploads.tests.client import build_media_fields, register_media, send_chunk

CONTENT = b"0123456789"


def test_new_medium_starts_at_offset_zero(owner_client, step):
    fields = build_media_fields(step, CONTENT)

    response = owner_client.post("/media", fields)

    assert response.json() == {"id": fields["id"], "uploadOffset": 0}


def test_new_medium_gives_its_step_a_new_revision(owner_client, step):
    previous_revision = step.revision

    register_media(owner_client, step, CONTENT)

    step.refresh_from_db()
    assert step.revision > previous_revision


def test_repeat_returns_the_current_offset(owner_client, step):
    media_id = register_media(owner_client, step, CONTENT)
    send_chunk(owner_client, media_id, 0, CONTENT[:4])

    response = owner_client.post("/media", build_media_fields(step, CONTENT, id=media_id))

    assert response.json()["uploadOffset"] == 4
    assert Media.objects.count() == 1


def test_repeat_with_other_content_is_refused(owner_client, step):
    media_id = register_media(owner_client, step, CONTENT)

    response = owner_client.post("/media", build_media_fields(step, b"other", id=media_id))

    assert response.json()["code"] == "validation_error"


def test_repeat_never_restores_a_deleted_medium(owner_client, step):
    media_id = register_media(owner_client, step, CONTENT)
    owner_client.delete(f"/media/{media_id}")

    response = owner_client.post("/media", build_media_fields(step, CONTENT, id=media_id))

    assert response.status_code == 404


def test_id_of_another_steps_medium_is_refused(coauthor_client, coauthor, trip, photo):
    own_step = factories.create_step(trip, coauthor)

    response = coauthor_client.post("/media", build_media_fields(own_step, CONTENT, id=photo.id))

    assert response.status_code == 404


def test_31st_medium_is_refused(owner_client, step):
    for order in range(30):
        register_media(owner_client, step, CONTENT, order=order)

    response = owner_client.post("/media", build_media_fields(step, CONTENT))

    assert response.json()["code"] == "limit_exceeded"


@pytest.mark.parametrize(("kind", "limit"), [("photo", 100_000_000), ("video", 500_000_000)])
def test_byte_size_is_limited_by_kind(owner_client, step, kind, limit):
    register_media(owner_client, step, CONTENT, kind=kind, byteSize=limit)

    response = owner_client.post(
        "/media", build_media_fields(step, CONTENT, kind=kind, byteSize=limit + 1)
    )

    assert response.json()["code"] == "limit_exceeded"


@pytest.mark.parametrize(
    ("name", "value"), [("byteSize", 0), ("sha256", "abc"), ("kind", "audio"), ("order", -1)]
)
def test_invalid_field_is_named(owner_client, step, name, value):
    response = owner_client.post("/media", build_media_fields(step, CONTENT, **{name: value}))

    assert list(response.json()["fields"]) == [name]
