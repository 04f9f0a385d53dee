import os
import secrets
import tempfile
from contextlib import suppress
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured


def load_secret_key(path: Path) -> str:
    """Return the key stored at `path`, generating it on first use."""
    try:
        if not path.exists():
            _create_secret_key(path)
        return path.read_text().strip()
    except OSError as error:
        raise ImproperlyConfigured(
            f"DATA_DIR must be a directory that this user can read and write: {error}"
        ) from error


def _create_secret_key(path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.NamedTemporaryFile("w", dir=path.parent) as temporary_file:
        temporary_file.write(secrets.token_urlsafe(50))
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
        # A link is atomic and never replaces a file, so concurrent processes agree on one key.
        with suppress(FileExistsError):
            os.link(temporary_file.name, path)
