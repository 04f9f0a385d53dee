from datetime import datetime
from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from backups.manifest import read_manifest
from backups.restoration import check_target, list_damaged_files, restore_backup
from common.commands import FileCommand

REVOCATION_WARNING = (
    "Warning: links, devices, co-authors and followers that were revoked or removed since the "
    "backup work again, as do codes used since then. Revoke them again in the app."
)


class Command(FileCommand):
    help = "Verify a backup or nightly dump, then restore it. Stop the server first."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, metavar="DIRECTORY")
        parser.add_argument(
            "--replace", action="store_true", help="Overwrite a database that has trips."
        )
        parser.add_argument(
            "--verify-only",
            action="store_true",
            help="Compare every file with its checksum and change nothing. The server may run.",
        )
        parser.add_argument(
            "--skip-damaged-media",
            action="store_true",
            help="Restore the rest of a backup whose media files are partly damaged.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        directory: Path = options["directory"]
        manifest = read_manifest(directory)
        if not options["verify_only"]:
            check_target(manifest, should_replace=options["replace"])

        damaged_paths = list_damaged_files(directory, manifest)
        self.write_warnings([f"{path} is missing or damaged." for path in damaged_paths])
        if not manifest.media_files.keys() >= set(damaged_paths):
            raise CommandError("The dump or the secret key is damaged. Nothing was changed.")
        if damaged_paths and not options["skip_damaged_media"]:
            raise CommandError(
                f"{len(damaged_paths)} media file(s) are missing or damaged. Nothing was changed. "
                "--skip-damaged-media restores the rest."
            )

        description = f"the backup of {datetime.fromisoformat(manifest.created_at):%Y-%m-%d %H:%M}"
        file_count = len(manifest.files) - len(damaged_paths)
        if options["verify_only"]:
            self.stdout.write(f"Verified {file_count} files of {description} UTC.")
            return
        restore_backup(directory, manifest, skipped_paths=damaged_paths)
        self.stdout.write(f"Restored {file_count} files from {description} UTC.")
        self.stdout.write("Start the server. Authors' phones then resend the steps that it lacks.")
        self.stdout.write(REVOCATION_WARNING, self.style.WARNING)
