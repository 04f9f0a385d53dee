"""Issue and redeem single-use codes."""

from datetime import datetime, timedelta
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone

from accounts.codes import generate_code, hash_code
from accounts.models import Device, Invite, InviteKind, Role, User
from accounts.services import rename_user
from common.errors import InvalidCodeError
from common.hashing import REQUEST_REPEAT_WINDOW, hash_secret
from trips.models import Trip
from trips.services import add_coauthor

CODE_LENGTH = 8
RECOVERY_CODE_LENGTH = 20
INVITE_LIFETIME = timedelta(days=7)
DEVICE_CODE_LIFETIME = timedelta(minutes=15)
DEFAULT_NAME = "Traveller"


class IssuedCode(NamedTuple):
    code: str
    expires_at: datetime


def create_owner_invite() -> IssuedCode:
    return _issue_code(InviteKind.OWNER, INVITE_LIFETIME)


def create_coauthor_invite(*, trip: Trip, issued_by: Device | None = None) -> IssuedCode:
    return _issue_code(InviteKind.COAUTHOR, INVITE_LIFETIME, trip=trip, issued_by=issued_by)


def create_device_code(*, issued_by: Device) -> IssuedCode:
    return _issue_code(
        InviteKind.SIGN_IN, DEVICE_CODE_LIFETIME, user=issued_by.user, issued_by=issued_by
    )


def create_sign_in_code(*, user: User, issued_by: Device) -> IssuedCode:
    return _issue_code(InviteKind.SIGN_IN, INVITE_LIFETIME, user=user, issued_by=issued_by)


@transaction.atomic
def replace_recovery_code(*, issued_by: Device) -> str:
    user = issued_by.user
    user.invites.filter(kind=InviteKind.RECOVERY, used_at=None).delete()
    code = generate_code(RECOVERY_CODE_LENGTH)
    Invite.objects.create(
        code_hash=hash_code(code), kind=InviteKind.RECOVERY, user=user, issued_by=issued_by
    )
    return code


@transaction.atomic
def redeem_code(
    *,
    code: str,
    device_name: str,
    name: str | None = None,
    request_id: str | None = None,
    earlier_device: Device | None = None,
) -> Device:
    """Sign in with `code`. A repeat with the same `request_id` returns the same device."""
    invite = Invite.objects.select_for_update().filter(code_hash=hash_code(code)).first()
    if invite is None:
        raise InvalidCodeError
    now = timezone.now()
    request_hash = hash_secret(request_id) if request_id else None

    if invite.used_at:
        is_repeat = request_hash is not None and request_hash == invite.request_hash
        if is_repeat and invite.used_by and now - invite.used_at < REQUEST_REPEAT_WINDOW:
            return invite.used_by
        raise InvalidCodeError
    if (invite.expires_at and invite.expires_at <= now) or (invite.trip and invite.trip.deleted_at):
        raise InvalidCodeError
    if invite.trip and earlier_device and earlier_device.user.is_owner:
        # The owner has scanned their own invite, which stays valid for its addressee.
        return earlier_device

    user = _resolve_user(invite, name=name or DEFAULT_NAME, earlier_device=earlier_device)
    if invite.trip_id:
        add_coauthor(trip_id=invite.trip_id, user=user)
    if earlier_device and earlier_device.user == user:
        device = earlier_device
    else:
        device = Device.objects.create(user=user, name=device_name)

    invite.used_at = now
    invite.used_by = device
    invite.request_hash = request_hash
    invite.save()
    return device


def _issue_code(
    kind: InviteKind,
    lifetime: timedelta,
    *,
    trip: Trip | None = None,
    user: User | None = None,
    issued_by: Device | None = None,
) -> IssuedCode:
    code = generate_code(CODE_LENGTH)
    expires_at = timezone.now() + lifetime
    Invite.objects.create(
        code_hash=hash_code(code),
        kind=kind,
        trip=trip,
        user=user,
        expires_at=expires_at,
        issued_by=issued_by,
    )
    return IssuedCode(code, expires_at)


def _resolve_user(invite: Invite, *, name: str, earlier_device: Device | None) -> User:
    if invite.user:
        return invite.user
    if invite.kind == InviteKind.OWNER:
        owner, _ = User.objects.get_or_create(role=Role.OWNER, defaults={"name": name})
        if owner.name == DEFAULT_NAME:
            # An import may have created the owner before the first sign-in.
            rename_user(user=owner, name=name)
        return owner
    if earlier_device:
        return earlier_device.user
    return User.objects.create(role=Role.COAUTHOR, name=name)
