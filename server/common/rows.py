from collections.abc import Mapping
from typing import Any

from django.db.models import Expression, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast


def cast_to_text(field_name: str) -> Cast:
    return Cast(field_name, TextField())


def format_instant(field_name: str) -> Func:
    """Format as JavaScript's toISOString does, in SQL, because Django parses timestamps slowly."""
    pattern = Value('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    return Func(field_name, pattern, function="to_char", output_field=TextField())


def list_rows(
    queryset: QuerySet[Any], columns: Mapping[str, str | Expression]
) -> list[dict[str, Any]]:
    """Return rows ready for JSON, for lists that are too long to pass through a serializer."""
    return [dict(zip(columns, row, strict=True)) for row in queryset.values_list(*columns.values())]
