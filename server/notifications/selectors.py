from typing import Any
from uuid import UUID

from django.db.models import Case, F, OuterRef, Q, Subquery, When
from django.db.models.functions import Coalesce

from accounts.principals import NamedPrincipal
from common.rows import list_rows
from notifications.models import Notification
from trips.access import list_readable_trips
from uploads.models import Media

PAGE_SIZE = 50


def get_notification_page(recipient: NamedPrincipal, *, cursor: UUID | None) -> dict[str, Any]:
    """Return the notifications that follow the one with id `cursor`, newest first.

    The row of a deleted step or comment stays in the list, without the deleted content.
    """
    received = Notification.objects.filter(recipient_ref=recipient.id)
    notifications = received.filter(step__trip__in=list_readable_trips(recipient))
    remaining = notifications
    if cursor is not None:
        cursor_time = Subquery(received.filter(id=cursor).values("created_at"))
        remaining = notifications.filter(
            Q(created_at__lt=cursor_time) | Q(created_at=cursor_time, id__lt=cursor)
        )
    page_ids = remaining.order_by("-created_at", "-id").values("id")[: PAGE_SIZE + 1]

    has_step = Q(step__deleted_at=None)
    has_comment = has_step & Q(comment__deleted_at=None)
    cover = Media.objects.ready().filter(step=OuterRef("step_id")).order_by("order", "id")
    rows = list_rows(
        Notification.objects.filter(id__in=page_ids).order_by("-created_at", "-id"),
        {
            "id": "id",
            "type": "type",
            "tripId": "step__trip_id",
            "stepId": "step_id",
            "commentId": "comment_id",
            "read": "read",
            "createdAt": "created_at",
            "actorName": Coalesce("comment__author_name", "step__author__name"),
            "tripTitle": "step__trip__title",
            "placeName": Case(When(has_step, then=F("step__place_name"))),
            "commentText": Case(When(has_comment, then=F("comment__text"))),
            "coverMediaId": Case(When(has_step, then=Subquery(cover.values("id")[:1]))),
        },
    )
    results = rows[:PAGE_SIZE]
    return {
        "results": results,
        "unreadCount": notifications.filter(read=False).count(),
        "next": results[-1]["id"] if len(rows) > PAGE_SIZE else None,
    }
