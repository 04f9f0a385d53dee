from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from followers.services import remove_follower
from subscriptions.models import EmailSubscription
from tests import factories
from trips.services import revoke_share_link


@pytest.fixture
def client():
    return Client(enforce_csrf_checks=True)


def count_confirmed_subscriptions():
    return EmailSubscription.objects.exclude(confirmed_at=None).count()


@pytest.mark.parametrize("method", ["get", "head"])
def test_scanner_does_not_confirm(client, pending_subscription, method):
    response = getattr(client, method)(f"/email/{pending_subscription.token}/confirm")

    assert (response.status_code, count_confirmed_subscriptions()) == (200, 0)


@pytest.mark.parametrize("method", ["get", "head"])
def test_scanner_does_not_unsubscribe(client, subscription, method):
    response = getattr(client, method)(f"/email/{subscription.token}/unsubscribe")

    assert (response.status_code, count_confirmed_subscriptions()) == (200, 1)


def test_button_confirms(client, pending_subscription):
    client.post(f"/email/{pending_subscription.token}/confirm")

    assert count_confirmed_subscriptions() == 1


def test_confirming_replaces_the_address_on_another_device(client, trip, subscription):
    second = EmailSubscription.objects.create(
        follower=factories.create_follower(trip), email="MIA@example.org"
    )

    client.post(f"/email/{second.token}/confirm")

    assert list(EmailSubscription.objects.all()) == [second]


def test_confirmation_link_expires(client, pending_subscription):
    EmailSubscription.objects.update(requested_at=timezone.now() - timedelta(days=8))

    assert client.post(f"/email/{pending_subscription.token}/confirm").status_code == 404


def test_confirmation_link_ends_with_the_share_link(client, trip, pending_subscription):
    revoke_share_link(trip_id=trip.id)

    assert client.post(f"/email/{pending_subscription.token}/confirm").status_code == 404


def test_one_click_post_unsubscribes(client, subscription):
    path = f"/email/{subscription.token}/unsubscribe"

    response = client.post(path, {"List-Unsubscribe": "One-Click"})

    assert (response.status_code, count_confirmed_subscriptions()) == (200, 0)


def test_repeated_unsubscribe_succeeds(client, subscription):
    path = f"/email/{subscription.token}/unsubscribe"
    client.post(path)

    assert "unsubscribed" in client.post(path).text


def test_unsubscribed_page_links_to_the_trip(client, subscription, share_link):
    page = client.post(f"/email/{subscription.token}/unsubscribe").text

    assert f'href="http://testserver/t/{share_link.token}"' in page


def test_unconfirmed_address_gets_no_link(client, pending_subscription, share_link):
    page = client.post(f"/email/{pending_subscription.token}/unsubscribe").text

    assert share_link.token not in page


def test_removed_follower_gets_no_link(client, follower, subscription, share_link):
    remove_follower(follower=follower)

    assert share_link.token not in client.post(f"/email/{subscription.token}/unsubscribe").text
