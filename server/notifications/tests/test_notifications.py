from django.utils import timezone

from comments.services import delete_comment
from notifications import selectors
from notifications.models import Notification
from tests import factories
from trips.services import remove_coauthor
from trips.step_services import delete_step


def list_notifications(client):
    return client.get("/notifications").json()["results"]


def test_comment_notification_names_its_target(trip, step, follower, owner_client):
    cover = factories.create_ready_media(step)
    comment = factories.create_comment(step, follower)

    expected_fields = {
        "type": "new_comment",
        "tripId": str(trip.id),
        "stepId": str(step.id),
        "commentId": str(comment.id),
        "read": False,
        "actorName": "Mia",
        "tripTitle": trip.title,
        "placeName": "Brienz",
        "commentText": "Beautiful!",
        "coverMediaId": str(cover.id),
    }
    assert list_notifications(owner_client)[0].items() >= expected_fields.items()


def test_step_notification_names_the_step_author(trip, follower_client):
    factories.create_step(trip, expected_media_count=0)

    notification = list_notifications(follower_client)[0]

    assert (notification["type"], notification["actorName"]) == ("new_step", "Lena")


def test_deleted_comment_leaves_no_text(step, follower, owner_client):
    delete_comment(comment=factories.create_comment(step, follower))

    assert list_notifications(owner_client)[0]["commentText"] is None


def test_deleted_step_leaves_no_content(step, follower, owner_client):
    factories.create_ready_media(step)
    factories.create_comment(step, follower)
    delete_step(step=step)

    notification = list_notifications(owner_client)[0]

    assert {notification[name] for name in ("placeName", "commentText", "coverMediaId")} == {None}


def test_removed_coauthor_sees_no_notification_of_the_trip(trip, coauthor, coauthor_client):
    factories.create_step(trip, expected_media_count=0)
    remove_coauthor(trip_id=trip.id, user_id=coauthor.id)

    page = coauthor_client.get("/notifications").json()

    assert page == {"results": [], "unreadCount": 0, "next": None}


def test_list_is_newest_first(trip, follower_client):
    step_ids = [str(factories.create_step(trip, expected_media_count=0).id) for _ in range(3)]

    assert [row["stepId"] for row in list_notifications(follower_client)] == step_ids[::-1]


def test_pages_hold_each_notification_once(monkeypatch, trip, follower_client):
    for _ in range(3):
        factories.create_step(trip, expected_media_count=0)
    Notification.objects.update(created_at=timezone.now())
    expected_rows = list_notifications(follower_client)
    monkeypatch.setattr(selectors, "PAGE_SIZE", 2)

    first_page = follower_client.get("/notifications").json()
    last_page = follower_client.get(f"/notifications?cursor={first_page['next']}").json()

    assert first_page["results"] + last_page["results"] == expected_rows
    assert (first_page["unreadCount"], last_page["next"]) == (3, None)


def test_read_marks_apply_only_to_the_caller(trip, follower_client, coauthor_client):
    factories.create_step(trip, expected_media_count=0)
    notification_ids = list(Notification.objects.values_list("id", flat=True))

    follower_client.post("/notifications/read", {"notificationIds": notification_ids})

    assert follower_client.get("/notifications").json()["unreadCount"] == 0
    assert coauthor_client.get("/notifications").json()["unreadCount"] == 1


def test_list_takes_three_queries(trip, follower_client, django_assert_num_queries):
    for _ in range(3):
        factories.create_step(trip, expected_media_count=0)

    with django_assert_num_queries(3):
        list_notifications(follower_client)
