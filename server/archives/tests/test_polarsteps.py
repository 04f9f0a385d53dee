import json
from datetime import date, datetime, timedelta
from zipfile import ZipFile, ZipInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.models import User
from archives.polarsteps.text import split_text
from archives.tests.polarsteps_export import (
    TRIP_DIRECTORY,
    TRIP_JSON_PATH,
    build_entries,
    build_location,
    build_step,
    build_trip,
    to_timestamp,
    write_zip,
)
from archives.tests.server_content import clear_server, list_steps, read_content, read_originals
from notifications.models import Notification
from notifications.services import announce_overdue_steps
from tests import factories
from tests.commands import run_command
from trips.models import Step, Trip
from trips.services import delete_trip
from trips.step_services import delete_step
from uploads.limits import MAX_BYTE_SIZE
from uploads.models import Media
from uploads.tests.client import run_jobs
from uploads.tests.media_files import create_photo

PHOTO_FILES = {"step_1/photos/a.jpg": b"photo"}


def get_local_time(step):
    return f"{step.taken_at + timedelta(minutes=step.utc_offset_minutes):%Y-%m-%d %H:%M}"


def test_step_has_its_place_text_and_local_time(import_steps):
    import_steps(build_step(name="Petronas 🏙", description="Grüße aus クアラルンプール"))

    [step] = list_steps()
    assert (step.place_name, step.text) == ("Petronas 🏙", "Grüße aus クアラルンプール")
    assert (step.lat, step.lon, get_local_time(step)) == (3.139, 101.687, "2023-03-02 07:31")


@pytest.mark.parametrize(
    ("zone", "offset"), [("Asia/Kuala_Lumpur", "+08:00"), ("America/Lima", "-05:00")]
)
def test_trip_dates_are_read_in_the_zone_of_the_trip(import_steps, zone, offset):
    import_steps(
        timezone_id=zone,
        start_date=to_timestamp(f"2023-03-01T00:00{offset}"),
        end_date=to_timestamp(f"2023-03-20T23:59{offset}"),
    )

    trip = Trip.objects.get()
    assert (trip.start_date, trip.end_date) == (date(2023, 3, 1), date(2023, 3, 20))


def test_trip_without_a_zone_uses_that_of_its_first_step(import_steps):
    import_steps(build_step(), timezone_id=None)

    assert Trip.objects.get().start_date == date(2023, 3, 1)


def test_trip_may_have_no_end(import_steps):
    import_steps(end_date=None)

    assert Trip.objects.get().end_date is None


@pytest.mark.parametrize("zone", ["Africa/Malabo", "Asia/Bangkok", "No/Such_Zone", "Asia", None])
def test_position_overrules_a_wrong_zone(import_steps, zone):
    import_steps(build_step(timezone_id=zone))

    assert Step.objects.get().utc_offset_minutes == 480


def test_offset_follows_daylight_saving_time(import_steps):
    rome = {"location": build_location("Rome", 41.9, 12.5), "timezone_id": "Europe/Rome"}

    import_steps(
        build_step(1, start_time=to_timestamp("2023-03-25T12:00Z"), **rome),
        build_step(2, start_time=to_timestamp("2023-03-26T12:00Z"), **rome),
    )

    assert [step.utc_offset_minutes for step in list_steps()] == [60, 120]


def test_step_at_sea_keeps_a_plausible_declared_zone(import_steps):
    import_steps(build_step(location=build_location("Ship", 30, -30), timezone_id="Europe/Lisbon"))

    assert Step.objects.get().utc_offset_minutes == 0


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"name": None, "display_name": "Old Town"}, "Old Town"),
        ({"name": " ", "display_name": None}, "Kuala Lumpur"),
        ({"name": None, "location": build_location(name=None)}, None),
    ],
)
def test_place_name_falls_back(import_steps, fields, expected_name):
    import_steps(build_step(**fields))

    assert Step.objects.get().place_name == expected_name


def test_steps_without_text_or_directory_are_imported(import_steps):
    import_steps(build_step(1, description=None), build_step(2, description=""))

    assert [step.text for step in list_steps()] == ["", ""]


def test_array_order_breaks_a_tie_in_time(import_steps):
    step_ids = [5, 3, 8, 1, 9, 2]

    import_steps(*(build_step(step_id, start_time=1_677_713_400.0) for step_id in step_ids))

    assert [step.place_name for step in list_steps()] == [f"Step {number}" for number in step_ids]


@pytest.mark.parametrize("location", [None, build_location(lat=0, lon=0), build_location(lat=None)])
def test_step_without_a_position_takes_that_of_its_neighbour(import_steps, location):
    import_steps(build_step(1, location=location), build_step(2))

    assert [(step.lat, step.lon) for step in list_steps()] == [(3.139, 101.687)] * 2


def test_stops_and_totals_are_computed(import_steps):
    penang = build_location("Penang", 5.414, 100.329)

    import_steps(build_step(1), build_step(2), build_step(3, location=penang))

    trip = Trip.objects.get()
    assert (trip.step_count, trip.stop_count, round(trip.distance_km)) == (3, 2, 294)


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


def test_long_text_continues_in_consecutive_steps(import_steps):
    text = " ".join(f"word{number}" for number in range(1500))

    import_steps(build_step(1, description=text), build_step(2, description="Next"))

    *parts, next_step = list_steps()
    assert " ".join(part.text for part in parts) == text
    assert next_step.text == "Next"


@given(st.text("ab🙂 \n"), st.integers(2, 12))
def test_split_text_fits_the_limit_and_keeps_every_character(text, max_length):
    parts = split_text(text, max_length)

    assert all(len(part) <= max_length for part in parts)
    assert "".join("".join(parts).split()) == "".join(text.split())


def test_media_past_the_limit_continue_in_the_next_step(import_steps):
    files = {f"step_1/photos/{number:02}.jpg": b"photo" for number in range(31)}

    import_steps(build_step(), files=files)

    assert [step.media.count() for step in list_steps()] == [30, 1]


def test_rest_of_a_long_title_opens_the_description(import_steps):
    import_steps(name="旅" * 90, summary="Summary")

    trip = Trip.objects.get()
    assert (trip.title, trip.description) == ("旅" * 80, "旅" * 10 + "\n\nSummary")


def test_rest_of_a_long_summary_opens_the_first_step(import_steps):
    import_steps(build_step(description="Text"), summary="s" * 2005)

    assert Trip.objects.get().description == "s" * 2000
    assert Step.objects.get().text == "sssss\n\nText"


def test_rest_of_a_long_step_name_opens_its_text(import_steps):
    import_steps(build_step(name="n" * 123, description="Text"))

    step = Step.objects.get()
    assert (step.place_name, step.text) == ("n" * 120, "nnn\n\nText")


def test_half_an_emoji_does_not_stop_the_import(import_steps):
    import_steps(build_step(description="Cut \ud83d\0"))

    assert Step.objects.get().text == "Cut \ufffd"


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

    assert "Skipped step_1/photos/a.jpg: it exceeds" in import_steps(
        build_step(), files=PHOTO_FILES
    )


def test_user_profile_is_not_stored(import_steps):
    import_steps(build_step())

    assert "Secret" not in User.objects.get().name


def test_first_sign_in_names_the_owner_that_an_import_created(import_steps, anonymous_client):
    import_steps(build_step())
    code = run_command("create_owner_invite").split()[-1]

    anonymous_client.post("/auth", {"code": code, "deviceName": "Phone", "name": "Lena"})

    assert Trip.objects.get().owner.name == "Lena"


def test_every_trip_of_the_export_is_imported(import_entries):
    other_trip = build_trip([build_step(2)], id=901, uuid=None, name="Peru")

    import_entries(
        build_entries([build_step()])
        | {"user_data/trip/peru_901/trip.json": json.dumps(other_trip)}
    )

    assert set(Step.objects.values_list("trip__title", flat=True)) == {"Peru", "Southeast Asia"}


def encode_json(entries, encode):
    return entries | {TRIP_JSON_PATH: encode(entries[TRIP_JSON_PATH])}


def rename_entries(entries, old, new):
    return {name.replace(old, new): content for name, content in entries.items()}


SAVED_FORMS = {
    "byte-order mark": lambda entries: encode_json(entries, lambda text: text.encode("utf-8-sig")),
    "CRLF": lambda entries: encode_json(entries, lambda text: text.replace("\n", "\r\n")),
    "unescaped UTF-8": lambda entries: encode_json(
        entries, lambda text: json.dumps(json.loads(text), ensure_ascii=False)
    ),
    "steps key": lambda entries: encode_json(entries, lambda text: text.replace("all_", "")),
    "no wrapper": lambda entries: rename_entries(entries, "user_data/", ""),
    "renamed wrapper": lambda entries: rename_entries(entries, "user_data", "My data (1)"),
    "backslashes": lambda entries: rename_entries(entries, "/", "\\"),
    "packed by macOS": lambda entries: (
        entries
        | {f"__MACOSX/{TRIP_JSON_PATH}": b"\0", f"{TRIP_DIRECTORY}/step_1/photos/._a.jpg": b"\0"}
    ),
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_gives_the_same_result(import_entries, form):
    entries = build_entries([build_step(description="Grüße\n旅")], files=PHOTO_FILES)
    import_entries(entries)
    expected_content = read_content()
    clear_server()

    import_entries(SAVED_FORMS[form](entries))

    assert read_content() == expected_content


def test_second_run_adds_nothing(import_steps):
    step = build_step(description="long " * 1100)
    import_steps(step, files=PHOTO_FILES)
    expected_content = read_content()

    import_steps(step, files=PHOTO_FILES)

    assert read_content() == expected_content


def test_second_run_keeps_a_step_deleted(import_steps):
    import_steps(build_step())
    delete_step(step=Step.objects.get())

    import_steps(build_step())

    assert Step.objects.get().deleted_at is not None


@pytest.mark.parametrize(("options", "trip_count"), [([], 0), (["--reimport-deleted"], 1)])
def test_deleted_trip_is_imported_again_only_on_request(import_entries, options, trip_count):
    entries = build_entries([build_step()], files=PHOTO_FILES)
    import_entries(entries)
    delete_trip(trip_id=Trip.objects.get().id)

    import_entries(entries, *options)

    assert Trip.objects.filter(deleted_at=None).count() == trip_count


def test_steps_of_a_newer_export_arrive_with_the_next_sync(import_steps, owner_client):
    import_steps(build_step(1))
    trip = Trip.objects.get()

    import_steps(build_step(1), build_step(2))

    steps = owner_client.get(f"/trips/{trip.id}/sync?since={trip.revision}").json()["steps"]
    assert [step["placeName"] for step in steps] == ["Step 2"]


def test_import_notifies_nobody(import_steps):
    import_steps()
    factories.create_follower(Trip.objects.get())

    import_steps(build_step(1), build_step(2), files={"step_1/photos/a.jpg": create_photo()})
    run_jobs(Media.objects.get())
    announce_overdue_steps()

    assert not Notification.objects.exists()


def test_imported_media_have_the_low_priority(import_steps):
    import_steps(build_step(), files=PHOTO_FILES)

    assert Media.objects.pending().get().is_imported


def test_owner_can_edit_an_imported_step(import_steps, owner_client):
    import_steps(build_step(description="a" * 6000))
    step = list_steps()[0]
    text = "b" + step.text[1:]

    response = owner_client.patch(f"/steps/{step.id}", {"text": text, "previousText": step.text})

    assert response.json()["text"] == text
