import subprocess

import psutil
import pytest

from system_tests.support.author import Author
from system_tests.support.deployment import START_SCRIPT, build_environment, run_deployment
from tests.concurrency import TIMEOUT_SECONDS


@pytest.fixture
def environment(tmp_path, postgres):
    return build_environment(tmp_path, postgres.create_database())


def test_restart_keeps_sessions_and_media_and_prints_no_second_code(
    tmp_path, environment, photo_content
):
    with run_deployment(tmp_path, environment) as deployment:
        author = deployment.sign_in_as_owner()
        upload = author.upload_media(photo_content)

    with run_deployment(tmp_path, environment) as deployment:
        Author(author.url, author.token, author.trip_id).assert_intact(upload)
        assert len(deployment.find_owner_codes()) == 1


def test_sigterm_ends_every_process(tmp_path, environment):
    with run_deployment(tmp_path, environment) as deployment:
        processes = deployment.list_processes()

    _, remaining_processes = psutil.wait_procs(processes, timeout=10)
    assert [process for process in remaining_processes if process.status() != "zombie"] == []
    assert deployment.process.returncode == 0


@pytest.mark.parametrize("name", ["PUBLIC_URL", "DATABASE_URL"])
def test_missing_setting_is_named(environment, name):
    result = subprocess.run(
        [START_SCRIPT],
        env=environment | {name: ""},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert name in result.stderr
    assert "Traceback" not in result.stderr


def test_web_process_can_open_more_files_than_sockets(tmp_path, environment, settings):
    command = ("prlimit", "--nofile=1024:", START_SCRIPT)

    with run_deployment(tmp_path, environment, command) as deployment:
        soft_limit, _ = deployment.find_process("web").rlimit(psutil.RLIMIT_NOFILE)

    assert soft_limit > settings.MAX_SOCKETS
