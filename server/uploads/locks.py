"""PostgreSQL advisory locks: they hold across machines and end with the process that took them."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from django.db import connection


@contextmanager
def acquire_lock(name: str) -> Iterator[None]:
    call_lock_function("pg_advisory_lock", name)
    try:
        yield
    finally:
        call_lock_function("pg_advisory_unlock", name)


def acquire_upload_lock(media_id: UUID) -> AbstractContextManager[None]:
    return acquire_lock(f"upload:{media_id}")


@contextmanager
def try_acquire_lock(name: str) -> Iterator[bool]:
    is_acquired = call_lock_function("pg_try_advisory_lock", name)
    try:
        yield is_acquired
    finally:
        if is_acquired:
            call_lock_function("pg_advisory_unlock", name)


def call_lock_function(function_name: str, lock_name: str) -> bool:
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {function_name}(hashtextextended(%s, 0))", [lock_name])
        return bool(cursor.fetchone()[0])
