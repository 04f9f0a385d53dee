"""The pages behind the links in mail.

Only a POST changes anything, because mail scanners request every link. The token in the path is
the credential and there are no cookies, so there is nothing for a CSRF token to protect.
"""

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from reader.rendering import render_page
from subscriptions import services
from subscriptions.models import EmailSubscription
from subscriptions.selectors import find_confirmable_subscription
from trips.selectors import build_share_url


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def show_confirmation_page(request: HttpRequest, token: str) -> HttpResponse:
    subscription = find_confirmable_subscription(token)
    if subscription is None:
        return render_page("subscriptions/expired_page.html", status=404)

    context = {"email": subscription.email, "trip": subscription.follower.trip}
    if request.method != "POST" and not subscription.is_confirmed:
        return render_page("subscriptions/confirm_page.html", context)

    services.confirm_subscription(subscription=subscription)
    share_url = build_share_url(subscription.follower.share_link.token)
    return render_page("subscriptions/confirmed_page.html", context | {"share_url": share_url})


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def show_unsubscribe_page(request: HttpRequest, token: str) -> HttpResponse:
    """The POST comes from the page's button or, following RFC 8058, from a mail provider."""
    subscription = EmailSubscription.objects.filter(token=token).first()
    if subscription is None:
        return render_page("subscriptions/unsubscribed_page.html")
    follower = subscription.follower
    if request.method != "POST":
        return render_page("subscriptions/unsubscribe_page.html", {"trip": follower.trip})

    services.unsubscribe_follower(follower=follower)
    has_access = subscription.is_confirmed and follower.is_active
    share_url = build_share_url(follower.share_link.token) if has_access else None
    return render_page("subscriptions/unsubscribed_page.html", {"share_url": share_url})
