from typing import Any

from django.db.models import Count

from common.rows import cast_to_text, list_rows
from followers.models import Follower
from trips.models import Trip


def get_trip_stats(trip: Trip) -> dict[str, Any]:
    """Return the current followers and every step's view count, in the shape of StatsSerializer."""
    followers = Follower.objects.active().filter(trip=trip).order_by("joined_at")
    steps = trip.steps.filter(deleted_at=None).order_by("taken_at", "id")
    return {
        "followers": list_rows(
            followers,
            {"id": "id", "name": "name", "joinedAt": "joined_at", "lastSeenAt": "last_seen_at"},
        ),
        "steps": list_rows(steps, {"stepId": cast_to_text("id"), "viewCount": Count("views")}),
    }
