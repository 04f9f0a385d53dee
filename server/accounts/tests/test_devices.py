import pytest

from accounts.tests.client import sign_in
from tests import factories


def test_list_holds_own_devices_and_marks_the_current_one(owner, owner_client, coauthor_client):
    factories.create_token(owner)

    devices = owner_client.get("/devices").json()

    assert [device["isCurrent"] for device in devices] == [True, False]


def test_revoked_device_is_signed_out(owner, owner_client):
    revoked_client = factories.create_client_for(owner)

    owner_client.delete(f"/devices/{owner.devices.latest('created_at').id}")

    assert revoked_client.get("/me").status_code == 401
    assert owner_client.get("/me").status_code == 200


def test_revoking_twice_succeeds(owner, owner_client):
    path = f"/devices/{owner.devices.create(name='Tablet').id}"

    assert [owner_client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_signing_out_ends_the_token(owner_client):
    owner_client.delete("/session")

    assert owner_client.get("/me").status_code == 401


@pytest.mark.parametrize("path", ["/recovery-code", "/device-codes", "/trips/{trip_id}/invites"])
def test_revoking_a_device_withdraws_its_codes(path, owner, owner_client, trip):
    revoked_client = factories.create_client_for(owner)
    code = revoked_client.post(path.format(trip_id=trip.id)).json()["code"]

    owner_client.delete(f"/devices/{owner.devices.latest('created_at').id}")

    assert sign_in(code).json()["code"] == "invalid_code"


def test_recovery_code_outlives_signing_out(owner_client):
    code = owner_client.post("/recovery-code").json()["code"]

    owner_client.delete("/session")

    assert sign_in(code).status_code == 200
