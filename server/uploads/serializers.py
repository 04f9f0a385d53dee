from rest_framework import serializers

from common.serializers import CamelCaseSerializer, InstantField, TextField
from uploads.models import FailureCode, MediaKind, ProcessingState, Variant

MAX_ORDER = 2**31 - 1


class MediaSerializer(CamelCaseSerializer):
    """A medium inside a step. Only authors get `assetId`, `byteSize` and `failureCode`."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(MediaKind.choices)
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    duration_sec = serializers.FloatField(allow_null=True)
    taken_at = serializers.DateTimeField(allow_null=True)
    order = serializers.IntegerField()
    dominant_color = serializers.CharField(allow_null=True)
    processing_state = serializers.ChoiceField(ProcessingState.choices)
    asset_id = serializers.CharField(allow_null=True, required=False)
    byte_size = serializers.IntegerField(required=False)
    failure_code = serializers.ChoiceField(FailureCode.choices, allow_null=True, required=False)


class MediaCreateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="media_id")
    step_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MediaKind.choices)
    byte_size = serializers.IntegerField(min_value=1)
    sha256 = serializers.RegexField(r"^[0-9a-fA-F]{64}$")
    taken_at = InstantField(allow_null=True, required=False)
    asset_id = TextField(max_length=512, allow_null=True, allow_blank=True, required=False)
    order = serializers.IntegerField(min_value=0, max_value=MAX_ORDER)


class MediaUploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    upload_offset = serializers.IntegerField()


class MediaUpdateSerializer(CamelCaseSerializer):
    order = serializers.IntegerField(min_value=0, max_value=MAX_ORDER)


class RenditionSerializer(CamelCaseSerializer):
    variant = serializers.ChoiceField(Variant.choices)
    byte_size = serializers.IntegerField()


class MediaManifestEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    step_id = serializers.UUIDField()
    kind = serializers.ChoiceField(MediaKind.choices)
    variant = serializers.ChoiceField(Variant.choices)
    byte_size = serializers.IntegerField()
    mime_type = serializers.CharField()
    other_renditions = RenditionSerializer(
        many=True, help_text="Every rendition except `variant`, for reading offline."
    )
