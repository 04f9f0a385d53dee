from pathlib import Path

from uploads.limits import MAX_DURATION_SEC
from uploads.models import FailureCode
from uploads.renditions.errors import InvalidMediaError
from uploads.renditions.ffmpeg import build_input_arguments, run_program
from uploads.renditions.photos import RenderedPhoto, render_photo
from uploads.renditions.probe import VideoInfo
from uploads.renditions.sizes import PREVIEW_LONG_EDGE, fit_size

PLAYBACK_LONG_EDGE = 1280
PLAYBACK_SHORT_EDGE = 720
MAX_REMUX_LONG_EDGE = 1920
# Above this, a home uplink cannot stream the file to a follower.
MAX_REMUX_BIT_RATE = 6_000_000

POSTER_TIMEOUT_SEC = 2 * 60
REMUX_TIMEOUT_SEC = 5 * 60
TRANSCODE_TIMEOUT_SEC = 4 * 60 * 60

# `npl` is the HDR reference white of ITU-R BT.2408. Mobius keeps the colours below it and
# compresses only the highlights.
TONE_MAP_FILTERS = (
    "setparams=color_primaries=bt2020:colorspace=bt2020nc",
    "zscale=transfer=linear:npl=203",
    "format=gbrpf32le",
    "zscale=primaries=bt709",
    "tonemap=mobius:param=0.6:desat=0",
    "zscale=transfer=bt709:matrix=bt709:range=limited",
)
WIDE_GAMUT_PRIMARIES = ("smpte432", "bt2020")
GAMUT_FILTERS = ("setparams=color_trc=bt709", "zscale=primaries=bt709")

# NAL unit type 6 (SEI) is where some cameras write their position.
REMUX_ARGUMENTS = ("-codec:v", "copy", "-bsf:v", "filter_units=remove_types=6")
TRANSCODE_ARGUMENTS = (
    *("-codec:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p", "-fpsmax", "30"),
    *("-crf", "23", "-maxrate", "3M", "-bufsize", "6M"),
    *("-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"),
)


def render_poster(source_path: Path, video: VideoInfo, work_directory: Path) -> RenderedPhoto:
    frame_path = work_directory / "poster.png"
    filters = build_filters(video, fit_size(video.size, PREVIEW_LONG_EDGE))
    arguments = [
        *build_input_arguments(source_path),
        *("-map", "0:V:0", "-frames:v", "1", "-filter:v", filters, "-pix_fmt", "rgb24"),
        *("-compression_level", "1", "-f", "image2", "-update", "1", f"file:{frame_path}"),
    ]
    run_program("ffmpeg", arguments, timeout_sec=POSTER_TIMEOUT_SEC)
    if not frame_path.exists():
        raise InvalidMediaError(FailureCode.CORRUPT_FILE, "The video has no decodable frame")
    return render_photo(frame_path)


def can_remux(video: VideoInfo) -> bool:
    """Whether every browser plays the video stream as it is."""
    return (
        video.codec == "h264"
        and video.pixel_format in ("yuv420p", "yuvj420p")
        and not video.is_hdr
        and max(video.size) <= MAX_REMUX_LONG_EDGE
        and 0 < video.bit_rate <= MAX_REMUX_BIT_RATE
    )


def render_playback(source_path: Path, video: VideoInfo, work_directory: Path) -> Path:
    """Write an H.264/AAC MP4 without metadata, with its index first, and return its path."""
    playback_path = work_directory / "playback.mp4"
    arguments = [*build_input_arguments(source_path), "-map", "0:V:0"]
    if can_remux(video):
        arguments += REMUX_ARGUMENTS
        timeout_sec = REMUX_TIMEOUT_SEC
    else:
        filters = build_filters(video, compute_playback_size(video.size))
        arguments += ["-filter:v", filters, *TRANSCODE_ARGUMENTS]
        timeout_sec = TRANSCODE_TIMEOUT_SEC
    if video.audio_stream_index is not None:
        arguments += ["-map", f"0:{video.audio_stream_index}"]
        arguments += ["-codec:a", "aac", "-b:a", "128k", "-ac", "2"]
    arguments += [
        *("-map_metadata", "-1", "-map_chapters", "-1", "-movflags", "+faststart"),
        # The duration in the header may be false.
        *("-t", str(MAX_DURATION_SEC), f"file:{playback_path}"),
    ]
    run_program("ffmpeg", arguments, timeout_sec=timeout_sec)
    return playback_path


def compute_playback_size(size: tuple[int, int]) -> tuple[int, int]:
    long_edge = min(PLAYBACK_LONG_EDGE, PLAYBACK_SHORT_EDGE * max(size) // min(size))
    return fit_size(size, long_edge)


def build_filters(video: VideoInfo, size: tuple[int, int]) -> str:
    """Scale to `size` and convert to BT.709. ffmpeg applies the rotation flag before these."""
    # 4:2:0 chroma needs even dimensions.
    width, height = (max(2, edge - edge % 2) for edge in size)
    if video.is_hdr:
        filters = [f"scale={width}:{height}", *TONE_MAP_FILTERS]
    else:
        filters = [
            f"scale={width}:{height}:out_color_matrix=bt709:out_range=tv",
            "format=yuv420p",
            # `scale` converts the matrix but does not update the frame's tag.
            "setparams=colorspace=bt709",
        ]
        if video.color_primaries in WIDE_GAMUT_PRIMARIES:
            filters += GAMUT_FILTERS
    return ",".join([*filters, "format=yuv420p", "setsar=1"])
