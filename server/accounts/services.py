from uuid import UUID

from django.db import transaction
from django.db.models import Q

from accounts.models import Device, Invite, User
from comments.services import rename_commenter
from common.errors import NotFoundError
from realtime.events import get_recipient_room, request_access_check
from trips.models import Trip


@transaction.atomic
def rename_user(*, user: User, name: str) -> None:
    if user.name == name:
        return
    user.name = name
    user.save(update_fields=["name"])
    trips = Trip.objects.filter(Q(owner=user) | Q(memberships__user=user))
    # A fixed order of trip locks prevents a deadlock between two renames.
    for trip_id in trips.order_by("id").values_list("id", flat=True).distinct():
        rename_commenter(trip_id=trip_id, author_ref=user.id, name=name)


@transaction.atomic
def revoke_device(*, user: User, device_id: UUID) -> None:
    """Also withdraw the device's unused codes, with which a thief could sign in again."""
    if Device.objects.filter(id=device_id).exclude(user=user).exists():
        raise NotFoundError(f"Device {device_id} was not found.")
    Invite.objects.filter(issued_by=device_id, used_at=None).delete()
    sign_out_device(user=user, device_id=device_id)


def sign_out_device(*, user: User, device_id: UUID) -> None:
    user.devices.filter(id=device_id).delete()
    request_access_check(get_recipient_room(user.id))
