from collections import defaultdict
from collections.abc import Iterator
from typing import Any
from uuid import UUID

from django.db.models import Expression, Value
from django.db.models.expressions import RawSQL
from django.db.models.functions import NullIf

from common.rows import cast_to_text, format_instant
from uploads.models import Media, MediaKind, Variant
from uploads.storage import build_variant_key


def list_media_by_step(
    *, step_ids: list[UUID] | list[str], is_author: bool
) -> defaultdict[str, list[dict[str, Any]]]:
    """Return the media of each step in the shape of MediaSerializer, keyed by step id as text.

    A full sync holds thousands of rows, so this is one query that builds no model or UUID.
    """
    columns: dict[str, str | Expression] = {
        "id": cast_to_text("id"),
        "kind": "kind",
        "width": "width",
        "height": "height",
        "durationSec": "duration_sec",
        "takenAt": format_instant("taken_at"),
        "order": "order",
        "dominantColor": NullIf("dominant_color", Value("")),
        "processingState": "processing_state",
    }
    if is_author:
        columns |= {
            "assetId": NullIf("asset_id", Value("")),
            "byteSize": "byte_size",
            "failureCode": NullIf("failure_code", Value("")),
        }
    visible_media = Media.objects.active() if is_author else Media.objects.ready()
    # One array parameter, because Django would parse and bind each id of a list separately.
    step_id_rows = RawSQL("SELECT unnest(%s::uuid[])", [step_ids])
    rows = (
        visible_media.filter(step_id__in=step_id_rows)
        .order_by("order", "id")
        .values_list(*columns.values(), cast_to_text("step_id"))
    )
    media_by_step = defaultdict(list)
    for row in rows:
        media_by_step[row[-1]].append(dict(zip(columns, row, strict=False)))
    return media_by_step


def iterate_manifest_entries(*, trip_id: UUID, is_author: bool) -> Iterator[dict[str, Any]]:
    """Yield the best file that the caller may download of each ready medium, in route order."""
    rows = (
        Media.objects.ready()
        .filter(step__trip_id=trip_id, step__deleted_at=None)
        .order_by("step__taken_at", "step_id", "order", "id")
        .values_list(
            cast_to_text("id"), cast_to_text("step_id"), "kind", "mime_type", "variant_sizes"
        )
        .iterator(chunk_size=500)
    )
    for media_id, step_id, kind, original_mime_type, variant_sizes in rows:
        best_rendition = Variant.PLAYBACK if kind == MediaKind.VIDEO else Variant.PREVIEW
        variant = Variant.ORIGINAL if is_author else best_rendition
        yield {
            "id": media_id,
            "stepId": step_id,
            "kind": kind,
            "variant": variant.value,
            "byteSize": variant_sizes[variant],
            "mimeType": get_mime_type(variant, original_mime_type),
            "otherRenditions": [
                {"variant": rendition, "byteSize": byte_size}
                for rendition, byte_size in variant_sizes.items()
                if rendition not in (variant, Variant.ORIGINAL)
            ],
        }


def get_mime_type(variant: Variant, original_mime_type: str) -> str:
    if variant == Variant.ORIGINAL:
        return original_mime_type
    return "video/mp4" if variant == Variant.PLAYBACK else "image/jpeg"


def list_stored_keys(media: Media) -> dict[str, int]:
    """Return the byte size of the original and of each rendition, by key in the default storage.

    A listed file never changes. Chunks are left out: an upload that has lost them starts again.
    """
    return {
        build_variant_key(media.id, variant): byte_size
        for variant, byte_size in media.variant_sizes.items()
    }
