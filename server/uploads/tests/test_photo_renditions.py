import struct

import pytest
from PIL import Image

from uploads.renditions.errors import InvalidMediaError
from uploads.tests.media_files import (
    CAMERA_NAME,
    build_exif,
    create_noisy_photo,
    create_photo,
    decode_image,
    decode_preview,
    draw_test_card,
    encode_image,
    find_red_quarter,
)

MIME_TYPES = {
    "JPEG": "image/jpeg",
    "HEIF": "image/heic",
    "PNG": "image/png",
    "WEBP": "image/webp",
    "AVIF": "image/avif",
}


@pytest.mark.parametrize(("image_format", "expected_mime_type"), MIME_TYPES.items())
def test_reads_type_and_size_from_content(render_content, image_format, expected_mime_type):
    photo = render_content(create_photo((320, 240), image_format))

    assert (photo.mime_type, photo.width, photo.height) == (expected_mime_type, 320, 240)


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((4000, 3000), [(1600, 1200), (720, 540), (160, 160)]),
        ((100, 80), [(100, 80), (100, 80), (80, 80)]),
        ((8000, 2), [(1600, 1), (720, 1), (1, 1)]),
    ],
)
def test_renditions_fit_their_limits_and_are_never_upscaled(render_content, size, expected_sizes):
    photo = render_content(create_photo(size))

    assert [decode_image(content).size for content in photo.renditions.values()] == expected_sizes


@pytest.mark.parametrize(
    ("orientation", "expected_quarter"),
    list(enumerate(["top left", "top right", "bottom right", "bottom left"] * 2, start=1)),
)
def test_applies_exif_orientation(render_content, orientation, expected_quarter):
    photo = render_content(encode_image(draw_test_card(), exif=build_exif(orientation)))

    assert find_red_quarter(decode_preview(photo)) == expected_quarter
    assert (photo.width, photo.height) == ((240, 320) if orientation >= 5 else (320, 240))


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_portrait_photo_is_rotated_exactly_once(render_content, image_format):
    # The HEIF encoder writes both a container rotation and the EXIF tag, like an iPhone.
    photo = render_content(
        encode_image(draw_test_card(), image_format, exif=build_exif(orientation=6))
    )

    preview = decode_preview(photo)
    assert (photo.width, photo.height) == preview.size == (240, 320)
    assert find_red_quarter(preview) == "top right"


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_renditions_carry_no_metadata(render_content, image_format):
    text = CAMERA_NAME.encode()
    content = encode_image(
        draw_test_card(), image_format, exif=build_exif(), comment=text, xmp=text
    )

    for rendition in render_content(content).renditions.values():
        assert [marker for marker, _ in decode_image(rendition).applist] == ["APP0"]
        assert text not in rendition


@pytest.mark.parametrize("options", [{"icc_profile": b"garbage"}, {"exif": b"Exif\0\0garbage"}])
def test_damaged_metadata_does_not_fail_the_photo(render_content, options):
    photo = render_content(encode_image(draw_test_card(), **options))

    assert find_red_quarter(decode_preview(photo)) == "top left"


def test_motion_photo_is_a_photo(render_content):
    photo = render_content(create_photo() + b"\0\0\0\x18ftypmp42" + bytes(1000))

    assert photo.mime_type == "image/jpeg"


def test_accepts_200_megapixel_jpeg(render_content):
    photo = render_content(encode_image(Image.new("L", (16_320, 12_240), 128)))

    assert (photo.width, photo.height) == (16_320, 12_240)
    assert decode_preview(photo).size == (1600, 1200)


def test_refuses_larger_image_before_decoding(render_content):
    content = bytearray(create_photo())
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, 20_000, 20_000)

    with pytest.raises(InvalidMediaError) as error:
        render_content(content)

    assert error.value.failure_code == "too_large"


@pytest.mark.parametrize("content", [b"Just text", create_photo(image_format="TIFF")], ids=len)
def test_refuses_other_formats(render_content, content):
    with pytest.raises(InvalidMediaError) as error:
        render_content(content)

    assert error.value.failure_code == "unsupported_type"


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_refuses_truncated_file(render_content, image_format):
    content = encode_image(decode_image(create_noisy_photo((320, 240))), image_format)

    with pytest.raises(InvalidMediaError) as error:
        render_content(content[: len(content) // 2])

    assert error.value.failure_code == "corrupt_file"
