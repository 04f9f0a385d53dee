"""Shared by the management commands that read and write large files."""

from typing import Any, NoReturn

from django.core.management.base import BaseCommand, CommandError
from tqdm import tqdm


class FileCommand(BaseCommand):
    def execute(self, *args: Any, **options: Any) -> str | None:
        """Report a full disk or a wrong path in one line, without a traceback."""
        try:
            return super().execute(*args, **options)
        except OSError as error:
            raise CommandError(str(error)) from error

    def write_warnings(self, warnings: list[str]) -> None:
        for warning in warnings:
            self.stdout.write(f"  - {warning}", self.style.WARNING)


def create_progress_bar(description: str, *, total_bytes: int) -> "tqdm[NoReturn]":
    """The bar is drawn only on a terminal, so that cron mail and logs stay short."""
    return tqdm(
        desc=description, total=total_bytes, unit="B", unit_scale=True, disable=None, leave=False
    )
