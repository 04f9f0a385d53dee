import io

from PIL import Image, ImageCms

SRGB_PROFILE = ImageCms.createProfile("sRGB")


def convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return the image in a mode that Lanczos can resample and LittleCMS can convert."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image.convert("RGB") if image.mode in ("1", "P") else image


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return opaque sRGB pixels. Transparent areas become white."""
    if image.mode == "RGBA":
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image)
        image = background
    try:
        return apply_icc_profile(image, icc_profile) if icc_profile else image.convert("RGB")
    except (OSError, ImageCms.PyCMSError):
        # Like browsers, read a file with a damaged or mismatched profile as sRGB.
        return image.convert("RGB")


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
