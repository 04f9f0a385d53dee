import uuid

from django.db import models
from django.utils import timezone

MAX_NAME_LENGTH = 40
MAX_DEVICE_NAME_LENGTH = 100


class Role(models.TextChoices):
    OWNER = "owner"
    COAUTHOR = "coauthor"


class User(models.Model):
    """An author. Followers have no account."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=8, choices=Role)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="single_owner", fields=["role"], condition=models.Q(role="owner")
            ),
        )

    @property
    def is_owner(self) -> bool:
        return self.role == Role.OWNER


class Device(models.Model):
    """A signed-in session. Deleting the row revokes its token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    name = models.CharField(max_length=MAX_DEVICE_NAME_LENGTH)
    push_token = models.TextField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_seen_at = models.DateTimeField(default=timezone.now)


class InviteKind(models.TextChoices):
    OWNER = "owner"
    COAUTHOR = "coauthor"
    SIGN_IN = "sign_in"
    RECOVERY = "recovery"


class Invite(models.Model):
    """A single-use code. A co-author code names `trip`; sign-in and recovery codes name `user`."""

    code_hash = models.CharField(max_length=64, unique=True)
    kind = models.CharField(max_length=8, choices=InviteKind)
    trip = models.ForeignKey("trips.Trip", null=True, on_delete=models.CASCADE, related_name="+")
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="invites")
    expires_at = models.DateTimeField(null=True)
    issued_by = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="+")

    used_at = models.DateTimeField(null=True)
    used_by = models.ForeignKey(Device, null=True, on_delete=models.SET_NULL, related_name="+")
    request_hash = models.CharField(max_length=64, null=True)
