import pytest
from django.utils import timezone

from common.errors import RateLimitedError
from common.models import RateLimitCounter
from common.rate_limits import enforce_rate_limit
from tests.live_server import LiveServer

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def single_request_limit(settings):
    settings.RATE_LIMITS = {"follow": 1, "failed_code": 1}


@pytest.mark.parametrize(
    ("first_address", "second_address"),
    [("2001:db8::1", "2001:db8::2"), ("192.0.2.1", "::ffff:192.0.2.1")],
)
def test_addresses_of_one_subscriber_share_a_limit(rf, first_address, second_address):
    enforce_rate_limit(rf.get("/", REMOTE_ADDR=first_address), "follow")

    with pytest.raises(RateLimitedError):
        enforce_rate_limit(rf.get("/", REMOTE_ADDR=second_address), "follow")


def test_limit_ends_with_its_window(rf):
    enforce_rate_limit(rf.get("/"), "follow")
    RateLimitCounter.objects.update(expires_at=timezone.now())

    enforce_rate_limit(rf.get("/"), "follow")

    assert RateLimitCounter.objects.get().expires_at > timezone.now()


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("trusted_proxies", "forwarded_addresses", "expected_status"),
    [
        (["127.0.0.1"], ["192.0.2.1", "192.0.2.2"], 400),
        (["127.0.0.1"], ["192.0.2.1", "192.0.2.2, 192.0.2.1"], 429),
        ([], ["192.0.2.1", "192.0.2.2"], 429),
    ],
    ids=["two clients", "client-supplied prefix", "untrusted peer"],
)
def test_only_a_trusted_proxy_names_the_client(
    settings, trusted_proxies, forwarded_addresses, expected_status
):
    settings.TRUSTED_PROXIES = trusted_proxies
    body = {"code": "AAAAAAAA", "deviceName": "Phone"}

    with LiveServer() as server:
        responses = [
            server.http.post("/auth", json=body, headers={"X-Forwarded-For": address})
            for address in forwarded_addresses
        ]

    assert responses[-1].status_code == expected_status
