from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.principals import AuthorPrincipal, NamedPrincipal
from comments.models import Comment
from followers.models import Follower
from notifications.models import Notification, NotificationType
from realtime.events import EventName, publish_recipient_event
from trips.models import Step, Trip
from trips.revisions import lock_trip

MAX_ANNOUNCEMENT_DELAY = timedelta(hours=1)


@transaction.atomic
def announce_step(*, step: Step) -> None:
    """Create the step's `new_step` notifications. Only the first call has an effect."""
    trip = lock_trip(step.trip_id)
    unannounced_step = Step.objects.filter(id=step.id, announced_at=None, deleted_at=None)
    if unannounced_step.update(announced_at=timezone.now()):
        _create_notifications(_list_member_ids(trip) - {step.author_id}, step=step)


def announce_overdue_steps() -> None:
    overdue_steps = Step.objects.filter(
        announced_at=None,
        created_at__lte=timezone.now() - MAX_ANNOUNCEMENT_DELAY,
        deleted_at=None,
        trip__deleted_at=None,
    )
    for step in overdue_steps.order_by("created_at"):
        announce_step(step=step)


def announce_comment(*, comment: Comment) -> None:
    step = comment.step
    commenter_ids = step.comments.filter(deleted_at=None).values_list("author_ref", flat=True)
    interested_ids = {step.author_id, comment.trip.owner_id, *commenter_ids} - {comment.author_ref}
    _create_notifications(
        interested_ids & _list_member_ids(comment.trip), step=step, comment=comment
    )


def mark_notifications_read(*, recipient_id: UUID, notification_ids: list[UUID]) -> None:
    Notification.objects.filter(recipient_ref=recipient_id, id__in=notification_ids).update(
        read=True
    )


def set_push_token(*, principal: NamedPrincipal, push_token: str | None) -> None:
    row = principal.device if isinstance(principal, AuthorPrincipal) else principal.follower
    type(row).objects.filter(id=row.id).update(push_token=push_token)


def _list_member_ids(trip: Trip) -> set[UUID]:
    """Return the ids of the users and followers who may read the trip."""
    return {
        trip.owner_id,
        *trip.memberships.filter(removed_at=None).values_list("user_id", flat=True),
        *Follower.objects.active().filter(trip=trip).values_list("id", flat=True),
    }


def _create_notifications(
    recipient_ids: Collection[UUID], *, step: Step, comment: Comment | None = None
) -> None:
    notification_type = NotificationType.NEW_COMMENT if comment else NotificationType.NEW_STEP
    Notification.objects.bulk_create(
        Notification(recipient_ref=recipient_id, type=notification_type, step=step, comment=comment)
        for recipient_id in recipient_ids
    )
    publish_recipient_event(
        EventName.NOTIFICATION_NEW,
        recipient_ids=recipient_ids,
        payload={
            "type": notification_type,
            "tripId": step.trip_id,
            "stepId": step.id,
            "commentId": comment.id if comment else None,
        },
    )
