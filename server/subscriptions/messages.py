from collections.abc import Sequence
from typing import Any

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from reader.previews import build_step_previews
from subscriptions.models import EmailSubscription
from trips.models import Step
from trips.selectors import build_share_url

MAX_DIGEST_STEP_COUNT = 20


def build_confirmation(subscription: EmailSubscription) -> EmailMultiAlternatives:
    """Holds neither the follower's name nor the share link: the address may be a stranger's."""
    trip = subscription.follower.trip
    return _build_message(
        subscription,
        template_name="confirmation",
        subject=f"Confirm your email updates for {trip.title}",
        context={"trip": trip, "confirm_url": _build_action_url(subscription, "confirm")},
    )


def build_digest(subscription: EmailSubscription, steps: Sequence[Step]) -> EmailMultiAlternatives:
    trip = subscription.follower.trip
    share_url = build_share_url(subscription.follower.share_link.token)
    previews = build_step_previews(steps[:MAX_DIGEST_STEP_COUNT], trip=trip, share_url=share_url)
    unsubscribe_url = _build_action_url(subscription, "unsubscribe")
    summary = previews[0].title if len(steps) == 1 else f"{len(steps)} new steps"
    message = _build_message(
        subscription,
        template_name="digest",
        subject=f"{trip.title}: {summary}",
        context={
            "trip": trip,
            "previews": previews,
            "step_count": len(steps),
            "omitted_count": len(steps) - len(previews),
            "share_url": share_url,
            "unsubscribe_url": unsubscribe_url,
        },
    )
    # RFC 8058.
    message.extra_headers["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    message.extra_headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message


def _build_message(
    subscription: EmailSubscription, *, template_name: str, subject: str, context: dict[str, Any]
) -> EmailMultiAlternatives:
    message = EmailMultiAlternatives(
        # A header cannot hold a line break.
        subject=" ".join(subject.split()),
        body=render_to_string(f"subscriptions/{template_name}.txt", context),
        to=[subscription.email],
        headers={"Auto-Submitted": "auto-generated"},
    )
    html = render_to_string(f"subscriptions/{template_name}.html", context)
    message.attach_alternative(html, "text/html")
    return message


def _build_action_url(subscription: EmailSubscription, action: str) -> str:
    return f"{settings.PUBLIC_URL}/email/{subscription.token}/{action}"
