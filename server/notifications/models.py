import uuid

from django.db import models
from django.utils import timezone


class NotificationType(models.TextChoices):
    NEW_STEP = "new_step"
    NEW_COMMENT = "new_comment"


class Notification(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The id of a User or a Follower.
    recipient_ref = models.UUIDField()
    type = models.CharField(max_length=11, choices=NotificationType)
    step = models.ForeignKey("trips.Step", on_delete=models.CASCADE, related_name="+")
    comment = models.ForeignKey(
        "comments.Comment", null=True, on_delete=models.CASCADE, related_name="+"
    )
    read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (models.Index(name="notification_list", fields=["recipient_ref", "-created_at"]),)
