from datetime import timedelta

import pytest
from django.utils import timezone

from backups.tasks import purge_deleted_content
from backups.tests.deletion import delete_days_ago
from comments.models import Comment
from subscriptions.models import EmailSubscription
from tests import factories
from tests.files import list_files
from trips.models import Step
from uploads.tests.client import create_pending_media


@pytest.mark.parametrize(("day_count", "file_count"), [(29, 1), (31, 0)])
def test_files_are_purged_after_30_days(trip_or_step, step, media_directory, day_count, file_count):
    create_pending_media(step, b"photo")
    delete_days_ago(trip_or_step, day_count)

    purge_deleted_content()

    assert len(list_files(media_directory)) == file_count


def test_purge_erases_place_and_text(trip_or_step, step, follower):
    factories.create_comment(step, follower)
    delete_days_ago(trip_or_step, 31)

    purge_deleted_content()

    assert Step.objects.values_list("place_name", "lat", "lon").get() == (None, 0, 0)
    assert Comment.objects.get().text == ""


def test_purge_keeps_other_steps(trip, step, media_directory):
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


def test_sync_lists_a_purged_step_as_deleted(trip, step, owner_client):
    delete_days_ago(step, 31)

    purge_deleted_content()

    page = owner_client.get(f"/trips/{trip.id}/sync?since=1").json()
    assert page["deletedStepIds"] == [str(step.id)]


def test_purged_step_cannot_be_created_again(trip_or_step, trip, step, owner_client):
    delete_days_ago(trip_or_step, 31)
    purge_deleted_content()

    response = owner_client.put(f"/steps/{step.id}", factories.build_step_body(trip))

    assert response.status_code == 404
