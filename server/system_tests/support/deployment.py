import os
import re
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import psutil

from system_tests.support.author import Author
from system_tests.support.processes import run_process
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.ports import HOST, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
START_SCRIPT = SERVER_DIRECTORY / "start.sh"
COMMAND_MARKERS = {"web": "uvicorn", "worker": "celery", "redis": "redis-server"}


def build_environment(directory, database_url, **overrides):
    """Return the environment of the container, on loopback and free ports."""
    port = overrides.get("PORT", find_free_port())
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": database_url,
        "DATA_DIR": directory / "data",
        "PORT": port,
        "PUBLIC_URL": f"http://{HOST}:{port}",
        "BUNDLED_REDIS_PORT": find_free_port(),
        "TILE_URL": f"http://{HOST}/tiles/{{z}}/{{x}}/{{y}}.png",
    }
    return {name: str(value) for name, value in (environment | overrides).items()}


def run_management_command(environment, *arguments):
    command = [sys.executable, SERVER_DIRECTORY / "manage.py", *arguments]
    result = subprocess.run(command, env=environment, capture_output=True, text=True)
    assert result.returncode == 0, result.stdout + result.stderr
    return result.stdout


class Deployment:
    def __init__(self, process, environment, log_path):
        self.process = process
        self.environment = environment
        self.log_path = log_path
        self.port = int(environment["PORT"])
        self.url = f"http://{HOST}:{self.port}"

    def read_log(self):
        return self.log_path.read_text()

    def find_owner_codes(self):
        return re.findall(r"^[0-9A-Z]{4}-?[0-9A-Z]{4}$", self.read_log(), re.MULTILINE)

    def sign_in_as_owner(self):
        url = self.environment["PUBLIC_URL"]
        fields = {"code": self.find_owner_codes()[-1], "deviceName": "Phone"}
        response = httpx.post(
            f"{url}/auth", json=fields, timeout=TIMEOUT_SECONDS
        ).raise_for_status()
        return Author(url, response.json()["sessionToken"])

    def is_healthy(self):
        assert self.process.poll() is None, self.read_log()
        try:
            return httpx.get(f"{self.url}/health", timeout=TIMEOUT_SECONDS).is_success
        except httpx.TransportError:
            return False

    def wait_until_healthy(self):
        wait_until(self.is_healthy, "GET /health")

    def list_processes(self):
        supervisor = psutil.Process(self.process.pid)
        return [supervisor, *supervisor.children(recursive=True)]

    def find_process(self, program_name):
        return next(
            child
            for child in psutil.Process(self.process.pid).children()
            if COMMAND_MARKERS[program_name] in " ".join(child.cmdline())
        )


@contextmanager
def run_deployment(directory, environment, command=(START_SCRIPT,)):
    log_path = directory / f"roampost-{environment['PORT']}.log"
    with run_process(command, log_path, env=environment) as process:
        deployment = Deployment(process, environment, log_path)
        deployment.wait_until_healthy()
        yield deployment
