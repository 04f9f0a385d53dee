"""Two web processes that share PostgreSQL, an outside Redis and an S3 bucket, but no disk."""

import os
import shutil
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest
from redis import Redis

from system_tests.support.author import CHUNK_BYTES, Author
from system_tests.support.deployment import (
    SERVER_DIRECTORY,
    START_SCRIPT,
    build_environment,
    run_deployment,
)
from system_tests.support.services import run_redis, run_s3_server
from tests.concurrency import TIMEOUT_SECONDS
from tests.ports import find_free_port

REDIS_NAMESPACE = "family"


@pytest.fixture(scope="module")
def s3_environment(directory):
    (directory / "s3").mkdir()
    with run_s3_server(directory / "s3") as environment:
        yield environment


@pytest.fixture(scope="module")
def deployment(directory, postgres, s3_environment):
    with run_redis(directory) as redis_url:
        environment = build_environment(
            directory,
            postgres.create_database(),
            REDIS_URL=redis_url,
            REDIS_NAMESPACE=REDIS_NAMESPACE,
            **s3_environment,
        )
        with run_deployment(directory, environment) as running_deployment:
            yield running_deployment


@pytest.fixture(scope="module")
def second_author(directory, deployment, author):
    """The same author, connected to the second web process."""
    data_directory = directory / "second-data"
    data_directory.mkdir()
    shutil.copy(Path(deployment.environment["DATA_DIR"], "secret_key"), data_directory)
    overrides = {"PORT": str(find_free_port()), "DATA_DIR": str(data_directory)}
    with run_deployment(
        directory, deployment.environment | overrides, [START_SCRIPT, "web"]
    ) as second_web:
        yield Author(second_web.url, author.token, author.trip_id)


def test_event_reaches_a_client_of_the_other_process(author, second_author):
    with second_author.open_socket() as socket:
        author.create_step()

        assert socket.receive(timeout=TIMEOUT_SECONDS)[0] == "step:new"


def test_upload_continues_on_the_other_process(deployment, author, second_author, photo_content):
    upload = author.start_upload(photo_content)
    author.send_chunk(upload, 0).raise_for_status()

    second_author.finish_upload(upload)

    author.assert_intact(upload)
    assert not Path(deployment.environment["DATA_DIR"], "media").exists()


def test_only_one_of_two_concurrent_chunks_is_accepted(author, second_author, photo_content):
    upload = author.start_upload(photo_content)

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(author.send_chunk, upload, 0, CHUNK_BYTES),
            executor.submit(second_author.send_chunk, upload, 0, CHUNK_BYTES // 2),
        ]

    assert sorted(future.result().status_code for future in futures) == [204, 409]
    author.finish_upload(upload)
    author.assert_intact(upload)


def test_every_redis_key_is_in_the_namespace(deployment, author, photo_content):
    author.wait_until_ready(author.upload_media(photo_content))

    keys = Redis.from_url(deployment.environment["REDIS_URL"], decode_responses=True).keys()

    assert {key.split(":")[0] for key in keys} == {REDIS_NAMESPACE}


def test_media_tests_pass_against_s3(postgres, s3_environment):
    modules = ("upload", "delivery", "jobs", "retention", "manifest")
    environment = os.environ | s3_environment | {"DATABASE_URL": postgres.create_database()}

    result = subprocess.run(
        [sys.executable, "-m", "pytest", *(f"uploads/tests/test_{name}.py" for name in modules)],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout
