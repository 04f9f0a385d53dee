from datetime import datetime
from unittest.mock import Mock

import pytest
from django.utils import timezone

from backups.errors import BackupError
from backups.manifest import FileEntry, Manifest, write_manifest
from backups.tasks import create_nightly_dump
from common.models import ServerState
from tests.commands import run_command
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


def test_new_dump_deletes_the_oldest(old_dump_names, settings):
    create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names[1:]


def test_dump_of_an_emptied_database_deletes_no_dump(old_dump_names, owner, settings):
    owner.delete()

    create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names


@pytest.mark.parametrize(
    ("second_time", "expected_dump_count"), [("2025-06-01T23:30Z", 1), ("2025-06-02T00:30Z", 2)]
)
def test_each_utc_day_gets_one_dump(settings, monkeypatch, second_time, expected_dump_count):
    for time in ("2025-06-01T00:30Z", second_time):
        monkeypatch.setattr(timezone, "now", Mock(return_value=datetime.fromisoformat(time)))
        create_nightly_dump()

    assert len(list(settings.NIGHTLY_DUMP_DIR.glob("*/database-*.dump"))) == expected_dump_count


def test_failed_dump_deletes_no_dump(old_dump_names, settings, monkeypatch):
    monkeypatch.setenv("PATH", "")

    with pytest.raises(BackupError):
        create_nightly_dump()

    assert list_old_dump_names(settings) == old_dump_names


def test_dump_does_not_count_as_a_backup():
    create_nightly_dump()

    assert ServerState.objects.get().last_backup_at is None
