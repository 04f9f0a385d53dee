"""Each case must end with a message that names the cause, and leave no row or file."""

import json
import uuid
from unittest.mock import Mock

import pytest
from django.core.management import CommandError

from archives import importer, limits
from archives.tests.polarsteps_export import (
    TRIP_JSON_PATH,
    build_entries,
    build_step,
)
from archives.tests.server_content import clear_server, read_originals
from tests.commands import run_command
from tests.files import list_files, read_zip, write_zip
from trips.models import Trip
from uploads.tests.client import create_pending_media

for_commands = pytest.mark.parametrize("command", ["import_trip", "import_polarsteps"])
ESCAPING_NAMES = ["../outside.jpg", "/tmp/outside.jpg", "a\\..\\..\\outside.jpg", "C:/outside.jpg"]


@pytest.fixture
def assert_refused(tmp_path, media_directory):
    def assert_refused(command, path_or_entries, message):
        path = path_or_entries
        if isinstance(path_or_entries, dict):
            path = write_zip(tmp_path / "input.zip", path_or_entries)
        with pytest.raises(CommandError, match=message):
            run_command(command, path)
        assert not Trip.objects.exists()
        assert list_files(media_directory) == []

    return assert_refused


@pytest.fixture
def archive_entries(trip, step, export_trip):
    """The entries of an archive with two photos, whose server has been cleared."""
    create_pending_media(step, b"first photo", order=0)
    create_pending_media(step, b"second photo", order=1)
    entries = read_zip(export_trip(trip))
    clear_server()
    return entries


@pytest.fixture
def polarsteps_entries():
    files = {"step_1/photos/a.jpg": b"first photo", "step_1/photos/b.jpg": b"second photo"}
    return build_entries([build_step()], files=files)


@for_commands
def test_missing_file(assert_refused, tmp_path, command):
    assert_refused(command, tmp_path / "absent.zip", "No such file")


@for_commands
def test_incomplete_download(assert_refused, tmp_path, polarsteps_entries, command):
    path = write_zip(tmp_path / "cut.zip", polarsteps_entries)
    path.write_bytes(path.read_bytes()[:-200])

    assert_refused(command, path, "not a zip file, or its download is incomplete")


@for_commands
def test_zip_that_is_no_export(assert_refused, command):
    assert_refused(command, {"holiday.jpg": b"photo"}, "This zip is not a")


@for_commands
@pytest.mark.parametrize("limit_name", ["MAX_UNPACKED_BYTES", "MAX_ENTRY_COUNT", "MAX_JSON_BYTES"])
def test_zip_past_a_limit(assert_refused, polarsteps_entries, monkeypatch, command, limit_name):
    monkeypatch.setattr(limits, limit_name, 2)

    assert_refused(command, polarsteps_entries, "limit (is|of) 2")


def test_polarsteps_export_names_its_command(assert_refused, polarsteps_entries):
    assert_refused("import_trip", polarsteps_entries, "use import_polarsteps")


def test_archive_names_its_command(assert_refused, archive_entries):
    assert_refused("import_polarsteps", archive_entries, "Use import_trip")


@pytest.mark.parametrize("name", ESCAPING_NAMES)
def test_archive_with_an_escaping_path(assert_refused, archive_entries, name):
    assert_refused("import_trip", archive_entries | {name: b"photo"}, "leaves the archive")


@pytest.mark.parametrize("name", ESCAPING_NAMES)
def test_escaping_path_of_a_polarsteps_export_is_skipped(import_entries, polarsteps_entries, name):
    report = import_entries(polarsteps_entries | {name: b"photo"})

    assert f"Skipped {name!r}: it leaves the archive." in report


def test_malformed_json(assert_refused):
    assert_refused("import_polarsteps", {TRIP_JSON_PATH: '{"id": '}, "trip.json is not valid JSON")


def test_invalid_value_is_named(assert_refused):
    entries = build_entries([build_step(start_time="yesterday")])

    assert_refused("import_polarsteps", entries, r"all_steps\.0\.start_time")


def test_damaged_entry_after_an_intact_one(assert_refused, tmp_path, polarsteps_entries):
    path = write_zip(tmp_path / "damaged.zip", polarsteps_entries)
    path.write_bytes(path.read_bytes().replace(b"second photo", b"second ph0to"))

    assert_refused("import_polarsteps", path, "b.jpg' cannot be unpacked")


def test_full_disk(assert_refused, polarsteps_entries, settings):
    settings.MIN_FREE_DISK_BYTES = 10**18

    assert_refused("import_polarsteps", polarsteps_entries, "bytes needed")


def test_failure_while_inserting_rows(assert_refused, polarsteps_entries, monkeypatch):
    monkeypatch.setattr(importer, "regroup_stops", Mock(side_effect=OSError("Connection lost")))

    assert_refused("import_polarsteps", polarsteps_entries, "Connection lost")


def test_original_with_another_checksum(assert_refused, archive_entries):
    entries = archive_entries | {"originals/2025-06-01_0001-02.jpg": b"edited photo"}

    assert_refused("import_trip", entries, "0001-02.jpg does not match its sha256")


def test_missing_original(assert_refused, archive_entries):
    del archive_entries["originals/2025-06-01_0001-02.jpg"]

    assert_refused("import_trip", archive_entries, "no entry 'originals/2025-06-01_0001-02.jpg'")


def test_newer_format_version(assert_refused):
    document = json.dumps({"format": "roampost-trip", "formatVersion": 2})

    assert_refused("import_trip", {"trip.json": document}, "formatVersion 2.*Upgrade the server")


def test_archive_cannot_overwrite_the_file_of_another_step(trip, step, export_trip, tmp_path):
    create_pending_media(step, b"photo")
    entries = read_zip(export_trip(trip))
    entries["trip.json"] = entries["trip.json"].decode().replace(str(step.id), str(uuid.uuid4()))

    with pytest.raises(CommandError, match="belongs to another step"):
        run_command("import_trip", write_zip(tmp_path / "edited.zip", entries))

    assert read_originals(step) == [b"photo"]
