import json

import pytest

from archives.tests.polarsteps_export import (
    PHOTO_FILES,
    build_step,
)
from trips.models import Step, Trip
from uploads.limits import MAX_BYTE_SIZE


def test_step_deleted_in_polarsteps_is_skipped(import_steps):
    import_steps(build_step(1, is_deleted=True), build_step(2))

    assert Step.objects.get().place_name == "Step 2"


def test_trip_deleted_in_polarsteps_is_skipped(import_steps):
    import_steps(build_step(), is_deleted=True)

    assert not Trip.objects.exists()


@pytest.mark.parametrize(
    ("step_fields", "files", "expected_text"),
    [
        ({"is_deleted": True}, {}, "Step 1 (Step 1): skipped, because it was deleted"),
        ({"location": None}, {}, "no step of the trip has a position"),
        ({"comment_count": 3}, {}, "Skipped 3 comment(s)"),
        ({"weather_condition": "rain"}, {}, "Skipped the weather"),
        ({}, {"step_1/photos/a.jpg": b""}, "step_1/photos/a.jpg: the file is empty"),
        ({}, {"step_1/notes.txt": b"text"}, "step_1/notes.txt: it is not a photo or video"),
        ({}, {"other_7/photos/a.jpg": b"photo"}, "1 file(s) of step 7"),
        ({}, {"locations.json": json.dumps({"locations": [{"lat": 1.5}] * 9})}, "GPS track"),
    ],
)
def test_report_names_what_was_skipped(import_steps, step_fields, files, expected_text):
    assert expected_text in import_steps(build_step(**step_fields), files=files)


def test_file_past_the_size_limit_is_skipped(import_steps, monkeypatch):
    monkeypatch.setitem(MAX_BYTE_SIZE, "photo", 4)

    report = import_steps(build_step(), files=PHOTO_FILES)

    assert "Skipped step_1/photos/a.jpg: it exceeds" in report
