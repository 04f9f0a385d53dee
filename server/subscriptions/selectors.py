from datetime import datetime, timedelta

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from notifications.models import Notification, NotificationType
from subscriptions.models import EmailSubscription
from trips.models import Step

CONFIRMATION_LIFETIME = timedelta(days=7)
MIN_DIGEST_INTERVAL = timedelta(hours=1)


def find_confirmable_subscription(token: str) -> EmailSubscription | None:
    """Return None for an unknown or expired token, and after the share link was revoked."""
    return (
        EmailSubscription.objects.active()
        .select_related("follower__trip", "follower__share_link")
        .filter(Q(confirmed_at__isnull=False) | _is_request_unexpired(), token=token)
        .first()
    )


def list_due_confirmations() -> QuerySet[EmailSubscription]:
    return EmailSubscription.objects.active().filter(
        _is_request_unexpired(), confirmed_at=None, confirmation_sent_at=None
    )


def list_due_digests() -> QuerySet[EmailSubscription]:
    unsent_notifications = _list_step_notifications().filter(
        recipient_ref=OuterRef("follower_id"), created_at__gt=OuterRef("digest_cursor")
    )
    return EmailSubscription.objects.active().filter(
        Q(digest_sent_at=None) | Q(digest_sent_at__lte=timezone.now() - MIN_DIGEST_INTERVAL),
        Exists(unsent_notifications),
        confirmed_at__isnull=False,
    )


def list_digest_steps(subscription: EmailSubscription, *, until: datetime) -> QuerySet[Step]:
    notifications = _list_step_notifications().filter(
        recipient_ref=subscription.follower_id,
        created_at__gt=subscription.digest_cursor,
        created_at__lte=until,
    )
    return Step.objects.filter(id__in=notifications.values("step_id")).order_by("taken_at", "id")


def _list_step_notifications() -> QuerySet[Notification]:
    return Notification.objects.filter(type=NotificationType.NEW_STEP, step__deleted_at=None)


def _is_request_unexpired() -> Q:
    return Q(requested_at__gt=timezone.now() - CONFIRMATION_LIFETIME)
