import unicodedata
from typing import Any

from django.core.mail.message import sanitize_address
from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from subscriptions.models import MAX_EMAIL_LENGTH


class EmailAddressField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        # NFKC maps the full-width characters of CJK keyboards to ASCII.
        email = unicodedata.normalize("NFKC", super().to_internal_value(data))
        try:
            sanitize_address(email, "utf-8")
        except ValueError:
            self.fail("invalid")
        return email


class SubscribeSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)


class EmailSubscriptionSerializer(CamelCaseSerializer):
    email = serializers.CharField(allow_null=True)
    is_confirmed = serializers.BooleanField()
