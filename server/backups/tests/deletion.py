from datetime import timedelta

from django.utils import timezone

from trips.models import Trip
from trips.services import delete_trip
from trips.step_services import delete_step


def delete_days_ago(row, day_count):
    if isinstance(row, Trip):
        delete_trip(trip_id=row.id)
    else:
        delete_step(step=row)
    deleted_at = timezone.now() - timedelta(days=day_count)
    type(row).objects.filter(id=row.id).update(deleted_at=deleted_at)
