"""Streams a stored file. Django's FileResponse ignores Range and, under ASGI, buffers the file."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import closing
from typing import IO

from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.cache import get_conditional_response

from common.errors import InvalidRequestError, NotFoundError
from uploads.models import Media, Variant
from uploads.selectors import get_mime_type
from uploads.storage import build_variant_key, get_media_storage

BLOCK_BYTES = 256 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


class RangeNotSatisfiableError(InvalidRequestError):
    status_code = 416
    default_detail = "The Range starts past the end of the file."


class PreconditionFailedError(InvalidRequestError):
    status_code = 412
    default_detail = "If-Match does not match the ETag."


def build_file_response(request: HttpRequest, media: Media, variant: Variant) -> HttpResponseBase:
    byte_size = media.variant_sizes[variant]
    etag = f'"{media.id.hex}-{variant}-{byte_size}"'
    headers = {
        "ETag": etag,
        "Cache-Control": "private, max-age=31536000, immutable",
        "Vary": "Authorization",
    }
    if conditional_response := get_conditional_response(request, etag=etag):
        if conditional_response.status_code == PreconditionFailedError.status_code:
            raise PreconditionFailedError
        return HttpResponse(status=conditional_response.status_code, headers=headers)

    is_range_current = request.headers.get("If-Range", etag) == etag
    range_header = request.headers.get("Range", "") if is_range_current else ""
    requested_range = parse_range(range_header, byte_size)
    byte_range = requested_range or range(byte_size)
    headers |= {
        "Accept-Ranges": "bytes",
        "Content-Type": get_mime_type(variant, media.mime_type),
        "Content-Length": str(len(byte_range)),
        # nginx would otherwise copy a whole video to its own disk for a slow reader.
        "X-Accel-Buffering": "no",
    }
    if requested_range:
        headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{byte_size}"
    status = 206 if requested_range else 200
    if request.method == "HEAD":
        return HttpResponse(status=status, headers=headers)

    key = build_variant_key(media.id, variant)
    try:
        file = get_media_storage().open_from_offset(key, byte_range.start)
    except FileNotFoundError as error:
        raise NotFoundError(f"File {key} is missing from the storage.") from error
    return StreamingHttpResponse(read_blocks(file, len(byte_range)), status=status, headers=headers)


def parse_range(header: str, byte_size: int) -> range | None:
    """Return None for a header that RFC 9110 lets a server ignore, such as several ranges."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header.strip())
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first and last and int(last) < int(first):
        return None

    if first:
        byte_range = range(int(first), min(int(last) + 1, byte_size) if last else byte_size)
    else:
        byte_range = range(max(0, byte_size - int(last)), byte_size)
    if not byte_range:
        raise RangeNotSatisfiableError(headers={"Content-Range": f"bytes */{byte_size}"})
    return byte_range


async def read_blocks(file: IO[bytes], byte_count: int) -> AsyncIterator[bytes]:
    with closing(file):
        while byte_count > 0:
            block = await asyncio.to_thread(file.read, min(BLOCK_BYTES, byte_count))
            if not block:
                raise EOFError(f"The stored file ended {byte_count} bytes early")
            byte_count -= len(block)
            yield block
