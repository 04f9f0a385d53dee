import uuid

from django.db import models
from django.utils import timezone

from accounts.models import MAX_NAME_LENGTH

MAX_COMMENT_LENGTH = 1_000


class AuthorKind(models.TextChoices):
    USER = "user"
    FOLLOWER = "follower"


class Comment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    trip = models.ForeignKey(
        "trips.Trip", on_delete=models.CASCADE, related_name="comments", db_index=False
    )
    step = models.ForeignKey("trips.Step", on_delete=models.CASCADE, related_name="comments")
    author_kind = models.CharField(max_length=8, choices=AuthorKind)
    # The id of a User or a Follower, according to author_kind.
    author_ref = models.UUIDField()
    author_name = models.CharField(max_length=MAX_NAME_LENGTH)
    text = models.TextField()
    revision = models.PositiveBigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (models.Index(name="comment_changes", fields=["trip", "revision"]),)
