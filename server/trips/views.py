from uuid import UUID

from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasCredential
from accounts.principals import (
    AuthorPrincipal,
    get_author,
    get_principal,
    require_author,
    require_owner,
)
from common.errors import PermissionDeniedError
from common.json import build_large_response
from common.serializers import validate_body, validate_data
from trips import access, selectors, serializers, services, step_services
from trips.models import ShareLink
from trips.sync import list_changes


class TripListView(APIView):
    @extend_schema(operation_id="listTrips", responses=serializers.TripSerializer(many=True))
    def get(self, request: Request) -> Response:
        trips = selectors.list_trip_summaries(get_author(request))
        return Response(serializers.TripSerializer(trips, many=True).data)


class TripView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="createTrip",
        request=serializers.TripCreateSerializer,
        responses=serializers.TripSerializer,
    )
    def put(self, request: Request, trip_id: UUID) -> Response:
        """A repeat changes nothing. A deleted trip answers 404."""
        owner = require_owner(get_principal(request))
        body = validate_body(serializers.TripCreateSerializer, request)
        services.create_trip(trip_id=trip_id, owner=owner.user, **body)
        return Response(serializers.TripSerializer(selectors.get_trip_summary(owner, trip_id)).data)

    @extend_schema(
        operation_id="updateTrip",
        request=serializers.TripUpdateSerializer,
        responses=serializers.TripSerializer,
    )
    def patch(self, request: Request, trip_id: UUID) -> Response:
        principal = get_principal(request)
        access.get_owned_trip(principal, trip_id)
        changes = validate_body(serializers.TripUpdateSerializer, request)
        services.update_trip(trip_id=trip_id, changes=changes)
        trip = selectors.get_trip_summary(principal, trip_id)
        return Response(serializers.TripSerializer(trip).data)

    @extend_schema(operation_id="deleteTrip", responses={204: None})
    def delete(self, request: Request, trip_id: UUID) -> Response:
        access.get_owned_trip(get_principal(request), trip_id, include_deleted=True)
        services.delete_trip(trip_id=trip_id)
        return Response(status=204)


class SharedTripView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="getSharedTrip", responses=serializers.TripSerializer)
    def get(self, request: Request) -> Response:
        """The trip that a share token or follower token belongs to."""
        principal = get_principal(request)
        if isinstance(principal, AuthorPrincipal):
            raise PermissionDeniedError("This operation requires a share or follower token.")
        trip = selectors.get_trip_summary(principal, principal.share_link.trip_id)
        return Response(serializers.TripSerializer(trip).data)


@method_decorator(gzip_page, name="dispatch")
class SyncView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="syncTrip",
        parameters=[serializers.SyncQuerySerializer],
        responses=serializers.SyncPageSerializer,
    )
    def get(self, request: Request, trip_id: UUID) -> HttpResponse:
        """Changes after revision `since`. Repeat with `since=revision` while `hasMore`."""
        principal = get_principal(request)
        trip = selectors.get_trip_summary(principal, trip_id)
        since = validate_data(serializers.SyncQuerySerializer, request.query_params)["since"]
        page = list_changes(trip, since=since, is_author=isinstance(principal, AuthorPrincipal))
        return build_large_response(
            {
                "epoch": trip.epoch,
                "revision": page.revision,
                "hasMore": page.revision < trip.revision,
                "trip": serializers.TripSerializer(trip).data,
                "steps": page.steps,
                "deletedStepIds": page.deleted_step_ids,
                "comments": page.comments,
                "deletedCommentIds": page.deleted_comment_ids,
            }
        )


class StepView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="createStep",
        request=serializers.StepCreateSerializer,
        responses=serializers.StepSerializer,
    )
    def put(self, request: Request, step_id: UUID) -> Response:
        """A repeat changes nothing. A deleted step answers 404."""
        principal = get_principal(request)
        body = validate_body(serializers.StepCreateSerializer, request)
        access.get_readable_trip(principal, body["trip_id"])
        step_services.create_step(step_id=step_id, author=require_author(principal).user, **body)
        return Response(selectors.get_step_row_for_author(step_id))

    @extend_schema(
        operation_id="updateStep",
        request=serializers.StepUpdateSerializer,
        responses=serializers.StepSerializer,
    )
    def patch(self, request: Request, step_id: UUID) -> Response:
        """Answers 409 when the stored text is neither `previousText` nor `text`."""
        step = access.get_editable_step(get_principal(request), step_id)
        changes = validate_body(serializers.StepUpdateSerializer, request)
        previous_text = changes.pop("previous_text", None)
        step_services.update_step(step=step, changes=changes, previous_text=previous_text)
        return Response(selectors.get_step_row_for_author(step_id))

    @extend_schema(operation_id="deleteStep", responses={204: None})
    def delete(self, request: Request, step_id: UUID) -> Response:
        step = access.get_editable_step(get_principal(request), step_id, include_deleted=True)
        step_services.delete_step(step=step)
        return Response(status=204)


class ShareLinkView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="getShareLink", responses=serializers.ShareLinkSerializer)
    def get(self, request: Request, trip_id: UUID) -> Response:
        trip = access.get_authored_trip(get_principal(request), trip_id)
        return _create_share_link_response(trip.share_links.filter(revoked_at=None).first())

    @extend_schema(
        operation_id="createShareLink", request=None, responses=serializers.ShareLinkSerializer
    )
    def post(self, request: Request, trip_id: UUID) -> Response:
        """Revokes the current link, if there is one."""
        access.get_owned_trip(get_principal(request), trip_id)
        return _create_share_link_response(services.replace_share_link(trip_id=trip_id))

    @extend_schema(operation_id="revokeShareLink", responses={204: None})
    def delete(self, request: Request, trip_id: UUID) -> Response:
        access.get_owned_trip(get_principal(request), trip_id)
        services.revoke_share_link(trip_id=trip_id)
        return Response(status=204)


class AuthorListView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="listAuthors", responses=serializers.TripAuthorSerializer(many=True)
    )
    def get(self, request: Request, trip_id: UUID) -> Response:
        """The owner, then the current co-authors."""
        principal = get_principal(request)
        trip = selectors.get_trip_summary(principal, trip_id)
        require_author(principal)
        authors = serializers.TripSerializer(trip).data["authors"]
        return Response([author for author in authors if author["isActive"]])


class AuthorView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="removeAuthor", responses={204: None})
    def delete(self, request: Request, trip_id: UUID, user_id: UUID) -> Response:
        access.get_owned_trip(get_principal(request), trip_id)
        services.remove_coauthor(trip_id=trip_id, user_id=user_id)
        return Response(status=204)


def _create_share_link_response(share_link: ShareLink | None) -> Response:
    if share_link is None:
        return Response({"shareToken": None, "url": None})
    url = selectors.build_share_url(share_link.token)
    return Response({"shareToken": share_link.token, "url": url})
