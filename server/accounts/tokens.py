"""Tokens name a row that is checked on every request, so revocation replaces expiry."""

from datetime import timedelta
from uuid import UUID

from rest_framework_simplejwt.tokens import Token

from accounts.models import Device
from followers.models import Follower

TOKEN_LIFETIME = timedelta(days=50 * 365)


class SessionToken(Token):
    token_type = "session"
    lifetime = TOKEN_LIFETIME


class FollowerToken(Token):
    token_type = "follower"
    lifetime = TOKEN_LIFETIME


def create_session_token(device: Device) -> str:
    return _encode_token(SessionToken(), device.id)


def create_follower_token(follower: Follower) -> str:
    return _encode_token(FollowerToken(), follower.id)


def _encode_token(token: Token, row_id: UUID) -> str:
    token["sub"] = str(row_id)
    # PyJWT refuses a future "iat", so a machine that boots with a stale clock would sign out
    # every device.
    del token["iat"]
    return str(token)
