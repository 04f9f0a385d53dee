import json

import pytest

from archives.tests.polarsteps_export import (
    PHOTO_FILES,
    TRIP_DIRECTORY,
    TRIP_JSON_PATH,
    build_entries,
    build_step,
    build_trip,
)
from archives.tests.server_content import clear_server, read_content
from trips.models import Step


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


EXPORT_VARIANTS = {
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


@pytest.mark.parametrize("variant", EXPORT_VARIANTS)
def test_variant_of_the_export_gives_the_same_result(import_entries, variant):
    entries = build_entries([build_step(description="Grüße\n旅")], files=PHOTO_FILES)
    import_entries(entries)
    expected_content = read_content()
    clear_server()

    import_entries(EXPORT_VARIANTS[variant](entries))

    assert read_content() == expected_content
