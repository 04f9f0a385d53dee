from typing import Any

from django.conf import settings
from django.core.checks import CheckMessage, Error


def check_mail_settings(**kwargs: Any) -> list[CheckMessage]:
    if settings.EMAIL_URL and not settings.EMAIL_HOST:
        message = (
            "EMAIL_URL must be an SMTP address, such as smtp+tls://user:password@host:587. "
            "Percent-encode special characters."
        )
        return [Error(message, id="subscriptions.E001")]
    return []
