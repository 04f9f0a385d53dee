"""Supervisor deletes its pidfile, a log that it rotates, and a log that a client clears."""

from configparser import RawConfigParser

import pytest
from django.conf import settings


@pytest.fixture
def configuration():
    parser = RawConfigParser()
    parser.read_string((settings.BASE_DIR / "supervisord.conf").read_text())
    return parser


def test_only_logs_that_never_rotate_name_a_device(configuration):
    max_bytes_settings = {
        section.get(f"{name}_maxbytes")
        for section in configuration.values()
        for name, value in section.items()
        if value.startswith("/dev/")
    }

    assert max_bytes_settings == {"0"}


def test_no_client_can_ask_to_clear_a_log(configuration):
    assert not {"unix_http_server", "inet_http_server"} & set(configuration.sections())
