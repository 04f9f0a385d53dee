from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from backups.undeletion import list_deleted_steps, list_deleted_trips, undelete_step, undelete_trip
from trips.models import Step


class Command(BaseCommand):
    help = "Restore a trip or step that was deleted in the last 30 days. Without ID, list them."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("row_id", nargs="?", type=UUID, metavar="ID")

    def handle(self, *args: Any, **options: Any) -> None:
        row_id: UUID | None = options["row_id"]
        if row_id is None:
            self.stdout.write(format_deleted_rows() or "Nothing was deleted in the last 30 days.")
        elif trip := list_deleted_trips().filter(id=row_id).first():
            undelete_trip(trip=trip)
            self.stdout.write(f"Restored the trip {trip.title}. Its share link works again.")
        elif step := list_deleted_steps().filter(id=row_id).first():
            undelete_step(step=step)
            self.stdout.write(f"Restored the step {describe_step(step)}.")
        else:
            raise CommandError(
                f"{row_id} is not a trip or step that was deleted in the last 30 days. "
                "For a step of a deleted trip, undelete the trip first."
            )


def format_deleted_rows() -> str:
    trip_lines = [
        f"{trip.id}  deleted {trip.deleted_at:%Y-%m-%d %H:%M} UTC  trip  {trip.title}"
        for trip in list_deleted_trips()
    ]
    step_lines = [
        f"{step.id}  deleted {step.deleted_at:%Y-%m-%d %H:%M} UTC  step  {describe_step(step)}"
        for step in list_deleted_steps()
    ]
    return "\n".join(trip_lines + step_lines)


def describe_step(step: Step) -> str:
    return f"{step.place_name or 'without a name'}, {step.taken_at:%Y-%m-%d}, in {step.trip.title}"
