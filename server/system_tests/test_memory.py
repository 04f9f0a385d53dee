import pytest
from PIL import Image

from system_tests.support.processes import MemoryGrowthMonitor
from uploads.tests.media_files import create_padded_video, create_photo, encode_image

MAX_CHUNK_BYTES = 8 * 1024 * 1024


@pytest.fixture(scope="module", autouse=True)
def load_code_paths(author):
    """Growth is measured after the first requests and jobs have imported what they need."""
    for upload in [author.upload_media(create_photo()) for _ in range(6)]:
        author.assert_intact(upload)


def test_whole_server_stays_within_200_mb_after_50_uploads(
    deployment, author, photo_content, record_property
):
    for upload in [author.upload_media(photo_content) for _ in range(50)]:
        author.wait_until_ready(upload)

    total_mb = sum(process.memory_full_info().pss for process in deployment.list_processes()) / 1e6

    record_property("PSS of all processes after 50 uploads, MB", round(total_mb))
    assert total_mb <= 200


def test_500_mb_video_adds_under_20_mb_to_the_web_process(
    deployment, author, tmp_path, record_property
):
    content = create_padded_video(tmp_path, 500_000_000)

    with MemoryGrowthMonitor(deployment.find_process("web")) as monitor:
        author.assert_intact(author.upload_media(content, "video", MAX_CHUNK_BYTES))

    record_property("Web growth for a 500 MB video, MB", round(monitor.peak_mb))
    assert monitor.peak_mb < 20


@pytest.mark.parametrize("size", [(8000, 6000), (16_320, 12_240)], ids=["48MP", "200MP"])
def test_large_jpeg_adds_under_80_mb_to_the_worker(deployment, author, size, record_property):
    content = encode_image(Image.new("RGB", size, "teal"))

    with MemoryGrowthMonitor(deployment.find_process("worker")) as monitor:
        author.wait_until_ready(author.upload_media(content))

    record_property(f"Worker growth for a JPEG of {size}, MB", round(monitor.peak_mb))
    assert monitor.peak_mb < 80
