import uuid

from django.db import models
from django.utils import timezone

from accounts.models import MAX_NAME_LENGTH


class FollowerQuerySet(models.QuerySet["Follower"]):
    def active(self) -> "FollowerQuerySet":
        return self.filter(removed_at=None, share_link__revoked_at=None, trip__deleted_at=None)


class Follower(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    trip = models.ForeignKey("trips.Trip", on_delete=models.CASCADE, related_name="followers")
    share_link = models.ForeignKey("trips.ShareLink", on_delete=models.CASCADE, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    push_token = models.TextField(null=True)
    request_hash = models.CharField(max_length=64, null=True)
    joined_at = models.DateTimeField(default=timezone.now)
    last_seen_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(null=True)

    objects = FollowerQuerySet.as_manager()

    @property
    def is_active(self) -> bool:
        return self.removed_at is None and self.share_link.is_active


class StepView(models.Model):
    step = models.ForeignKey(
        "trips.Step", on_delete=models.CASCADE, related_name="views", db_index=False
    )
    viewer_ref = models.CharField(max_length=100)
    day = models.DateField()

    class Meta:
        constraints = (
            models.UniqueConstraint(name="unique_step_view", fields=["step", "viewer_ref", "day"]),
        )
