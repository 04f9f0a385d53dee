"""Files from real cameras. MEDIA_CORPUS_DIR names a directory with them and an expected.json."""

import json
import os
from pathlib import Path

import pytest

from uploads.tests.client import create_processed_media, read_body
from uploads.tests.media_files import decode_first_frame, decode_image, probe_streams

LOCATION_MARKERS = (b"ISO6709", b"\xa9xyz", b"loci")

if corpus_directory := os.environ.get("MEDIA_CORPUS_DIR"):
    entries = json.loads(Path(corpus_directory, "expected.json").read_text())
    videos = [entry for entry in entries if entry["kind"] == "video"]

    def upload_entry(step, entry):
        content = Path(corpus_directory, entry["file"]).read_bytes()
        return create_processed_media(step, content, entry["kind"])

    @pytest.mark.parametrize("entry", entries, ids=lambda entry: entry["file"])
    def test_preview_is_upright_and_carries_no_metadata(entry, step, follower_client):
        media = upload_entry(step, entry)

        preview = decode_image(read_body(follower_client.get(f"/media/{media.id}/preview")))
        aspect_ratio = entry["width"] / entry["height"]
        assert (media.kind, media.mime_type) == (entry["kind"], entry["mime"])
        assert (media.width, media.height) == (entry["width"], entry["height"])
        assert preview.width / preview.height == pytest.approx(aspect_ratio, rel=0.01)
        assert [marker for marker, _ in preview.applist] == ["APP0"]

    @pytest.mark.parametrize("entry", videos, ids=lambda entry: entry["file"])
    def test_playback_is_upright_h264_without_location(entry, step, follower_client, tmp_path):
        media = upload_entry(step, entry)

        content = read_body(follower_client.get(f"/media/{media.id}/playback"))
        path = tmp_path / "playback.mp4"
        path.write_bytes(content)
        frame = decode_first_frame(path)
        assert media.duration_sec == pytest.approx(entry["durationSec"], abs=0.1)
        assert [stream["codec_name"] for stream in probe_streams(path)] == ["h264", "aac"]
        assert frame.width / frame.height == pytest.approx(media.width / media.height, rel=0.01)
        assert not any(marker in content for marker in LOCATION_MARKERS)
