import math
import re
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers
from rest_framework.fields import Field
from rest_framework.request import Request

from common.errors import ErrorCode

UNPAIRED_SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    """Drop NUL and replace unpaired surrogates, neither of which PostgreSQL stores."""
    return UNPAIRED_SURROGATE_PATTERN.sub("\ufffd", text.replace("\0", ""))


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Fields are snake_case in Python, including `validated_data`, and camelCase in JSON.
    # This is no docstring, because every subclass would inherit it as its OpenAPI description.

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = re.sub(r"_(\w)", lambda match: match[1].upper(), name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields


class TextField(serializers.CharField):
    """Typed or pasted text. `max_length` counts code points.

    NUL and half of a truncated emoji are sanitized, because a refusal would strand a write that
    was made offline.
    A nullable field stores blank text as null.
    """

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if isinstance(data, str):
            data = sanitize_text(data)
        text = super().run_validation(data)
        return None if self.allow_null and text == "" else text


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class InstantField(serializers.DateTimeField):
    """An instant truncated to milliseconds, so that it sorts as it does in JavaScript."""

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value).astimezone(UTC)
        return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()

    def get_fields(self) -> dict[str, Field[Any, Any, Any, Any]]:
        # Added here because a class attribute named `fields` would hide Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return super().get_fields() | {
            "fields": serializers.DictField(child=messages, required=False)
        }


def validate_body(
    serializer_class: type[serializers.Serializer[Any]], request: Request
) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
