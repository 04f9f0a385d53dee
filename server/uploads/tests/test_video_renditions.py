import pytest

from uploads.renditions.errors import InvalidMediaError
from uploads.renditions.probe import probe_video
from uploads.renditions.videos import render_playback, render_poster
from uploads.tests.media_files import (
    BLUE,
    CAMERA_NAME,
    H264_ARGUMENTS,
    HEVC_ARGUMENTS,
    create_hdr_video,
    create_video,
    decode_first_frame,
    decode_preview,
    find_red_quarter,
    is_close_color,
    probe_streams,
    run_ffmpeg,
    set_clockwise_rotation_flag,
)

for_remux_and_transcode = pytest.mark.parametrize(
    "video_arguments", [H264_ARGUMENTS, HEVC_ARGUMENTS], ids=["h264", "hevc"]
)


def create_playback(path):
    return render_playback(path, probe_video(path), path.parent)


def create_poster(path):
    return decode_preview(render_poster(path, probe_video(path), path.parent))


def get_failure_code(path):
    with pytest.raises(InvalidMediaError) as error:
        create_poster(path)
    return error.value.failure_code


@pytest.mark.parametrize(
    ("name", "expected_mime_type"), [("a.mp4", "video/mp4"), ("a.mov", "video/quicktime")]
)
def test_reads_type_size_and_duration(tmp_path, name, expected_mime_type):
    video = probe_video(create_video(tmp_path, name=name, duration_sec=2))

    assert (video.mime_type, video.size) == (expected_mime_type, (320, 240))
    assert video.duration_sec == pytest.approx(2, abs=0.1)


@for_remux_and_transcode
def test_playback_is_h264_and_aac_with_its_index_first(tmp_path, video_arguments):
    playback_path = create_playback(create_video(tmp_path, video_arguments=video_arguments))

    video, audio = probe_streams(playback_path)
    content = playback_path.read_bytes()
    assert (video["codec_name"], video["pix_fmt"]) == ("h264", "yuv420p")
    assert audio["codec_name"] == "aac"
    assert content.index(b"moov") < content.index(b"mdat")


@for_remux_and_transcode
def test_playback_carries_no_location_or_title(tmp_path, video_arguments):
    source_path = create_video(tmp_path, video_arguments=video_arguments, name="video.mov")
    secrets = (b"+41.8902", CAMERA_NAME.encode())
    assert all(secret in source_path.read_bytes() for secret in secrets)

    content = create_playback(source_path).read_bytes()

    assert not any(secret in content for secret in (*secrets, b"loci"))


@for_remux_and_transcode
def test_video_stored_sideways_is_shown_upright(tmp_path, video_arguments):
    source_path = create_video(tmp_path, video_arguments=video_arguments)
    set_clockwise_rotation_flag(source_path)

    images = [create_poster(source_path), decode_first_frame(create_playback(source_path))]

    assert probe_video(source_path).size == (240, 320)
    assert [image.size for image in images] == [(240, 320)] * 2
    assert [find_red_quarter(image) for image in images] == ["top right"] * 2


@pytest.mark.parametrize("transfer", ["arib-std-b67", "smpte2084"], ids=["hlg", "pq"])
def test_hdr_video_keeps_its_colors(tmp_path, transfer):
    source_path = create_hdr_video(tmp_path, transfer)
    assert find_red_quarter(decode_first_frame(source_path)) is None

    for image in (create_poster(source_path), decode_first_frame(create_playback(source_path))):
        assert find_red_quarter(image) == "top left"
        assert is_close_color(image.getpixel((300, 220)), BLUE)


@pytest.mark.parametrize(
    ("video_arguments", "size", "expected_size"),
    [
        (H264_ARGUMENTS, (1920, 1080), (1920, 1080)),
        (H264_ARGUMENTS, (2560, 1440), (1280, 720)),
        (HEVC_ARGUMENTS, (1080, 1440), (720, 960)),
        (("-codec:v", "libx264", "-pix_fmt", "yuv444p"), (321, 241), (320, 240)),
    ],
    ids=["remuxed", "large", "portrait", "odd-size"],
)
def test_playback_size_fits_its_limits(tmp_path, video_arguments, size, expected_size):
    source_path = create_video(tmp_path, size=size, video_arguments=video_arguments)

    assert decode_first_frame(create_playback(source_path)).size == expected_size


def test_accepts_video_without_sound(tmp_path):
    playback_path = create_playback(create_video(tmp_path, has_audio=False))

    assert [stream["codec_type"] for stream in probe_streams(playback_path)] == ["video"]


def test_refuses_video_over_three_minutes(tmp_path):
    path = create_video(tmp_path, size=(16, 16), duration_sec=185, frame_rate=1, has_audio=False)

    assert get_failure_code(path) == "too_long"


def test_refuses_truncated_video(tmp_path):
    path = create_video(tmp_path, duration_sec=3)
    path.write_bytes(path.read_bytes()[:-2000])

    assert get_failure_code(path) == "corrupt_file"


def test_refuses_file_with_only_sound(tmp_path):
    run_ffmpeg("-f", "lavfi", "-i", "sine", "-t", 1, tmp_path / "sound.mp4")

    assert get_failure_code(tmp_path / "sound.mp4") == "unsupported_type"


def test_does_not_follow_a_reference_to_another_file(tmp_path):
    create_video(tmp_path, name="other.mp4")
    script_path = tmp_path / "original"
    script_path.write_text("ffconcat version 1.0\nfile other.mp4\n")
    assert probe_streams(script_path), "ffprobe follows the reference by default"

    assert get_failure_code(script_path) == "corrupt_file"
