"""Writes to a trip, its share link and its co-authors."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.errors import NotFoundError, PermissionDeniedError
from realtime.events import (
    EventName,
    get_link_holder_room,
    get_recipient_room,
    request_access_check,
)
from trips.models import ShareLink, Trip, TripAuthor
from trips.revisions import increment_revision, lock_trip


@transaction.atomic
def create_trip(
    *,
    trip_id: UUID,
    owner: User,
    title: str,
    start_date: date,
    description: str | None = None,
    end_date: date | None = None,
) -> Trip:
    """Create the trip with a share link. A repeat changes nothing."""
    _validate_dates(start_date, end_date)
    trip, is_created = Trip.objects.get_or_create(
        id=trip_id,
        defaults={
            "owner": owner,
            "title": title,
            "description": description,
            "start_date": start_date,
            "end_date": end_date,
        },
    )
    if is_created:
        ShareLink.objects.create(trip=trip)
    return trip


@transaction.atomic
def update_trip(*, trip_id: UUID, changes: dict[str, Any]) -> None:
    trip = lock_trip(trip_id)
    changed_fields = apply_changes(trip, changes)
    if changed_fields:
        _validate_dates(trip.start_date, trip.end_date)
        trip.save(update_fields=changed_fields)
        increment_revision(trip)


@transaction.atomic
def delete_trip(*, trip_id: UUID) -> None:
    trip = lock_trip(trip_id)
    if trip.deleted_at is None:
        trip.deleted_at = timezone.now()
        trip.save(update_fields=["deleted_at"])
        _end_link_access(trip)
        increment_revision(trip)


@transaction.atomic
def revoke_share_link(*, trip_id: UUID) -> None:
    trip = lock_trip(trip_id)
    if trip.share_links.filter(revoked_at=None).update(revoked_at=timezone.now()):
        _end_link_access(trip)


@transaction.atomic
def replace_share_link(*, trip_id: UUID) -> ShareLink:
    revoke_share_link(trip_id=trip_id)
    return ShareLink.objects.create(trip_id=trip_id)


@transaction.atomic
def add_coauthor(*, trip_id: UUID, user: User) -> None:
    trip = lock_trip(trip_id)
    TripAuthor.objects.update_or_create(trip=trip, user=user, defaults={"removed_at": None})
    increment_revision(trip)


@transaction.atomic
def remove_coauthor(*, trip_id: UUID, user_id: UUID) -> None:
    trip = lock_trip(trip_id)
    if user_id == trip.owner_id:
        raise PermissionDeniedError("The owner cannot be removed from a trip.")
    membership = trip.memberships.filter(user_id=user_id).first()
    if membership is None:
        raise NotFoundError(f"User {user_id} is not an author of trip {trip_id}.")
    if membership.removed_at is None:
        membership.removed_at = timezone.now()
        membership.save(update_fields=["removed_at"])
        increment_revision(trip)
        request_access_check(get_recipient_room(user_id))


def apply_changes(row: object, changes: dict[str, Any]) -> list[str]:
    """Set the attributes in `changes`, and return the names of those that differed."""
    changed_fields = [name for name, value in changes.items() if getattr(row, name) != value]
    for name in changed_fields:
        setattr(row, name, changes[name])
    return changed_fields


def _end_link_access(trip: Trip) -> None:
    increment_revision(trip, EventName.LINK_REVOKED)
    request_access_check(get_link_holder_room(trip.id))


def _validate_dates(start_date: date, end_date: date | None) -> None:
    if end_date is not None and end_date < start_date:
        raise ValidationError({"endDate": [f"{end_date} is before startDate {start_date}."]})
