"""Caps on an imported zip. docs/import-export.md states them."""

from uploads.limits import MB

MAX_UNPACKED_BYTES = 200_000 * MB
MAX_ENTRY_COUNT = 200_000
MAX_JSON_BYTES = 50 * MB
