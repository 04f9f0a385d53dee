import shutil

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.principals import get_principal, require_owner
from common.models import ServerState
from common.serializers import CamelCaseSerializer


class HealthSerializer(CamelCaseSerializer):
    version = serializers.CharField()
    epoch = serializers.UUIDField()
    tile_url = serializers.CharField()
    tile_attribution = serializers.CharField()
    email_enabled = serializers.BooleanField()


class ServerStatusSerializer(CamelCaseSerializer):
    version = serializers.CharField()
    free_bytes = serializers.IntegerField()
    total_bytes = serializers.IntegerField()
    last_backup_at = serializers.DateTimeField(allow_null=True)


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(operation_id="getHealth", responses=HealthSerializer, auth=[])
    def get(self, request: Request) -> Response:
        """Answers 503 while the database is unavailable."""
        health = {
            "version": settings.SERVER_VERSION,
            "epoch": ServerState.objects.get().epoch,
            "tile_url": settings.TILE_URL,
            "tile_attribution": settings.TILE_ATTRIBUTION,
            "email_enabled": bool(settings.EMAIL_URL),
        }
        return Response(HealthSerializer(health).data)


class ServerStatusView(APIView):
    @extend_schema(operation_id="getServerStatus", responses=ServerStatusSerializer)
    def get(self, request: Request) -> Response:
        require_owner(get_principal(request))
        disk_usage = shutil.disk_usage(settings.DATA_DIR)
        status = {
            "version": settings.SERVER_VERSION,
            "free_bytes": disk_usage.free,
            "total_bytes": disk_usage.total,
            "last_backup_at": ServerState.objects.get().last_backup_at,
        }
        return Response(ServerStatusSerializer(status).data)
