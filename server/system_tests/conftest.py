"""These tests run start.sh and real servers. Each module gets a deployment of its own."""

import tempfile
from pathlib import Path

import pytest

from system_tests.support.deployment import build_environment, run_deployment
from system_tests.support.services import Postgres
from uploads.tests.media_files import create_noisy_photo


@pytest.fixture(scope="session")
def postgres():
    # pytest's own temporary directory is closed to the user that PostgreSQL runs as.
    with tempfile.TemporaryDirectory() as directory:
        server = Postgres(Path(directory))
        server.start()
        yield server
        server.stop()


@pytest.fixture(scope="session")
def photo_content():
    """A 12 MP JPEG of about 4 MB, which takes several chunks."""
    return create_noisy_photo((4000, 3000))


@pytest.fixture(scope="module")
def directory():
    with tempfile.TemporaryDirectory() as path:
        yield Path(path)


@pytest.fixture(scope="module")
def deployment(directory, postgres):
    environment = build_environment(directory, postgres.create_database())
    with run_deployment(directory, environment) as running_deployment:
        yield running_deployment


@pytest.fixture(scope="module")
def author(deployment):
    return deployment.sign_in_as_owner()


def pytest_terminal_summary(terminalreporter):
    for report in terminalreporter.getreports("passed") + terminalreporter.getreports("failed"):
        for name, value in report.user_properties:
            terminalreporter.write_line(f"{name}: {value}")
