from datetime import UTC, datetime

from django.db import OperationalError, connection

from common.models import ServerState


def test_health_describes_the_server(settings, anonymous_client):
    settings.EMAIL_URL = ""

    assert anonymous_client.get("/health").json() == {
        "version": "1.0.0",
        "epoch": str(ServerState.objects.get().epoch),
        "tileUrl": settings.TILE_URL,
        "tileAttribution": settings.TILE_ATTRIBUTION,
        "emailEnabled": False,
    }


def test_health_answers_503_without_the_database(anonymous_client):
    def refuse_query(*arguments):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(refuse_query):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "server_error")


def test_server_status_reports_the_disk_and_the_last_backup(owner_client):
    ServerState.objects.update(last_backup_at=datetime(2025, 6, 1, tzinfo=UTC))

    status = owner_client.get("/server-status").json()

    assert status["lastBackupAt"] == "2025-06-01T00:00:00Z"
    assert 0 < status["freeBytes"] <= status["totalBytes"]
