import re
from contextlib import suppress
from datetime import timedelta
from typing import cast

from django.utils import timezone
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenBackendError
from rest_framework_simplejwt.state import token_backend
from rest_framework_simplejwt.tokens import Token

from accounts.models import Device
from accounts.principals import (
    AuthorPrincipal,
    FollowerPrincipal,
    LinkReaderPrincipal,
    NamedPrincipal,
    Principal,
)
from accounts.tokens import SessionToken
from common.errors import InvalidTokenError, LinkRevokedError
from followers.models import Follower
from trips.models import ShareLink

LAST_SEEN_RESOLUTION = timedelta(minutes=5)


class CredentialAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[None, Principal] | None:
        scheme, credential = _parse_authorization(request)
        match scheme:
            case "":
                return None
            case "bearer":
                return None, authenticate_token(credential)
            case "share":
                return None, authenticate_share_token(credential)
        raise InvalidTokenError("The Authorization scheme must be Bearer or Share.")

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class EarlierTokenAuthentication(CredentialAuthentication):
    """For signing in and following, where a token only identifies a returning caller.

    An invalid token is ignored, and the follower of a revoked link is recognised.
    """

    def authenticate(self, request: Request) -> tuple[None, Principal] | None:
        scheme, credential = _parse_authorization(request)
        if scheme == "bearer":
            with suppress(InvalidTokenError):
                return None, _identify_token(credential)
        return None


def authenticate_token(token: str) -> NamedPrincipal:
    principal = _identify_token(token)
    if isinstance(principal, AuthorPrincipal):
        _update_last_seen(principal.device)
    elif principal.follower.is_active:
        _update_last_seen(principal.follower)
    else:
        raise LinkRevokedError
    return principal


def authenticate_share_token(share_token: str) -> LinkReaderPrincipal:
    """Raise InvalidTokenError for an unknown token and LinkRevokedError for a revoked one."""
    if not re.fullmatch(r"[0-9a-f]+", share_token):
        raise InvalidTokenError
    share_link = ShareLink.objects.select_related("trip").filter(token=share_token).first()
    if share_link is None:
        raise InvalidTokenError
    if not share_link.is_active:
        raise LinkRevokedError
    return LinkReaderPrincipal(share_link)


def _parse_authorization(request: Request) -> tuple[str, str]:
    scheme, _, credential = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    return scheme.lower(), credential.strip()


def _identify_token(token: str) -> NamedPrincipal:
    try:
        # simplejwt annotates the encoded string as a Token.
        claims = token_backend.decode(cast("Token", token))
        if claims["token_type"] == SessionToken.token_type:
            return AuthorPrincipal(Device.objects.select_related("user").get(id=claims["sub"]))
        followers = Follower.objects.select_related("share_link__trip")
        return FollowerPrincipal(followers.get(id=claims["sub"]))
    except (TokenBackendError, UnicodeError, Device.DoesNotExist, Follower.DoesNotExist) as error:
        raise InvalidTokenError from error


def _update_last_seen(row: Device | Follower) -> None:
    now = timezone.now()
    if now - row.last_seen_at > LAST_SEEN_RESOLUTION:
        type(row).objects.filter(id=row.id).update(last_seen_at=now)
