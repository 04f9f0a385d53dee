from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from common.errors import EditConflictError, NotFoundError
from notifications.services import announce_step
from realtime.events import EventName
from trips.models import Step
from trips.revisions import increment_revision, lock_trip
from trips.services import apply_changes
from trips.stops import regroup_stops

ROUTE_FIELDS = {"lat", "lon", "taken_at"}


@transaction.atomic
def create_step(
    *,
    step_id: UUID,
    trip_id: UUID,
    author: User,
    lat: float,
    lon: float,
    taken_at: datetime,
    utc_offset_minutes: int,
    place_name: str | None = None,
    text: str = "",
    expected_media_count: int = 0,
) -> Step:
    """Create the step. A repeat changes nothing, and never restores a deleted step."""
    trip = lock_trip(trip_id)
    if stored_step := Step.objects.filter(id=step_id).first():
        if stored_step.deleted_at or stored_step.trip_id != trip_id:
            raise NotFoundError(f"Step {step_id} was not found.")
        return stored_step

    step = Step.objects.create(
        id=step_id,
        trip=trip,
        author=author,
        lat=lat,
        lon=lon,
        place_name=place_name,
        taken_at=taken_at,
        utc_offset_minutes=utc_offset_minutes,
        text=text,
        stop_id=step_id,
        revision=increment_revision(trip, EventName.STEP_NEW),
    )
    regroup_stops(trip, changed_times=[taken_at])
    if expected_media_count == 0:
        announce_step(step=step)
    return step


@transaction.atomic
def update_step(*, step: Step, changes: dict[str, Any], previous_text: str | None = None) -> None:
    """Apply `changes`. The last write wins, except for text that names its `previous_text`."""
    trip = lock_trip(step.trip_id)
    step.refresh_from_db()
    if step.deleted_at:
        raise NotFoundError(f"Step {step.id} was not found.")
    is_text_guarded = "text" in changes and previous_text is not None
    if is_text_guarded and step.text not in (previous_text, changes["text"]):
        raise EditConflictError

    previous_taken_at = step.taken_at
    changed_fields = apply_changes(step, changes)
    if not changed_fields:
        return
    step.revision = increment_revision(trip)
    step.save(update_fields=[*changed_fields, "revision"])
    if ROUTE_FIELDS.intersection(changed_fields):
        regroup_stops(trip, changed_times=[previous_taken_at, step.taken_at])


@transaction.atomic
def delete_step(*, step: Step) -> None:
    trip = lock_trip(step.trip_id)
    step.refresh_from_db()
    if step.deleted_at is None:
        step.deleted_at = timezone.now()
        step.revision = increment_revision(trip, EventName.STEP_DELETED)
        step.save(update_fields=["deleted_at", "revision"])
        regroup_stops(trip, changed_times=[step.taken_at])
