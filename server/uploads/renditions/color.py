import io
from collections.abc import Mapping
from contextlib import suppress
from typing import Any

from PIL import Image, ImageCms, ImageFilter

SRGB_PROFILE = ImageCms.createProfile("sRGB")

Matrix = tuple[tuple[float, float, float], ...]
# Linear RGB to linear sRGB, by ITU-T H.273 colour primaries: 9 is BT.2020, 12 is Display P3.
MATRIX_BY_PRIMARIES: dict[int, Matrix] = {
    9: ((1.6605, -0.5876, -0.0728), (-0.1246, 1.1329, -0.0083), (-0.0182, -0.1006, 1.1187)),
    12: ((1.2249, -0.2249, 0), (-0.0421, 1.0421, 0), (-0.0196, -0.0786, 1.0983)),
}
GAMMA = 2.2


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return the image in a mode that Lanczos can resample and LittleCMS can convert."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image, info: Mapping[Any, Any]) -> Image.Image:
    """Return opaque sRGB pixels, given the file's `info`. Transparent areas become white."""
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    if icc_profile := info.get("icc_profile"):
        # Like browsers, read a file with a damaged or mismatched profile as sRGB.
        with suppress(OSError, ImageCms.PyCMSError):
            return apply_icc_profile(image, icc_profile)
    # A HEIF file may name its primaries instead of embedding a profile.
    matrix = MATRIX_BY_PRIMARIES.get(info.get("nclx_profile", {}).get("color_primaries"))
    return apply_matrix(image.convert("RGB"), matrix) if matrix else image.convert("RGB")


def apply_matrix(image: Image.Image, matrix: Matrix) -> Image.Image:
    def convert_color(*color: float) -> tuple[float, ...]:
        linear_color = [
            sum(weight * value**GAMMA for weight, value in zip(row, color, strict=True))
            for row in matrix
        ]
        return tuple(max(0, value) ** (1 / GAMMA) for value in linear_color)

    return image.filter(ImageFilter.Color3DLUT.generate(17, convert_color))


def apply_icc_profile(image: Image.Image, icc_profile: bytes) -> Image.Image:
    source_profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
    if ImageCms.getProfileDescription(source_profile).startswith("sRGB"):
        return image.convert("RGB")
    return ImageCms.buildTransform(source_profile, SRGB_PROFILE, image.mode, "RGB").apply(image)


def compute_dominant_color(image: Image.Image) -> str:
    """Return the most frequent of five quantized colours as #rrggbb."""
    quantized = image.resize((32, 32), Image.Resampling.BOX).quantize(colors=5)
    histogram = quantized.histogram()
    palette_offset = 3 * histogram.index(max(histogram))
    palette = bytes(quantized.getpalette() or [])
    return f"#{palette[palette_offset : palette_offset + 3].hex()}"
