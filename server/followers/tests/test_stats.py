import pytest


@pytest.fixture
def get_stats(trip, owner_client):
    return lambda: owner_client.get(f"/trips/{trip.id}/stats").json()


def record_view(client, step, device_id="phone", day="2025-06-02"):
    return client.post(f"/steps/{step.id}/views", {"deviceId": device_id, "day": day})


def test_stats_list_current_followers(get_stats, follower, revoked_follower, other_follower):
    assert [listed["name"] for listed in get_stats()["followers"]] == ["Mia"]


def test_two_views_on_one_day_count_once(get_stats, step, follower_client):
    record_view(follower_client, step)
    record_view(follower_client, step)

    assert get_stats()["steps"] == [{"stepId": str(step.id), "viewCount": 1}]


@pytest.mark.parametrize("difference", [{"device_id": "tablet"}, {"day": "2025-06-03"}])
def test_another_device_or_day_counts_again(get_stats, step, link_reader_client, difference):
    record_view(link_reader_client, step)
    record_view(link_reader_client, step, **difference)

    assert get_stats()["steps"][0]["viewCount"] == 2


def test_authors_do_not_count(get_stats, step, coauthor_client):
    record_view(coauthor_client, step)

    assert get_stats()["steps"][0]["viewCount"] == 0


def test_view_does_not_increment_the_revision(trip, step, follower_client):
    record_view(follower_client, step)

    trip.refresh_from_db()
    assert trip.revision == step.revision


def test_views_are_rate_limited(settings, step, follower_client):
    settings.RATE_LIMITS = {"view": 1}

    assert [record_view(follower_client, step).status_code for _ in range(2)] == [204, 429]
