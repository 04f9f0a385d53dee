from typing import TYPE_CHECKING, Any, TypeAlias, TypedDict
from uuid import UUID

from django.conf import settings
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import JSONObject

from accounts.principals import Principal
from common.errors import NotFoundError
from common.models import ServerState
from common.rows import cast_to_text, format_instant, list_rows
from trips.access import list_readable_trips
from trips.models import Step, Trip, TripAuthor
from uploads.models import Media
from uploads.selectors import list_media_by_step


class SummaryAnnotations(TypedDict):
    coauthors: list[dict[str, Any]]
    cover: dict[str, str] | None
    epoch: UUID


if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

    TripSummary: TypeAlias = WithAnnotations[Trip, SummaryAnnotations]


def list_trip_summaries(principal: Principal) -> "QuerySet[TripSummary]":
    """Return readable trips with their co-authors, cover and the sync epoch, in one query."""
    coauthors = (
        TripAuthor.objects.filter(trip=OuterRef("id"))
        .order_by("added_at")
        .values(json=JSONObject(id="user_id", name="user__name", is_active=Q(removed_at=None)))
    )
    cover = (
        Media.objects.ready()
        .filter(step__trip=OuterRef("id"), step__deleted_at=None)
        .order_by("step__taken_at", "step_id", "order", "id")
        .values(json=JSONObject(id="id", color="dominant_color"))
    )
    return (
        list_readable_trips(principal)
        .select_related("owner")
        .annotate(
            coauthors=ArraySubquery(coauthors),
            cover=Subquery(cover[:1]),
            epoch=Subquery(ServerState.objects.values("epoch")),
        )
        .order_by("-start_date", "-created_at")
    )


def get_trip_summary(principal: Principal, trip_id: UUID) -> "TripSummary":
    trip = list_trip_summaries(principal).filter(id=trip_id).first()
    if trip is None:
        raise NotFoundError(f"Trip {trip_id} was not found.")
    return trip


def list_step_rows(steps: QuerySet[Step], *, is_author: bool) -> list[dict[str, Any]]:
    """Return `steps` in the shape of StepSerializer, in two queries."""
    rows = list_rows(
        steps.order_by("taken_at", "id"),
        {
            "id": cast_to_text("id"),
            "stopId": cast_to_text("stop_id"),
            "tripId": cast_to_text("trip_id"),
            "authorId": cast_to_text("author_id"),
            "lat": "lat",
            "lon": "lon",
            "placeName": "place_name",
            "text": "text",
            "createdAt": format_instant("created_at"),
            "revision": "revision",
            "utcOffsetMinutes": "utc_offset_minutes",
            "takenAt": format_instant("taken_at"),
        },
    )
    # Ids and not a subquery, which could miss a step that has changed since the first query.
    media_by_step = list_media_by_step(step_ids=[row["id"] for row in rows], is_author=is_author)
    for row in rows:
        row["media"] = media_by_step[row["id"]]
    return rows


def get_step_row_for_author(step_id: UUID) -> dict[str, Any]:
    return list_step_rows(Step.objects.filter(id=step_id), is_author=True)[0]


def build_share_url(share_token: str) -> str:
    return f"{settings.PUBLIC_URL}/t/{share_token}"
