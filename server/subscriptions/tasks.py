from celery import shared_task

from subscriptions import delivery


@shared_task
def send_confirmations() -> None:
    delivery.send_due_confirmations()


@shared_task
def send_due_mail() -> None:
    delivery.send_due_confirmations()
    delivery.send_due_digests()
