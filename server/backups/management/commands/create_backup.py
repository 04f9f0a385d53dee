from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from backups.creation import create_backup
from common.commands import FileCommand
from uploads.limits import MB


class Command(FileCommand):
    help = "Back up the database, the media and the secret key. The server may keep running."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory",
            type=Path,
            metavar="DIRECTORY",
            help="An earlier backup in this directory is updated; only new media are copied.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        manifest, copied_file_count, warnings = create_backup(options["directory"])
        total_mb = sum(entry.byte_size for entry in manifest.files.values()) / MB
        self.stdout.write(
            f"Wrote a backup of {total_mb:,.1f} MB to {options['directory']}: the database, the "
            f"secret key and {len(manifest.media_files)} media files ({copied_file_count} new)."
        )
        if warnings:
            self.write_warnings(warnings)
            raise CommandError(f"The backup is usable, but {len(warnings)} file(s) have a problem.")
