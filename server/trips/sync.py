"""Read a trip's changes after a revision."""

from dataclasses import dataclass, field
from typing import Any

from django.db.models import Q, QuerySet

from comments.selectors import list_comment_rows
from common.rows import cast_to_text
from trips.models import Trip
from trips.selectors import list_step_rows

PAGE_SIZE = 500


@dataclass(frozen=True)
class ChangePage:
    revision: int
    steps: list[dict[str, Any]] = field(default_factory=list)
    deleted_step_ids: list[str] = field(default_factory=list)
    comments: list[dict[str, Any]] = field(default_factory=list)
    deleted_comment_ids: list[str] = field(default_factory=list)


def list_changes(trip: Trip, *, since: int, is_author: bool) -> ChangePage:
    """Return the first page of changes after `since`.

    `trip` was read before these rows, so a concurrent write has a later revision than the page
    and arrives with the next call. The last page includes such a row too: leaving it out would
    hide a step that existed at `trip.revision` from a client that stops there.
    """
    if since >= trip.revision:
        return ChangePage(revision=trip.revision)

    last_revision = _find_page_end(trip, since=since)
    in_page = Q(revision__gt=since)
    if last_revision < trip.revision:
        in_page &= Q(revision__lte=last_revision)
    steps, comments = trip.steps.filter(in_page), trip.comments.filter(in_page)
    return ChangePage(
        revision=last_revision,
        steps=list_step_rows(steps.filter(deleted_at=None), is_author=is_author),
        deleted_step_ids=_list_ids(steps.exclude(deleted_at=None)),
        comments=list_comment_rows(comments.filter(deleted_at=None, step__deleted_at=None)),
        deleted_comment_ids=_list_ids(comments.exclude(deleted_at=None)),
    )


def _find_page_end(trip: Trip, *, since: int) -> int:
    """Return the revision of change number PAGE_SIZE, so that a page never splits a revision."""
    is_unsent = Q(revision__gt=since, revision__lte=trip.revision)
    step_revisions = trip.steps.filter(is_unsent).values_list("revision", flat=True)
    comment_revisions = trip.comments.filter(is_unsent).values_list("revision", flat=True)
    revisions = step_revisions.union(comment_revisions, all=True).order_by("revision")
    return next(iter(revisions[PAGE_SIZE - 1 : PAGE_SIZE]), trip.revision)


def _list_ids(rows: QuerySet[Any]) -> list[str]:
    return list(rows.values_list(cast_to_text("id"), flat=True))
