"""Reads the ITU-T H.273 code points with which a photo may name its colour space."""

from typing import IO, NamedTuple

from PIL import Image, PngImagePlugin

UNSPECIFIED = 2
PNG_SIGNATURE_BYTES = 8


class Cicp(NamedTuple):
    primaries: int = UNSPECIFIED
    transfer: int = UNSPECIFIED


def read_cicp(image: Image.Image, file: IO[bytes]) -> Cicp:
    """`image` was opened from `file`. Pillow reports no code points for AVIF and PNG."""
    if image.format == "PNG":
        return _read_png_cicp(file)
    profile = _read_avif_profile(file) if image.format == "AVIF" else image.info.get("nclx_profile")
    if profile is None:
        return Cicp()
    return Cicp(profile["color_primaries"], profile["transfer_characteristics"])


def _read_avif_profile(file: IO[bytes]) -> dict[str, int] | None:
    """libheif has no AV1 decoder here, but it reads the container that AVIF shares with HEIF."""
    from pillow_heif import open_heif

    file.seek(0)
    try:
        profile: dict[str, int] | None = open_heif(file).info.get("nclx_profile")
    except (EOFError, RuntimeError, SyntaxError, ValueError):
        # Pillow may still decode the pixels, which then count as sRGB.
        return None
    return profile


def _read_png_cicp(file: IO[bytes]) -> Cicp:
    file.seek(PNG_SIGNATURE_BYTES)
    chunks = PngImagePlugin.ChunkStream(file)
    while True:
        chunk_type, _, length = chunks.read()
        if chunk_type == b"IDAT":
            return Cicp()
        content = file.read(length)
        if chunk_type == b"cICP":
            return Cicp(*content[:2])
        chunks.crc_skip(chunk_type, content)
