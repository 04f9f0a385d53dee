"""The API's errors. Clients branch on `code`, so a code never changes its meaning."""

import errno

from django.db.models import TextChoices
from rest_framework.exceptions import APIException

DISK_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT)


class ErrorCode(TextChoices):
    VALIDATION_ERROR = "validation_error"
    INVALID_CODE = "invalid_code"
    LIMIT_EXCEEDED = "limit_exceeded"
    INVALID_TOKEN = "invalid_token"
    PERMISSION_DENIED = "permission_denied"
    NOT_FOUND = "not_found"
    OFFSET_MISMATCH = "offset_mismatch"
    EDIT_CONFLICT = "edit_conflict"
    LINK_REVOKED = "link_revoked"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    SERVER_ERROR = "server_error"
    STORAGE_FULL = "storage_full"


class ApiError(APIException):
    code: ErrorCode

    def __init__(self, message: str | None = None, *, headers: dict[str, str] | None = None):
        super().__init__(message)
        self.headers = headers or {}

    def to_body(self) -> dict[str, str]:
        return {"code": self.code.value, "message": str(self.detail)}


class InvalidRequestError(ApiError):
    status_code = 400
    code = ErrorCode.VALIDATION_ERROR
    default_detail = "The request is invalid."


class InvalidCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CODE
    default_detail = "The code is wrong, used or expired."


class LimitExceededError(ApiError):
    status_code = 400
    code = ErrorCode.LIMIT_EXCEEDED
    default_detail = "The request exceeds a limit."


class InvalidTokenError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_TOKEN
    default_detail = "The credential is missing, malformed or revoked."


class PermissionDeniedError(ApiError):
    status_code = 403
    code = ErrorCode.PERMISSION_DENIED
    default_detail = "The caller's role does not permit this operation."


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    default_detail = "The resource does not exist or is not readable by the caller."


class OffsetMismatchError(ApiError):
    status_code = 409
    code = ErrorCode.OFFSET_MISMATCH
    default_detail = "Upload-Offset does not match the stored offset."


class EditConflictError(ApiError):
    status_code = 409
    code = ErrorCode.EDIT_CONFLICT
    default_detail = "The stored text equals neither previousText nor text."


class LinkRevokedError(ApiError):
    status_code = 410
    code = ErrorCode.LINK_REVOKED
    default_detail = "The share link is no longer valid."


class LengthRequiredError(InvalidRequestError):
    status_code = 411
    default_detail = "A request with a body requires a Content-Length header."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE
    default_detail = "The request body is too large."


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    default_detail = "The client address has exceeded a rate limit."


class ChecksumMismatchError(ApiError):
    status_code = 460
    code = ErrorCode.CHECKSUM_MISMATCH
    default_detail = "The uploaded bytes do not match sha256."


class ServerError(ApiError):
    status_code = 500
    code = ErrorCode.SERVER_ERROR
    default_detail = "The server failed to handle the request."


class DatabaseUnavailableError(ServerError):
    status_code = 503
    default_detail = "The database is unavailable."


class StorageFullError(ApiError):
    status_code = 507
    code = ErrorCode.STORAGE_FULL
    default_detail = "The server's storage is full."
