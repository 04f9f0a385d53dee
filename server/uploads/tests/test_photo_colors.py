import pytest
from PIL import Image, ImageCms

from uploads.tests.media_files import (
    BLUE,
    RED,
    convert_to_hdr,
    create_photo,
    decode_preview,
    draw_test_card,
    encode_image,
    encode_with_cicp,
    is_close_color,
)

for_cicp_formats = pytest.mark.parametrize("image_format", ["HEIF", "AVIF", "PNG"])


def build_profile_with_red_and_blue_swapped(name="sBGR built-in"):
    """`name` has 13 characters, like the name that it replaces."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    return swapped.replace("sRGB built-in".encode("utf-16-be"), name.encode("utf-16-be"))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF"])
def test_converts_icc_profile_to_srgb(render_content, image_format):
    profile = build_profile_with_red_and_blue_swapped()

    photo = render_content(encode_image(draw_test_card(), image_format, icc_profile=profile))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), RED[::-1])


def test_converts_profile_whose_name_only_starts_with_srgb(render_content):
    profile = build_profile_with_red_and_blue_swapped(name="sRGB EOTF P3 ")

    photo = render_content(encode_image(draw_test_card(), icc_profile=profile))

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
def test_hdr_still_keeps_its_colors(render_content, image_format, transfer, transfer_code, color):
    image = Image.new("RGB", (64, 64), convert_to_hdr(color, transfer))

    photo = render_content(
        encode_with_cicp(image, image_format, primaries=9, transfer=transfer_code)
    )

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), color)


def test_hdr_highlights_are_not_clipped(render_content):
    # PQ signals of about 250 and 1,000 nits, both brighter than diffuse white.
    image = Image.new("RGB", (64, 64), (154, 154, 154))
    image.paste((192, 192, 192), (32, 0, 64, 64))

    photo = render_content(encode_with_cicp(image, "HEIF", primaries=9, transfer=16))

    preview = decode_preview(photo).convert("L")
    assert 220 < preview.getpixel((8, 8)) < preview.getpixel((56, 8)) - 10


@for_cicp_formats
def test_converts_display_p3_that_is_named_without_a_profile(render_content, image_format):
    red_in_display_p3 = (184, 56, 49)
    image = Image.new("RGB", (64, 64), red_in_display_p3)

    photo = render_content(encode_with_cicp(image, image_format, primaries=12, transfer=13))

    assert is_close_color(decode_preview(photo).getpixel((20, 20)), RED, tolerance=6)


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
def test_converts_every_color_mode(render_content, image, image_format, expected_color):
    photo = render_content(encode_image(image, image_format))

    assert is_close_color(decode_preview(photo).getpixel((4, 4)), expected_color)


def test_dominant_color_is_the_most_frequent_one(render_content):
    photo = render_content(create_photo())

    assert is_close_color(bytes.fromhex(photo.dominant_color[1:]), BLUE)
