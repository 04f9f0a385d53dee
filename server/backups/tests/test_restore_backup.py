import shutil
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import psycopg
import pytest
from django.core.management import CommandError
from django.db import connection

from backups import postgres, snapshots
from backups.manifest import FileEntry, read_manifest, write_manifest
from common.models import ServerState
from tests import factories
from tests.commands import run_command
from tests.files import list_files
from trips.models import Step, Trip
from uploads.tests.client import (
    create_pending_media,
    get_upload_offset,
    register_media,
    send_chunk,
)

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def backup(step, backup_directory):
    """A backup with one step and one original. The server has gained a second step since."""
    create_pending_media(step, b"photo")
    run_command("create_backup", backup_directory)
    factories.create_step(step.trip)
    return backup_directory


def restore_over_server(directory, *options):
    return run_command("restore_backup", directory, "--replace", *options)


def edit_manifest(directory, **changes):
    write_manifest(directory, replace(read_manifest(directory), **changes))


def test_rows_media_and_key_return_to_the_state_of_the_backup(
    backup, step, media_directory, settings
):
    shutil.rmtree(media_directory)
    settings.SECRET_KEY_PATH.write_text("second key")

    restore_over_server(backup)

    assert Step.objects.get() == step
    assert [path.read_bytes() for path in list_files(media_directory)] == [b"photo"]
    assert settings.SECRET_KEY_PATH.read_text() == "first key"


def test_epoch_is_new(backup):
    previous_epoch = ServerState.objects.get().epoch

    restore_over_server(backup)

    assert ServerState.objects.get().epoch != previous_epoch


def test_output_warns_about_revocations(backup):
    assert "revoked or removed since the backup work again" in restore_over_server(backup)


def test_medium_stored_during_the_backup_is_in_neither_part(step, backup_directory, monkeypatch):
    def upload_photo():
        create_pending_media(step, b"photo")
        connection.close()

    def upload_then_dump(*arguments, **options):
        with ThreadPoolExecutor() as executor:
            executor.submit(upload_photo).result()
        postgres.dump_database(*arguments, **options)

    monkeypatch.setattr(snapshots, "dump_database", upload_then_dump)
    run_command("create_backup", backup_directory)

    restore_over_server(backup_directory)

    assert (step.media.count(), read_manifest(backup_directory).media_files) == (0, {})


def test_unfinished_upload_starts_again(owner_client, step, backup_directory):
    media_id = register_media(owner_client, step, b"0123")
    send_chunk(owner_client, media_id, 0, b"01")
    run_command("create_backup", backup_directory)

    restore_over_server(backup_directory)

    assert get_upload_offset(owner_client, media_id) == 0


def test_table_of_a_later_version_is_dropped(backup):
    with connection.cursor() as cursor:
        cursor.execute("CREATE TABLE later_table (trip_id uuid REFERENCES trips_trip)")

    restore_over_server(backup)

    assert "later_table" not in connection.introspection.table_names()


def test_database_with_trips_needs_the_replace_option(backup):
    with pytest.raises(CommandError, match="--replace"):
        run_command("restore_backup", backup)


def test_running_server_is_refused(backup, monkeypatch):
    monkeypatch.setattr(postgres, "DISCONNECT_TIMEOUT_SEC", 0)

    with (
        psycopg.connect(**connection.get_connection_params()),
        pytest.raises(CommandError, match="Stop the server"),
    ):
        restore_over_server(backup)


@pytest.mark.parametrize("pattern", ["database-*", "secret_key", "media/*/*/original"])
def test_damaged_file_changes_nothing(backup, pattern):
    [path] = backup.glob(pattern)
    path.write_bytes(path.read_bytes()[::-1])

    with pytest.raises(CommandError, match="Nothing was changed"):
        restore_over_server(backup)

    assert Step.objects.count() == 2


def test_damaged_medium_can_be_skipped(backup):
    next(backup.glob("media/*/*/original")).unlink()

    restore_over_server(backup, "--skip-damaged-media")

    assert Step.objects.count() == 1


def test_verify_only_changes_nothing(backup):
    run_command("restore_backup", backup, "--verify-only")

    assert Step.objects.count() == 2


def test_backup_of_a_newer_server_is_refused(backup):
    edit_manifest(backup, migrations=["trips.9999_future"])

    with pytest.raises(CommandError, match="Upgrade the server"):
        restore_over_server(backup)


def test_path_outside_the_backup_is_refused(backup):
    edit_manifest(backup, files={"media/../../outside": FileEntry(0, "")})

    with pytest.raises(CommandError, match="invalid path"):
        restore_over_server(backup)


def test_directory_that_is_no_backup_is_refused(trip, tmp_path):
    with pytest.raises(CommandError, match="not a finished backup"):
        restore_over_server(tmp_path)

    assert Trip.objects.exists()
