"""The fields of a Polarsteps trip.json that Roampost reads. Polarsteps publishes no schema."""

from typing import Annotated

from pydantic import AfterValidator, AliasChoices, AwareDatetime, BaseModel, Field

from archives.records import Text

# Times are Unix seconds, which pydantic reads as UTC.
Instant = AwareDatetime
TrimmedText = Annotated[Text, AfterValidator(lambda text: text.replace("\r\n", "\n").strip())]


class Location(BaseModel):
    name: TrimmedText | None = None
    lat: float | None = None
    lon: float | None = None


class SourceStep(BaseModel):
    id: int
    uuid: Text | None = None
    name: TrimmedText | None = None
    display_name: TrimmedText | None = None
    description: TrimmedText | None = None
    start_time: Instant | None = None
    creation_time: Instant | None = None
    timezone_id: str | None = None
    location: Location | None = None
    is_deleted: bool | None = None
    comment_count: int | None = None
    weather_condition: str | None = None

    @property
    def place_name(self) -> str:
        return self.name or self.display_name or (self.location and self.location.name) or ""

    @property
    def position(self) -> tuple[float, float] | None:
        """Return (lat, lon). Coordinates that are absent, 0/0 or out of range mean none."""
        if self.location is None or self.location.lat is None or self.location.lon is None:
            return None
        lat, lon = self.location.lat, self.location.lon
        return (lat, lon) if abs(lat) <= 90 and abs(lon) <= 180 and (lat or lon) else None


class SourceTrip(BaseModel):
    id: int
    uuid: Text | None = None
    name: TrimmedText | None = None
    summary: TrimmedText | None = None
    start_date: Instant
    end_date: Instant | None = None
    timezone_id: str | None = None
    is_deleted: bool | None = None
    steps: list[SourceStep] | None = Field(validation_alias=AliasChoices("all_steps", "steps"))
