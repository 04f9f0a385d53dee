from django.apps import AppConfig
from django.core import checks

from subscriptions.checks import check_mail_settings


class SubscriptionsConfig(AppConfig):
    name = "subscriptions"

    def ready(self) -> None:
        checks.register(check_mail_settings)
