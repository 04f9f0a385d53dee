import pytest
from django.utils import timezone

from subscriptions.models import EmailSubscription


@pytest.fixture
def pending_subscription(follower):
    return EmailSubscription.objects.create(follower=follower, email="mia@example.org")


@pytest.fixture
def subscription(follower):
    now = timezone.now()
    return EmailSubscription.objects.create(
        follower=follower, email="mia@example.org", confirmation_sent_at=now, confirmed_at=now
    )
