"""What the app does over HTTP and Socket.IO."""

import hashlib
import uuid
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

import httpx
import socketio

from tests.concurrency import TIMEOUT_SECONDS, wait_until

CHUNK_BYTES = 1_000_000
TUS_HEADERS = {"Tus-Resumable": "1.0.0", "Content-Type": "application/offset+octet-stream"}


@dataclass
class Upload:
    content: bytes
    fields: dict

    @property
    def path(self):
        return f"/media/{self.fields['id']}"


class Author:
    """A signed-in owner with one trip."""

    def __init__(self, url, token, trip_id=None):
        self.url = url
        self.token = token
        self.trip_id = trip_id or str(uuid.uuid4())
        self.client = httpx.Client(
            base_url=url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=TIMEOUT_SECONDS,
            # A kept connection would outlive the processes that the tests kill.
            limits=httpx.Limits(max_keepalive_connections=0),
        )
        fields = {"title": "Alps", "description": None, "startDate": "2025-06-01", "endDate": None}
        self.client.put(f"/trips/{self.trip_id}", json=fields).raise_for_status()

    def get_share_link(self):
        return self.client.get(f"/trips/{self.trip_id}/share-link").raise_for_status().json()

    def create_step(self):
        fields = {
            "tripId": self.trip_id,
            "lat": 46.75,
            "lon": 8.03,
            "placeName": "Brienz",
            "takenAt": "2025-06-01T10:00:00Z",
            "utcOffsetMinutes": 120,
            "text": "",
            "expectedMediaCount": 1,
        }
        return self.client.put(f"/steps/{uuid.uuid4()}", json=fields).raise_for_status().json()

    def start_upload(self, content, kind="photo"):
        fields = {
            "id": str(uuid.uuid4()),
            "stepId": self.create_step()["id"],
            "kind": kind,
            "byteSize": len(content),
            "sha256": hashlib.sha256(content).hexdigest(),
            "order": 0,
        }
        upload = Upload(content, fields)
        self.get_offset(upload)
        return upload

    def get_offset(self, upload):
        response = self.client.post("/media", json=upload.fields)
        return response.raise_for_status().json()["uploadOffset"]

    def send_chunk(self, upload, offset, chunk_bytes=CHUNK_BYTES):
        return self.client.patch(
            f"{upload.path}/upload",
            content=upload.content[offset : offset + chunk_bytes],
            headers=TUS_HEADERS | {"Upload-Offset": str(offset)},
        )

    def finish_upload(self, upload, chunk_bytes=CHUNK_BYTES):
        for offset in range(self.get_offset(upload), len(upload.content), chunk_bytes):
            self.send_chunk(upload, offset, chunk_bytes).raise_for_status()

    def upload_media(self, content, kind="photo", chunk_bytes=CHUNK_BYTES):
        upload = self.start_upload(content, kind)
        self.finish_upload(upload, chunk_bytes)
        return upload

    def get_processing_state(self, upload):
        steps = self.client.get(f"/trips/{self.trip_id}/sync").raise_for_status().json()["steps"]
        [step] = [step for step in steps if step["id"] == upload.fields["stepId"]]
        return step["media"][0]["processingState"]

    def wait_until_ready(self, upload):
        wait_until(lambda: self.get_processing_state(upload) in ("ready", "failed"), "the job")
        assert self.get_processing_state(upload) == "ready"

    def assert_intact(self, upload):
        """Assert that the medium gets its renditions and that its original is byte-identical."""
        self.wait_until_ready(upload)
        assert self.client.get(f"{upload.path}/preview").content.startswith(b"\xff\xd8")
        digest = hashlib.sha256()
        with self.client.stream("GET", f"{upload.path}/original") as response:
            for block in response.iter_bytes():
                digest.update(block)
        assert digest.hexdigest() == upload.fields["sha256"]

    @contextmanager
    def open_socket(self):
        with socketio.SimpleClient() as socket:
            socket.connect(
                self.url,
                auth={"token": self.token},
                transports=["websocket"],
                socketio_path=f"{urlsplit(self.url).path}/socket.io",
                wait_timeout=TIMEOUT_SECONDS,
            )
            socket.call("trip:join", {"tripId": self.trip_id})
            yield socket
