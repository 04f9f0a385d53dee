import uuid

from django.db import models
from django.utils import timezone


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"


class ProcessingState(models.TextChoices):
    UPLOADING = "uploading"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class FailureCode(models.TextChoices):
    UNSUPPORTED_TYPE = "unsupported_type"
    CORRUPT_FILE = "corrupt_file"
    TOO_LARGE = "too_large"
    TOO_LONG = "too_long"


class Variant(models.TextChoices):
    ICON = "icon"
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"
    PLAYBACK = "playback"
    ORIGINAL = "original"


class MediaQuerySet(models.QuerySet["Media"]):
    def active(self) -> "MediaQuerySet":
        return self.filter(deleted_at=None)

    def ready(self) -> "MediaQuerySet":
        return self.active().filter(processing_state=ProcessingState.READY)

    def pending(self) -> "MediaQuerySet":
        pending_media = self.active().filter(processing_state=ProcessingState.PROCESSING)
        return pending_media.order_by("created_at")

    def awaiting_stills(self) -> "MediaQuerySet":
        return self.pending().filter(width=None)

    def awaiting_playback(self) -> "MediaQuerySet":
        return self.pending().exclude(width=None)


class Media(models.Model):
    """A photo or video of a step. A row in the `processing` state is also the pending job."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    step = models.ForeignKey("trips.Step", on_delete=models.CASCADE, related_name="media")
    kind = models.CharField(max_length=5, choices=MediaKind)
    order = models.PositiveIntegerField()
    taken_at = models.DateTimeField(null=True)
    asset_id = models.CharField(max_length=512, default="")

    byte_size = models.PositiveBigIntegerField()
    sha256 = models.CharField(max_length=64)
    upload_offset = models.PositiveBigIntegerField(default=0)
    last_chunk_at = models.DateTimeField(default=timezone.now)

    processing_state = models.CharField(
        max_length=10, choices=ProcessingState, default=ProcessingState.UPLOADING
    )
    failure_code = models.CharField(max_length=20, choices=FailureCode, default="")
    # Jobs that started and never ended, because the decoder or the worker died.
    crash_count = models.PositiveSmallIntegerField(default=0)
    # An import adds thousands of jobs at once, which must not delay a phone's uploads.
    is_imported = models.BooleanField(default=False, db_default=False)

    # Read from the content. The size is the upright original's.
    mime_type = models.CharField(max_length=32, default="application/octet-stream")
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    duration_sec = models.FloatField(null=True)
    dominant_color = models.CharField(max_length=7, default="")
    # Byte size of each stored file by Variant, so that no read has to query the storage.
    variant_sizes = models.JSONField(default=dict)

    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    objects = MediaQuerySet.as_manager()

    class Meta:
        indexes = (
            models.Index(
                name="media_pending_jobs",
                fields=["created_at"],
                condition=models.Q(processing_state="processing"),
            ),
        )

    @property
    def has_stills(self) -> bool:
        """Whether the icon, thumbnail and preview are stored. The size is saved with them."""
        return self.width is not None
