from datetime import date

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.authentication import authenticate_share_token
from accounts.principals import AuthorPrincipal, Principal
from comments.services import rename_commenter
from common.errors import InvalidTokenError, LimitExceededError, NotFoundError
from common.hashing import REQUEST_REPEAT_WINDOW, hash_secret
from followers.models import Follower, StepView
from realtime.events import (
    EventName,
    get_recipient_room,
    publish_recipient_event,
    request_access_check,
)
from trips.models import ShareLink, Step
from trips.revisions import lock_trip


@transaction.atomic
def follow_trip(
    *,
    share_token: str,
    name: str,
    request_id: str | None = None,
    earlier_follower: Follower | None = None,
) -> Follower:
    """Register a follower. An earlier follower or a repeated `request_id` keeps its identity."""
    try:
        share_link = authenticate_share_token(share_token).share_link
    except InvalidTokenError as error:
        raise NotFoundError("shareToken does not belong to a trip.") from error
    trip = lock_trip(share_link.trip_id)
    followers = trip.followers.filter(removed_at=None)

    if earlier_follower and followers.filter(id=earlier_follower.id).exists():
        return _resume_following(earlier_follower, share_link=share_link, name=name)

    request_hash = hash_secret(f"{share_token}:{request_id}") if request_id else None
    if request_hash:
        window_start = timezone.now() - REQUEST_REPEAT_WINDOW
        repeats = followers.filter(request_hash=request_hash, joined_at__gt=window_start)
        if repeated_follower := repeats.first():
            return repeated_follower

    if followers.filter(share_link=share_link).count() >= settings.MAX_FOLLOWERS_PER_TRIP:
        raise LimitExceededError(f"A trip has at most {settings.MAX_FOLLOWERS_PER_TRIP} followers.")
    return Follower.objects.create(
        trip=trip, share_link=share_link, name=name, request_hash=request_hash
    )


@transaction.atomic
def remove_follower(*, follower: Follower) -> None:
    if follower.removed_at:
        return
    follower.removed_at = timezone.now()
    follower.push_token = None
    follower.save(update_fields=["removed_at", "push_token"])
    publish_recipient_event(
        EventName.LINK_REVOKED,
        recipient_ids=[follower.id],
        payload={"tripId": follower.trip_id, "revision": follower.trip.revision},
    )
    request_access_check(get_recipient_room(follower.id))


def record_view(*, viewer: Principal, step: Step, device_id: str, day: date) -> None:
    """Count one view per device, step and day. Authors do not count."""
    if not isinstance(viewer, AuthorPrincipal):
        view = StepView(step=step, viewer_ref=device_id, day=day)
        StepView.objects.bulk_create([view], ignore_conflicts=True)


def _resume_following(follower: Follower, *, share_link: ShareLink, name: str) -> Follower:
    if follower.name != name:
        rename_commenter(trip_id=follower.trip_id, author_ref=follower.id, name=name)
    follower.name = name
    follower.share_link = share_link
    follower.last_seen_at = timezone.now()
    follower.save(update_fields=["name", "share_link", "last_seen_at"])
    return follower
