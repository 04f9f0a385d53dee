import pytest

from archives.tests.polarsteps_export import build_entries
from tests.commands import run_command
from tests.files import read_zip, write_zip


@pytest.fixture(autouse=True)
def isolated_server(db, media_directory):
    """Every test has a database and an empty media storage."""


@pytest.fixture
def import_entries(tmp_path):
    """Import a zip with the given entries through import_polarsteps, and return the report."""

    def import_entries(entries, *options):
        path = write_zip(tmp_path / "polarsteps.zip", entries)
        return run_command("import_polarsteps", path, *options)

    return import_entries


@pytest.fixture
def import_steps(import_entries):
    """Import one Polarsteps trip. `files` are relative to its directory."""

    def import_steps(*steps, files=None, **trip_fields):
        return import_entries(build_entries(steps, files=files, **trip_fields))

    return import_steps


@pytest.fixture
def export_trip(tmp_path):
    def export_trip(trip):
        path = tmp_path / "trip.zip"
        run_command("export_trip", trip.id, path)
        return path

    return export_trip


@pytest.fixture
def read_archive(export_trip):
    return lambda trip: read_zip(export_trip(trip))
