from datetime import timedelta

import pytest
from django.core.management import CommandError
from django.utils import timezone

from backups.tasks import purge_deleted_content
from comments.models import Comment
from subscriptions.models import EmailSubscription
from tests import factories
from tests.commands import list_files, run_command
from trips.models import Step, Trip
from trips.services import delete_trip
from trips.step_services import delete_step
from uploads.tests.client import create_pending_media


def delete_days_ago(row, day_count):
    if isinstance(row, Trip):
        delete_trip(trip_id=row.id)
    else:
        delete_step(step=row)
    deleted_at = timezone.now() - timedelta(days=day_count)
    type(row).objects.filter(id=row.id).update(deleted_at=deleted_at)


@pytest.fixture(params=["trip", "step"])
def row(request, step):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(("day_count", "file_count"), [(29, 1), (31, 0)])
def test_files_are_purged_after_30_days(row, step, media_directory, day_count, file_count):
    create_pending_media(step, b"photo")
    delete_days_ago(row, day_count)

    purge_deleted_content()

    assert len(list_files(media_directory)) == file_count


def test_purge_erases_place_and_text(row, step, follower):
    factories.create_comment(step, follower)
    delete_days_ago(row, 31)

    purge_deleted_content()

    assert Step.objects.values_list("place_name", "lat", "lon").get() == (None, 0, 0)
    assert Comment.objects.get().text == ""


def test_purge_leaves_other_steps_alone(trip, step, media_directory):
    other_step = factories.create_step(trip, text="Kept")
    create_pending_media(other_step, b"photo")
    delete_days_ago(step, 31)

    purge_deleted_content()

    other_step.refresh_from_db()
    assert (other_step.text, len(list_files(media_directory))) == ("Kept", 1)


def test_purge_erases_only_the_address_of_a_removed_follower(trip, follower):
    removed_follower = factories.create_follower(trip, name="Noah")
    removed_follower.removed_at = timezone.now() - timedelta(days=31)
    removed_follower.save()
    for person in (follower, removed_follower):
        EmailSubscription.objects.create(follower=person, email=f"{person.name}@example.org")

    purge_deleted_content()

    assert EmailSubscription.objects.get().follower == follower


def test_long_offline_phone_learns_of_a_purged_step(trip, step, owner_client):
    delete_days_ago(step, 31)

    purge_deleted_content()

    page = owner_client.get(f"/trips/{trip.id}/sync?since=1").json()
    assert page["deletedStepIds"] == [str(step.id)]


def test_purged_step_cannot_be_created_again(row, trip, step, owner_client):
    delete_days_ago(row, 31)
    purge_deleted_content()

    response = owner_client.put(f"/steps/{step.id}", factories.build_step_body(trip))

    assert response.status_code == 404


@pytest.mark.parametrize(("day_count", "is_listed"), [(29, True), (31, False)])
def test_undelete_lists_what_can_be_restored(row, day_count, is_listed):
    delete_days_ago(row, day_count)

    assert (str(row.id) in run_command("undelete")) == is_listed


def test_undeleted_step_syncs_with_its_comments(trip, step, follower, follower_client):
    comment = factories.create_comment(step, follower)
    delete_days_ago(step, 29)
    trip.refresh_from_db()

    run_command("undelete", step.id)

    page = follower_client.get(f"/trips/{trip.id}/sync?since={trip.revision}").json()
    assert [row["id"] for row in page["steps"] + page["comments"]] == [
        str(step.id),
        str(comment.id),
    ]


def test_undeleted_step_rejoins_the_route(trip, step):
    delete_days_ago(step, 1)

    run_command("undelete", step.id)

    assert trip.stops.get().id == step.id


def test_undeleted_trip_is_readable_by_its_link(trip, link_reader_client):
    delete_days_ago(trip, 29)

    run_command("undelete", trip.id)

    assert link_reader_client.get("/shared-trip").status_code == 200


def test_undelete_refuses_after_30_days(row):
    delete_days_ago(row, 31)

    with pytest.raises(CommandError, match="last 30 days"):
        run_command("undelete", row.id)
