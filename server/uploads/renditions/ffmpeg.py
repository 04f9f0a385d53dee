import errno
import os
import shutil
import subprocess
from pathlib import Path

from uploads.models import FailureCode
from uploads.renditions.errors import InvalidMediaError

# ffmpeg's exit status after it has handled SIGINT or SIGTERM.
INTERRUPTED_EXIT_STATUS = 255


def is_ffmpeg_installed() -> bool:
    return all(shutil.which(program) for program in ("ffmpeg", "ffprobe"))


def build_input_arguments(path: Path) -> list[str]:
    """Make ffmpeg read `path` and nothing that it refers to.

    The forced demuxer excludes playlists and concat scripts, and `enable_drefs 0` excludes the
    external data references of QuickTime.
    """
    return ["-protocol_whitelist", "file", "-f", "mov", "-enable_drefs", "0", "-i", f"file:{path}"]


def run_program(program: str, arguments: list[str], *, timeout_sec: int) -> str:
    """Run ffmpeg or ffprobe at low CPU priority and return its standard output."""
    result = subprocess.run(
        ["nice", program, "-loglevel", "error", *arguments],
        stdin=subprocess.DEVNULL,
        capture_output=True,
        encoding="utf-8",
        errors="replace",
        timeout=timeout_sec,
        check=False,
    )
    if os.strerror(errno.ENOSPC) in result.stderr:
        raise OSError(errno.ENOSPC, f"{program} ran out of disk space")
    if result.returncode < 0 or result.returncode == INTERRUPTED_EXIT_STATUS:
        raise subprocess.CalledProcessError(result.returncode, program)
    if result.returncode != 0:
        raise InvalidMediaError(FailureCode.CORRUPT_FILE, f"{program}: {result.stderr[-500:]}")
    return result.stdout
