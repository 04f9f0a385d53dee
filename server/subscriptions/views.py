from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasCredential
from accounts.principals import FollowerPrincipal, get_principal
from common.errors import PermissionDeniedError
from common.rate_limits import enforce_rate_limit
from common.serializers import validate_body
from followers.models import Follower
from subscriptions import services
from subscriptions.models import EmailSubscription
from subscriptions.serializers import EmailSubscriptionSerializer, SubscribeSerializer

NO_SUBSCRIPTION = {"email": None, "is_confirmed": False}


class EmailSubscriptionView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="getEmailSubscription", responses=EmailSubscriptionSerializer)
    def get(self, request: Request) -> Response:
        """`email` is null without a subscription."""
        subscription = EmailSubscription.objects.filter(follower=_get_follower(request)).first()
        return Response(EmailSubscriptionSerializer(subscription or NO_SUBSCRIPTION).data)

    @extend_schema(
        operation_id="saveEmailSubscription",
        request=SubscribeSerializer,
        responses=EmailSubscriptionSerializer,
    )
    def put(self, request: Request) -> Response:
        """Sends a confirmation mail unless `email` is confirmed. Answers 403 without EMAIL_URL."""
        follower = _get_follower(request)
        body = validate_body(SubscribeSerializer, request)
        enforce_rate_limit(request, "email")
        subscription = services.subscribe_follower(follower=follower, **body)
        return Response(EmailSubscriptionSerializer(subscription).data)

    @extend_schema(operation_id="deleteEmailSubscription", responses={204: None})
    def delete(self, request: Request) -> Response:
        services.unsubscribe_follower(follower=_get_follower(request))
        return Response(status=204)


def _get_follower(request: Request) -> Follower:
    principal = get_principal(request)
    if not isinstance(principal, FollowerPrincipal):
        raise PermissionDeniedError("This operation requires a follower token.")
    return principal.follower
