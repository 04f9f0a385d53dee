from pathlib import Path
from typing import Any

from django.core.management.base import CommandParser

from archives.importer import import_trip_record, is_deleted_on_server, replace_deleted_ids
from archives.polarsteps.converter import convert_export
from archives.zip_reader import open_zip
from common.commands import FileCommand


class Command(FileCommand):
    help = "Import a Polarsteps data export. Nobody is notified; a second run adds nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("zip_path", type=Path)
        parser.add_argument(
            "--reimport-deleted",
            action="store_true",
            help="Also import the trips that were imported before and then deleted on this server.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        media_count = 0
        with open_zip(options["zip_path"]) as reader:
            trips = convert_export(reader)
            self.write_warnings(
                [f"Skipped {name!r}: it leaves the archive." for name in reader.escaping_names]
            )
            for trip in trips:
                if trip.record is None:
                    self.stdout.write(f"{trip.title}: skipped; it was deleted in Polarsteps.")
                elif is_deleted_on_server(trip.record) and not options["reimport_deleted"]:
                    self.stdout.write(
                        f"{trip.title}: skipped; it was deleted on this server. "
                        "--reimport-deleted imports it again."
                    )
                else:
                    replace_deleted_ids(trip.record)
                    result = import_trip_record(trip.record, reader)
                    media_count += result.media_count
                    self.stdout.write(result.format_summary())
                    self.write_warnings(trip.warnings)
        if media_count:
            self.stdout.write("Photos and videos appear as the running server processes them.")
