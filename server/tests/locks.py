from contextlib import closing, contextmanager

from django.db import connection


@contextmanager
def hold_lock_in_another_session(name):
    with closing(connection.copy()) as other_connection, other_connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_lock(hashtextextended(%s, 0))", [name])
        yield
        cursor.execute("SELECT pg_advisory_unlock_all()")
