"""The requests of an upload, and shortcuts to a medium in a given state."""

import hashlib
import io
import uuid
from unittest.mock import patch

from asgiref.sync import async_to_sync

from uploads import jobs
from uploads.originals import append_chunk
from uploads.renditions.photos import render_photo
from uploads.services import create_media

rendered_photos = {}


def build_media_fields(step, content, **fields):
    defaults = {
        "id": str(uuid.uuid4()),
        "stepId": str(step.id),
        "kind": "photo",
        "byteSize": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
        "takenAt": "2025-06-01T10:00:00Z",
        "assetId": "installation:42",
        "order": 0,
    }
    return defaults | fields


def register_media(client, step, content, **fields):
    response = client.post("/media", build_media_fields(step, content, **fields))
    assert response.status_code == 200, response.content
    return response.json()["id"]


def send_chunk(client, media_id, offset, chunk, **headers):
    return client.patch(
        f"/media/{media_id}/upload",
        chunk,
        content_type="application/offset+octet-stream",
        headers={"Tus-Resumable": "1.0.0", "Upload-Offset": str(offset)} | headers,
    )


def get_upload_offset(client, media_id):
    return int(client.head(f"/media/{media_id}/upload")["Upload-Offset"])


@async_to_sync
async def read_body(response):
    return b"".join([block async for block in response.streaming_content])


def create_pending_media(step, content, kind="photo", order=0):
    media = create_media(
        media_id=uuid.uuid4(),
        step=step,
        kind=kind,
        byte_size=len(content),
        sha256=hashlib.sha256(content).hexdigest(),
        order=order,
    )
    append_chunk(media=media, offset=0, chunk=io.BytesIO(content))
    return media


def run_jobs(media):
    jobs.generate_renditions(media.id)
    jobs.transcode_video(media.id)
    media.refresh_from_db()
    return media


def render_photo_once(path):
    """Reuse the renditions of equal content, because each decoding starts a process."""
    content = path.read_bytes()
    if content not in rendered_photos:
        rendered_photos[content] = render_photo(path)
    return rendered_photos[content]


def create_processed_media(step, content, kind="photo", order=0):
    with patch.object(jobs, "render_photo", render_photo_once):
        media = run_jobs(create_pending_media(step, content, kind, order))
    assert media.processing_state == "ready", media.failure_code
    return media
