from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.codes import hash_code
from accounts.invite_services import create_coauthor_invite, create_owner_invite
from accounts.models import Device, Invite, User
from accounts.tests.client import sign_in
from tests import factories
from tests.concurrency import run_concurrently
from trips.services import delete_trip

pytestmark = pytest.mark.django_db


def list_trip_ids(session):
    client = factories.create_client(f"Bearer {session['sessionToken']}")
    return {trip["id"] for trip in client.get("/trips").json()}


def test_first_owner_code_creates_the_owner():
    session = sign_in(create_owner_invite().code).json()

    assert (session["role"], session["name"]) == ("owner", "Traveller")
    assert session["userId"] == str(User.objects.get().id)


def test_later_owner_code_signs_in_to_the_same_owner(owner):
    session = sign_in(create_owner_invite().code, name="Other").json()

    assert (session["userId"], session["name"]) == (str(owner.id), "Lena")


def test_name_that_replaces_the_default_reaches_readers(trip, step, follower_client):
    User.objects.update(name="Traveller")
    revision = factories.create_comment(step, User.objects.get()).revision

    sign_in(create_owner_invite().code, name="Lena")

    page = follower_client.get(f"/trips/{trip.id}/sync?since={revision}").json()
    assert [comment["authorName"] for comment in page["comments"]] == ["Lena"]


def test_coauthor_code_gives_access_to_its_trip_only(trip, other_trip):
    session = sign_in(create_coauthor_invite(trip=trip).code, name="Jonas").json()

    assert (session["role"], session["name"]) == ("coauthor", "Jonas")
    assert list_trip_ids(session) == {str(trip.id)}


def test_coauthor_who_redeems_a_second_invite_stays_the_same_user(
    trip, other_trip, coauthor, coauthor_client
):
    session = sign_in(create_coauthor_invite(trip=other_trip).code, coauthor_client).json()

    assert session["userId"] == str(coauthor.id)
    assert list_trip_ids(session) == {str(trip.id), str(other_trip.id)}


def test_removed_coauthor_can_be_invited_again(trip, removed_coauthor_client):
    session = sign_in(create_coauthor_invite(trip=trip).code, removed_coauthor_client).json()

    assert list_trip_ids(session) == {str(trip.id)}


def test_owner_who_scans_an_invite_leaves_it_unused(trip, owner_client):
    code = create_coauthor_invite(trip=trip).code

    assert sign_in(code, owner_client).json()["role"] == "owner"
    assert sign_in(code).json()["role"] == "coauthor"


def test_invalid_earlier_token_is_ignored():
    client = factories.create_client("Bearer revoked")

    assert sign_in(create_owner_invite().code, client).status_code == 200


@pytest.mark.parametrize(
    "typed_code", ["ab01-cd23", " AB01 CD23\n", "abOl\u2013cd23", "\uff21B0ICD23"]
)
def test_typed_code_is_normalized(typed_code):
    create_owner_invite()
    Invite.objects.update(code_hash=hash_code("AB01CD23"))

    assert sign_in(typed_code).status_code == 200


def test_wrong_code_is_invalid():
    response = sign_in("AAAAAAAA")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_used_code_is_invalid():
    code = create_owner_invite().code
    sign_in(code)

    assert sign_in(code).json()["code"] == "invalid_code"


def test_expired_code_is_invalid():
    code = create_owner_invite().code
    Invite.objects.update(expires_at=timezone.now())

    assert sign_in(code).json()["code"] == "invalid_code"


def test_invite_to_a_deleted_trip_is_invalid(trip):
    code = create_coauthor_invite(trip=trip).code
    delete_trip(trip_id=trip.id)

    assert sign_in(code).json()["code"] == "invalid_code"


def test_repeated_request_returns_the_same_identity(trip):
    code = create_coauthor_invite(trip=trip).code

    sessions = [sign_in(code, requestId="request-1").json() for _ in range(2)]

    assert sessions[0]["userId"] == sessions[1]["userId"]
    assert Device.objects.count() == 1


def test_used_code_with_another_request_id_is_invalid():
    code = create_owner_invite().code
    sign_in(code, requestId="request-1")

    assert sign_in(code, requestId="request-2").json()["code"] == "invalid_code"


def test_repeated_request_is_invalid_after_ten_minutes():
    code = create_owner_invite().code
    sign_in(code, requestId="request-1")
    Invite.objects.update(used_at=timezone.now() - timedelta(minutes=10))

    assert sign_in(code, requestId="request-1").json()["code"] == "invalid_code"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_redemptions_admit_exactly_one(trip):
    code = create_coauthor_invite(trip=trip).code

    responses = run_concurrently([lambda: sign_in(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
    assert trip.memberships.count() == 1


def test_failed_codes_block_the_address(settings):
    settings.RATE_LIMITS = {"failed_code": 2}
    sign_in("AAAAAAAA")
    sign_in("BBBBBBBB")

    response = sign_in(create_owner_invite().code)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response["Retry-After"]) <= 600


def test_successful_sign_ins_are_not_limited(settings):
    settings.RATE_LIMITS = {"failed_code": 2}

    assert [sign_in(create_owner_invite().code).status_code for _ in range(3)] == [200] * 3
