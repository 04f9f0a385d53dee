import io
import json
from collections.abc import Iterable, Mapping
from typing import IO, Any

import orjson
from django.http import HttpResponse
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


class JsonParser(JSONParser):
    """Uses the standard parser, because orjson rejects text with an unpaired surrogate."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return json.load(stream)
        except (ValueError, RecursionError) as error:
            raise ParseError("The request body is not valid JSON.") from error


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else orjson.dumps(data, option=orjson.OPT_UTC_Z)


def build_large_response(data: Any) -> HttpResponse:
    """A DRF Response is in a reference cycle, which keeps `data` until a full collection."""
    return HttpResponse(JsonRenderer().render(data), content_type=JsonRenderer.media_type)


def build_array_response(items: Iterable[Any]) -> HttpResponse:
    """Encode `items` one at a time, because Python objects take far more memory than JSON."""
    renderer = JsonRenderer()
    body = io.BytesIO()
    body.write(b"[")
    for index, item in enumerate(items):
        if index > 0:
            body.write(b",")
        body.write(renderer.render(item))
    body.write(b"]")
    return HttpResponse(body.getvalue(), content_type=renderer.media_type)


class JsonContentNegotiation(DefaultContentNegotiation):
    """Ignores Accept, so that a request for an image still gets its error as JSON."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
