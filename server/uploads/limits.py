"""The app checks the same limits before an upload; see src/domain/limits.ts."""

from datetime import timedelta

from uploads.models import MediaKind

MB = 1_000_000

MAX_BYTE_SIZE: dict[str, int] = {MediaKind.PHOTO: 100 * MB, MediaKind.VIDEO: 500 * MB}
# The "200 MP" sensors of phones write 16,320 x 12,240 or 16,384 x 12,288 pixels.
MAX_PIXEL_COUNT = 16_384 * 12_288
# A clip that a phone shows as 3:00 may be a fraction of a second longer.
MAX_DURATION_SEC = 181

ABANDONED_UPLOAD_RETENTION = timedelta(days=30)
DELETED_MEDIA_RETENTION = timedelta(days=30)
