import math
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from common.errors import PermissionDeniedError, RateLimitedError
from common.hashing import hash_secret
from config.celery import enqueue_on_commit
from followers.models import Follower
from subscriptions.models import ConfirmationRequest, EmailSubscription
from subscriptions.tasks import send_confirmations
from trips.revisions import lock_trip

CONFIRMATION_LIMIT_WINDOW = timedelta(days=1)


@transaction.atomic
def subscribe_follower(*, follower: Follower, email: str) -> EmailSubscription:
    """Send a confirmation mail, again for a repeated `email` that is still unconfirmed."""
    if not settings.EMAIL_URL:
        raise PermissionDeniedError("This server sends no mail, because EMAIL_URL is not set.")
    subscriptions = EmailSubscription.objects.filter(follower=follower)
    if confirmed := subscriptions.filter(email__iexact=email).exclude(confirmed_at=None).first():
        return confirmed

    subscriptions.exclude(email__iexact=email).delete()
    subscription, _ = EmailSubscription.objects.update_or_create(
        follower=follower,
        defaults={"email": email, "requested_at": timezone.now(), "confirmation_sent_at": None},
    )
    _count_confirmation_request(follower=follower, email=email)
    enqueue_on_commit(send_confirmations)
    return subscription


@transaction.atomic
def confirm_subscription(*, subscription: EmailSubscription) -> None:
    """Start the digests. The address's subscription from another device ends, to get one each."""
    if subscription.is_confirmed:
        return
    now = timezone.now()
    same_address = EmailSubscription.objects.filter(
        follower__trip_id=subscription.follower.trip_id, email__iexact=subscription.email
    )
    same_address.exclude(id=subscription.id).delete()
    same_address.update(confirmed_at=now, digest_cursor=now)


def unsubscribe_follower(*, follower: Follower) -> None:
    EmailSubscription.objects.filter(follower=follower).delete()


def _count_confirmation_request(*, follower: Follower, email: str) -> None:
    lock_trip(follower.trip_id)
    window_start = timezone.now() - CONFIRMATION_LIMIT_WINDOW
    ConfirmationRequest.objects.filter(created_at__lte=window_start).delete()

    email_hash = hash_secret(email.lower())
    requests = ConfirmationRequest.objects.order_by("created_at")
    for counted_requests, max_count in (
        (requests.filter(email_hash=email_hash), settings.MAX_CONFIRMATIONS_PER_ADDRESS),
        (requests.filter(trip_id=follower.trip_id), settings.MAX_CONFIRMATIONS_PER_TRIP),
    ):
        if counted_requests.count() >= max_count:
            wait_seconds = (counted_requests[0].created_at - window_start).total_seconds()
            raise RateLimitedError(
                f"The limit of {max_count} confirmation mails in 24 hours has been reached.",
                headers={"Retry-After": str(math.ceil(wait_seconds))},
            )
    ConfirmationRequest.objects.create(trip_id=follower.trip_id, email_hash=email_hash)
