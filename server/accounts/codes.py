"""Codes in Crockford's base32, which people can read aloud and type."""

import unicodedata

from django.utils.crypto import get_random_string

from common.hashing import hash_secret

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return get_random_string(length, ALPHABET)


def hash_code(code: str) -> str:
    """Ignore case, full-width forms, spaces and dashes."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())
    return hash_secret("".join(characters).translate(CONFUSABLE_LETTERS))
