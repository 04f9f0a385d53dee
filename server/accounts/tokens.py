"""Tokens name a row that is checked on every request, so revocation replaces expiry."""

from datetime import timedelta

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
    token = SessionToken()
    token["sub"] = str(device.id)
    return str(token)


def create_follower_token(follower: Follower) -> str:
    token = FollowerToken()
    token["sub"] = str(follower.id)
    return str(token)
