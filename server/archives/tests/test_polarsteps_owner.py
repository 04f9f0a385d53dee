from accounts.models import User
from archives.tests.polarsteps_export import (
    build_step,
)
from tests.commands import run_command
from trips.models import Trip


def test_first_sign_in_names_the_owner_that_an_import_created(import_steps, anonymous_client):
    import_steps(build_step())
    code = run_command("create_owner_invite").split()[-1]

    anonymous_client.post("/auth", {"code": code, "deviceName": "Phone", "name": "Lena"})

    assert Trip.objects.get().owner.name == "Lena"


def test_user_profile_is_not_stored(import_steps):
    import_steps(build_step())

    assert "Secret" not in User.objects.get().name
