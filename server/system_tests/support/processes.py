import os
import shutil
import signal
import subprocess
import threading
from contextlib import contextmanager, suppress

import psutil
import pytest


def find_program(name, extra_directory=""):
    path = shutil.which(name, path=os.pathsep.join([os.environ["PATH"], extra_directory]))
    return path or pytest.fail(f"The system tests need {name} on PATH.", pytrace=False)


@contextmanager
def run_process(command, log_path, *, stop_signal=signal.SIGTERM, **options):
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            list(map(str, command)),
            stdin=subprocess.DEVNULL,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
            **options,
        )
    try:
        yield process
    finally:
        process.send_signal(stop_signal)
        with suppress(subprocess.TimeoutExpired):
            process.wait(30)
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()


def measure_resident_mb(process):
    """Return the resident memory of `process` and its descendants."""
    total_bytes = 0
    for member in [process, *process.children(recursive=True)]:
        with suppress(psutil.NoSuchProcess):
            # Between vfork and exec, a child reports its parent's memory.
            if member == process or member.cmdline() != process.cmdline():
                total_bytes += member.memory_info().rss
    return total_bytes / 1e6


class MemoryGrowthMonitor:
    def __init__(self, process):
        self.process = process
        self.baseline_mb = measure_resident_mb(process)
        self.peak_mb = 0
        self.stop_event = threading.Event()
        self.thread = threading.Thread(target=self.sample_memory)

    def __enter__(self):
        self.thread.start()
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.thread.join()

    def sample_memory(self):
        while not self.stop_event.wait(0.002):
            self.peak_mb = max(self.peak_mb, measure_resident_mb(self.process) - self.baseline_mb)
