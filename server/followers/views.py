from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import EarlierTokenAuthentication
from accounts.permissions import HasCredential
from accounts.principals import FollowerPrincipal, get_optional_principal, get_principal
from accounts.tokens import create_follower_token
from common.rate_limits import enforce_rate_limit
from common.serializers import validate_body
from followers import services
from followers.access import get_removable_follower
from followers.selectors import get_trip_stats
from followers.serializers import (
    FollowerSessionSerializer,
    FollowSerializer,
    StatsSerializer,
    StepViewSerializer,
)
from trips.access import get_authored_trip, get_readable_step


class FollowView(APIView):
    authentication_classes = (EarlierTokenAuthentication,)
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="followTrip", request=FollowSerializer, responses=FollowerSessionSerializer
    )
    def post(self, request: Request) -> Response:
        """An unknown `shareToken` answers 404, and a revoked one 410."""
        body = validate_body(FollowSerializer, request)
        enforce_rate_limit(request, "follow")
        principal = get_optional_principal(request)
        earlier_follower = principal.follower if isinstance(principal, FollowerPrincipal) else None
        follower = services.follow_trip(**body, earlier_follower=earlier_follower)
        session = {
            "follower_token": create_follower_token(follower),
            "follower_id": follower.id,
            "trip_id": follower.trip_id,
        }
        return Response(FollowerSessionSerializer(session).data)


class FollowerView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="removeFollower", responses={204: None})
    def delete(self, request: Request, follower_id: UUID) -> Response:
        follower = get_removable_follower(get_principal(request), follower_id)
        services.remove_follower(follower=follower)
        return Response(status=204)


class RecordViewView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="recordView", request=StepViewSerializer, responses={204: None})
    def post(self, request: Request, step_id: UUID) -> Response:
        principal = get_principal(request)
        step = get_readable_step(principal, step_id)
        body = validate_body(StepViewSerializer, request)
        enforce_rate_limit(request, "view")
        services.record_view(viewer=principal, step=step, **body)
        return Response(status=204)


@method_decorator(gzip_page, name="dispatch")
class StatsView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="getStats", responses=StatsSerializer)
    def get(self, request: Request, trip_id: UUID) -> Response:
        return Response(get_trip_stats(get_authored_trip(get_principal(request), trip_id)))
