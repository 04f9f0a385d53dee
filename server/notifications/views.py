from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasCredential
from accounts.principals import get_principal, require_named_principal
from common.serializers import validate_body, validate_data
from notifications import services
from notifications.selectors import get_notification_page
from notifications.serializers import (
    MarkReadSerializer,
    NotificationPageSerializer,
    NotificationQuerySerializer,
    PushTokenSerializer,
)


@method_decorator(gzip_page, name="dispatch")
class NotificationListView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="listNotifications",
        parameters=[NotificationQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: Request) -> Response:
        recipient = require_named_principal(get_principal(request))
        query = validate_data(NotificationQuerySerializer, request.query_params)
        return Response(get_notification_page(recipient, cursor=query.get("cursor")))


class MarkReadView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="markNotificationsRead", request=MarkReadSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        recipient = require_named_principal(get_principal(request))
        body = validate_body(MarkReadSerializer, request)
        services.mark_notifications_read(recipient_id=recipient.id, **body)
        return Response(status=204)


class PushTokenView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="setPushToken", request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        principal = require_named_principal(get_principal(request))
        services.set_push_token(principal=principal, **validate_body(PushTokenSerializer, request))
        return Response(status=204)

    @extend_schema(operation_id="deletePushToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        principal = require_named_principal(get_principal(request))
        services.set_push_token(principal=principal, push_token=None)
        return Response(status=204)
