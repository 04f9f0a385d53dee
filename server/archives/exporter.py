"""Writes one trip to a zip. docs/import-export.md describes the layout."""

from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import closing
from datetime import datetime
from pathlib import Path
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from django.db.models import Prefetch
from django.utils import timezone
from django.utils.text import slugify
from pydantic import TypeAdapter

from archives.gpx import write_gpx
from archives.journal_page import RenditionPaths, write_journal_page
from archives.records import (
    DOCUMENT_PATH,
    FORMAT_NAME,
    FORMAT_VERSION,
    AuthorRecord,
    CommentRecord,
    Document,
    MediaRecord,
    StepRecord,
    TripRecord,
)
from comments.models import Comment
from common.commands import create_progress_bar
from common.files import copy_with_checksum, open_for_replacement
from trips.models import Step, Trip
from uploads.models import Media, MediaKind, Variant
from uploads.storage import build_variant_key, get_media_storage

ORIGINAL_SUFFIXES = {
    "image/jpeg": ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
    "image/heic": ".heic",
    "image/avif": ".avif",
    "video/mp4": ".mp4",
    "video/quicktime": ".mov",
}
# Every browser shows these, which is not true of a HEIC or HEVC original.
RENDITION_SUFFIXES = {Variant.PREVIEW: ".jpg", Variant.PLAYBACK: ".mp4"}
# At four bytes a character, the file name stays below the usual limit of 255 bytes.
MAX_SLUG_LENGTH = 50


def build_file_name(trip: Trip) -> str:
    slug = slugify(trip.title.replace("/", " "), allow_unicode=True)[:MAX_SLUG_LENGTH]
    return f"{trip.start_date}-{slug or 'trip'}.zip"


def export_trip(trip: Trip, output_path: Path) -> list[str]:
    """Write the zip, and return a warning for each medium that is missing or incomplete."""
    trip_media = Media.objects.active().filter(step__trip=trip, step__deleted_at=None)
    total_bytes = sum(trip_media.values_list("byte_size", flat=True))
    with (
        open_for_replacement(output_path) as file,
        ZipFile(file, "w") as zip_file,
        create_progress_bar(trip.title, total_bytes=total_bytes) as progress_bar,
    ):
        writer = MediaWriter(zip_file, report_progress=progress_bar.update)
        step_records = []
        for step_number, step in enumerate(_iterate_steps(trip), start=1):
            record = _build_step_record(trip, step)
            stem = f"{record.local_time.date()}_{step_number:04}"
            record.media = writer.write_step_media(step, stem=stem)
            step_records.append(record)

        document = Document(
            format=FORMAT_NAME,
            format_version=FORMAT_VERSION,
            exported_at=timezone.now(),
            trip=_build_trip_record(trip, step_records),
        )
        _write_documents(zip_file, document, rendition_paths=writer.rendition_paths)
    return writer.warnings


def _write_documents(
    zip_file: ZipFile, document: Document, *, rendition_paths: RenditionPaths
) -> None:
    def open_entry(path: str) -> IO[bytes]:
        return zip_file.open(_build_entry(path, document.exported_at, ZIP_DEFLATED), "w")

    with open_entry(DOCUMENT_PATH) as file:
        # Unlike model_dump_json, this returns bytes, which saves a copy of the document.
        file.write(TypeAdapter(Document).dump_json(document, indent=2))
    with open_entry("index.html") as file:
        write_journal_page(file, document.trip, rendition_paths=rendition_paths)
    with open_entry("route.gpx") as file:
        write_gpx(file, document.trip)


def _build_entry(path: str, modified_at: datetime, compression: int) -> ZipInfo:
    entry = ZipInfo(path, date_time=modified_at.timetuple()[:6])
    entry.compress_type = compression
    entry.external_attr = 0o644 << 16
    return entry


class MediaWriter:
    def __init__(self, zip_file: ZipFile, *, report_progress: Callable[[int], object]) -> None:
        self.zip_file = zip_file
        self.report_progress = report_progress
        self.rendition_paths: defaultdict[UUID, dict[str, str]] = defaultdict(dict)
        self.warnings: list[str] = []

    def write_step_media(self, step: Step, *, stem: str) -> list[MediaRecord]:
        records = []
        for media_number, media in enumerate(step.media.all(), start=1):
            name = f"{stem}-{media_number:02}"
            if record := self._write_original(media, name):
                self._write_renditions(media, name)
                records.append(record)
            self.report_progress(media.byte_size)
        return records

    def _write_original(self, media: Media, name: str) -> MediaRecord | None:
        # The MIME type is unknown until the medium has been processed.
        default_suffix = ".mp4" if media.kind == MediaKind.VIDEO else ".jpg"
        path = f"originals/{name}{ORIGINAL_SUFFIXES.get(media.mime_type, default_suffix)}"
        sha256 = self._copy_variant(media, Variant.ORIGINAL, path)
        if sha256 is None:
            self.warnings.append(f"{name}: skipped, because the server does not have the file.")
            return None
        if sha256 != media.sha256:
            self.warnings.append(f"{path}: the stored file has changed since its upload.")
        return MediaRecord(
            id=media.id,
            kind=MediaKind(media.kind),
            path=path,
            order=media.order,
            sha256=sha256,
            taken_at=media.taken_at,
            asset_id=media.asset_id,
        )

    def _write_renditions(self, media: Media, name: str) -> None:
        for variant, suffix in RENDITION_SUFFIXES.items():
            path = f"web/{name}{suffix}"
            if self._copy_variant(media, variant, path):
                self.rendition_paths[media.id][variant] = path
        required_variant = Variant.PLAYBACK if media.kind == MediaKind.VIDEO else Variant.PREVIEW
        if required_variant not in self.rendition_paths[media.id]:
            self.warnings.append(
                f"{name}: index.html only links to the original, because the medium has no "
                f"{required_variant} (state: {media.processing_state})."
            )

    def _copy_variant(self, media: Media, variant: Variant, path: str) -> str | None:
        """Return the SHA-256 of the file, or None if the storage lacks it."""
        if variant not in media.variant_sizes:
            return None
        try:
            source = get_media_storage().open_from_offset(build_variant_key(media.id, variant))
        except FileNotFoundError:
            return None
        entry = _build_entry(path, media.created_at, ZIP_STORED)
        with closing(source), self.zip_file.open(entry, "w") as target:
            return copy_with_checksum(source, target)


def _iterate_steps(trip: Trip) -> Iterator[Step]:
    return (
        trip.steps.filter(deleted_at=None)
        .order_by("taken_at", "id")
        .prefetch_related(
            Prefetch("media", Media.objects.active().order_by("order", "id")),
            Prefetch("comments", Comment.objects.filter(deleted_at=None).order_by("created_at")),
        )
        .iterator(chunk_size=100)
    )


def _build_step_record(trip: Trip, step: Step) -> StepRecord:
    return StepRecord(
        id=step.id,
        coauthor_id=None if step.author_id == trip.owner_id else step.author_id,
        lat=step.lat,
        lon=step.lon,
        place_name=step.place_name,
        taken_at=step.taken_at,
        utc_offset_minutes=step.utc_offset_minutes,
        text=step.text,
        created_at=step.created_at,
        media=[],
        comments=[
            CommentRecord.model_validate(comment, from_attributes=True)
            for comment in step.comments.all()
        ],
    )


def _build_trip_record(trip: Trip, steps: list[StepRecord]) -> TripRecord:
    memberships = trip.memberships.select_related("user").order_by("added_at")
    return TripRecord(
        id=trip.id,
        title=trip.title,
        description=trip.description,
        start_date=trip.start_date,
        end_date=trip.end_date,
        owner=AuthorRecord(id=trip.owner.id, name=trip.owner.name),
        coauthors=[AuthorRecord(id=row.user.id, name=row.user.name) for row in memberships],
        steps=steps,
    )
