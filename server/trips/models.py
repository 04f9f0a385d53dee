import secrets
import uuid

from django.db import models
from django.utils import timezone

MAX_TITLE_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 2_000
MAX_PLACE_NAME_LENGTH = 120
MAX_STEP_TEXT_LENGTH = 5_000
MAX_MEDIA_PER_STEP = 30


class Trip(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey("accounts.User", on_delete=models.PROTECT, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField(null=True)
    start_date = models.DateField()
    end_date = models.DateField(null=True)

    # The sync cursor, which is meaningful only within one ServerState.epoch.
    revision = models.PositiveBigIntegerField(default=1)

    # Maintained by trips.stops.regroup_stops.
    step_count = models.PositiveIntegerField(default=0)
    stop_count = models.PositiveIntegerField(default=0)
    distance_km = models.FloatField(default=0)

    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)


class TripAuthor(models.Model):
    """A co-author's membership. It outlives a removal, so that their steps keep a name."""

    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey("accounts.User", on_delete=models.CASCADE, related_name="memberships")
    added_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (models.UniqueConstraint(name="unique_trip_author", fields=["trip", "user"]),)


def generate_share_token() -> str:
    # Hexadecimal, because chat apps cut a trailing "-" or "_" from a link.
    return secrets.token_hex(16)


class ShareLink(models.Model):
    """A revoked link is kept, so that its token answers `link_revoked`."""

    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="share_links")
    token = models.CharField(max_length=32, unique=True, default=generate_share_token)
    revoked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                name="single_active_link", fields=["trip"], condition=models.Q(revoked_at=None)
            ),
        )

    @property
    def is_active(self) -> bool:
        return self.revoked_at is None and self.trip.deleted_at is None


class Step(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="steps", db_index=False)
    author = models.ForeignKey("accounts.User", on_delete=models.PROTECT, related_name="+")
    lat = models.FloatField()
    lon = models.FloatField()
    place_name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH, null=True)
    taken_at = models.DateTimeField()
    utc_offset_minutes = models.SmallIntegerField()
    text = models.TextField(default="")
    stop_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()

    # When the new_step notifications were created. An import sets it, to notify nobody.
    announced_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(name="step_changes", fields=["trip", "revision"]),
            models.Index(name="step_route_order", fields=["trip", "taken_at", "id"]),
            models.Index(
                name="step_unannounced",
                fields=["created_at"],
                condition=models.Q(announced_at=None),
            ),
        )


class Stop(models.Model):
    """Has the id, position and time of its first step. The route is ordered by (taken_at, id)."""

    id = models.UUIDField(primary_key=True)
    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="stops", db_index=False)
    lat = models.FloatField()
    lon = models.FloatField()
    taken_at = models.DateTimeField()
    distance_from_previous_km = models.FloatField()

    class Meta:
        indexes = (models.Index(name="stop_route_order", fields=["trip", "taken_at", "id"]),)
