from typing import Any

from django.db.models import QuerySet

from comments.models import Comment
from common.rows import cast_to_text, format_instant, list_rows


def list_comment_rows(comments: QuerySet[Comment]) -> list[dict[str, Any]]:
    """Return `comments` in the shape of CommentSerializer, oldest first."""
    return list_rows(
        comments.order_by("created_at"),
        {
            "id": cast_to_text("id"),
            "stepId": cast_to_text("step_id"),
            "authorKind": "author_kind",
            "authorRef": cast_to_text("author_ref"),
            "authorName": "author_name",
            "text": "text",
            "createdAt": format_instant("created_at"),
            "revision": "revision",
        },
    )
