# Loads the Celery app in every process, so that tasks are sent to its broker.
from config.celery import app as celery_app

__all__ = ["celery_app"]
