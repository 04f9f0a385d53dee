"""Runs administrative commands for ServerAdmin.ts: a JSON array per line in, an object out.

One long-lived process saves Django's start-up time on every command.
"""

import io
import json
import sys
import time
from contextlib import suppress

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.sql import emit_post_migrate_signal
from django.db import OperationalError, connection, transaction
from psycopg import sql

LOCK_RETRY_SECONDS = 0.05


def connect_to_postgres() -> psycopg.Connection:
    return psycopg.connect(settings.DATABASE_URL, dbname="postgres", autocommit=True)


def get_database_name() -> sql.Identifier:
    return sql.Identifier(settings.DATABASES["default"]["NAME"])


def create_database() -> None:
    with connect_to_postgres() as postgres, suppress(psycopg.errors.DuplicateDatabase):
        postgres.execute(sql.SQL("CREATE DATABASE {}").format(get_database_name()))


def drop_database() -> None:
    with connect_to_postgres() as postgres:
        postgres.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(get_database_name()))


def lock_tables(table_names: list[str]) -> None:
    """Wait until no transaction writes to `table_names`, then keep writers out until commit."""
    tables = sql.SQL(", ").join(map(sql.Identifier, table_names))
    while True:
        # Waiting for one table while holding another could deadlock with a writer.
        with suppress(OperationalError), transaction.atomic(), connection.cursor() as cursor:
            cursor.execute(sql.SQL("LOCK TABLE {} IN EXCLUSIVE MODE NOWAIT").format(tables))
            return
        time.sleep(LOCK_RETRY_SECONDS)


def delete_all_rows() -> None:
    """Empty the database. The TRUNCATE of `flush` is slower and can deadlock with a reader."""
    table_names = connection.introspection.django_table_names()
    with transaction.atomic(), connection.cursor() as cursor:
        # A request or task of the previous test may still be writing.
        lock_tables(table_names)
        for table_name in table_names:
            cursor.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table_name)))
        # Its receivers create the rows of a new database, such as ServerState.
        emit_post_migrate_signal(verbosity=0, interactive=False, db=connection.alias)


def ping_redis() -> None:
    redis.from_url(settings.REDIS_URL).ping()


def clear_redis_namespace() -> None:
    client = redis.from_url(settings.REDIS_URL)
    for key in client.scan_iter(f"{settings.REDIS_NAMESPACE}:*"):
        client.delete(key)


COMMANDS = {
    command.__name__: command
    for command in (
        create_database,
        drop_database,
        delete_all_rows,
        ping_redis,
        clear_redis_namespace,
    )
}


def run_command(name: str, *arguments: str) -> str:
    """Run one of COMMANDS, or else the management command `name`, and return its output."""
    output = io.StringIO()
    if name in COMMANDS:
        COMMANDS[name]()
    else:
        call_command(name, *arguments, stdout=output)
    return output.getvalue()


def main() -> None:
    replies, sys.stdout = sys.stdout, sys.stderr
    django.setup()
    for line in sys.stdin:
        try:
            reply = {"output": run_command(*json.loads(line))}
        except Exception as error:
            reply = {"error": " ".join(str(error).split())}
        connection.close()
        print(json.dumps(reply), file=replies, flush=True)


if __name__ == "__main__":
    main()
