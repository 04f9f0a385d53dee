from datetime import UTC, datetime, timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from django.db.models import F

from followers.services import remove_follower
from subscriptions.messages import MAX_DIGEST_STEP_COUNT
from subscriptions.models import EmailSubscription
from subscriptions.tasks import send_due_mail
from tests import factories
from trips.services import delete_trip, revoke_share_link, update_trip
from trips.step_services import delete_step

MARKUP = "<img src=x onerror=alert(1)>"


def post_step(trip, **fields):
    return factories.create_step(trip, expected_media_count=0, **fields)


def backdate_last_digest(age):
    EmailSubscription.objects.update(digest_sent_at=F("digest_sent_at") - age)


def test_digest_has_a_picture_and_a_link_for_each_step(trip, share_link, subscription, mailoutbox):
    steps = [post_step(trip), post_step(trip)]
    photos = [factories.create_ready_media(step) for step in steps]

    send_due_mail()

    [message] = mailoutbox
    html = message.alternatives[0].content
    share_url = f"http://testserver/t/{share_link.token}"
    assert message.subject == "Alps to Sicily: 2 new steps"
    for step, photo in zip(steps, photos, strict=True):
        assert f'href="{share_url}/steps/{step.id}"' in html
        assert f'src="{share_url}/media/{photo.id}/thumbnail"' in html
        assert f"{share_url}/steps/{step.id}" in message.body


def test_digest_offers_one_click_unsubscribe(trip, subscription, mailoutbox):
    post_step(trip)

    send_due_mail()

    headers = mailoutbox[0].message()
    url = f"http://testserver/email/{subscription.token}/unsubscribe"
    assert headers["List-Unsubscribe"] == f"<{url}>"
    assert headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_unsubscribe_header_is_not_encoded_for_a_long_url(trip, subscription, settings, mailoutbox):
    settings.PUBLIC_URL = "https://journal.a-long-family-name.example.org/our/trips"
    post_step(trip)

    send_due_mail()

    assert f"<{settings.PUBLIC_URL}/email/".encode() in mailoutbox[0].message().as_bytes()


def test_step_is_dated_at_its_own_utc_offset(trip, subscription, mailoutbox):
    taken_at = datetime(2025, 6, 3, 4, tzinfo=UTC)
    post_step(trip, place_name=None, taken_at=taken_at, utc_offset_minutes=-480)

    send_due_mail()

    assert "Day 2 (Monday 2 June)" in mailoutbox[0].body


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (60, 2)])
def test_digests_are_an_hour_apart(trip, subscription, mailoutbox, age_minutes, expected_count):
    post_step(trip)
    send_due_mail()
    post_step(trip)
    backdate_last_digest(timedelta(minutes=age_minutes))

    send_due_mail()

    assert len(mailoutbox) == expected_count


def test_next_digest_holds_only_later_steps(trip, subscription, mailoutbox):
    post_step(trip, place_name="Brienz")
    send_due_mail()
    post_step(trip, place_name="Zermatt")
    backdate_last_digest(timedelta(hours=1))

    send_due_mail()

    assert mailoutbox[1].subject == "Alps to Sicily: Zermatt"


def test_long_digest_counts_the_omitted_steps(trip, subscription, mailoutbox):
    for _ in range(MAX_DIGEST_STEP_COUNT + 2):
        post_step(trip)

    send_due_mail()

    assert "And 2 more" in mailoutbox[0].body


def test_unconfirmed_address_gets_only_the_confirmation(trip, pending_subscription, mailoutbox):
    post_step(trip)

    send_due_mail()

    assert [message.subject for message in mailoutbox] == [
        "Confirm your email updates for Alps to Sicily"
    ]


def test_deleted_step_is_not_mailed(trip, subscription, mailoutbox):
    delete_step(step=post_step(trip))

    send_due_mail()

    assert mailoutbox == []


@pytest.mark.parametrize("end_access", [revoke_share_link, delete_trip])
def test_ended_link_ends_mail(trip, subscription, mailoutbox, end_access):
    post_step(trip)
    end_access(trip_id=trip.id)

    send_due_mail()

    assert mailoutbox == []


def test_removing_the_follower_ends_mail(trip, follower, subscription, mailoutbox):
    post_step(trip)
    remove_follower(follower=follower)

    send_due_mail()

    assert mailoutbox == []


def test_markup_stays_text(trip, subscription, mailoutbox):
    update_trip(trip_id=trip.id, changes={"title": MARKUP})
    post_step(trip, place_name=MARKUP, text=MARKUP)

    send_due_mail()

    assert MARKUP not in mailoutbox[0].alternatives[0].content
    assert MARKUP in mailoutbox[0].body


def test_line_break_in_a_title_adds_no_header(trip, subscription, mailoutbox):
    update_trip(trip_id=trip.id, changes={"title": "Alps\r\nBcc: x@example.org"})
    post_step(trip)

    send_due_mail()

    assert mailoutbox[0].message()["Subject"] == "Alps Bcc: x@example.org: Brienz"


@pytest.mark.parametrize(
    ("error", "expected_retry_count"),
    [
        (ConnectionRefusedError(), 1),
        (SMTPRecipientsRefused({"mia@example.org": (451, b"Try later")}), 1),
        (SMTPRecipientsRefused({"mia@example.org": (550, b"No such user")}), 0),
    ],
)
def test_only_a_transient_failure_is_retried(
    trip, subscription, mailoutbox, error, expected_retry_count
):
    post_step(trip)
    with patch.object(EmailMessage, "send", side_effect=error):
        send_due_mail()

    send_due_mail()

    assert len(mailoutbox) == expected_retry_count
