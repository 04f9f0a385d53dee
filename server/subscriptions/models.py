import secrets

from django.db import models
from django.utils import timezone

from followers.models import Follower

MAX_EMAIL_LENGTH = 254


def generate_mail_token() -> str:
    return secrets.token_hex(16)


class EmailSubscriptionQuerySet(models.QuerySet["EmailSubscription"]):
    def active(self) -> "EmailSubscriptionQuerySet":
        """Subscriptions whose follower may still read the trip."""
        return self.filter(follower__in=Follower.objects.active())


class EmailSubscription(models.Model):
    follower = models.OneToOneField(
        Follower, on_delete=models.CASCADE, related_name="email_subscription"
    )
    email = models.EmailField(max_length=MAX_EMAIL_LENGTH)
    # The credential of the confirmation and unsubscribe links. Only mail carries it.
    token = models.CharField(max_length=32, unique=True, default=generate_mail_token)

    requested_at = models.DateTimeField(default=timezone.now)
    confirmation_sent_at = models.DateTimeField(null=True)
    confirmed_at = models.DateTimeField(null=True)

    # The next digest holds the new_step notifications created after this instant.
    digest_cursor = models.DateTimeField(default=timezone.now)
    digest_sent_at = models.DateTimeField(null=True)

    objects = EmailSubscriptionQuerySet.as_manager()

    @property
    def is_confirmed(self) -> bool:
        return self.confirmed_at is not None


class ConfirmationRequest(models.Model):
    """Counts towards the daily limits, also after its subscription has been deleted."""

    trip = models.ForeignKey("trips.Trip", on_delete=models.CASCADE, related_name="+")
    email_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)
