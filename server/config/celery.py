import logging
import os
from threading import Thread
from typing import Any

from celery import Celery, Task, beat, signals
from django.conf import settings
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


@signals.worker_ready.connect
def start_scheduler(**kwargs: Any) -> None:
    """Run Celery beat in a thread. `worker --beat` would fork a process, which costs 35 MB."""
    if settings.RUN_SCHEDULER:
        service = beat.Service(app, scheduler_cls=app.conf.beat_scheduler)
        Thread(target=service.start, name="scheduler", daemon=True).start()
