from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from archives.exporter import build_file_name, export_trip
from common.commands import FileCommand
from trips.models import Trip


class Command(FileCommand):
    help = "Write a trip to a zip: originals, JSON, GPX and a web page. Without TRIP, list trips."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("trip", nargs="?", metavar="TRIP", help="The trip's id or title.")
        parser.add_argument(
            "output",
            nargs="?",
            type=Path,
            default=Path(),
            metavar="OUTPUT",
            help="A new .zip file, or a directory. The default is the current directory.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        trips = list(Trip.objects.filter(deleted_at=None).order_by("start_date"))
        if options["trip"] is None:
            self.stdout.write(format_trips(trips))
            return

        trip = find_trip(trips, options["trip"])
        output_path: Path = options["output"]
        if output_path.is_dir() or output_path.suffix.lower() != ".zip":
            output_path /= build_file_name(trip)
        if output_path.exists():
            raise CommandError(f"{output_path} exists. Delete it or name another file.")
        output_path.parent.mkdir(parents=True, exist_ok=True)
        self.write_warnings(export_trip(trip, output_path))
        self.stdout.write(f"Wrote {output_path}")


def find_trip(trips: list[Trip], id_or_title: str) -> Trip:
    query = id_or_title.strip().casefold()
    matches = [trip for trip in trips if query in (str(trip.id), trip.title.casefold())]
    if len(matches) != 1:
        raise CommandError(
            f"{len(matches)} trips match {id_or_title!r}. Pass one of these ids:\n"
            f"{format_trips(matches or trips)}"
        )
    return matches[0]


def format_trips(trips: list[Trip]) -> str:
    lines = [f"{trip.id}  {trip.start_date}  {trip.title}" for trip in trips]
    return "\n".join(lines) or "This server has no trips."
