"""Erases the content of what was deleted more than 30 days ago.

Trip, step and comment rows stay as tombstones, so that a long-offline phone learns of the
deletion and cannot create the record again.
"""

from datetime import datetime

from django.db.models import Q, QuerySet
from django.utils import timezone

from comments.models import Comment
from followers.models import StepView
from subscriptions.models import EmailSubscription
from trips.models import Step, Stop, Trip
from uploads.limits import DELETED_MEDIA_RETENTION
from uploads.models import Media
from uploads.services import delete_media_files

ERASED_STEP_FIELDS = {"text": "", "place_name": None, "lat": 0, "lon": 0}
ERASED_TRIP_FIELDS = {"title": "", "description": None}
ERASED_COMMENT_FIELDS = {"text": "", "author_name": ""}


def get_purge_cutoff() -> datetime:
    """What was deleted before this instant is purged; anything later can be undeleted."""
    return timezone.now() - DELETED_MEDIA_RETENTION


def list_expired_media() -> QuerySet[Media]:
    return Media.objects.filter(step__in=_list_expired_steps())


def purge_deleted_content() -> None:
    for media in list_expired_media():
        delete_media_files(media=media)
        media.delete()

    steps = _list_expired_steps()
    comments = Comment.objects.filter(Q(step__in=steps) | Q(deleted_at__lt=get_purge_cutoff()))
    comments.exclude(**ERASED_COMMENT_FIELDS).update(**ERASED_COMMENT_FIELDS)
    StepView.objects.filter(step__in=steps).delete()
    steps.exclude(**ERASED_STEP_FIELDS).update(**ERASED_STEP_FIELDS)

    trips = Trip.objects.filter(deleted_at__lt=get_purge_cutoff())
    Stop.objects.filter(trip__in=trips).delete()
    EmailSubscription.objects.filter(
        Q(follower__trip__in=trips) | Q(follower__removed_at__lt=get_purge_cutoff())
    ).delete()
    trips.exclude(**ERASED_TRIP_FIELDS).update(**ERASED_TRIP_FIELDS)


def _list_expired_steps() -> QuerySet[Step]:
    cutoff = get_purge_cutoff()
    return Step.objects.filter(Q(deleted_at__lt=cutoff) | Q(trip__deleted_at__lt=cutoff))
