import pytest

from backups.errors import BackupError
from backups.manifest import FileEntry, Manifest, write_manifest
from backups.tasks import create_nightly_dump
from common.models import ServerState
from tests.commands import list_files, run_command
from trips.models import Trip

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def old_dump_names(settings, owner):
    """As many finished dumps as are kept, oldest first."""
    names = [f"2020-01-{day:02}" for day in range(1, settings.NIGHTLY_DUMP_COUNT + 1)]
    files = dict.fromkeys(["secret_key", "database-1.dump"], FileEntry(0, ""))
    manifest = Manifest("2020-01-01", "1.0.0", str(owner.id), [], "database-1.dump", files)
    for name in names:
        (settings.NIGHTLY_DUMP_DIR / name).mkdir(parents=True)
        write_manifest(settings.NIGHTLY_DUMP_DIR / name, manifest)
    return names


def list_old_dump_names(settings):
    return sorted(path.name for path in settings.NIGHTLY_DUMP_DIR.glob("2020-*"))


def test_dump_can_be_restored(trip, settings):
    create_nightly_dump()
    Trip.objects.all().delete()

    run_command("restore_backup", *settings.NIGHTLY_DUMP_DIR.iterdir())

    assert Trip.objects.get() == trip


def test_new_dump_displaces_the_oldest(old_dump_names, settings):
    create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names[1:]


def test_dump_of_an_emptied_database_displaces_none(old_dump_names, owner, settings):
    owner.delete()

    create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names


def test_second_run_of_a_day_writes_nothing(settings):
    create_nightly_dump()
    expected_paths = list_files(settings.NIGHTLY_DUMP_DIR)

    create_nightly_dump()

    assert list_files(settings.NIGHTLY_DUMP_DIR) == expected_paths


def test_failed_dump_displaces_none(old_dump_names, settings, monkeypatch):
    monkeypatch.setenv("PATH", "")

    with pytest.raises(BackupError):
        create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names


def test_dump_does_not_count_as_a_backup():
    create_nightly_dump()

    assert ServerState.objects.get().last_backup_at is None
