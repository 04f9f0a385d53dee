from unittest.mock import Mock

import pytest
from django.core.management import CommandError

from accounts.models import User
from backups import creation
from backups.manifest import read_manifest
from common.models import ServerState
from tests.commands import run_command
from tests.files import list_files
from tests.locks import hold_lock_in_another_session
from trips.models import Trip
from uploads.services import delete_media_files
from uploads.tests.client import create_pending_media

pytestmark = pytest.mark.django_db(transaction=True)


def test_time_of_the_backup_reaches_the_server_status(owner_client, backup_directory):
    run_command("create_backup", backup_directory)

    last_backup_at = owner_client.get("/server-status").json()["lastBackupAt"]
    assert last_backup_at[:19] == read_manifest(backup_directory).created_at[:19]


def test_other_users_cannot_read_the_content(step, backup_directory):
    create_pending_media(step, b"photo")

    run_command("create_backup", backup_directory)

    paths = [backup_directory / name for name in read_manifest(backup_directory).files]
    assert [path.stat().st_mode & 0o077 for path in paths] == [0, 0, 0]


def test_second_backup_copies_only_new_media(step, backup_directory):
    create_pending_media(step, b"first")
    run_command("create_backup", backup_directory)
    create_pending_media(step, b"second")

    assert "2 media files (1 new)" in run_command("create_backup", backup_directory)


def test_second_backup_deletes_only_its_own_obsolete_files(step, backup_directory):
    media = create_pending_media(step, b"photo")
    run_command("create_backup", backup_directory)
    (backup_directory / "media/notes.txt").touch()
    media.delete()

    run_command("create_backup", backup_directory)

    dump_name = read_manifest(backup_directory).dump_name
    expected_names = [dump_name, "manifest.json", "notes.txt", "secret_key"]
    assert [path.name for path in list_files(backup_directory)] == expected_names


def test_failed_backup_leaves_the_previous_one_intact(step, backup_directory, monkeypatch):
    run_command("create_backup", backup_directory)
    create_pending_media(step, b"photo")
    monkeypatch.setattr(creation, "copy_with_checksum", Mock(side_effect=OSError("Disk full")))

    with pytest.raises(CommandError, match="Disk full"):
        run_command("create_backup", backup_directory)

    assert "Verified 2 files" in run_command("restore_backup", backup_directory, "--verify-only")


def test_emptied_server_does_not_replace_its_backup(trip, backup_directory):
    run_command("create_backup", backup_directory)
    Trip.objects.all().delete()
    User.objects.all().delete()

    with pytest.raises(CommandError, match="before its database was lost"):
        run_command("create_backup", backup_directory)


def test_missing_file_fails_the_command_after_the_rest_is_saved(step, backup_directory):
    delete_media_files(media=create_pending_media(step, b"lost"))
    create_pending_media(step, b"kept")

    with pytest.raises(CommandError, match="1 file"):
        run_command("create_backup", backup_directory)

    assert len(read_manifest(backup_directory).media_files) == 1


def test_original_that_changed_on_the_server_is_reported(step, media_directory, backup_directory):
    create_pending_media(step, b"photo")
    list_files(media_directory)[0].write_bytes(b"ph0to")

    with pytest.raises(CommandError, match="1 file"):
        run_command("create_backup", backup_directory)


def test_data_directory_is_refused(settings):
    with pytest.raises(CommandError, match="is DATA_DIR"):
        run_command("create_backup", settings.DATA_DIR)


def test_concurrent_backup_is_refused(backup_directory):
    with hold_lock_in_another_session("backup"), pytest.raises(CommandError, match="Another"):
        run_command("create_backup", backup_directory)


def test_backup_without_pg_dump_is_not_recorded(backup_directory, monkeypatch):
    monkeypatch.setenv("PATH", "")

    with pytest.raises(CommandError, match="pg_dump is not on PATH"):
        run_command("create_backup", backup_directory)

    assert ServerState.objects.get().last_backup_at is None
