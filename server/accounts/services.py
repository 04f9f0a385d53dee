from uuid import UUID

from django.db import transaction
from django.db.models import Q

from accounts.models import Device, User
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


def revoke_device(*, user: User, device_id: UUID) -> None:
    if Device.objects.filter(id=device_id).exclude(user=user).exists():
        raise NotFoundError(f"Device {device_id} was not found.")
    user.devices.filter(id=device_id).delete()
    request_access_check(get_recipient_room(user.id))
