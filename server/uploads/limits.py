"""The app checks the same limits before an upload; see src/domain/limits.ts."""

from datetime import timedelta

from uploads.models import MediaKind

MB = 1_000_000

MAX_BYTE_SIZE: dict[str, int] = {MediaKind.PHOTO: 100 * MB, MediaKind.VIDEO: 500 * MB}
# A clip that a phone shows as 3:00 may be a fraction of a second longer.
MAX_DURATION_SEC = 181

ABANDONED_UPLOAD_RETENTION = timedelta(days=30)
DELETED_MEDIA_RETENTION = timedelta(days=30)
