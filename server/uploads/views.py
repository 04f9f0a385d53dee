from uuid import UUID

from django.http import HttpResponse, HttpResponseBase
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import authenticate_share_token
from accounts.permissions import HasCredential
from accounts.principals import AuthorPrincipal, get_principal
from common.errors import InvalidTokenError, NotFoundError
from common.json import build_array_response
from common.serializers import validate_body
from trips.access import get_editable_step, get_readable_trip
from uploads import services
from uploads.access import get_editable_media, get_readable_media
from uploads.delivery import build_file_response
from uploads.models import Variant
from uploads.selectors import iterate_manifest_entries
from uploads.serializers import (
    MediaCreateSerializer,
    MediaManifestEntrySerializer,
    MediaUpdateSerializer,
    MediaUploadSerializer,
)

VARIANT_PARAMETER = OpenApiParameter("variant", location=OpenApiParameter.PATH, enum=Variant.values)
FILE_RESPONSES = {(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY, 304: None}


class MediaListView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="createMedia", request=MediaCreateSerializer, responses=MediaUploadSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_body(MediaCreateSerializer, request)
        step = get_editable_step(get_principal(request), fields.pop("step_id"))
        return Response(MediaUploadSerializer(services.create_media(step=step, **fields)).data)


class MediaDetailView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="updateMedia", request=MediaUpdateSerializer, responses={204: None})
    def patch(self, request: Request, media_id: UUID) -> Response:
        media = get_editable_media(get_principal(request), media_id)
        services.reorder_media(media=media, **validate_body(MediaUpdateSerializer, request))
        return Response(status=204)

    @extend_schema(operation_id="deleteMedia", responses={204: None})
    def delete(self, request: Request, media_id: UUID) -> Response:
        media = get_editable_media(get_principal(request), media_id, include_deleted=True)
        services.delete_media(media=media)
        return Response(status=204)


class MediaFileView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="getMediaFile", parameters=[VARIANT_PARAMETER], responses=FILE_RESPONSES
    )
    def get(self, request: Request, media_id: UUID, variant: Variant) -> HttpResponseBase:
        media = get_readable_media(get_principal(request), media_id, variant)
        return build_file_response(request, media, variant)


class SharedMediaFileView(APIView):
    """For `<img>`, `<video>`, link previews and mail, which cannot send an Authorization header."""

    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="getSharedMediaFile", parameters=[VARIANT_PARAMETER], responses=FILE_RESPONSES
    )
    def get(
        self, request: Request, share_token: str, media_id: UUID, variant: Variant
    ) -> HttpResponseBase:
        try:
            principal = authenticate_share_token(share_token)
        except InvalidTokenError as error:
            raise NotFoundError from error
        media = get_readable_media(principal, media_id, variant)
        return build_file_response(request, media, variant)


@method_decorator(gzip_page, name="dispatch")
class MediaManifestView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="getMediaManifest", responses=MediaManifestEntrySerializer(many=True)
    )
    def get(self, request: Request, trip_id: UUID) -> HttpResponse:
        principal = get_principal(request)
        trip = get_readable_trip(principal, trip_id)
        is_author = isinstance(principal, AuthorPrincipal)
        entries = iterate_manifest_entries(trip_id=trip.id, is_author=is_author)
        return build_array_response(entries)
