from uploads.models import FailureCode


class InvalidMediaError(Exception):
    """The file itself is at fault, so another attempt would end the same way."""

    def __init__(self, failure_code: FailureCode, message: str) -> None:
        super().__init__(message)
        self.failure_code = failure_code
