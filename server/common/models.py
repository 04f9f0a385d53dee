from django.db import models


class ServerState(models.Model):
    """At most one row, with id 1."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    last_backup_at = models.DateTimeField(null=True)


class RateLimitCounter(models.Model):
    """Stored in PostgreSQL, so that limits hold across processes and while Redis is down."""

    key = models.CharField(primary_key=True, max_length=100)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
