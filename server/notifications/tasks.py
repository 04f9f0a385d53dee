from celery import shared_task

from notifications import services


@shared_task
def announce_overdue_steps() -> None:
    services.announce_overdue_steps()
