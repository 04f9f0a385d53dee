import logging

import pytest
from django.db import OperationalError, connection
from psycopg.errors import DiskFull

from tests import factories


def test_unknown_route_answers_in_the_error_shape(anonymous_client):
    response = anonymous_client.get("/trips/not-a-uuid/sync")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("body", [b"{", b"[]", b"null", b"\xff", b"[" * 100_000], ids=len)
def test_malformed_body_is_a_validation_error(anonymous_client, body):
    response = anonymous_client.post("/auth", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_full_database_disk_answers_storage_full(owner_client):
    def refuse_query(*arguments):
        raise OperationalError from DiskFull()

    with connection.execute_wrapper(refuse_query):
        response = owner_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")


def test_log_of_a_server_error_holds_no_token(
    caplog, monkeypatch, owner, share_link, anonymous_client
):
    session_token = factories.create_token(owner)
    anonymous_client.raise_request_exception = False
    console_handler = next(
        handler for handler in logging.root.handlers if handler.name == "console"
    )
    monkeypatch.setattr(caplog.handler, "formatter", console_handler.formatter)

    def fail_query(*arguments):
        raise RuntimeError(session_token)

    with connection.execute_wrapper(fail_query):
        response = anonymous_client.get(f"/t/{share_link.token}/media/{owner.id}/preview")

    assert response.json()["code"] == "server_error"
    assert "/t/[redacted]/media" in caplog.text
    assert share_link.token not in caplog.text
    assert session_token not in caplog.text


def test_link_revoked_reply_is_not_cacheable(revoked_follower_client):
    response = revoked_follower_client.get("/notifications")

    assert (response.status_code, response["Cache-Control"]) == (410, "no-store")
