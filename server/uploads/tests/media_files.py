"""Generates the photos and videos that the tests upload, and inspects the results."""

import io
import json
import struct
import subprocess

from PIL import ExifTags, Image, ImageDraw, PngImagePlugin
from pillow_heif import register_heif_opener

register_heif_opener()

RED = (200, 40, 40)
BLUE = (40, 70, 190)
CAMERA_NAME = "SecretCamera"
VIDEO_LOCATION = "+41.8902+012.4922/"
H264_ARGUMENTS = ("-codec:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p")
HEVC_ARGUMENTS = ("-codec:v", "libx265", "-preset", "ultrafast", "-tag:v", "hvc1")


def draw_test_card(size=(320, 240)):
    """Return a blue image whose top left quarter is red, so that any rotation or flip shows."""
    image = Image.new("RGB", size, BLUE)
    ImageDraw.Draw(image).rectangle((0, 0, size[0] // 2, size[1] // 2), fill=RED)
    return image


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = CAMERA_NAME
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (41.0, 53.0, 24.0),
    }
    return exif.tobytes()


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_with_cicp(image, image_format, *, primaries, transfer):
    """Return a file that names its colour space by ITU-T H.273 code points, without a profile."""
    if image_format == "PNG":
        chunks = PngImagePlugin.PngInfo()
        chunks.add(b"cICP", bytes([primaries, transfer, 0, 1]))
        return encode_image(image, "PNG", pnginfo=chunks)
    if image_format == "AVIF":
        # Pillow's encoder has no option for the code points.
        content = bytearray(encode_image(image, "AVIF", quality=95))
        struct.pack_into(">HH", content, content.index(b"nclx") + 4, primaries, transfer)
        return bytes(content)
    tags = {"color_primaries": primaries, "transfer_characteristics": transfer}
    return encode_image(image, "HEIF", quality=95, **tags)


def create_photo(size=(320, 240), image_format="JPEG"):
    return encode_image(draw_test_card(size), image_format, exif=build_exif())


def create_noisy_photo(size):
    """Return a JPEG that compresses as poorly as a real photo."""
    noise = Image.effect_noise(size, 12).convert("RGB")
    return encode_image(Image.blend(draw_test_card(size), noise, 0.5), quality=90)


def decode_image(content):
    return Image.open(io.BytesIO(content))


def decode_preview(rendered_photo):
    return decode_image(rendered_photo.renditions["preview"])


def is_close_color(actual, expected, tolerance=12):
    return all(abs(a - b) <= tolerance for a, b in zip(actual, expected, strict=True))


def find_red_quarter(image):
    points = {
        "top left": (1, 1),
        "top right": (3, 1),
        "bottom left": (1, 3),
        "bottom right": (3, 3),
    }
    for name, (x, y) in points.items():
        if is_close_color(image.getpixel((image.width * x // 4, image.height * y // 4)), RED):
            return name
    return None


def run_ffmpeg(*arguments):
    command = ["ffmpeg", "-loglevel", "error", "-y", *map(str, arguments)]
    return subprocess.run(command, capture_output=True, check=True).stdout


def create_video(
    directory,
    *,
    size=(320, 240),
    duration_sec=0.5,
    frame_rate=10,
    video_arguments=H264_ARGUMENTS,
    has_audio=True,
    name="video.mp4",
):
    card_path = directory / "card.png"
    draw_test_card(size).save(card_path)
    audio_arguments = ("-f", "lavfi", "-i", "sine") if has_audio else ()
    run_ffmpeg(
        *("-loop", 1, "-framerate", frame_rate, "-i", card_path, *audio_arguments),
        *("-t", duration_sec, *video_arguments, "-movflags", "+faststart"),
        *("-metadata", f"location={VIDEO_LOCATION}", "-metadata", f"title={CAMERA_NAME}"),
        directory / name,
    )
    return directory / name


def create_padded_video(directory, byte_size):
    """Return a short video, filled up to `byte_size` with a `free` box that players skip."""
    content = create_video(directory).read_bytes()
    return (content + (byte_size - len(content)).to_bytes(4) + b"free").ljust(byte_size, b"\x01")


def create_hdr_video(directory, transfer):
    """Return the test card as a phone records it in HDR: 10-bit HEVC in BT.2020."""
    to_hdr = (
        "format=gbrp,setparams=color_trc=bt709:color_primaries=bt709:colorspace=gbr:range=full,"
        "zscale=t=linear,format=gbrpf32le,"
        f"zscale=t={transfer}:p=bt2020:m=bt2020nc:r=limited:npl=203,format=yuv420p10le"
    )
    tags = ("-color_trc", transfer, "-color_primaries", "bt2020", "-colorspace", "bt2020nc")
    return create_video(directory, video_arguments=("-vf", to_hdr, *HEVC_ARGUMENTS, *tags))


def convert_to_hdr(color, transfer):
    """Return the 8-bit BT.2020 signal of an sRGB colour, as ffmpeg computes it."""
    filters = (
        f"color=#{bytes(color).hex()}:size=2x2,format=gbrp,"
        "setparams=color_trc=iec61966-2-1:color_primaries=bt709:colorspace=gbr:range=full,"
        f"zscale=t=linear,format=gbrpf32le,zscale=t={transfer}:p=bt2020:npl=203,format=gbrp"
    )
    output_arguments = ("-frames:v", 1, "-pix_fmt", "rgb24", "-f", "rawvideo", "pipe:")
    return tuple(run_ffmpeg("-f", "lavfi", "-i", filters, *output_arguments)[:3])


def set_clockwise_rotation_flag(path):
    """Replace the first track's matrix, as a phone held upright does. The pixels stay sideways."""
    content = bytearray(path.read_bytes())
    matrix_offset = content.index(b"tkhd") + 44
    matrix = (0, 1 << 16, 0, -(1 << 16), 0, 0, 0, 0, 1 << 30)
    content[matrix_offset : matrix_offset + 36] = b"".join(
        value.to_bytes(4, signed=True) for value in matrix
    )
    path.write_bytes(content)


def decode_first_frame(path):
    return decode_image(
        run_ffmpeg("-i", path, "-frames:v", 1, "-pix_fmt", "rgb24", "-f", "apng", "pipe:")
    )


def probe_streams(path):
    command = ["ffprobe", "-loglevel", "error", "-show_streams", "-of", "json", str(path)]
    return json.loads(subprocess.run(command, capture_output=True, check=True).stdout)["streams"]
