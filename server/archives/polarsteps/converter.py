"""Converts the trips of a Polarsteps data export to records, without touching the database."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import zip_longest
from pathlib import PurePosixPath
from uuid import UUID, uuid5

from archives.errors import ArchiveError
from archives.polarsteps.media_index import get_media_kind, index_media
from archives.polarsteps.schema import SourceStep, SourceTrip
from archives.polarsteps.text import join_paragraphs, split_head, split_text
from archives.polarsteps.time_zones import compute_utc_offset_minutes, find_zone
from archives.records import FORMAT_NAME, DocumentHeader, MediaRecord, StepRecord, TripRecord
from archives.zip_reader import ZipReader
from trips.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_MEDIA_PER_STEP,
    MAX_PLACE_NAME_LENGTH,
    MAX_STEP_TEXT_LENGTH,
    MAX_TITLE_LENGTH,
)

# Ids derive from those of Polarsteps, so a second run adds nothing. Never change this value.
ID_NAMESPACE = UUID("5d0c4b7e-6f0b-4a53-9a43-7c1f1e0b8a62")
# Clients compare instants at this precision.
TIME_INCREMENT = timedelta(milliseconds=1)
DEFAULT_TITLE = "Polarsteps trip"


@dataclass(frozen=True)
class ConvertedTrip:
    title: str
    # None for a trip that was deleted in Polarsteps.
    record: TripRecord | None
    warnings: list[str]


def convert_export(reader: ZipReader) -> list[ConvertedTrip]:
    paths = reader.find_paths("trip.json")
    if not paths:
        raise ArchiveError("This zip is not a Polarsteps export: it has no trip.json.")
    if reader.read_json(paths[0], DocumentHeader).format == FORMAT_NAME:
        raise ArchiveError("This zip is a Roampost archive. Use import_trip.")
    return [TripConverter(reader, path).convert_trip() for path in paths]


class TripConverter:
    def __init__(self, reader: ZipReader, path: PurePosixPath) -> None:
        self.source = reader.read_json(path, SourceTrip)
        self.trip_id = uuid5(ID_NAMESPACE, self.source.uuid or str(self.source.id))
        self.warnings: list[str] = []
        self.media_paths = index_media(reader, path.parent, self.warnings)
        self.steps: list[StepRecord] = []

    def convert_trip(self) -> ConvertedTrip:
        title, title_rest = split_head(self.source.name or DEFAULT_TITLE, MAX_TITLE_LENGTH)
        if self.source.is_deleted:
            return ConvertedTrip(title, None, [])
        if title_rest:
            self.warnings.append("The title was too long. Its end opens the description.")

        source_steps = self._select_steps()
        description = join_paragraphs(title_rest, self.source.summary)
        description_rest = ""
        # Without a step to take the rest, the description stays whole.
        if source_steps and len(description) > MAX_DESCRIPTION_LENGTH:
            description, description_rest = split_head(description, MAX_DESCRIPTION_LENGTH)
            self.warnings.append("The description was too long. Its end opens the first step.")
        self._convert_steps(source_steps, leading_text=description_rest)
        self._report_unused_data(source_steps)

        start_date = self._get_local_date(self.source.start_date)
        end_date = self.source.end_date and self._get_local_date(self.source.end_date)
        record = TripRecord(
            id=self.trip_id,
            title=title,
            description=description or None,
            start_date=start_date,
            end_date=max(start_date, end_date) if end_date else None,
            steps=self.steps,
        )
        return ConvertedTrip(title, record, self.warnings)

    def _select_steps(self) -> list[SourceStep]:
        """Return the steps to import by time. The sort is stable, so array order breaks ties."""
        all_steps = self.source.steps or []
        has_position = any(step.position and not step.is_deleted for step in all_steps)
        steps: dict[UUID, SourceStep] = {}
        for step in all_steps:
            if step.is_deleted:
                self._warn(step, "skipped, because it was deleted in Polarsteps.")
            elif not has_position:
                self._warn(step, "skipped, because no step of the trip has a position.")
            elif steps.setdefault(self._get_step_id(step), step) is not step:
                self._warn(step, "skipped, because an earlier step has the same uuid.")
        return sorted(steps.values(), key=self._get_start_time)

    def _convert_steps(self, source_steps: list[SourceStep], *, leading_text: str) -> None:
        position = next((step.position for step in source_steps if step.position), None)
        if position is None:
            return
        for index, step in enumerate(source_steps):
            if step.position is None:
                self._warn(step, "has no position, so it has that of the neighbouring step.")
            if step.start_time is None:
                self._warn(step, "has no start_time, so check its date.")
            position = step.position or position
            self._convert_step(step, position, leading_text=leading_text if index == 0 else "")

    def _convert_step(
        self, step: SourceStep, position: tuple[float, float], *, leading_text: str
    ) -> None:
        """Append one record, or consecutive ones if the step exceeds a limit."""
        step_id = self._get_step_id(step)
        place_name, name_rest = split_head(step.place_name, MAX_PLACE_NAME_LENGTH)
        if name_rest:
            self._warn(step, "the name was too long. Its end opens the text.")
        text = join_paragraphs(leading_text, name_rest, step.description)
        text_parts = split_text(text, MAX_STEP_TEXT_LENGTH) or [""]
        paths = self.media_paths.pop(step.id, [])
        path_groups = [
            paths[index : index + MAX_MEDIA_PER_STEP]
            for index in range(0, len(paths), MAX_MEDIA_PER_STEP)
        ]
        parts = list(zip_longest(text_parts, path_groups))
        if len(parts) > 1:
            self._warn(step, f"divided into {len(parts)} steps to keep all text and media.")

        start_time = self._get_start_time(step)
        utc_offset_minutes = compute_utc_offset_minutes(
            start_time, position=position, declared_zone_name=step.timezone_id
        )
        for part_index, (text_part, path_group) in enumerate(parts):
            part_id = uuid5(step_id, str(part_index))
            self.steps.append(
                StepRecord(
                    id=part_id,
                    lat=position[0],
                    lon=position[1],
                    place_name=place_name or None,
                    taken_at=self._get_next_instant(start_time),
                    utc_offset_minutes=utc_offset_minutes,
                    text=text_part or "",
                    created_at=step.creation_time or start_time,
                    media=[
                        MediaRecord(
                            id=uuid5(part_id, str(order)),
                            kind=get_media_kind(path),
                            path=str(path),
                            order=order,
                            taken_at=start_time,
                        )
                        for order, path in enumerate(path_group or [])
                    ],
                )
            )

    def _get_next_instant(self, start_time: datetime) -> datetime:
        """Routes sort by instant and then by id, so keeping the order takes distinct instants."""
        instant = start_time.replace(microsecond=start_time.microsecond // 1000 * 1000)
        return max(instant, self.steps[-1].taken_at + TIME_INCREMENT) if self.steps else instant

    def _get_step_id(self, step: SourceStep) -> UUID:
        return uuid5(self.trip_id, step.uuid or str(step.id))

    def _get_start_time(self, step: SourceStep) -> datetime:
        return step.start_time or step.creation_time or self.source.start_date

    def _get_local_date(self, instant: datetime) -> date:
        """Trip dates are midnight and 23:59 in the trip's zone, which is often another UTC day."""
        first_step_zone = self.steps[0].local_time.tzinfo if self.steps else UTC
        return instant.astimezone(find_zone(self.source.timezone_id) or first_step_zone).date()

    def _report_unused_data(self, source_steps: list[SourceStep]) -> None:
        for step_id, paths in self.media_paths.items():
            self.warnings.append(f"Skipped {len(paths)} file(s) of step {step_id}: no such step.")
        if comment_count := sum(step.comment_count or 0 for step in source_steps):
            self.warnings.append(f"Skipped {comment_count} comment(s): the export has only counts.")
        if any(step.weather_condition for step in source_steps):
            self.warnings.append("Skipped the weather: Roampost does not store it.")

    def _warn(self, step: SourceStep, message: str) -> None:
        self.warnings.append(f"Step {step.id} ({step.place_name or 'no name'}): {message}")
