import pytest

from subscriptions.tasks import send_due_mail
from tests import factories

PATH = "/email-subscription"


def subscribe_address(client, email="mia@example.org"):
    response = client.put(PATH, {"email": email})
    send_due_mail()
    return response


def test_follower_starts_without_a_subscription(follower_client):
    assert follower_client.get(PATH).json() == {"email": None, "isConfirmed": False}


def test_new_subscription_is_unconfirmed(follower_client):
    subscribe_address(follower_client)

    assert follower_client.get(PATH).json() == {"email": "mia@example.org", "isConfirmed": False}


def test_confirmation_is_sent_once(follower_client, mailoutbox):
    subscribe_address(follower_client)
    send_due_mail()

    assert [message.to for message in mailoutbox] == [["mia@example.org"]]


def test_confirmation_holds_neither_the_link_nor_the_name(follower_client, share_link, mailoutbox):
    subscribe_address(follower_client)

    [message] = mailoutbox
    content = message.body + message.alternatives[0].content
    assert share_link.token not in content
    assert "Mia" not in content


def test_repeat_sends_the_same_link_again(follower_client, mailoutbox):
    subscribe_address(follower_client)
    subscribe_address(follower_client)

    first, second = mailoutbox
    assert first.body == second.body


def test_repeat_of_a_confirmed_address_changes_nothing(follower_client, subscription, mailoutbox):
    assert subscribe_address(follower_client, "Mia@Example.org").json()["isConfirmed"] is True
    assert mailoutbox == []


def test_new_address_needs_its_own_confirmation(client, follower_client, subscription):
    subscribe_address(follower_client, "other@example.org")

    assert client.post(f"/email/{subscription.token}/confirm").status_code == 404
    assert follower_client.get(PATH).json() == {"email": "other@example.org", "isConfirmed": False}


def test_delete_ends_the_subscription(follower_client, subscription):
    follower_client.delete(PATH)

    assert follower_client.get(PATH).json()["email"] is None


@pytest.mark.parametrize(
    "email", ["", "mia", "mia@example.org\nBcc: x@example.org", "a@b.org,c@d.org"]
)
def test_invalid_address_is_refused(follower_client, email):
    assert subscribe_address(follower_client, email).json()["code"] == "validation_error"


def test_subscribing_is_refused_without_email_url(follower_client, settings):
    settings.EMAIL_URL = ""

    assert subscribe_address(follower_client).status_code == 403


def test_address_limit_spans_followers_and_unsubscribing(trip, settings, mailoutbox):
    settings.MAX_CONFIRMATIONS_PER_ADDRESS = 2
    statuses = []
    for email in ["mia@example.org", "MIA@example.org", "mia@EXAMPLE.org"]:
        client = factories.create_client_for(factories.create_follower(trip))
        statuses.append(subscribe_address(client, email).status_code)
        client.delete(PATH)

    assert statuses == [200, 200, 429]
    assert len(mailoutbox) == 2


def test_trip_limit_refuses_a_change_and_keeps_the_address(follower_client, settings):
    settings.MAX_CONFIRMATIONS_PER_TRIP = 1
    subscribe_address(follower_client)

    assert subscribe_address(follower_client, "other@example.org").status_code == 429
    assert follower_client.get(PATH).json()["email"] == "mia@example.org"


def test_client_address_is_rate_limited(follower_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"email": 1}
    subscribe_address(follower_client)

    assert subscribe_address(follower_client, "other@example.org").status_code == 429
