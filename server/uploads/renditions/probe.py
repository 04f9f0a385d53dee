"""Reads what the renditions need to know about an MP4 or MOV file."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from uploads.limits import MAX_DURATION_SEC
from uploads.models import FailureCode
from uploads.renditions.errors import InvalidMediaError
from uploads.renditions.ffmpeg import build_input_arguments, run_program

PROBE_TIMEOUT_SEC = 60
# Old QuickTime files have no `ftyp` box and start with one of the others.
FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free", b"skip")
# HEIF and AVIF share the container of MP4.
IMAGE_BRANDS = (b"heic", b"heix", b"heim", b"heis", b"hevc", b"mif1", b"msf1", b"avif", b"avis")


@dataclass(frozen=True)
class VideoInfo:
    mime_type: str
    # The size as displayed: rotated, and with square pixels.
    size: tuple[int, int]
    duration_sec: float
    codec: str
    pixel_format: str
    bit_rate: int
    color_transfer: str
    color_primaries: str
    # An iPhone's spatial audio track, which ffmpeg cannot decode, comes with a stereo track.
    audio_stream_index: int | None

    @property
    def is_hdr(self) -> bool:
        return self.color_transfer in ("smpte2084", "arib-std-b67")


def has_video_signature(path: Path) -> bool:
    with path.open("rb") as file:
        header = file.read(12)
    return header[4:8] in FIRST_BOX_TYPES and header[8:12] not in IMAGE_BRANDS


def probe_video(path: Path) -> VideoInfo:
    if is_truncated(path):
        raise InvalidMediaError(FailureCode.CORRUPT_FILE, "The mdat box exceeds the file size")
    arguments = [*build_input_arguments(path), "-show_format", "-show_streams", "-of", "json"]
    report = json.loads(run_program("ffprobe", arguments, timeout_sec=PROBE_TIMEOUT_SEC))
    video = find_stream(report, "video")
    if video is None:
        raise InvalidMediaError(FailureCode.UNSUPPORTED_TYPE, "No decodable video stream")
    duration_sec = float(report["format"].get("duration", 0))
    if duration_sec > MAX_DURATION_SEC:
        raise InvalidMediaError(
            FailureCode.TOO_LONG, f"Duration {duration_sec} s exceeds {MAX_DURATION_SEC} s"
        )
    if not (video["width"] and video["height"]):
        raise InvalidMediaError(FailureCode.CORRUPT_FILE, "The video stream has no frame size")

    audio = find_stream(report, "audio")
    brand = report["format"].get("tags", {}).get("major_brand", "qt")
    return VideoInfo(
        mime_type="video/quicktime" if brand.startswith("qt") else "video/mp4",
        size=compute_display_size(video),
        duration_sec=duration_sec,
        codec=video["codec_name"],
        pixel_format=video.get("pix_fmt", ""),
        bit_rate=int(video.get("bit_rate", 0)),
        color_transfer=video.get("color_transfer", ""),
        color_primaries=video.get("color_primaries", ""),
        audio_stream_index=audio["index"] if audio else None,
    )


def is_truncated(path: Path) -> bool:
    """ffmpeg converts the start of a truncated file and reports success, so check its boxes."""
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        while offset < file_size:
            file.seek(offset)
            header = file.read(16)
            box_size = int.from_bytes(header[:4])
            if box_size == 1:
                box_size = int.from_bytes(header[8:16])
            if box_size < 8:
                # Size 0 means "to the end of the file"; ffprobe judges any other.
                return False
            offset += box_size
            if offset > file_size:
                return header[4:8] == b"mdat"
    return False


def find_stream(report: dict[str, Any], codec_type: str) -> dict[str, Any] | None:
    streams: list[dict[str, Any]] = report["streams"]
    for stream in streams:
        is_decodable = stream.get("codec_name") not in (None, "unknown", "apple_apac")
        is_cover_art = stream["disposition"]["attached_pic"]
        if stream["codec_type"] == codec_type and is_decodable and not is_cover_art:
            return stream
    return None


def compute_display_size(stream: dict[str, Any]) -> tuple[int, int]:
    width, height = stream["width"], stream["height"]
    pixel_width, pixel_height = map(int, stream.get("sample_aspect_ratio", "1:1").split(":"))
    if pixel_width and pixel_height:
        width = max(1, round(width * pixel_width / pixel_height))
    rotation = sum(entry.get("rotation", 0) for entry in stream.get("side_data_list", []))
    return (height, width) if rotation % 180 == 90 else (width, height)
