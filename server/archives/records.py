"""The schema of an archive's trip.json. Every importer produces these records."""

from datetime import date, datetime, timedelta, timezone
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from accounts.models import MAX_NAME_LENGTH
from comments.models import AuthorKind
from common.serializers import sanitize_text
from trips.models import MAX_MEDIA_PER_STEP, MAX_PLACE_NAME_LENGTH, MAX_TITLE_LENGTH
from trips.serializers import MAX_UTC_OFFSET_MINUTES
from uploads.models import MediaKind

FORMAT_NAME = "roampost-trip"
FORMAT_VERSION = 1
DOCUMENT_PATH = "trip.json"

Text = Annotated[
    str, BeforeValidator(lambda value: sanitize_text(value) if isinstance(value, str) else value)
]


class Record(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class AuthorRecord(Record):
    id: UUID
    name: Text = Field(max_length=MAX_NAME_LENGTH)


class MediaRecord(Record):
    id: UUID
    kind: MediaKind
    # The original's entry in the zip.
    path: str
    order: int = Field(ge=0, lt=2**31)
    # None for a format that records no checksum.
    sha256: str | None = None
    taken_at: AwareDatetime | None = None
    asset_id: Text = Field(default="", max_length=512)


class CommentRecord(Record):
    id: UUID
    author_kind: AuthorKind
    author_ref: UUID
    author_name: Text = Field(max_length=MAX_NAME_LENGTH)
    text: Text
    created_at: AwareDatetime


class StepRecord(Record):
    id: UUID
    # None for the trip's owner.
    coauthor_id: UUID | None = None
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    place_name: Text | None = Field(max_length=MAX_PLACE_NAME_LENGTH)
    taken_at: AwareDatetime
    utc_offset_minutes: int = Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    text: Text
    created_at: AwareDatetime
    media: list[MediaRecord] = Field(max_length=MAX_MEDIA_PER_STEP)
    comments: list[CommentRecord] = []

    @property
    def local_time(self) -> datetime:
        return self.taken_at.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))


class TripRecord(Record):
    id: UUID
    title: Text = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    description: Text | None
    start_date: date
    end_date: date | None
    # None for a format whose user profile is not read.
    owner: AuthorRecord | None = None
    coauthors: list[AuthorRecord] = []
    # In route order.
    steps: list[StepRecord]

    @model_validator(mode="after")
    def validate_consistency(self) -> Self:
        if self.end_date and self.end_date < self.start_date:
            raise ValueError(f"endDate {self.end_date} is before startDate {self.start_date}")
        row_ids = [row.id for row in self.list_rows()]
        if len(row_ids) != len(set(row_ids)):
            raise ValueError("the ids of the trip, its steps, media and comments must be unique")
        coauthor_ids = {None, *(coauthor.id for coauthor in self.coauthors)}
        for step in self.steps:
            if step.coauthor_id not in coauthor_ids:
                raise ValueError(f"coauthorId {step.coauthor_id} is not listed in coauthors")
        return self

    def list_rows(self) -> "list[TripRecord | StepRecord | MediaRecord | CommentRecord]":
        return [
            self,
            *self.steps,
            *(media for step in self.steps for media in step.media),
            *(comment for step in self.steps for comment in step.comments),
        ]


class DocumentHeader(Record):
    """The fields that every format version has."""

    format: str | None = None
    format_version: int | None = None


class Document(DocumentHeader):
    exported_at: AwareDatetime
    trip: TripRecord
