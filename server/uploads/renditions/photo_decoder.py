"""A program that prints one photo's renditions as JSON; `photos.render_photo` runs it.

It starts once per photo, so it imports nothing from Django.
"""

import base64
import io
import json
import re
import struct
import sys
from pathlib import Path
from typing import Any

from PIL import ExifTags, Image, ImageOps

from uploads.renditions.cicp import Cicp, read_cicp
from uploads.renditions.color import compute_dominant_color, convert_to_8_bit, convert_to_srgb
from uploads.renditions.sizes import ICON_EDGE, PREVIEW_LONG_EDGE, THUMBNAIL_LONG_EDGE, fit_size

# The "200 MP" sensors of phones write 16,320 x 12,240 or 16,384 x 12,288 pixels.
MAX_PIXEL_COUNT = 16_384 * 12_288
JPEG_QUALITY = 80

FORMATS_BY_SIGNATURE = {
    rb"\xff\xd8\xff": ("JPEG",),
    rb"\x89PNG": ("PNG",),
    rb"RIFF....WEBP": ("WEBP",),
    rb"....ftyp": ("AVIF", "HEIF"),
}
MIME_TYPES = {
    "JPEG": "image/jpeg",
    "MPO": "image/jpeg",  # Pillow's name for a JPEG with a second image, such as a gain map.
    "PNG": "image/png",
    "WEBP": "image/webp",
    "AVIF": "image/avif",
    "HEIF": "image/heic",
}
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
SIDEWAYS_ORIENTATIONS = (5, 6, 7, 8)
DECODER_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)

# decode_photo applies MAX_PIXEL_COUNT itself; Pillow's own limit is below it.
Image.MAX_IMAGE_PIXELS = None


def decode_photo(file: io.BufferedReader) -> dict[str, Any]:
    """Return the fields of RenderedPhoto, or `failure_code` and `message`."""
    formats = detect_formats(file.peek(12))
    if not formats:
        return {"failure_code": "unsupported_type", "message": "Unknown file signature"}
    if "HEIF" in formats:
        # Loading libheif takes a tenth of the time of a whole JPEG.
        from pillow_heif import register_heif_opener

        register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)

    try:
        image = Image.open(file, formats=formats)
        if image.width * image.height > MAX_PIXEL_COUNT:
            return {"failure_code": "too_large", "message": f"The size is {image.size}"}
        stored_size = image.size
        orientation = read_orientation(image)
        preview = decode_preview(image, orientation=orientation, cicp=read_cicp(image, file))
    except DECODER_ERRORS as error:
        return {"failure_code": "corrupt_file", "message": str(error)}

    width, height = stored_size[::-1] if orientation in SIDEWAYS_ORIENTATIONS else stored_size
    thumbnail_size = fit_size(preview.size, THUMBNAIL_LONG_EDGE)
    thumbnail = preview.resize(thumbnail_size, Image.Resampling.LANCZOS)
    icon = crop_icon(thumbnail if min(thumbnail_size) >= ICON_EDGE else preview)
    return {
        "mime_type": MIME_TYPES[str(image.format)],
        "width": width,
        "height": height,
        "dominant_color": compute_dominant_color(icon),
        "renditions": {
            "preview": encode_base64_jpeg(preview),
            "thumbnail": encode_base64_jpeg(thumbnail),
            "icon": encode_base64_jpeg(icon),
        },
    }


def detect_formats(header: bytes) -> tuple[str, ...]:
    for signature, formats in FORMATS_BY_SIGNATURE.items():
        if re.match(signature, header, re.DOTALL):
            return formats
    return ()


def read_orientation(image: Image.Image) -> int:
    """pillow-heif applies the container's rotation itself and resets this tag to 1."""
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, TypeError, ValueError, struct.error):
        # Damaged EXIF data does not make the pixels unreadable.
        return 1


def decode_preview(image: Image.Image, *, orientation: int, cicp: Cicp) -> Image.Image:
    preview_size = fit_size(image.size, PREVIEW_LONG_EDGE)
    # libjpeg then decodes at 1/2, 1/4 or 1/8 scale. That needs a size with the stored aspect
    # ratio and an image that is not loaded yet, so the transposition comes last.
    image.draft(None, preview_size)
    # Less than a halving is left after that, where bicubic nearly equals Lanczos at half the cost.
    resized = convert_to_8_bit(image).resize(preview_size, Image.Resampling.BICUBIC, reducing_gap=2)
    preview = convert_to_srgb(resized, icc_profile=image.info.get("icc_profile"), cicp=cicp)
    # The JPEG encoder would copy some entries of `info`, such as the comment.
    preview.info.clear()
    if orientation in TRANSPOSE_BY_ORIENTATION:
        return preview.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    return preview


def crop_icon(image: Image.Image) -> Image.Image:
    edge = min(ICON_EDGE, *image.size)
    return ImageOps.fit(image, (edge, edge), Image.Resampling.LANCZOS)


def encode_base64_jpeg(image: Image.Image) -> str:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return base64.b64encode(buffer.getvalue()).decode()


if __name__ == "__main__":
    with Path(sys.argv[1]).open("rb") as source_file:
        print(json.dumps(decode_photo(source_file)))
