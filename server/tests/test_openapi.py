"""Fuzzes every operation of openapi.yaml. FUZZ_EXAMPLE_COUNT lengthens the run."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.handlers.wsgi import WSGIHandler
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.invite_services import create_owner_invite
from tests import factories

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schemathesis.serializer.alias("application/offset+octet-stream", "application/octet-stream")
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def wsgi_application():
    # As in Django's test client, a request must not close the test transaction's connection.
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield WSGIHandler()
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture
def known_values(trip, step, share_link, coauthor, follower):
    """Identifiers that exist, without which almost every request would end at a 404."""
    return {
        "tripId": str(trip.id),
        "stepId": str(step.id),
        "mediaId": str(factories.create_ready_media(step, processing_state="uploading").id),
        "commentId": str(factories.create_comment(step, follower).id),
        "userId": str(coauthor.id),
        "followerId": str(follower.id),
        "shareToken": share_link.token,
        "code": create_owner_invite().code,
    }


def insert_known_values(case, known_values):
    if isinstance(case.body, dict):
        case.body |= {name: known_values[name] for name in case.body.keys() & known_values.keys()}
    # PUT creates its resource, so it keeps the generated id.
    if case.method != "PUT":
        names = case.path_parameters.keys() & known_values.keys()
        case.path_parameters |= {name: known_values[name] for name in names}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_replies_match_the_schema(operation, wsgi_application, known_values, owner, follower):
    tokens = [factories.create_token(owner), factories.create_token(follower)]
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @hypothesis_settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(case=cases, uses_unknown_ids=st.sampled_from([False, False, False, True]))
    def check_case(case, uses_unknown_ids):
        if not uses_unknown_ids:
            insert_known_values(case, known_values)
        for token in tokens:
            # The WSGI transport does not decompress a reply.
            headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
            with transaction.atomic():
                response = case.call(app=wsgi_application, headers=headers)
                transaction.set_rollback(True)
            case.validate_response(response, checks=CHECKS)

    check_case()
