from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.principals import AuthorPrincipal

if TYPE_CHECKING:
    # rest_framework.views imports this module while it defines APIView.
    from rest_framework.views import APIView


class IsAuthor(BasePermission):
    """The default, so that a new view is closed to followers and link readers."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        credential: object = request.auth
        return isinstance(credential, AuthorPrincipal)


class HasCredential(BasePermission):
    """Admits every kind of caller. The view must then authorize, usually with `trips.access`."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return request.auth is not None
