import pytest
from django.core.management import CommandError

from backups.tests.deletion import delete_days_ago
from tests import factories
from tests.commands import run_command


@pytest.mark.parametrize(("day_count", "is_listed"), [(29, True), (31, False)])
def test_undelete_lists_what_can_be_restored(trip_or_step, day_count, is_listed):
    delete_days_ago(trip_or_step, day_count)

    assert (str(trip_or_step.id) in run_command("undelete")) == is_listed


def test_undeleted_step_syncs_with_its_comments(trip, step, follower, follower_client):
    comment = factories.create_comment(step, follower)
    delete_days_ago(step, 29)
    trip.refresh_from_db()

    run_command("undelete", step.id)

    page = follower_client.get(f"/trips/{trip.id}/sync?since={trip.revision}").json()
    assert [row["id"] for row in page["steps"]] == [str(step.id)]
    assert [row["id"] for row in page["comments"]] == [str(comment.id)]


def test_undeleted_step_rejoins_the_route(trip, step):
    delete_days_ago(step, 1)

    run_command("undelete", step.id)

    assert trip.stops.get().id == step.id


def test_undeleted_trip_is_readable_by_its_link(trip, link_reader_client):
    delete_days_ago(trip, 29)

    run_command("undelete", trip.id)

    assert link_reader_client.get("/shared-trip").status_code == 200


def test_undelete_refuses_after_30_days(trip_or_step):
    delete_days_ago(trip_or_step, 31)

    with pytest.raises(CommandError, match="last 30 days"):
        run_command("undelete", trip_or_step.id)
