"""Background jobs. Redis only carries messages: the state of every job is in PostgreSQL."""

from typing import Any

from celery.schedules import crontab

from config.settings.environment import REDIS_NAMESPACE, REDIS_URL, env, read_integer
from config.settings.limits import DATABASE_POOL_SIZE

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_NAMESPACE}:",
    "socket_connect_timeout": 2,
    "socket_timeout": 10,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request must not wait for an unreachable Redis; see enqueue_on_commit.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_TASK_IGNORE_RESULT = True

# Decoders run as subprocesses with timeouts, so forked children would only add 25 MB each.
# This pool ignores `time_limit`: a task sets its own timeouts.
CELERY_WORKER_POOL = "threads"
# At least two, because one video transcode may occupy a thread for minutes.
CELERY_WORKER_CONCURRENCY = min(
    max(2, read_integer("WORKER_CONCURRENCY", default=3)), DATABASE_POOL_SIZE
)
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Exactly one worker of a server sends the periodic tasks; see supervisord.conf.
RUN_SCHEDULER: bool = env.bool("RUN_SCHEDULER", default=False)
# The default scheduler keeps a file, which fails on a full disk.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "requeue-pending-media": {
        "task": "uploads.tasks.requeue_pending_media",
        "schedule": 15,
        # Behind a long queue this task expires, so it never duplicates a backlog.
        "options": {"expires": 15},
    },
    "announce-overdue-steps": {
        "task": "notifications.tasks.announce_overdue_steps",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "send-due-mail": {
        "task": "subscriptions.tasks.send_due_mail",
        "schedule": 300,
        "options": {"expires": 300},
    },
    # These three are idempotent and run hourly, because a home machine may sleep at night.
    "delete-expired-media": {
        "task": "uploads.tasks.delete_expired_media",
        "schedule": crontab(minute=10),
    },
    "purge-deleted-content": {
        "task": "backups.tasks.purge_deleted_content",
        "schedule": crontab(minute=20),
    },
    "create-nightly-dump": {
        "task": "backups.tasks.create_nightly_dump",
        "schedule": crontab(minute=30),
    },
}
