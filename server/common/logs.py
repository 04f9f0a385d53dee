import logging
import re

# A path segment after /t/ or /email/, a credential in a header, or a JSON Web Token anywhere.
TOKEN_PATTERN = re.compile(r"(/t/|/email/|Bearer |Share )[^\s/\"']+|eyJ[\w-]+\.[\w-]+\.[\w-]+")


class RedactingFormatter(logging.Formatter):
    """Removes tokens from the formatted record, including its traceback."""

    def format(self, record: logging.LogRecord) -> str:
        return TOKEN_PATTERN.sub(r"\1[redacted]", super().format(record))
