import uuid

from django.db import models


class ServerState(models.Model):
    """Exactly one row, which `common.apps` creates after migrating."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    # Replaced when a backup is restored, which tells clients to discard their sync cursors.
    epoch = models.UUIDField(default=uuid.uuid4)
    last_backup_at = models.DateTimeField(null=True)


class RateLimitCounter(models.Model):
    """Stored in PostgreSQL, so that limits hold across processes and while Redis is down."""

    key = models.CharField(primary_key=True, max_length=100)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
