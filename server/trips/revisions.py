"""The trip's revision is the sync cursor.

A write takes the trip's row lock before any other row lock and holds it until commit. Revisions
therefore become visible in order, and a reader of `(since, revision]` misses no change.
Call these functions inside `transaction.atomic()`, and keep file work outside it.
"""

from uuid import UUID

from django.utils import timezone

from realtime.events import EventName, publish_trip_event
from trips.models import Step, Trip


def lock_trip(trip_id: UUID) -> Trip:
    return Trip.objects.select_for_update(no_key=True).get(id=trip_id)


def increment_revision(trip: Trip, event: EventName = EventName.TRIP_CHANGED) -> int:
    """Advance the revision of a trip from `lock_trip`, and publish `event` after the commit."""
    trip.revision += 1
    trip.updated_at = timezone.now()
    trip.save(update_fields=["revision", "updated_at"])
    publish_trip_event(event, trip_id=trip.id, revision=trip.revision)
    return trip.revision


def mark_step_changed(step: Step) -> None:
    """Lock the step's trip and give the step a new revision, for a change to its media."""
    step.revision = increment_revision(lock_trip(step.trip_id))
    step.save(update_fields=["revision"])
