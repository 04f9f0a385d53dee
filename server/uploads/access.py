"""Who may do what to a medium. The errors follow `trips.access`."""

from uuid import UUID

from accounts.principals import AuthorPrincipal, Principal, require_author
from common.errors import NotFoundError
from trips.access import get_editable_step, list_readable_trips
from uploads.models import Media, Variant


def get_readable_media(principal: Principal, media_id: UUID, variant: Variant) -> Media:
    is_author = isinstance(principal, AuthorPrincipal)
    visible_media = Media.objects.active() if is_author else Media.objects.ready()
    media = visible_media.filter(
        id=media_id, step__deleted_at=None, step__trip__in=list_readable_trips(principal)
    ).first()
    if media is None or variant not in media.variant_sizes:
        raise NotFoundError(f"Variant {variant} of medium {media_id} was not found.")
    if variant == Variant.ORIGINAL:
        require_author(principal)
    return media


def get_editable_media(
    principal: Principal, media_id: UUID, *, include_deleted: bool = False
) -> Media:
    candidates = Media.objects.all() if include_deleted else Media.objects.active()
    media = candidates.filter(id=media_id).first()
    if media is None:
        raise NotFoundError(f"Medium {media_id} was not found.")
    media.step = get_editable_step(principal, media.step_id, include_deleted=include_deleted)
    return media
