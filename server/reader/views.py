from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from accounts.authentication import authenticate_share_token
from common.errors import InvalidTokenError, LinkRevokedError
from reader.previews import build_step_previews, create_excerpt
from reader.rendering import get_base_path, render_page
from reader.selectors import get_first_page
from trips.models import Step, Trip
from trips.selectors import build_share_url, get_trip_summary


@dataclass(frozen=True)
class ChatPreview:
    title: str
    description: str
    url: str
    media_url: str | None


@require_safe
def show_root_page(request: HttpRequest) -> HttpResponse:
    return render_page("reader/root_page.html", {"public_url": settings.PUBLIC_URL})


@require_safe
def show_unknown_link_page(request: HttpRequest) -> HttpResponse:
    return render_page("reader/unknown_link_page.html", status=404)


@require_safe
@gzip_page
def show_trip_page(
    request: HttpRequest, share_token: str, step_id: UUID | None = None
) -> HttpResponse:
    """Records nothing, so that a chat app's request for a preview leaves no trace."""
    try:
        principal = authenticate_share_token(share_token)
    except InvalidTokenError:
        return show_unknown_link_page(request)
    except LinkRevokedError:
        return render_page("reader/revoked_link_page.html", status=410)

    trip = get_trip_summary(principal, principal.share_link.trip_id)
    linked_step = trip.steps.filter(id=step_id, deleted_at=None).first() if step_id else None
    cover_id = trip.cover["id"] if trip.cover else None
    share_url = build_share_url(share_token)
    context = {
        "trip": trip,
        "cover_path": cover_id and f"{get_base_path()}/t/{share_token}/media/{cover_id}",
        "chat_preview": _build_chat_preview(trip, linked_step, share_url, cover_id),
        # The type of this object is PageData in web/data/pageData.ts.
        "page_data": {
            "basePath": get_base_path(),
            "shareToken": share_token,
            "tileUrl": settings.TILE_URL,
            "tileAttribution": settings.TILE_ATTRIBUTION,
            "emailEnabled": bool(settings.EMAIL_URL),
            "firstPage": get_first_page(trip, linked_step=linked_step),
        },
    }
    return render_page("reader/trip_page.html", context)


def _build_chat_preview(
    trip: Trip, linked_step: Step | None, share_url: str, cover_id: str | None
) -> ChatPreview:
    description = create_excerpt(trip.description or f"Travel along with {trip.owner.name}.")
    cover_url = cover_id and f"{share_url}/media/{cover_id}"
    if linked_step is None:
        return ChatPreview(trip.title, description, share_url, cover_url)
    [step] = build_step_previews([linked_step], trip=trip, share_url=share_url)
    return ChatPreview(
        title=f"{step.title} · {trip.title}",
        description=step.excerpt or description,
        url=step.url,
        media_url=step.media_url or cover_url,
    )
