import struct

import pytest
from PIL import Image, ImageCms

from uploads.models import Variant
from uploads.renditions.errors import InvalidMediaError
from uploads.renditions.photos import render_photo
from uploads.tests.media_files import (
    BLUE,
    CAMERA_NAME,
    RED,
    build_exif,
    convert_to_hdr,
    create_noisy_photo,
    create_photo,
    decode_image,
    draw_test_card,
    encode_image,
    encode_with_cicp,
    find_red_quarter,
    is_close_color,
)

MIME_TYPES = {
    "JPEG": "image/jpeg",
    "HEIF": "image/heic",
    "PNG": "image/png",
    "WEBP": "image/webp",
    "AVIF": "image/avif",
}
for_cicp_formats = pytest.mark.parametrize("image_format", ["HEIF", "AVIF", "PNG"])


@pytest.fixture
def render(tmp_path):
    def render_content(content):
        path = tmp_path / "original"
        path.write_bytes(content)
        return render_photo(path)

    return render_content


def decode_preview(photo):
    return decode_image(photo.renditions[Variant.PREVIEW])


def build_profile_with_red_and_blue_swapped(name="sBGR built-in"):
    """`name` has 13 characters, like the name that it replaces."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    return swapped.replace("sRGB built-in".encode("utf-16-be"), name.encode("utf-16-be"))


@pytest.mark.parametrize(("image_format", "expected_mime_type"), MIME_TYPES.items())
def test_reads_type_and_size_from_content(render, image_format, expected_mime_type):
    photo = render(create_photo((320, 240), image_format))

    assert (photo.mime_type, photo.width, photo.height) == (expected_mime_type, 320, 240)


@pytest.mark.parametrize(
    ("size", "expected_sizes"),
    [
        ((4000, 3000), [(1600, 1200), (720, 540), (160, 160)]),
        ((100, 80), [(100, 80), (100, 80), (80, 80)]),
        ((8000, 2), [(1600, 1), (720, 1), (1, 1)]),
    ],
)
def test_renditions_fit_their_limits_and_are_never_upscaled(render, size, expected_sizes):
    photo = render(create_photo(size))

    assert [decode_image(content).size for content in photo.renditions.values()] == expected_sizes


@pytest.mark.parametrize(
    ("orientation", "expected_quarter"),
    list(enumerate(["top left", "top right", "bottom right", "bottom left"] * 2, start=1)),
)
def test_applies_exif_orientation(render, orientation, expected_quarter):
    photo = render(encode_image(draw_test_card(), exif=build_exif(orientation)))

    assert find_red_quarter(decode_preview(photo)) == expected_quarter
    assert (photo.width, photo.height) == ((240, 320) if orientation >= 5 else (320, 240))


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_portrait_photo_is_rotated_exactly_once(render, image_format):
    # The HEIF encoder writes both a container rotation and the EXIF tag, like an iPhone.
    photo = render(encode_image(draw_test_card(), image_format, exif=build_exif(orientation=6)))

    preview = decode_preview(photo)
    assert (photo.width, photo.height) == preview.size == (240, 320)
    assert find_red_quarter(preview) == "top right"


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_renditions_carry_no_metadata(render, image_format):
    text = CAMERA_NAME.encode()
    content = encode_image(
        draw_test_card(), image_format, exif=build_exif(), comment=text, xmp=text
    )

    for rendition in render(content).renditions.values():
        assert [marker for marker, _ in decode_image(rendition).applist] == ["APP0"]
        assert text not in rendition


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_converts_icc_profile_to_srgb(render, image_format):
    profile = build_profile_with_red_and_blue_swapped()

    photo = render(encode_image(draw_test_card(), image_format, icc_profile=profile))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), RED[::-1])


def test_converts_profile_whose_name_only_starts_with_srgb(render):
    profile = build_profile_with_red_and_blue_swapped(name="sRGB EOTF P3 ")

    photo = render(encode_image(draw_test_card(), icc_profile=profile))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), RED[::-1])


@for_cicp_formats
@pytest.mark.parametrize(
    ("transfer", "transfer_code", "color"),
    [
        ("smpte2084", 16, RED),
        ("smpte2084", 16, (120, 120, 120)),
        # zscale applies the HLG system gamma per channel, which equals BT.2100 only for greys.
        ("arib-std-b67", 18, (60, 60, 60)),
        ("arib-std-b67", 18, (180, 180, 180)),
    ],
)
def test_hdr_still_keeps_its_colors(render, image_format, transfer, transfer_code, color):
    image = Image.new("RGB", (64, 64), convert_to_hdr(color, transfer))

    photo = render(encode_with_cicp(image, image_format, primaries=9, transfer=transfer_code))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), color)


def test_hdr_highlights_are_not_clipped(render):
    # PQ signals of about 250 and 1,000 nits, both brighter than diffuse white.
    image = Image.new("RGB", (64, 64), (154, 154, 154))
    image.paste((192, 192, 192), (32, 0, 64, 64))

    photo = render(encode_with_cicp(image, "HEIF", primaries=9, transfer=16))

    preview = decode_preview(photo).convert("L")
    assert 220 < preview.getpixel((8, 8)) < preview.getpixel((56, 8)) - 10


@for_cicp_formats
def test_converts_display_p3_that_is_named_without_a_profile(render, image_format):
    red_in_display_p3 = (184, 56, 49)
    image = Image.new("RGB", (64, 64), red_in_display_p3)

    photo = render(encode_with_cicp(image, image_format, primaries=12, transfer=13))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), RED, tolerance=6)


@pytest.mark.parametrize("options", [{"icc_profile": b"garbage"}, {"exif": b"Exif\0\0garbage"}])
def test_damaged_metadata_does_not_fail_the_photo(render, options):
    photo = render(encode_image(draw_test_card(), **options))

    assert find_red_quarter(decode_preview(photo)) == "top left"


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("LA", (8, 8), (90, 255)), "PNG", (90, 90, 90)),
        (Image.new("I;16", (8, 8), 0x8000), "PNG", (128, 128, 128)),
        (Image.new("1", (8, 8), 1), "PNG", (255, 255, 255)),
        (Image.new("RGB", (8, 8), RED).quantize(), "PNG", RED),
        (Image.new("RGB", (8, 8), RED).convert("CMYK"), "JPEG", RED),
    ],
    ids=["transparent", "grey-alpha", "16-bit", "1-bit", "palette", "cmyk"],
)
def test_converts_every_color_mode(render, image, image_format, expected_color):
    photo = render(encode_image(image, image_format))

    assert is_close_color(decode_preview(photo).getpixel((4, 4)), expected_color)


def test_dominant_color_is_the_most_frequent_one(render):
    photo = render(create_photo())

    assert is_close_color(bytes.fromhex(photo.dominant_color[1:]), BLUE)


def test_motion_photo_is_a_photo(render):
    photo = render(create_photo() + b"\0\0\0\x18ftypmp42" + bytes(1000))

    assert photo.mime_type == "image/jpeg"


def test_accepts_200_megapixel_jpeg(render):
    photo = render(encode_image(Image.new("L", (16_320, 12_240), 128)))

    assert (photo.width, photo.height) == (16_320, 12_240)
    assert decode_preview(photo).size == (1600, 1200)


def test_refuses_larger_image_before_decoding(render):
    content = bytearray(create_photo())
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, 20_000, 20_000)

    with pytest.raises(InvalidMediaError) as error:
        render(content)

    assert error.value.failure_code == "too_large"


@pytest.mark.parametrize("content", [b"Just text", create_photo(image_format="TIFF")], ids=len)
def test_refuses_other_formats(render, content):
    with pytest.raises(InvalidMediaError) as error:
        render(content)

    assert error.value.failure_code == "unsupported_type"


@pytest.mark.parametrize("image_format", MIME_TYPES)
def test_refuses_truncated_file(render, image_format):
    content = encode_image(decode_image(create_noisy_photo((320, 240))), image_format)

    with pytest.raises(InvalidMediaError) as error:
        render(content[: len(content) // 2])

    assert error.value.failure_code == "corrupt_file"
