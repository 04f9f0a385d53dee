from typing import TYPE_CHECKING, Any

from comments.selectors import list_comment_rows
from trips.models import Step
from trips.selectors import list_step_rows
from trips.serializers import TripSerializer

if TYPE_CHECKING:
    from trips.selectors import TripSummary

FIRST_STEP_COUNT = 6
MAX_FIRST_COMMENT_COUNT = 100


def get_first_page(trip: "TripSummary", *, linked_step: Step | None) -> dict[str, Any]:
    """Return what the first screen shows, in the shape of a sync reply at revision 0.

    Its size does not depend on the trip's length. The reader then syncs the rest.
    """
    steps = trip.steps.filter(deleted_at=None)
    step_ids = list(
        steps.order_by("taken_at", "id").values_list("id", flat=True)[:FIRST_STEP_COUNT]
    )
    if linked_step:
        step_ids.append(linked_step.id)
    comments = trip.comments.filter(step_id__in=step_ids, deleted_at=None).order_by("created_at")
    first_comments = trip.comments.filter(id__in=comments.values("id")[:MAX_FIRST_COMMENT_COUNT])
    return {
        "epoch": trip.epoch,
        "revision": 0,
        "hasMore": True,
        "trip": TripSerializer(trip).data,
        "steps": list_step_rows(steps.filter(id__in=step_ids), is_author=False),
        "deletedStepIds": [],
        "comments": list_comment_rows(first_comments),
        "deletedCommentIds": [],
    }
