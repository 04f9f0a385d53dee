"""PostgreSQL's own client programs, pointed at Django's database."""

import os
import shutil
import subprocess
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import cast

import psycopg
from django.db import connection, transaction
from psycopg.conninfo import make_conninfo

from backups.errors import BackupError
from common.models import ServerState
from common.postgresql.base import DatabaseWrapper
from uploads.storage.disk import create_work_directory

PROGRAM_TIMEOUT_SEC = 4 * 60 * 60
# A backend stays listed for a moment after its client has disconnected.
DISCONNECT_TIMEOUT_SEC = 3
POLL_INTERVAL_SEC = 0.1


@contextmanager
def export_snapshot() -> Iterator[str]:
    """Yield the id of a snapshot. Queries in the block and a dump with that id see equal rows."""
    with transaction.atomic(durable=True), connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        cursor.execute("SELECT pg_export_snapshot()")
        yield cursor.fetchone()[0]


def dump_database(path: Path, *, snapshot_id: str) -> None:
    arguments = ["--format=custom", f"--snapshot={snapshot_id}", f"--file={path}"]
    try:
        _run_program("pg_dump", [*arguments, *_build_connection_arguments()])
    except BaseException:
        path.unlink(missing_ok=True)
        raise


def replace_database(dump_path: Path) -> None:
    """Drop every table, load the dump and replace the epoch, all in one transaction.

    `pg_restore --clean` would keep the tables that are newer than the dump.
    """
    table_names = map(connection.ops.quote_name, connection.introspection.table_names())
    drop_statements = "".join(f"DROP TABLE {name} CASCADE;" for name in table_names)
    with create_work_directory() as work_directory:
        script_path = work_directory / "restore.sql"
        _run_program(
            "pg_restore",
            ["--no-owner", "--no-privileges", f"--file={script_path}", str(dump_path.resolve())],
        )
        arguments = [
            *("--no-psqlrc", "--quiet", "--single-transaction", "--set=ON_ERROR_STOP=1"),
            f"--command=SET client_min_messages = warning; {drop_statements}",
            f"--file={script_path}",
            # The script empties the search path.
            "--command=RESET search_path",
            f"--command=UPDATE {ServerState._meta.db_table} SET epoch = gen_random_uuid()",
        ]
        _run_program("psql", [*arguments, *_build_connection_arguments()])


def has_other_clients() -> bool:
    connection.close()
    cast(DatabaseWrapper, connection).close_pool()
    deadline = time.monotonic() + DISCONNECT_TIMEOUT_SEC
    password = connection.settings_dict["PASSWORD"] or None
    with psycopg.connect(_build_conninfo(), password=password, autocommit=True) as session:
        while session.execute(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() "
            "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
        ).rowcount:
            if time.monotonic() > deadline:
                return True
            time.sleep(POLL_INTERVAL_SEC)
    return False


def _build_conninfo() -> str:
    """The password is left out, because other users can read a command line."""
    database = connection.settings_dict
    parameters = {
        "dbname": database["NAME"],
        "host": database["HOST"],
        "port": database["PORT"],
        "user": database["USER"],
        **database["OPTIONS"],
        "pool": None,
    }
    return make_conninfo(**{name: value for name, value in parameters.items() if value})


def _build_connection_arguments() -> list[str]:
    return ["--no-password", f"--dbname={_build_conninfo()}"]


def _run_program(name: str, arguments: list[str]) -> None:
    if shutil.which(name) is None:
        raise BackupError(f"{name} is not on PATH. Install the PostgreSQL client programs.")
    environment = dict(os.environ)
    if password := connection.settings_dict["PASSWORD"]:
        environment["PGPASSWORD"] = password
    result = subprocess.run(
        [name, *arguments],
        env=environment,
        stdin=subprocess.DEVNULL,
        capture_output=True,
        text=True,
        timeout=PROGRAM_TIMEOUT_SEC,
    )
    if result.returncode != 0:
        raise BackupError(f"{name} failed: {result.stderr.strip()}")
