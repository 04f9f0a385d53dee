from datetime import timedelta

from django.utils.crypto import salted_hmac

# How long a repeated requestId returns the identity that its first request created.
REQUEST_REPEAT_WINDOW = timedelta(minutes=10)


def hash_secret(secret: str) -> str:
    """Keyed with SECRET_KEY, so that a copy of the database does not reveal a short code."""
    return salted_hmac("roampost.secret", secret, algorithm="sha256").hexdigest()
