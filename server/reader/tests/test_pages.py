import uuid
from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from followers.models import Follower, StepView
from reader.selectors import FIRST_STEP_COUNT
from reader.tests.page import Page
from tests import factories
from trips.services import delete_trip, revoke_share_link, update_trip
from trips.step_services import delete_step

MARKUP = '"></title></script><img src=x onerror=alert(1)>'


@pytest.fixture
def path(share_link):
    return f"/t/{share_link.token}"


def create_steps(trip, step_count):
    start = datetime(2025, 6, 1, tzinfo=UTC)
    return [
        factories.create_step(trip, taken_at=start + timedelta(hours=index))
        for index in range(step_count)
    ]


def test_first_html_holds_the_title_and_cover(client, path, step):
    cover = factories.create_ready_media(step)

    page = Page(client.get(path))

    assert page.get_text("h1") == "Alps to Sicily"
    assert page.list_attributes("img", "src") == [f"{path}/media/{cover.id}/thumbnail"]


def test_chat_preview_has_the_title_and_an_absolute_image_url(client, path, step):
    cover = factories.create_ready_media(step)

    page = Page(client.get(path))

    assert page.get_meta("og:title") == "Alps to Sicily"
    assert page.get_meta("og:image") == f"http://testserver{path}/media/{cover.id}/thumbnail"


def test_chat_preview_of_a_step_shows_that_step(client, path, trip):
    step = factories.create_step(trip, place_name="Florence", text="Up the\ndome")

    page = Page(client.get(f"{path}/steps/{step.id}"))

    assert page.get_meta("og:title") == "Florence · Alps to Sicily"
    assert page.get_meta("og:description") == "Up the dome"


def test_request_records_no_follower_or_view(client, path, step):
    client.get(f"{path}/steps/{step.id}")

    assert (Follower.objects.count(), StepView.objects.count()) == (0, 0)


def test_page_holds_nothing_of_a_deleted_step(client, path, step):
    delete_step(step=step)

    response = client.get(f"{path}/steps/{step.id}")

    assert response.status_code == 200
    assert "Brienz" not in response.text


def test_page_holds_nothing_of_another_trips_step(client, path, other_trip):
    other_step = factories.create_step(other_trip, place_name="Kyoto")

    assert "Kyoto" not in client.get(f"{path}/steps/{other_step.id}").text


def test_embedded_media_have_no_author_fields(client, path, step):
    factories.create_ready_media(step, asset_id="phone:IMG_1")

    assert "IMG_1" not in client.get(path).text


def test_embedded_steps_are_the_first_ones_and_the_linked_one(client, path, trip):
    steps = create_steps(trip, FIRST_STEP_COUNT + 3)

    first_page = Page(client.get(f"{path}/steps/{steps[-1].id}")).get_first_page()

    expected_ids = [str(step.id) for step in [*steps[:FIRST_STEP_COUNT], steps[-1]]]
    assert [step["id"] for step in first_page["steps"]] == expected_ids


def test_query_count_does_not_grow_with_the_trip(client, path, trip, django_assert_num_queries):
    factories.create_step(trip)
    with CaptureQueriesContext(connection) as short_trip_queries:
        client.get(path)
    expected_count = len(short_trip_queries)
    create_steps(trip, 20)

    with django_assert_num_queries(expected_count):
        client.get(path)


def test_markup_stays_text(client, path, trip):
    update_trip(trip_id=trip.id, changes={"title": MARKUP})
    step = factories.create_step(trip, place_name=MARKUP, text=MARKUP)

    page = Page(client.get(f"{path}/steps/{step.id}"))

    assert page.list_attributes("img", "onerror") == []
    assert page.get_text("h1") == MARKUP
    assert page.get_meta("og:description") == MARKUP
    assert page.get_first_page()["steps"][0]["text"] == MARKUP


@pytest.mark.parametrize("page_path", ["/", "/t/0123", "/email/0123/confirm", None])
def test_every_page_is_private(client, path, page_path):
    headers = client.get(page_path or path).headers

    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "strict-origin"
    assert headers["Cache-Control"] == "no-store"
    assert "default-src 'none'; script-src 'self';" in headers["Content-Security-Policy"]


def test_policy_allows_images_from_the_tile_subdomains(client, path, settings):
    settings.TILE_URL = "https://{s}.tiles.example.org/{z}/{x}/{y}.png?key=1"

    policy = client.get(path).headers["Content-Security-Policy"]

    assert "img-src 'self' data: https://*.tiles.example.org;" in policy


def test_urls_keep_the_path_of_public_url(client, path, step, settings, reader_build):
    settings.PUBLIC_URL = "http://testserver/trips"
    factories.create_ready_media(step)

    page = Page(client.get(path))

    assert page.list_attributes("script", "src") == ["/trips/static/reader/assets/main-1.js"]
    assert page.list_attributes("img", "src")[0].startswith(f"/trips{path}/media/")
    assert page.get_meta("og:url") == f"http://testserver/trips{path}"


def test_page_names_the_command_while_the_reader_is_not_built(client, path):
    assert "npm run build:reader" in client.get(path).text


@pytest.mark.parametrize("suffix", ["/", ".", ").", "?utm_source=chat"])
def test_link_works_as_copied_from_a_chat(client, path, suffix):
    assert client.get(path + suffix).status_code == 200


@pytest.mark.parametrize("end_access", [revoke_share_link, delete_trip])
def test_ended_link_shows_nothing_of_the_trip(client, path, trip, end_access):
    end_access(trip_id=trip.id)

    response = client.get(path)

    assert response.status_code == 410
    assert Page(response).get_text("h1") == "Link no longer valid"
    assert trip.title not in response.text


@pytest.mark.parametrize(
    "unknown_path",
    ["/t", "/t/", "/t/0123", "/t/%00", "/t/0123/ste", f"/t/x/steps/{uuid.UUID(int=1)}"],
)
def test_unknown_link_returns_the_not_found_page(client, db, unknown_path):
    response = client.get(unknown_path)

    assert response.status_code == 404
    assert "find this trip" in Page(response).get_text("h1")


def test_root_page_names_no_trip(client, trip):
    response = client.get("/")

    assert Page(response).get_text("h1") == "A private travel journal"
    assert trip.title not in response.text
