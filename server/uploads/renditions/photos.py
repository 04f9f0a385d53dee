import io
import re
import struct
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from uploads.limits import MAX_PIXEL_COUNT
from uploads.models import FailureCode, Variant
from uploads.renditions.color import compute_dominant_color, convert_to_8_bit, convert_to_srgb
from uploads.renditions.errors import InvalidMediaError

PREVIEW_LONG_EDGE = 1600
THUMBNAIL_LONG_EDGE = 720
ICON_EDGE = 160
JPEG_QUALITY = 80

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP|....ftyp", re.DOTALL)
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

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# render_photo applies MAX_PIXEL_COUNT before decoding; Pillow's own limit is below it.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class RenderedPhoto:
    mime_type: str
    width: int
    height: int
    dominant_color: str
    renditions: dict[Variant, bytes]


def render_photo(path: Path) -> RenderedPhoto:
    """Decode the file once and return its upright size and its three JPEG renditions."""
    with path.open("rb") as file:
        try:
            image = Image.open(file, formats=ACCEPTED_FORMATS)
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise InvalidMediaError(
                    FailureCode.TOO_LARGE, f"Size {image.size} exceeds {MAX_PIXEL_COUNT} pixels"
                )
            width, height = image.size
            orientation = read_orientation(image)
            preview = decode_preview(image, orientation)
        except UnidentifiedImageError as error:
            raise InvalidMediaError(classify_unreadable_file(path), "Unreadable header") from error
        except DECODER_ERRORS as error:
            raise InvalidMediaError(FailureCode.CORRUPT_FILE, str(error)) from error

    if orientation in SIDEWAYS_ORIENTATIONS:
        width, height = height, width
    thumbnail = preview.resize(
        fit_size(preview.size, THUMBNAIL_LONG_EDGE), Image.Resampling.LANCZOS
    )
    icon = crop_icon(thumbnail if min(thumbnail.size) >= ICON_EDGE else preview)
    return RenderedPhoto(
        mime_type=MIME_TYPES[str(image.format)],
        width=width,
        height=height,
        dominant_color=compute_dominant_color(icon),
        renditions={
            Variant.PREVIEW: encode_jpeg(preview),
            Variant.THUMBNAIL: encode_jpeg(thumbnail),
            Variant.ICON: encode_jpeg(icon),
        },
    )


def classify_unreadable_file(path: Path) -> FailureCode:
    with path.open("rb") as file:
        has_known_signature = SIGNATURE_PATTERN.match(file.read(12))
    return FailureCode.CORRUPT_FILE if has_known_signature else FailureCode.UNSUPPORTED_TYPE


def fit_size(size: tuple[int, int], max_long_edge: int) -> tuple[int, int]:
    scale = min(1, max_long_edge / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def read_orientation(image: Image.Image) -> int:
    """pillow-heif applies the container's rotation itself and resets this tag to 1."""
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, TypeError, ValueError, struct.error):
        # Damaged EXIF data does not make the pixels unreadable.
        return 1


def decode_preview(image: Image.Image, orientation: int) -> Image.Image:
    preview_size = fit_size(image.size, PREVIEW_LONG_EDGE)
    # libjpeg then decodes at 1/2, 1/4 or 1/8 scale. That needs a size with the stored aspect
    # ratio and an image that is not loaded yet, so the transposition comes last.
    image.draft(None, preview_size)
    resized = convert_to_8_bit(image).resize(preview_size, Image.Resampling.LANCZOS, reducing_gap=2)
    preview = convert_to_srgb(resized, image.info.get("icc_profile"))
    # The JPEG encoder would copy some entries of `info`, such as the comment.
    preview.info.clear()
    if orientation in TRANSPOSE_BY_ORIENTATION:
        return preview.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    return preview


def crop_icon(image: Image.Image) -> Image.Image:
    edge = min(ICON_EDGE, *image.size)
    return ImageOps.fit(image, (edge, edge), Image.Resampling.LANCZOS)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
