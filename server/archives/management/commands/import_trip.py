from pathlib import Path
from typing import Any

from django.core.management.base import CommandParser

from archives.importer import import_trip_record, replace_deleted_ids
from archives.trip_reader import read_trip_archive
from archives.zip_reader import open_zip
from common.commands import FileCommand


class Command(FileCommand):
    help = "Import a zip that export_trip wrote. Nobody is notified; a second run adds nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("zip_path", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        with open_zip(options["zip_path"]) as reader:
            trip = read_trip_archive(reader)
            replace_deleted_ids(trip)
            result = import_trip_record(trip, reader)
        self.stdout.write(result.format_summary())
        if result.media_count:
            self.stdout.write("Photos and videos appear as the running server processes them.")
