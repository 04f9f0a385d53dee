from typing import Any

from django.apps import AppConfig
from django.core import checks
from django.db.models.signals import post_migrate

from common.checks import check_environment


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        checks.register(check_environment)
        post_migrate.connect(create_server_state, sender=self)


def create_server_state(sender: AppConfig, **kwargs: Any) -> None:
    sender.get_model("ServerState")._default_manager.get_or_create(id=1)
