from celery import shared_task

from backups import nightly_dumps, purging


@shared_task
def create_nightly_dump() -> None:
    nightly_dumps.create_nightly_dump()


@shared_task
def purge_deleted_content() -> None:
    purging.purge_deleted_content()
