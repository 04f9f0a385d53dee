"""Turn every failure into the body `{code, message, fields?}`."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from psycopg.errors import DiskFull
from rest_framework import exceptions
from rest_framework.response import Response

from common import errors

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    body: dict[str, Any] = error.to_body()
    if isinstance(exception, exceptions.ValidationError) and isinstance(exception.detail, dict):
        body["fields"] = {
            name: _flatten_messages(detail) for name, detail in exception.detail.items()
        }
    response = Response(body, status=error.status_code, headers=error.headers)
    # Browsers would cache a 410 indefinitely, and repeat it for the credential of a new link.
    response["Cache-Control"] = "no-store"
    if isinstance(error, errors.InvalidTokenError):
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(errors.NotFoundError().to_body(), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(errors.ServerError().to_body(), status=500)


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.NotAuthenticated():
            return errors.InvalidTokenError()
        case exceptions.PermissionDenied():
            return errors.PermissionDeniedError()
        case exceptions.NotFound() | Http404():
            return errors.NotFoundError()
        case exceptions.APIException():
            error = errors.InvalidRequestError(" ".join(_flatten_messages(exception.detail)))
            error.status_code = exception.status_code
            return error
        case OSError() if exception.errno in errors.DISK_FULL_ERRNOS:
            return errors.StorageFullError()
        case OperationalError(__cause__=DiskFull()):
            return errors.StorageFullError()
        case OperationalError() | InterfaceError():
            logger.error("Database query failed: %s", exception)
            return errors.DatabaseUnavailableError()
    return None


def _flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        return [
            f"{name}: {message}"
            for name, child in detail.items()
            for message in _flatten_messages(child)
        ]
    if isinstance(detail, list):
        return [message for child in detail for message in _flatten_messages(child)]
    return [str(detail)]
