from hypothesis import given
from hypothesis import strategies as st

from archives.polarsteps.text import split_text
from archives.tests.polarsteps_export import (
    build_step,
)
from archives.tests.server_content import list_steps
from trips.models import Step, Trip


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
