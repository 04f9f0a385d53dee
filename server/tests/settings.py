"""The production settings, pointed at the local PostgreSQL and Redis."""

import atexit
import os
import shutil
import tempfile
import uuid

data_directory = tempfile.mkdtemp(prefix="roampost-test-")
atexit.register(shutil.rmtree, data_directory, ignore_errors=True)

os.environ.setdefault("DATABASE_URL", "postgres:///roampost")
os.environ.update(
    DATA_DIR=data_directory,
    # pytest-django replaces the mail backend, so nothing connects to this address.
    EMAIL_URL="smtp://127.0.0.1:2525",
    PUBLIC_URL="http://testserver",
    REDIS_NAMESPACE=f"roampost-test-{uuid.uuid4().hex}",
    TILE_URL="http://127.0.0.1/tiles/{z}/{x}/{y}.png",
)

from config.settings import *

# No worker runs, so tasks would stay in Redis for ever. Tests call the tasks themselves.
CELERY_BROKER_URL = "memory://"
