import re
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from accounts.tests.client import sign_in
from tests.commands import run_command


def test_invite_has_eight_base32_characters(trip, owner_client):
    invite = owner_client.post(f"/trips/{trip.id}/invites").json()

    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", invite["code"])


@pytest.mark.parametrize(
    ("path", "lifetime"),
    [("/trips/{trip_id}/invites", timedelta(days=7)), ("/device-codes", timedelta(minutes=15))],
)
def test_code_expires_after_its_lifetime(trip, owner_client, path, lifetime):
    start_time = timezone.now()

    issued_code = owner_client.post(path.format(trip_id=trip.id)).json()

    expires_at = datetime.fromisoformat(issued_code["expiresAt"])
    assert start_time <= expires_at - lifetime <= timezone.now()


def test_device_code_signs_in_as_its_creator(coauthor, coauthor_client):
    code = coauthor_client.post("/device-codes").json()["code"]

    assert sign_in(code).json()["userId"] == str(coauthor.id)


def test_sign_in_code_signs_in_as_the_coauthor(coauthor, owner_client):
    code = owner_client.post(f"/users/{coauthor.id}/sign-in-codes").json()["code"]

    assert sign_in(code).json()["userId"] == str(coauthor.id)


def test_sign_in_code_is_not_issued_for_the_owner(owner, owner_client):
    assert owner_client.post(f"/users/{owner.id}/sign-in-codes").status_code == 404


def test_recovery_code_signs_in_as_its_creator(owner, owner_client):
    code = owner_client.post("/recovery-code").json()["code"]

    assert len(code) == 20
    assert sign_in(code).json()["userId"] == str(owner.id)


def test_new_recovery_code_replaces_the_old_one(owner_client):
    old_code = owner_client.post("/recovery-code").json()["code"]
    owner_client.post("/recovery-code")

    assert sign_in(old_code).json()["code"] == "invalid_code"


def test_profile_has_a_recovery_code_until_it_is_used(owner_client):
    code = owner_client.post("/recovery-code").json()["code"]
    assert owner_client.get("/me").json()["hasRecoveryCode"] is True

    sign_in(code)

    assert owner_client.get("/me").json()["hasRecoveryCode"] is False


@pytest.mark.django_db
@pytest.mark.parametrize("arguments", [(), ("--if-no-owner",)])
def test_command_prints_an_owner_code_as_its_last_line(arguments):
    code = run_command("create_owner_invite", *arguments).splitlines()[-1]

    assert sign_in(code).json()["role"] == "owner"


def test_command_with_if_no_owner_prints_nothing_once_an_owner_exists(owner):
    assert run_command("create_owner_invite", "--if-no-owner") == ""
