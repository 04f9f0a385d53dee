from datetime import UTC, datetime

import pytest

from accounts.models import Role, User
from archives.tests.server_content import clear_server, list_steps, read_content, read_originals
from comments.models import Comment
from tests import factories
from tests.commands import run_command
from tests.files import read_zip, write_zip
from trips.models import Trip
from trips.services import delete_trip
from uploads.tests.client import create_pending_media


@pytest.fixture
def archive_path(owner, export_trip):
    """A trip with a co-author, comments, media and text that is easy to damage."""
    trip = factories.create_trip(owner, title="日本 🗾, 京都/大阪", description="<b>Spring</b>")
    step = factories.create_step(trip, text=" Two\r\nlines ")
    factories.create_step(
        trip,
        factories.create_coauthor(trip),
        lat=21.3,
        lon=-157.9,
        place_name=None,
        taken_at=datetime(2025, 6, 2, 4, 47, 1, 123_000, tzinfo=UTC),
        utc_offset_minutes=-600,
    )
    factories.create_comment(step, factories.create_follower(trip), "Schön! 🙂")
    factories.create_comment(step, owner, "Thanks")
    create_pending_media(step, b"photo", order=0)
    create_pending_media(step, b"video", "video", order=3)
    return export_trip(trip)


def test_empty_server_gets_equal_steps_comments_and_checksums(archive_path):
    expected_content = read_content()
    clear_server()

    run_command("import_trip", archive_path)

    assert read_content() == expected_content


def test_originals_are_byte_identical(archive_path):
    clear_server()

    run_command("import_trip", archive_path)

    assert read_originals(list_steps()[0]) == [b"photo", b"video"]


def test_archive_packed_again_inside_a_directory_imports(archive_path, tmp_path):
    expected_content = read_content()
    clear_server()
    entries = {f"My trip/{name}": content for name, content in read_zip(archive_path).items()}

    run_command("import_trip", write_zip(tmp_path / "packed.zip", entries))

    assert read_content() == expected_content


def test_comments_of_the_former_owner_belong_to_the_new_owner(archive_path):
    clear_server()
    new_owner = User.objects.create(name="Lena", role=Role.OWNER)

    run_command("import_trip", archive_path)

    assert Comment.objects.get(text="Thanks").author_ref == new_owner.id


def test_imported_coauthor_has_no_access(archive_path):
    clear_server()

    run_command("import_trip", archive_path)

    assert Trip.objects.get().memberships.get().removed_at is not None


def test_import_of_an_existing_trip_adds_nothing(archive_path):
    expected_content = read_content()

    run_command("import_trip", archive_path)

    assert read_content() == expected_content


def test_deleted_trip_is_imported_once_as_a_copy(archive_path):
    delete_trip(trip_id=Trip.objects.get().id)

    run_command("import_trip", archive_path)
    run_command("import_trip", archive_path)

    assert Trip.objects.get(deleted_at=None).step_count == 2
