import threading
import time
from concurrent.futures import ThreadPoolExecutor

from django.db import connection

TIMEOUT_SECONDS = 20


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


def run_concurrently(functions):
    """Start each function at the same moment on its own connection, and return the results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
