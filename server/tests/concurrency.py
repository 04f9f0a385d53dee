import threading
import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

# Only a failing test waits this long, so it allows for a loaded machine.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate, description="the predicate"):
    """Return the first truthy result of `predicate`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            pytest.fail(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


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
