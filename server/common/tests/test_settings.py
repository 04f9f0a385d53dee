import os
import runpy
import subprocess
import sys

import pytest
from django.conf import settings as django_settings
from django.core.exceptions import ImproperlyConfigured

from common.checks import check_environment
from config.secret_key import load_secret_key
from config.settings.environment import read_integer


def run_command_in_production(data_directory, *arguments, **variables):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATA_DIR": str(data_directory),
        "PUBLIC_URL": "https://example.com/trips/",
    }
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=django_settings.BASE_DIR,
        env=environment | variables,
        capture_output=True,
        text=True,
    )


def run_deploy_check(data_directory, **variables):
    arguments = ("check", "--deploy", "--fail-level", "WARNING")
    return run_command_in_production(data_directory, *arguments, **variables)


def test_production_settings_pass_the_deploy_check(tmp_path):
    result = run_deploy_check(tmp_path)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("database_url", ["", "db.example.com", "postgres://user:a/b@127.0.0.1/db"])
def test_bad_database_url_is_explained_without_a_traceback(tmp_path, database_url):
    result = run_deploy_check(tmp_path, DATABASE_URL=database_url)

    assert "DATABASE_URL must be a PostgreSQL address" in result.stderr
    assert "Traceback" not in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "trips.example.com"),
        ("PUBLIC_URL", "https://example.com:port"),
        ("PUBLIC_URL", "https://example.com/?trips"),
        ("REDIS_URL", "localhost:6379"),
        ("TILE_URL", "https://tiles.example.com/{z}.png"),
        ("TRUSTED_PROXIES", ["proxy.example.com"]),
    ],
)
def test_bad_setting_is_named(settings, name, value):
    setattr(settings, name, value)

    assert [error.msg.split()[0] for error in check_environment()] == [name]


def test_redirect_to_https_keeps_the_sub_path(tmp_path):
    script = "from django.test import Client; print(Client().get('/t/00ff').url)"

    result = run_command_in_production(tmp_path, "shell", "--no-imports", "--command", script)

    assert result.stdout.strip() == "https://example.com/trips/t/00ff", result.stderr


@pytest.mark.parametrize(("text", "expected_value"), [("", 500), (" 200 ", 200)])
def test_integer_setting_may_be_blank_or_padded(monkeypatch, text, expected_value):
    monkeypatch.setenv("MIN_FREE_DISK_MB", text)

    assert read_integer("MIN_FREE_DISK_MB", default=500) == expected_value


def test_bad_integer_setting_is_named(monkeypatch):
    monkeypatch.setenv("MIN_FREE_DISK_MB", "1GB")

    with pytest.raises(ImproperlyConfigured, match="MIN_FREE_DISK_MB is '1GB'"):
        read_integer("MIN_FREE_DISK_MB", default=500)


@pytest.mark.parametrize(
    ("email_url", "expected_values"),
    [
        ("smtps://127.0.0.1:465", (465, True, False)),
        ("smtp+ssl://127.0.0.1", (465, True, False)),
        ("smtp+tls://127.0.0.1", (587, False, True)),
    ],
)
def test_email_url_selects_port_and_encryption(monkeypatch, email_url, expected_values):
    monkeypatch.setattr("config.settings.environment.EMAIL_URL", email_url)

    mail = runpy.run_path(str(django_settings.BASE_DIR / "config/settings/mail.py"))

    assert (mail["EMAIL_PORT"], mail["EMAIL_USE_SSL"], mail["EMAIL_USE_TLS"]) == expected_values


def test_secret_key_is_generated_once(tmp_path):
    path = tmp_path / "data" / "secret_key"

    assert load_secret_key(path) == load_secret_key(path) != load_secret_key(tmp_path / "other")


def test_secret_key_is_private_to_its_user(tmp_path):
    load_secret_key(tmp_path / "secret_key")

    assert (tmp_path / "secret_key").stat().st_mode & 0o777 == 0o600


def test_unusable_data_directory_is_explained(tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(ImproperlyConfigured, match="DATA_DIR"):
        load_secret_key(tmp_path / "file" / "secret_key")
