from archives.errors import ArchiveError
from archives.records import (
    DOCUMENT_PATH,
    FORMAT_NAME,
    FORMAT_VERSION,
    Document,
    DocumentHeader,
    TripRecord,
)
from archives.zip_reader import ZipReader


def read_trip_archive(reader: ZipReader) -> TripRecord:
    """Read a zip from `export_trip`, also one that was packed again inside a directory."""
    if reader.escaping_names:
        raise ArchiveError(f"Entry {reader.escaping_names[0]!r} leaves the archive.")
    paths = reader.find_paths(DOCUMENT_PATH)
    header = reader.read_json(paths[0], DocumentHeader) if len(paths) == 1 else DocumentHeader()
    if header.format != FORMAT_NAME:
        raise ArchiveError(
            f"This zip is not a Roampost archive: it needs one {DOCUMENT_PATH} with format "
            f"{FORMAT_NAME!r}. For a Polarsteps export, use import_polarsteps."
        )
    if header.format_version != FORMAT_VERSION:
        raise ArchiveError(
            f"The archive has formatVersion {header.format_version}, and this server reads "
            f"{FORMAT_VERSION}. Upgrade the server."
        )

    trip = reader.read_json(paths[0], Document).trip
    for step in trip.steps:
        for media in step.media:
            media.path = str(paths[0].parent / media.path)
    return trip
