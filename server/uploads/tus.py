"""The core of the tus 1.0 protocol: https://tus.io/protocols/resumable-upload"""

import io
import re
from typing import IO, Any, cast
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import BaseParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasCredential
from accounts.principals import get_principal
from common.errors import InvalidRequestError
from uploads.access import get_editable_media
from uploads.originals import append_chunk

TUS_VERSION = "1.0.0"
CHUNK_MEDIA_TYPE = "application/offset+octet-stream"

VERSION_HEADER = OpenApiParameter(
    "Tus-Resumable", location=OpenApiParameter.HEADER, enum=[TUS_VERSION], required=True
)
OFFSET_HEADER = OpenApiParameter("Upload-Offset", int, OpenApiParameter.HEADER, required=True)
OFFSET_REPLY_HEADER = OpenApiParameter(
    "Upload-Offset", int, OpenApiParameter.HEADER, response=[204]
)


class UnsupportedTusVersionError(InvalidRequestError):
    status_code = 412
    default_detail = f"Tus-Resumable must be {TUS_VERSION}."


class ChunkParser(BaseParser):
    """Passes the stream on, so that a chunk is never held in memory."""

    media_type = CHUNK_MEDIA_TYPE

    def parse(self, stream: IO[bytes], media_type: Any = None, parser_context: Any = None) -> Any:
        return stream


class MediaUploadView(APIView):
    permission_classes = (HasCredential,)
    parser_classes = (ChunkParser,)

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {"Tus-Resumable": TUS_VERSION, "Cache-Control": "no-store"}

    @extend_schema(
        operation_id="getUploadOffset", parameters=[OFFSET_REPLY_HEADER], responses={204: None}
    )
    def head(self, request: Request, media_id: UUID) -> Response:
        media = get_editable_media(get_principal(request), media_id)
        headers = {"Upload-Offset": str(media.upload_offset), "Upload-Length": str(media.byte_size)}
        return Response(status=204, headers=headers)

    @extend_schema(
        operation_id="uploadChunk",
        parameters=[VERSION_HEADER, OFFSET_HEADER, OFFSET_REPLY_HEADER],
        request={CHUNK_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def patch(self, request: Request, media_id: UUID) -> Response:
        media = get_editable_media(get_principal(request), media_id)
        if request.headers.get("Tus-Resumable") != TUS_VERSION:
            raise UnsupportedTusVersionError(headers={"Tus-Version": TUS_VERSION})
        offset_header = request.headers.get("Upload-Offset", "")
        if not re.fullmatch(r"[0-9]{1,18}", offset_header):
            raise InvalidRequestError("Upload-Offset must be a non-negative integer.")

        # DRF parses an empty body to an empty dictionary.
        chunk = cast(IO[bytes], request.data or io.BytesIO())
        append_chunk(media=media, offset=int(offset_header), chunk=chunk)
        return Response(status=204, headers={"Upload-Offset": str(media.upload_offset)})
