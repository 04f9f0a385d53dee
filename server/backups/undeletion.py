from django.db import transaction
from django.db.models import QuerySet

from backups.purging import get_purge_cutoff
from trips.models import Step, Trip
from trips.revisions import increment_revision, lock_trip
from trips.stops import regroup_stops


def list_deleted_trips() -> QuerySet[Trip]:
    return Trip.objects.filter(deleted_at__gte=get_purge_cutoff()).order_by("-deleted_at")


def list_deleted_steps() -> QuerySet[Step]:
    """The steps of a deleted trip are listed once the trip has been undeleted."""
    steps = Step.objects.filter(deleted_at__gte=get_purge_cutoff(), trip__deleted_at=None)
    return steps.select_related("trip").order_by("-deleted_at")


@transaction.atomic
def undelete_trip(*, trip: Trip) -> None:
    trip = lock_trip(trip.id)
    trip.deleted_at = None
    trip.save(update_fields=["deleted_at"])
    increment_revision(trip)


@transaction.atomic
def undelete_step(*, step: Step) -> None:
    trip = lock_trip(step.trip_id)
    step.deleted_at = None
    step.revision = increment_revision(trip)
    step.save(update_fields=["deleted_at", "revision"])
    # Clients dropped the comments together with the step.
    step.comments.filter(deleted_at=None).update(revision=step.revision)
    regroup_stops(trip, changed_times=[step.taken_at])
