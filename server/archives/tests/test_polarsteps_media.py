from datetime import datetime
from zipfile import ZipFile, ZipInfo

from archives.tests.polarsteps_export import (
    PHOTO_FILES,
    TRIP_DIRECTORY,
    build_entries,
    build_step,
)
from archives.tests.server_content import list_steps, read_originals
from tests.commands import run_command
from tests.files import write_zip
from trips.models import Step, Trip
from uploads.models import Media
from uploads.tests.client import run_jobs
from uploads.tests.media_files import create_photo


def test_media_are_found_by_the_id_that_ends_the_directory_name(import_steps):
    files = {
        "route-66_1/photos/a.jpg.jpg": b"photo of 1",
        "route-66_1/videos/b.mp4": b"video of 1",
        "day_1_11/photos/c.JPG": b"photo of 11",
    }

    import_steps(build_step(1), build_step(11), files=files)

    assert list(map(read_originals, list_steps())) == [
        [b"photo of 1", b"video of 1"],
        [b"photo of 11"],
    ]


def test_media_are_ordered_by_entry_time_then_name(tmp_path):
    path = write_zip(tmp_path / "export.zip", build_entries([build_step()]))
    with ZipFile(path, "a") as zip_file:
        for name, day in [("a", 2), ("c", 1), ("b", 1)]:
            entry = ZipInfo(f"{TRIP_DIRECTORY}/step_1/photos/{name}.jpg", (2023, 3, day, 0, 0, 0))
            zip_file.writestr(entry, name)

    run_command("import_polarsteps", path)

    assert read_originals(Step.objects.get()) == [b"b", b"c", b"a"]


def test_photo_takes_the_time_of_its_step(import_steps):
    import_steps(build_step(), files=PHOTO_FILES)

    assert Media.objects.get().taken_at == datetime.fromisoformat("2023-03-02T07:31+08:00")


def test_cover_is_a_photo_of_a_step(import_steps, owner_client):
    import_steps(build_step(), files={"step_1/photos/a.jpg": create_photo()})

    photo = run_jobs(Media.objects.get())

    response = owner_client.get(f"/trips/{Trip.objects.get().id}/sync")
    assert response.json()["trip"]["coverMediaId"] == str(photo.id)


def test_imported_media_have_the_low_priority(import_steps):
    import_steps(build_step(), files=PHOTO_FILES)

    assert Media.objects.pending().get().is_imported
