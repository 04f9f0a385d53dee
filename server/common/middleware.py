from django.db import connection
from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class ReleaseConnectionMiddleware(MiddlewareMixin):
    """Returns the connection to the pool before the body is sent, which may take minutes."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if not connection.in_atomic_block:
            connection.close()
        return response
