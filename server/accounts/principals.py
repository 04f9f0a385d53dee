"""The three kinds of caller. `CredentialAuthentication` stores one in `request.auth`."""

from dataclasses import dataclass
from typing import TypeAlias
from uuid import UUID

from rest_framework.request import Request

from accounts.models import Device, User
from common.errors import InvalidTokenError, PermissionDeniedError
from followers.models import Follower
from trips.models import ShareLink


@dataclass(frozen=True)
class AuthorPrincipal:
    device: Device

    @property
    def user(self) -> User:
        return self.device.user

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def name(self) -> str:
        return self.user.name


@dataclass(frozen=True)
class FollowerPrincipal:
    follower: Follower

    @property
    def share_link(self) -> ShareLink:
        return self.follower.share_link

    @property
    def id(self) -> UUID:
        return self.follower.id

    @property
    def name(self) -> str:
        return self.follower.name


@dataclass(frozen=True)
class LinkReaderPrincipal:
    share_link: ShareLink


NamedPrincipal: TypeAlias = AuthorPrincipal | FollowerPrincipal
Principal: TypeAlias = NamedPrincipal | LinkReaderPrincipal


def get_optional_principal(request: Request) -> Principal | None:
    credential: object = request.auth
    return credential if isinstance(credential, Principal) else None


def get_principal(request: Request) -> Principal:
    principal = get_optional_principal(request)
    if principal is None:
        raise InvalidTokenError
    return principal


def require_author(principal: Principal) -> AuthorPrincipal:
    if not isinstance(principal, AuthorPrincipal):
        raise PermissionDeniedError("This operation requires a session token.")
    return principal


def require_owner(principal: Principal) -> AuthorPrincipal:
    author = require_author(principal)
    if not author.user.is_owner:
        raise PermissionDeniedError("This operation requires the owner role.")
    return author


def require_named_principal(principal: Principal) -> NamedPrincipal:
    if isinstance(principal, LinkReaderPrincipal):
        raise PermissionDeniedError("This operation requires a session or follower token.")
    return principal


def get_author(request: Request) -> AuthorPrincipal:
    return require_author(get_principal(request))
