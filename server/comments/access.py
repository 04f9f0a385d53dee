from uuid import UUID

from accounts.principals import AuthorPrincipal, Principal, require_named_principal
from comments.models import Comment
from common.errors import NotFoundError, PermissionDeniedError
from trips.access import list_readable_trips


def get_deletable_comment(principal: Principal, comment_id: UUID) -> Comment:
    """Authors may delete any comment of their trips, and followers their own."""
    trips = list_readable_trips(principal, include_deleted=True)
    comment = Comment.objects.filter(id=comment_id, trip__in=trips).first()
    if comment is None:
        raise NotFoundError(f"Comment {comment_id} was not found.")
    caller = require_named_principal(principal)
    if not isinstance(caller, AuthorPrincipal) and comment.author_ref != caller.id:
        raise PermissionDeniedError(f"Comment {comment_id} has another author.")
    return comment
