from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import Field

from comments.serializers import CommentSerializer
from common.serializers import CamelCaseSerializer, FiniteFloatField, InstantField, TextField
from trips import models
from uploads.serializers import MediaSerializer

MAX_UTC_OFFSET_MINUTES = 18 * 60


class PartialSerializer(CamelCaseSerializer):
    # Makes every field optional, for PATCH.

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class TripAuthorSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    is_active = serializers.BooleanField()


class TripSerializer(CamelCaseSerializer):
    # Reads the annotations of trips.selectors.list_trip_summaries.

    id = serializers.UUIDField()
    title = serializers.CharField()
    description = serializers.CharField(allow_null=True)
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    owner_id = serializers.UUIDField()
    authors = serializers.SerializerMethodField("list_authors")
    step_count = serializers.IntegerField()
    stop_count = serializers.IntegerField()
    distance_km = serializers.FloatField()
    cover_media_id = serializers.UUIDField(source="cover.id", allow_null=True)
    cover_color = serializers.CharField(source="cover.color", allow_null=True)
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    @extend_schema_field(TripAuthorSerializer(many=True))
    def list_authors(self, trip: Any) -> Any:
        owner = {"id": trip.owner.id, "name": trip.owner.name, "is_active": True}
        return TripAuthorSerializer([owner, *trip.coauthors], many=True).data


class TripCreateSerializer(CamelCaseSerializer):
    title = TextField(max_length=models.MAX_TITLE_LENGTH)
    description = TextField(
        max_length=models.MAX_DESCRIPTION_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    start_date = serializers.DateField()
    end_date = serializers.DateField(required=False, allow_null=True)


class TripUpdateSerializer(PartialSerializer, TripCreateSerializer):
    pass


class ShareLinkSerializer(CamelCaseSerializer):
    """Both fields are null while the link is revoked."""

    share_token = serializers.CharField(allow_null=True)
    url = serializers.CharField(allow_null=True)


class StepSerializer(CamelCaseSerializer):
    # Documents the rows of trips.selectors.list_step_rows.

    id = serializers.UUIDField()
    trip_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    place_name = serializers.CharField(allow_null=True)
    taken_at = serializers.DateTimeField()
    utc_offset_minutes = serializers.IntegerField()
    text = serializers.CharField()
    stop_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    revision = serializers.IntegerField()
    media = MediaSerializer(many=True)


def create_step_text_field() -> TextField:
    # Not trimmed, because a client's previousText must equal the text that it sent earlier.
    return TextField(
        max_length=models.MAX_STEP_TEXT_LENGTH,
        required=False,
        allow_blank=True,
        trim_whitespace=False,
    )


class StepContentSerializer(CamelCaseSerializer):
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lon = FiniteFloatField(min_value=-180, max_value=180)
    place_name = TextField(
        max_length=models.MAX_PLACE_NAME_LENGTH, required=False, allow_null=True, allow_blank=True
    )
    taken_at = InstantField()
    utc_offset_minutes = serializers.IntegerField(
        min_value=-MAX_UTC_OFFSET_MINUTES, max_value=MAX_UTC_OFFSET_MINUTES
    )
    text = create_step_text_field()


class StepCreateSerializer(StepContentSerializer):
    trip_id = serializers.UUIDField()
    expected_media_count = serializers.IntegerField(
        min_value=0, max_value=models.MAX_MEDIA_PER_STEP, required=False
    )


class StepUpdateSerializer(PartialSerializer, StepContentSerializer):
    previous_text = create_step_text_field()


class SyncQuerySerializer(CamelCaseSerializer):
    since = serializers.IntegerField(min_value=0, default=0)


class SyncPageSerializer(CamelCaseSerializer):
    epoch = serializers.UUIDField()
    revision = serializers.IntegerField()
    has_more = serializers.BooleanField()
    trip = TripSerializer()
    steps = StepSerializer(many=True)
    deleted_step_ids = serializers.ListField(child=serializers.UUIDField())
    comments = CommentSerializer(many=True)
    deleted_comment_ids = serializers.ListField(child=serializers.UUIDField())
