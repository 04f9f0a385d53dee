"""Builds synthetic Polarsteps exports, because a real one is personal data."""

import json
from datetime import datetime

TRIP_DIRECTORY = "user_data/trip/southeast-asia_900"
TRIP_JSON_PATH = f"{TRIP_DIRECTORY}/trip.json"
PHOTO_FILES = {"step_1/photos/a.jpg": b"photo"}


def parse_timestamp(text):
    return datetime.fromisoformat(text).timestamp()


def build_location(name="Kuala Lumpur", lat=3.139, lon=101.687):
    return {"id": 1, "name": name, "detail": "Malaysia", "lat": lat, "lon": lon, "venue": None}


def build_step(step_id=1, **fields):
    return {
        "id": step_id,
        "uuid": f"00000000-0000-4000-8000-{step_id:012}",
        "name": f"Step {step_id}",
        "description": None,
        "start_time": parse_timestamp("2023-03-02T07:30+08:00") + step_id * 60,
        "end_time": None,
        "creation_time": parse_timestamp("2023-04-01T12:00Z"),
        "timezone_id": "Asia/Kuala_Lumpur",
        "is_deleted": False,
        "supertype": "normal",
        "main_media_item_path": None,
        "location": build_location(),
    } | fields


def build_trip(steps, **fields):
    return {
        "id": 900,
        "uuid": "11111111-0000-4000-8000-000000000900",
        "name": "Southeast Asia",
        "summary": "",
        "start_date": parse_timestamp("2023-03-01T00:00+08:00"),
        "end_date": parse_timestamp("2023-03-20T23:59+08:00"),
        "timezone_id": "Asia/Kuala_Lumpur",
        "is_deleted": False,
        "cover_photo_path": "https://covers.invalid/cover.jpg",
        "all_steps": list(steps),
    } | fields


def build_entries(steps, *, files=None, **trip_fields):
    return {
        "user_data/user/user.json": json.dumps({"first_name": "Secret", "email": "a@b.invalid"}),
        TRIP_JSON_PATH: json.dumps(build_trip(steps, **trip_fields), indent=2),
        f"{TRIP_DIRECTORY}/locations.json": json.dumps({"locations": []}),
        **{f"{TRIP_DIRECTORY}/{name}": content for name, content in (files or {}).items()},
    }
