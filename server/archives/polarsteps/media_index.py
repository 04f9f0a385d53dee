"""trip.json lists no media, so they are found by the step id that ends their directory's name."""

import re
from collections import defaultdict
from pathlib import PurePosixPath

from archives.zip_reader import ZipReader
from uploads.limits import MAX_BYTE_SIZE, MB
from uploads.models import MediaKind

STEP_DIRECTORY_PATTERN = re.compile(r"(?:^|[_-])([0-9]{1,18})$")
# The worker reads the true type from the content.
KINDS_BY_SUFFIX = {
    **dict.fromkeys((".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif", ".avif"), MediaKind.PHOTO),
    **dict.fromkeys((".mp4", ".mov", ".m4v"), MediaKind.VIDEO),
}
# The size of locations.json with an empty list, however it is indented or encoded.
MAX_EMPTY_TRACK_BYTES = 60


def get_media_kind(path: PurePosixPath) -> MediaKind:
    return KINDS_BY_SUFFIX[path.suffix.lower()]


def index_media(
    reader: ZipReader, trip_directory: PurePosixPath, warnings: list[str]
) -> dict[int, list[PurePosixPath]]:
    """Return the files of each step id. The export records no order: use entry time, then name."""
    paths = [path for path in reader.entries if path.is_relative_to(trip_directory)]
    paths.sort(key=lambda path: (reader.entries[path].date_time, path.name))
    paths_by_step_id = defaultdict(list)
    for path in paths:
        relative_path = path.relative_to(trip_directory)
        byte_size = reader.get_byte_size(path)
        step_id_match = STEP_DIRECTORY_PATTERN.search(relative_path.parts[0])
        if str(relative_path) == "trip.json":
            continue
        if str(relative_path) == "locations.json":
            if byte_size > MAX_EMPTY_TRACK_BYTES:
                warnings.append("Skipped the GPS track: Roampost draws the route from the steps.")
        elif step_id_match is None or path.suffix.lower() not in KINDS_BY_SUFFIX:
            warnings.append(f"Skipped {relative_path}: it is not a photo or video of a step.")
        elif byte_size == 0:
            warnings.append(f"Skipped {relative_path}: the file is empty.")
        elif byte_size > (max_bytes := MAX_BYTE_SIZE[get_media_kind(path)]):
            warnings.append(f"Skipped {relative_path}: it exceeds {max_bytes // MB} MB.")
        else:
            paths_by_step_id[int(step_id_match[1])].append(path)
    return dict(paths_by_step_id)
