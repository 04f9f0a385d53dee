"""A step in a few words and one picture, for chat previews and mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.utils.dateformat import format as format_date
from django.utils.text import Truncator

from trips.models import Step, Trip
from uploads.models import Media

MAX_EXCERPT_LENGTH = 240


@dataclass(frozen=True)
class StepPreview:
    title: str
    # None before the trip's start date.
    day_label: str | None
    date_label: str
    excerpt: str
    url: str
    # The URL of the first medium, without the variant.
    media_url: str | None


def build_step_previews(steps: Sequence[Step], *, trip: Trip, share_url: str) -> list[StepPreview]:
    cover_ids = dict(
        Media.objects.ready()
        .filter(step__in=steps)
        .order_by("step_id", "order", "id")
        .distinct("step_id")
        .values_list("step_id", "id")
    )
    previews = []
    for step in steps:
        local_date = (step.taken_at + timedelta(minutes=step.utc_offset_minutes)).date()
        day_number = (local_date - trip.start_date).days + 1
        day_label = f"Day {day_number}" if day_number >= 1 else None
        date_label = format_date(local_date, "l j F")
        cover_id = cover_ids.get(step.id)
        previews.append(
            StepPreview(
                title=step.place_name or day_label or date_label,
                day_label=day_label,
                date_label=date_label,
                excerpt=create_excerpt(step.text),
                url=f"{share_url}/steps/{step.id}",
                media_url=f"{share_url}/media/{cover_id}" if cover_id else None,
            )
        )
    return previews


def create_excerpt(text: str) -> str:
    return Truncator(" ".join(text.split())).chars(MAX_EXCERPT_LENGTH)
