from rest_framework import serializers

from common.serializers import CamelCaseSerializer, TextField
from notifications.models import NotificationType


class NotificationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    trip_id = serializers.UUIDField()
    step_id = serializers.UUIDField()
    comment_id = serializers.UUIDField(allow_null=True)
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    actor_name = serializers.CharField()
    trip_title = serializers.CharField()
    place_name = serializers.CharField(allow_null=True)
    comment_text = serializers.CharField(allow_null=True)
    cover_media_id = serializers.UUIDField(allow_null=True)


class NotificationQuerySerializer(CamelCaseSerializer):
    cursor = serializers.UUIDField(required=False, help_text="`next` of the previous page")


class NotificationPageSerializer(CamelCaseSerializer):
    results = NotificationSerializer(many=True)
    unread_count = serializers.IntegerField()
    next = serializers.UUIDField(allow_null=True)


class MarkReadSerializer(CamelCaseSerializer):
    notification_ids = serializers.ListField(child=serializers.UUIDField())


class PushTokenSerializer(CamelCaseSerializer):
    push_token = TextField(max_length=4_096)
