"""Adds a TripRecord to this server.

The originals are stored first and the rows follow in one transaction, so a failed or killed
import leaves no partial trip, and no trip is locked during file work.
"""

from dataclasses import dataclass
from pathlib import PurePosixPath
from uuid import UUID, uuid5

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.invite_services import DEFAULT_NAME
from accounts.models import Role, User
from archives.errors import ArchiveError
from archives.records import MediaRecord, StepRecord, TripRecord
from archives.zip_reader import ZipReader
from comments.models import Comment
from common.commands import create_progress_bar
from config.celery import enqueue_on_commit
from trips.models import Step, Trip, TripAuthor
from trips.revisions import increment_revision, lock_trip
from trips.services import create_trip
from trips.stops import regroup_stops
from uploads.limits import MAX_BYTE_SIZE
from uploads.locks import acquire_lock
from uploads.models import Media
from uploads.originals import import_original
from uploads.services import delete_media_files
from uploads.storage.disk import require_free_space
from uploads.tasks import process_imported_media

BATCH_SIZE = 200


@dataclass(frozen=True)
class ImportResult:
    title: str
    step_count: int
    media_count: int
    known_step_count: int

    def format_summary(self) -> str:
        summary = f"{self.title}: added {self.step_count} step(s) with {self.media_count} media."
        if self.known_step_count:
            summary += f" Skipped {self.known_step_count} step(s) that the server already knows."
        return summary


def is_deleted_on_server(trip: TripRecord) -> bool:
    return Trip.objects.filter(id=trip.id).exclude(deleted_at=None).exists()


def replace_deleted_ids(trip: TripRecord) -> None:
    """Give `trip` new ids if its own belong to a deleted trip, which phones must not see again.

    The new ids derive from the old ones, so that a second run finds the first run's copy.
    """
    while is_deleted_on_server(trip):
        for row in trip.list_rows():
            row.id = uuid5(row.id, "copy")


def import_trip_record(trip: TripRecord, reader: ZipReader) -> ImportResult:
    """Add the steps whose ids the server does not know. Known steps keep their edits."""
    with acquire_lock("import"):
        known_steps = Step.objects.filter(id__in=[step.id for step in trip.steps])
        known_step_ids = set(known_steps.values_list("id", flat=True))
        steps = [step for step in trip.steps if step.id not in known_step_ids]
        _check_ids_are_unused(steps)
        entries = [(record, _build_media(step, record)) for step in steps for record in step.media]
        media_rows = [media for _, media in entries]
        try:
            _store_originals(entries, reader, description=trip.title)
            _insert_rows(trip, steps, media_rows)
        except BaseException:
            # An interrupt may arrive after the commit, when the files belong to saved rows.
            if not Media.objects.filter(id__in=[media.id for media in media_rows]).exists():
                for media in media_rows:
                    delete_media_files(media=media)
            raise
    enqueue_on_commit(process_imported_media)
    return ImportResult(trip.title, len(steps), len(media_rows), len(known_step_ids))


def _check_ids_are_unused(steps: list[StepRecord]) -> None:
    """A reused media id would overwrite the files of another step."""
    media_ids = [media.id for step in steps for media in step.media]
    comment_ids = [comment.id for step in steps for comment in step.comments]
    used_row = (
        Media.objects.filter(id__in=media_ids).first()
        or Comment.objects.filter(id__in=comment_ids).first()
    )
    if used_row:
        raise ArchiveError(f"The id {used_row.id} belongs to another step on this server.")


def _build_media(step: StepRecord, record: MediaRecord) -> Media:
    return Media(step_id=step.id, **record.model_dump(by_alias=False, exclude={"path", "sha256"}))


def _store_originals(
    entries: list[tuple[MediaRecord, Media]], reader: ZipReader, *, description: str
) -> None:
    total_bytes = 0
    for record, _ in entries:
        byte_size = reader.get_byte_size(PurePosixPath(record.path))
        if byte_size > MAX_BYTE_SIZE[record.kind]:
            raise ArchiveError(
                f"{record.path} exceeds the limit of {MAX_BYTE_SIZE[record.kind]:,} bytes."
            )
        total_bytes += byte_size
    if not settings.S3_BUCKET:
        require_free_space(total_bytes)

    with create_progress_bar(description, total_bytes=total_bytes) as progress_bar:
        for record, media in entries:
            with reader.open_entry(PurePosixPath(record.path)) as file:
                import_original(media=media, file=file)
            if record.sha256 not in (None, media.sha256):
                raise ArchiveError(f"{record.path} does not match its sha256 in trip.json.")
            progress_bar.update(media.byte_size)


@transaction.atomic
def _insert_rows(record: TripRecord, steps: list[StepRecord], media_rows: list[Media]) -> None:
    owner, _ = User.objects.get_or_create(
        role=Role.OWNER,
        defaults={"name": record.owner.name if record.owner else DEFAULT_NAME},
    )
    create_trip(
        trip_id=record.id,
        owner=owner,
        title=record.title,
        description=record.description,
        start_date=record.start_date,
        end_date=record.end_date,
    )
    if not steps:
        return
    trip = lock_trip(record.id)
    _add_inactive_coauthors(trip, record)
    _insert_steps(trip, steps, author_refs={record.owner.id: owner.id} if record.owner else {})
    Media.objects.bulk_create(media_rows, batch_size=BATCH_SIZE)
    increment_revision(trip)
    regroup_stops(trip)


def _insert_steps(trip: Trip, steps: list[StepRecord], *, author_refs: dict[UUID, UUID]) -> None:
    step_rows, comment_rows = [], []
    for step in steps:
        # A sync page never splits a revision, so each step gets its own.
        trip.revision += 1
        step_rows.append(_build_step(trip, step))
        comment_rows += _build_comments(trip, step, author_refs)
    Step.objects.bulk_create(step_rows, batch_size=BATCH_SIZE)
    Comment.objects.bulk_create(comment_rows, batch_size=BATCH_SIZE)


def _add_inactive_coauthors(trip: Trip, record: TripRecord) -> None:
    """Steps keep their authors' names, but an archive grants nobody access."""
    for coauthor in record.coauthors:
        user, _ = User.objects.get_or_create(
            id=coauthor.id, defaults={"name": coauthor.name, "role": Role.COAUTHOR}
        )
        if not user.is_owner:
            TripAuthor.objects.get_or_create(
                trip=trip, user=user, defaults={"removed_at": timezone.now()}
            )


def _build_step(trip: Trip, step: StepRecord) -> Step:
    return Step(
        trip=trip,
        author_id=step.coauthor_id or trip.owner_id,
        stop_id=step.id,
        revision=trip.revision,
        announced_at=timezone.now(),
        **step.model_dump(by_alias=False, exclude={"coauthor_id", "media", "comments"}),
    )


def _build_comments(trip: Trip, step: StepRecord, author_refs: dict[UUID, UUID]) -> list[Comment]:
    return [
        Comment(
            trip=trip,
            step_id=step.id,
            author_ref=author_refs.get(comment.author_ref, comment.author_ref),
            revision=trip.revision,
            **comment.model_dump(by_alias=False, exclude={"author_ref"}),
        )
        for comment in step.comments
    ]
