from django.core.files.storage import default_storage

from accounts.models import User
from comments.models import Comment
from trips.models import Step, Trip
from uploads.models import Media
from uploads.services import delete_media_files
from uploads.storage import build_variant_key


def list_steps():
    return list(Step.objects.order_by("taken_at", "id"))


def read_originals(step):
    originals = []
    for media in step.media.order_by("order"):
        with default_storage.open(build_variant_key(media.id, "original")) as file:
            originals.append(file.read())
    return originals


def read_content():
    """Return every value that an import must reproduce."""
    field_names = {
        Trip: "title description start_date end_date owner__name stop_count distance_km",
        Step: "author__name lat lon place_name taken_at utc_offset_minutes text stop_id created_at",
        Comment: "step_id author_kind author_name text created_at",
        Media: "step_id kind order taken_at asset_id byte_size sha256",
    }
    return {
        model.__name__: list(model.objects.order_by("id").values("id", *names.split()))
        for model, names in field_names.items()
    }


def clear_server():
    for media in Media.objects.all():
        delete_media_files(media=media)
    Trip.objects.all().delete()
    User.objects.all().delete()
