from rest_framework import serializers

from accounts.models import MAX_NAME_LENGTH
from common.serializers import CamelCaseSerializer, TextField


class FollowSerializer(CamelCaseSerializer):
    share_token = TextField(max_length=200)
    name = TextField(max_length=MAX_NAME_LENGTH)
    request_id = TextField(max_length=100, required=False)


class FollowerSessionSerializer(CamelCaseSerializer):
    follower_token = serializers.CharField()
    follower_id = serializers.UUIDField()
    trip_id = serializers.UUIDField()


class StepViewSerializer(CamelCaseSerializer):
    device_id = TextField(max_length=100)
    day = serializers.DateField()


class FollowerSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    joined_at = serializers.DateTimeField()
    last_seen_at = serializers.DateTimeField()


class StepStatsSerializer(CamelCaseSerializer):
    step_id = serializers.UUIDField()
    view_count = serializers.IntegerField()


class StatsSerializer(CamelCaseSerializer):
    followers = FollowerSerializer(many=True)
    steps = StepStatsSerializer(many=True)
