from rest_framework import serializers

from accounts.models import (
    MAX_DEVICE_NAME_LENGTH,
    MAX_NAME_LENGTH,
    Device,
    InviteKind,
    Role,
    User,
)
from common.serializers import CamelCaseSerializer, TextField


class SignInSerializer(CamelCaseSerializer):
    code = TextField(max_length=200)
    name = TextField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    device_name = TextField(max_length=MAX_DEVICE_NAME_LENGTH)
    request_id = TextField(max_length=100, required=False)


class SessionSerializer(CamelCaseSerializer):
    session_token = serializers.CharField()
    user_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)
    name = serializers.CharField()


class ProfileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    has_recovery_code = serializers.SerializerMethodField("check_recovery_code")

    def check_recovery_code(self, user: User) -> bool:
        return user.invites.filter(kind=InviteKind.RECOVERY, used_at=None).exists()


class ProfileUpdateSerializer(CamelCaseSerializer):
    name = TextField(max_length=MAX_NAME_LENGTH, required=False)


class DeviceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_seen_at = serializers.DateTimeField()
    is_current = serializers.SerializerMethodField("check_is_current")

    def check_is_current(self, device: Device) -> bool:
        return bool(device == self.context["current_device"])


class IssuedCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()


class RecoveryCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField()
