import random
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from comments.services import delete_comment
from tests import factories
from tests.concurrency import run_concurrently
from trips import sync
from trips.step_services import delete_step, update_step

START_TIME = datetime(2025, 6, 1, tzinfo=UTC)


def get_page(client, trip, since=0):
    return client.get(f"/trips/{trip.id}/sync?since={since}").json()


class Replica:
    """Applies sync pages as a client does."""

    def __init__(self, client, trip):
        self.client = client
        self.trip = trip
        self.revision = 0
        self.rows = {}
        self.page_count = 0

    def pull_changes(self):
        has_more = True
        while has_more:
            page = get_page(self.client, self.trip, self.revision)
            self.rows |= {row["id"]: row for row in page["steps"] + page["comments"]}
            for row_id in page["deletedStepIds"] + page["deletedCommentIds"]:
                self.rows.pop(row_id, None)
            self.revision, has_more = page["revision"], page["hasMore"]
            self.page_count += 1
        return self


def test_sync_returns_only_changes_after_since(trip, step, follower_client):
    new_step = factories.create_step(trip, taken_at=step.taken_at + timedelta(hours=1))

    page = get_page(follower_client, trip, step.revision)

    assert [row["id"] for row in page["steps"]] == [str(new_step.id)]
    assert (page["revision"], page["hasMore"]) == (new_step.revision, False)


def test_deletions_arrive_as_ids(trip, step, follower, follower_client):
    comment = factories.create_comment(step, follower)
    delete_comment(comment=comment)
    delete_step(step=step)

    page = get_page(follower_client, trip)

    assert (page["steps"], page["deletedStepIds"]) == ([], [str(step.id)])
    assert (page["comments"], page["deletedCommentIds"]) == ([], [str(comment.id)])


def test_comments_of_a_deleted_step_are_withheld(trip, step, follower, follower_client):
    factories.create_comment(step, follower)
    delete_step(step=step)

    assert get_page(follower_client, trip)["comments"] == []


def test_step_whose_stop_changes_is_sent_again(trip, step, follower_client):
    earlier_step = factories.create_step(trip, taken_at=step.taken_at - timedelta(hours=1))

    page = get_page(follower_client, trip, step.revision)

    assert [row["stopId"] for row in page["steps"]] == [str(earlier_step.id)] * 2


def test_only_authors_get_asset_ids(trip, step, owner_client, follower_client):
    factories.create_ready_media(step, asset_id="phone:1")

    assert get_page(owner_client, trip)["steps"][0]["media"][0]["assetId"] == "phone:1"
    assert "assetId" not in get_page(follower_client, trip)["steps"][0]["media"][0]


def test_cursor_from_before_a_restore_gets_the_current_revision_and_epoch(trip, follower_client):
    page = get_page(follower_client, trip, since=10**30)

    assert page["revision"] == trip.revision
    assert page["epoch"] == follower_client.get("/health").json()["epoch"]


def test_pages_add_up_to_the_whole_trip(monkeypatch, trip, follower, follower_client):
    for hour in range(5):
        step = factories.create_step(trip, taken_at=START_TIME + timedelta(hours=hour))
        factories.create_comment(step, follower)
    expected_rows = Replica(follower_client, trip).pull_changes().rows
    monkeypatch.setattr(sync, "PAGE_SIZE", 3)

    replica = Replica(follower_client, trip).pull_changes()

    assert (replica.rows, replica.page_count) == (expected_rows, 4)


def test_page_never_splits_a_revision(monkeypatch, trip, follower_client):
    # Each earlier step becomes the stop's first, so the last write changes all four.
    for hour in range(4):
        factories.create_step(trip, taken_at=START_TIME - timedelta(hours=hour))
    monkeypatch.setattr(sync, "PAGE_SIZE", 2)

    assert len(get_page(follower_client, trip)["steps"]) == 4


def test_last_page_includes_a_step_that_changes_during_the_read(trip, step):
    trip.refresh_from_db()
    update_step(step=step, changes={"text": "Edited"})

    page = sync.list_changes(trip, since=0, is_author=False)

    assert [row["text"] for row in page.steps] == ["Edited"]


def test_page_revision_precedes_a_change_during_the_read(trip, step):
    trip.refresh_from_db()
    update_step(step=step, changes={"text": "Edited"})

    assert sync.list_changes(trip, since=0, is_author=False).revision < step.revision


def test_reply_is_compressed(trip, step, follower_client):
    response = follower_client.get(f"/trips/{trip.id}/sync", HTTP_ACCEPT_ENCODING="gzip")

    assert response["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("role", ["owner", "coauthor", "follower", "link_reader"])
def test_sync_without_changes_takes_two_queries(request, role, trip, django_assert_num_queries):
    client = request.getfixturevalue(f"{role}_client")

    with django_assert_num_queries(2):
        get_page(client, trip, trip.revision)


@pytest.mark.parametrize("step_count", [1, 20])
def test_full_sync_takes_a_constant_number_of_queries(
    step_count, trip, follower, follower_client, django_assert_num_queries
):
    for _ in range(step_count):
        step = factories.create_step(trip)
        factories.create_ready_media(step)
        factories.create_comment(step, follower)

    with django_assert_num_queries(8):
        get_page(follower_client, trip)


@pytest.mark.django_db(transaction=True)
def test_polling_reader_misses_no_change_of_four_writers(trip, owner, follower_client):
    finished_writers = []

    def write_changes(seed):
        generator = random.Random(seed)
        try:
            for _ in range(15):
                taken_at = START_TIME + timedelta(minutes=generator.randrange(1000))
                step = factories.create_step(trip, lat=generator.random() / 20, taken_at=taken_at)
                update_step(step=step, changes={"text": "Edited"})
                if generator.random() < 0.2:
                    delete_step(step=step)
                else:
                    factories.create_comment(step, owner)
        finally:
            finished_writers.append(seed)

    def poll_changes():
        replica = Replica(follower_client, trip)
        while len(finished_writers) < 4:
            replica.pull_changes()
        return replica.pull_changes()

    writers = [partial(write_changes, seed) for seed in range(4)]
    replica, *_ = run_concurrently([poll_changes, *writers])

    assert replica.page_count > 2
    assert replica.rows == Replica(follower_client, trip).pull_changes().rows
