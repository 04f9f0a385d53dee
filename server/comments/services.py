from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.principals import AuthorPrincipal, NamedPrincipal
from comments.models import AuthorKind, Comment
from common.errors import NotFoundError
from notifications.services import announce_comment
from realtime.events import EventName
from trips.models import Step
from trips.revisions import increment_revision, lock_trip


@transaction.atomic
def create_comment(*, comment_id: UUID, step: Step, author: NamedPrincipal, text: str) -> Comment:
    """Create the comment. A repeat changes nothing, and never restores a deleted comment."""
    trip = lock_trip(step.trip_id)
    if stored_comment := Comment.objects.filter(id=comment_id).first():
        if stored_comment.deleted_at or stored_comment.step_id != step.id:
            raise NotFoundError(f"Comment {comment_id} was not found.")
        return stored_comment

    comment = Comment.objects.create(
        id=comment_id,
        trip=trip,
        step=step,
        author_kind=AuthorKind.USER if isinstance(author, AuthorPrincipal) else AuthorKind.FOLLOWER,
        author_ref=author.id,
        author_name=author.name,
        text=text,
        revision=increment_revision(trip, EventName.COMMENT_NEW),
    )
    announce_comment(comment=comment)
    return comment


@transaction.atomic
def delete_comment(*, comment: Comment) -> None:
    trip = lock_trip(comment.trip_id)
    comment.refresh_from_db()
    if comment.deleted_at is None:
        comment.deleted_at = timezone.now()
        comment.revision = increment_revision(trip)
        comment.save(update_fields=["deleted_at", "revision"])


@transaction.atomic
def rename_commenter(*, trip_id: UUID, author_ref: UUID, name: str) -> None:
    trip = lock_trip(trip_id)
    trip.comments.filter(author_ref=author_ref, deleted_at=None).update(
        author_name=name, revision=increment_revision(trip)
    )
