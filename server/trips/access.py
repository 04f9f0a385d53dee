"""Who may do what to a trip or step.

Each function raises NotFoundError unless the caller may read the object, and
PermissionDeniedError when the caller may read it but lacks the right in question.
"""

from uuid import UUID

from django.db.models import QuerySet

from accounts.principals import AuthorPrincipal, Principal, require_author, require_owner
from common.errors import NotFoundError, PermissionDeniedError
from trips.models import Step, Trip


def list_readable_trips(principal: Principal, *, include_deleted: bool = False) -> QuerySet[Trip]:
    trips = Trip.objects.all() if include_deleted else Trip.objects.filter(deleted_at=None)
    if not isinstance(principal, AuthorPrincipal):
        return trips.filter(id=principal.share_link.trip_id)
    if principal.user.is_owner:
        return trips
    return trips.filter(memberships__user=principal.user, memberships__removed_at=None)


def get_readable_trip(
    principal: Principal, trip_id: UUID, *, include_deleted: bool = False
) -> Trip:
    trip = (
        list_readable_trips(principal, include_deleted=include_deleted).filter(id=trip_id).first()
    )
    if trip is None:
        raise NotFoundError(f"Trip {trip_id} was not found.")
    return trip


def get_authored_trip(principal: Principal, trip_id: UUID) -> Trip:
    trip = get_readable_trip(principal, trip_id)
    require_author(principal)
    return trip


def get_owned_trip(principal: Principal, trip_id: UUID, *, include_deleted: bool = False) -> Trip:
    trip = get_readable_trip(principal, trip_id, include_deleted=include_deleted)
    require_owner(principal)
    return trip


def get_readable_step(
    principal: Principal, step_id: UUID, *, include_deleted: bool = False
) -> Step:
    trips = list_readable_trips(principal, include_deleted=include_deleted)
    step = Step.objects.filter(id=step_id, trip__in=trips).first()
    if step is None or (step.deleted_at and not include_deleted):
        raise NotFoundError(f"Step {step_id} was not found.")
    return step


def get_editable_step(
    principal: Principal, step_id: UUID, *, include_deleted: bool = False
) -> Step:
    step = get_readable_step(principal, step_id, include_deleted=include_deleted)
    user = require_author(principal).user
    if not user.is_owner and step.author_id != user.id:
        raise PermissionDeniedError(f"Step {step_id} belongs to another author.")
    return step
