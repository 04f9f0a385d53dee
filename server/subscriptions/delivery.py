"""Sends the mail that is due. What is due is state in PostgreSQL, so a failed run loses nothing."""

import logging
from collections.abc import Callable
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from subscriptions.messages import build_confirmation, build_digest
from subscriptions.models import EmailSubscription
from subscriptions.selectors import list_digest_steps, list_due_confirmations, list_due_digests
from trips.revisions import lock_trip

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500


def send_due_confirmations() -> None:
    _process_subscriptions(list_due_confirmations(), _send_confirmation)


def send_due_digests() -> None:
    _process_subscriptions(list_due_digests(), _send_digest)


def _process_subscriptions(
    due_subscriptions: QuerySet[EmailSubscription],
    send_mail: Callable[[QuerySet[EmailSubscription]], None],
) -> None:
    if not settings.EMAIL_URL:
        return
    for subscription_id in list(due_subscriptions.values_list("id", flat=True)):
        try:
            send_mail(due_subscriptions.filter(id=subscription_id))
        except (SMTPRecipientsRefused, SMTPDataError) as error:
            logger.warning("Mail was deferred with SMTP code %d.", _get_smtp_code(error))
        except OSError as error:
            logger.error("The SMTP server in EMAIL_URL failed: %r", error)
            return


@transaction.atomic
def _send_confirmation(candidates: QuerySet[EmailSubscription]) -> None:
    if subscription := _claim_subscription(candidates):
        _send_message(build_confirmation(subscription))
        subscription.confirmation_sent_at = timezone.now()
        subscription.save(update_fields=["confirmation_sent_at"])


def _send_digest(candidates: QuerySet[EmailSubscription]) -> None:
    trip_id = candidates.values_list("follower__trip_id", flat=True).first()
    if trip_id is None:
        return
    # Notifications are created under the trip's lock, so all those up to `cursor` are committed.
    with transaction.atomic():
        lock_trip(trip_id)
        cursor = timezone.now()

    with transaction.atomic():
        subscription = _claim_subscription(candidates)
        if subscription and (steps := list(list_digest_steps(subscription, until=cursor))):
            _send_message(build_digest(subscription, steps))
            subscription.digest_cursor = cursor
            subscription.digest_sent_at = timezone.now()
            subscription.save(update_fields=["digest_cursor", "digest_sent_at"])


def _claim_subscription(candidates: QuerySet[EmailSubscription]) -> EmailSubscription | None:
    """Lock the row if it is still due and no other worker is sending its mail."""
    return (
        candidates.select_related("follower__trip", "follower__share_link")
        .select_for_update(of=["self"], skip_locked=True)
        .first()
    )


def _send_message(message: EmailMessage) -> None:
    """A permanent refusal counts as sent, because a repeat would be refused too."""
    try:
        message.send()
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        smtp_code = _get_smtp_code(error)
        if smtp_code < MIN_PERMANENT_SMTP_CODE:
            raise
        logger.warning("Mail was refused with SMTP code %d.", smtp_code)


def _get_smtp_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    return min(code for code, _ in error.recipients.values())
