import io
from contextlib import suppress

from PIL import Image, ImageCms, ImageFilter

from uploads.renditions.cicp import Cicp
from uploads.renditions.hdr import compress_highlight, compute_weighted_sum, decode_hlg, decode_pq

SRGB_PROFILE = ImageCms.createProfile("sRGB")
# Whole names, because Android phones call Display P3 "sRGB EOTF with DCI-P3 Color Gamut".
SRGB_PROFILE_NAMES = ("sRGB", "sRGB built-in", "sRGB IEC61966-2.1")

Matrix = tuple[tuple[float, float, float], ...]
# Linear RGB to linear sRGB, by ITU-T H.273 colour primaries: 9 is BT.2020, 12 is Display P3.
MATRIX_BY_PRIMARIES: dict[int, Matrix] = {
    9: ((1.6605, -0.5876, -0.0728), (-0.1246, 1.1329, -0.0083), (-0.0182, -0.1006, 1.1187)),
    12: ((1.2249, -0.2249, 0), (-0.0421, 1.0421, 0), (-0.0196, -0.0786, 1.0983)),
}
# By ITU-T H.273 transfer characteristics.
HDR_DECODER_BY_TRANSFER = {16: decode_pq, 18: decode_hlg}
GAMMA = 2.2
SDR_LUT_SIZE = 17
HDR_LUT_SIZE = 33


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return the image in a mode that Pillow can resample and LittleCMS can convert."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image, *, icc_profile: bytes | None, cicp: Cicp) -> Image.Image:
    """Return opaque sRGB pixels. `icc_profile` overrules `cicp`. Transparent areas become white."""
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    if icc_profile:
        # Like browsers, read a file with a damaged or mismatched profile as sRGB.
        with suppress(OSError, ImageCms.PyCMSError):
            return apply_icc_profile(image, icc_profile)
    return apply_cicp(image.convert("RGB"), cicp)


def apply_cicp(image: Image.Image, cicp: Cicp) -> Image.Image:
    matrix = MATRIX_BY_PRIMARIES.get(cicp.primaries)
    decode_hdr = HDR_DECODER_BY_TRANSFER.get(cicp.transfer)
    if not (matrix or decode_hdr):
        return image

    def convert_color(*color: float) -> tuple[float, ...]:
        light = decode_hdr(color) if decode_hdr else [value**GAMMA for value in color]
        if matrix:
            light = [compute_weighted_sum(row, light) for row in matrix]
        if decode_hdr:
            light = [compress_highlight(value) for value in light]
        return tuple(max(0, value) ** (1 / GAMMA) for value in light)

    lut_size = HDR_LUT_SIZE if decode_hdr else SDR_LUT_SIZE
    return image.filter(ImageFilter.Color3DLUT.generate(lut_size, convert_color))


def apply_icc_profile(image: Image.Image, icc_profile: bytes) -> Image.Image:
    source_profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
    if source_profile.profile.profile_description in SRGB_PROFILE_NAMES:
        return image.convert("RGB")
    return ImageCms.buildTransform(source_profile, SRGB_PROFILE, image.mode, "RGB").apply(image)


def compute_dominant_color(image: Image.Image) -> str:
    """Return the most frequent of five quantized colours as #rrggbb."""
    quantized = image.resize((32, 32), Image.Resampling.BOX).quantize(colors=5)
    histogram = quantized.histogram()
    palette_offset = 3 * histogram.index(max(histogram))
    palette = bytes(quantized.getpalette() or [])
    return f"#{palette[palette_offset : palette_offset + 3].hex()}"
