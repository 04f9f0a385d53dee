from collections import Counter
from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import Notification
from notifications.services import announce_step
from notifications.tasks import announce_overdue_steps
from tests import factories
from trips.step_services import delete_step, update_step


def count_recipients():
    return Counter(Notification.objects.values_list("recipient_ref", flat=True))


@pytest.mark.usefixtures("removed_coauthor", "revoked_follower", "other_follower")
def test_step_notifies_every_member_but_its_author(trip, owner, coauthor, follower):
    factories.create_step(trip, coauthor, expected_media_count=0)

    assert count_recipients() == {owner.id: 1, follower.id: 1}


def test_step_that_expects_media_waits(follower, step):
    assert count_recipients() == {}


def test_step_is_announced_once(follower, step):
    announce_step(step=step)
    announce_step(step=step)

    assert count_recipients() == {follower.id: 1}


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 0), (60, 1)])
def test_step_is_announced_after_an_hour(trip, follower, step, age_minutes, expected_count):
    trip.steps.update(created_at=timezone.now() - timedelta(minutes=age_minutes))

    announce_overdue_steps()

    assert count_recipients()[follower.id] == expected_count


def test_deleted_step_is_not_announced(follower, step):
    delete_step(step=step)

    announce_step(step=step)

    assert count_recipients() == {}


def test_edit_notifies_nobody(follower, step):
    update_step(step=step, changes={"text": "Edited"})

    assert count_recipients() == {}


def test_comment_notifies_the_step_author_and_the_owner(trip, owner, coauthor, follower):
    factories.create_coauthor(trip, "Uninvolved")

    factories.create_comment(factories.create_step(trip, coauthor), follower)

    assert count_recipients() == {owner.id: 1, coauthor.id: 1}


def test_comment_notifies_earlier_commenters_but_not_its_author(owner, step, follower):
    factories.create_comment(step, follower)
    Notification.objects.all().delete()

    factories.create_comment(step, owner)

    assert count_recipients() == {follower.id: 1}


def test_comment_does_not_notify_people_who_lost_access(trip, owner, removed_coauthor):
    factories.create_comment(factories.create_step(trip, removed_coauthor), owner)

    assert count_recipients() == {}
