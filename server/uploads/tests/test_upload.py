from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage

from uploads import originals
from uploads.models import Media
from uploads.services import delete_chunks
from uploads.storage import build_chunk_key
from uploads.tests.client import get_upload_offset, read_body, register_media, run_jobs, send_chunk

CONTENT = b"0123456789"


@pytest.fixture
def media(owner_client, step):
    """A medium whose first four bytes have arrived."""
    media_id = register_media(owner_client, step, CONTENT)
    send_chunk(owner_client, media_id, 0, CONTENT[:4])
    return Media.objects.get(id=media_id)


def test_head_reports_offset_and_length(owner_client, media):
    response = owner_client.head(f"/media/{media.id}/upload")

    assert response.status_code == 204
    assert (response["Upload-Offset"], response["Upload-Length"]) == ("4", "10")
    assert (response["Tus-Resumable"], response["Cache-Control"]) == ("1.0.0", "no-store")


def test_chunks_of_any_size_form_the_original(owner_client, media):
    send_chunk(owner_client, media.id, 4, CONTENT[4:5])

    response = send_chunk(owner_client, media.id, 5, CONTENT[5:])

    assert (response.status_code, response["Upload-Offset"]) == (204, "10")
    assert read_body(owner_client.get(f"/media/{media.id}/original")) == CONTENT


def test_last_chunk_starts_processing_and_deletes_the_chunks(owner_client, media):
    assert default_storage.exists(build_chunk_key(media.id, 0))

    send_chunk(owner_client, media.id, 4, CONTENT[4:])

    media.refresh_from_db()
    assert media.processing_state == "processing"
    assert not default_storage.exists(build_chunk_key(media.id, 0))


def test_job_deletes_the_chunks_that_a_crashed_request_left(owner_client, media, monkeypatch):
    monkeypatch.setattr(originals, "delete_chunks", Mock(side_effect=RuntimeError("crash")))
    with pytest.raises(RuntimeError, match="crash"):
        send_chunk(owner_client, media.id, 4, CONTENT[4:])

    run_jobs(media)

    assert not default_storage.exists(build_chunk_key(media.id, 0))


def test_accepts_chunk_of_8_mib(owner_client, step):
    content = bytes(8 * 1024 * 1024)
    media_id = register_media(owner_client, step, content)

    assert send_chunk(owner_client, media_id, 0, content).status_code == 204


@pytest.mark.parametrize("offset", [0, 6])
def test_other_offset_is_refused_with_the_stored_one(owner_client, media, offset):
    response = send_chunk(owner_client, media.id, offset, b"1234")

    assert (response.status_code, response.json()["code"]) == (409, "offset_mismatch")
    assert response["Upload-Offset"] == "4"


def test_chunk_past_byte_size_is_refused(owner_client, media):
    response = send_chunk(owner_client, media.id, 4, CONTENT)

    assert response.status_code == 400
    assert get_upload_offset(owner_client, media.id) == 4


def test_empty_chunk_changes_nothing(owner_client, media):
    response = send_chunk(owner_client, media.id, 4, b"")

    assert (response.status_code, response["Upload-Offset"]) == (204, "4")


def test_checksum_mismatch_restarts_the_upload(owner_client, media):
    response = send_chunk(owner_client, media.id, 4, b"XXXXXX")

    assert (response.status_code, response.json()["code"]) == (460, "checksum_mismatch")
    assert get_upload_offset(owner_client, media.id) == 0
    assert send_chunk(owner_client, media.id, 0, CONTENT).status_code == 204


def test_lost_chunks_restart_the_upload(owner_client, media):
    delete_chunks(media=media)

    response = send_chunk(owner_client, media.id, 4, CONTENT[4:])

    assert (response.status_code, response["Upload-Offset"]) == (460, "0")


@pytest.mark.parametrize("chunk", [CONTENT[4:6], CONTENT[4:]], ids=["middle", "last"])
def test_chunk_is_refused_below_the_free_space_reserve(owner_client, media, settings, chunk):
    settings.MIN_FREE_DISK_BYTES = 10**18

    response = send_chunk(owner_client, media.id, 4, chunk)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert get_upload_offset(owner_client, media.id) == 4


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [({"Tus-Resumable": "0.2.2"}, 412), ({"Upload-Offset": "-1"}, 400)],
)
def test_invalid_header_is_refused(owner_client, media, headers, expected_status):
    assert send_chunk(owner_client, media.id, 4, b"4", **headers).status_code == expected_status


def test_other_content_type_is_refused(owner_client, media):
    headers = {"Tus-Resumable": "1.0.0", "Upload-Offset": "4"}

    response = owner_client.patch(f"/media/{media.id}/upload", {"a": 1}, headers=headers)

    assert response.status_code == 415
