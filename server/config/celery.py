import gc
import logging
import os
from typing import Any

from celery import Celery, Task, platforms, signals
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("roampost")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
# Requests run in threads, where shared_task sees only the default app.
app.set_default()


def enqueue_on_commit(task: "Task[Any, Any]", *args: str | int) -> None:
    """Send a task after the commit. If Redis is down, a periodic task must find the work again."""

    def enqueue() -> None:
        try:
            task.delay(*args)
        except OperationalError as error:
            logger.warning("Task %s was not enqueued: %s", task.name, error)

    transaction.on_commit(enqueue)


@signals.worker_before_create_process.connect
def freeze_heap(**kwargs: Any) -> None:
    """Keep the garbage collector from copying the pages that forked processes share."""
    gc.freeze()


@signals.beat_embedded_init.connect
def end_scheduler_with_worker(**kwargs: Any) -> None:
    """A killed worker would otherwise leave its scheduler running beside its successor's."""
    platforms.set_pdeathsig("SIGKILL")
