from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import invite_services, services
from accounts.authentication import EarlierTokenAuthentication
from accounts.models import Role, User
from accounts.permissions import HasCredential
from accounts.principals import (
    AuthorPrincipal,
    get_author,
    get_optional_principal,
    get_principal,
    require_owner,
)
from accounts.serializers import (
    DeviceSerializer,
    IssuedCodeSerializer,
    ProfileSerializer,
    ProfileUpdateSerializer,
    RecoveryCodeSerializer,
    SessionSerializer,
    SignInSerializer,
)
from accounts.tokens import create_session_token
from common.errors import InvalidCodeError
from common.rate_limits import check_rate_limit, count_request
from common.serializers import validate_body
from trips.access import get_owned_trip


class AuthView(APIView):
    authentication_classes = (EarlierTokenAuthentication,)
    permission_classes = (AllowAny,)

    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Redeems an owner, co-author, sign-in, device or recovery code. Each works once."""
        body = validate_body(SignInSerializer, request)
        check_rate_limit(request, "failed_code")
        principal = get_optional_principal(request)
        earlier_device = principal.device if isinstance(principal, AuthorPrincipal) else None
        try:
            device = invite_services.redeem_code(**body, earlier_device=earlier_device)
        except InvalidCodeError:
            count_request(request, "failed_code")
            raise
        session = {
            "session_token": create_session_token(device),
            "user_id": device.user.id,
            "role": device.user.role,
            "name": device.user.name,
        }
        return Response(SessionSerializer(session).data)


class SessionView(APIView):
    @extend_schema(operation_id="signOut", responses={204: None})
    def delete(self, request: Request) -> Response:
        author = get_author(request)
        services.sign_out_device(user=author.user, device_id=author.device.id)
        return Response(status=204)


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_author(request).user).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        user = get_author(request).user
        body = validate_body(ProfileUpdateSerializer, request)
        services.rename_user(user=user, name=body.get("name", user.name))
        return Response(ProfileSerializer(user).data)


class DeviceListView(APIView):
    @extend_schema(operation_id="listDevices", responses=DeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        author = get_author(request)
        devices = author.user.devices.order_by("created_at")
        context = {"current_device": author.device}
        return Response(DeviceSerializer(devices, many=True, context=context).data)


class DeviceView(APIView):
    @extend_schema(operation_id="revokeDevice", responses={204: None})
    def delete(self, request: Request, device_id: UUID) -> Response:
        """Ends the device's token and the unused codes that it created."""
        services.revoke_device(user=get_author(request).user, device_id=device_id)
        return Response(status=204)


class DeviceCodeView(APIView):
    @extend_schema(operation_id="createDeviceCode", request=None, responses=IssuedCodeSerializer)
    def post(self, request: Request) -> Response:
        code = invite_services.create_device_code(issued_by=get_author(request).device)
        return Response(IssuedCodeSerializer(code).data)


class SignInCodeView(APIView):
    @extend_schema(operation_id="createSignInCode", request=None, responses=IssuedCodeSerializer)
    def post(self, request: Request, user_id: UUID) -> Response:
        require_owner(get_principal(request))
        coauthor = get_object_or_404(User, id=user_id, role=Role.COAUTHOR)
        code = invite_services.create_sign_in_code(
            user=coauthor, issued_by=get_author(request).device
        )
        return Response(IssuedCodeSerializer(code).data)


class RecoveryCodeView(APIView):
    @extend_schema(
        operation_id="createRecoveryCode", request=None, responses=RecoveryCodeSerializer
    )
    def post(self, request: Request) -> Response:
        """Replaces the caller's recovery code."""
        code = invite_services.replace_recovery_code(issued_by=get_author(request).device)
        return Response(RecoveryCodeSerializer({"code": code}).data)


class TripInviteView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(operation_id="createInvite", request=None, responses=IssuedCodeSerializer)
    def post(self, request: Request, trip_id: UUID) -> Response:
        trip = get_owned_trip(get_principal(request), trip_id)
        code = invite_services.create_coauthor_invite(
            trip=trip, issued_by=get_author(request).device
        )
        return Response(IssuedCodeSerializer(code).data)
