from django.core.management.base import CommandError


class ArchiveError(CommandError):
    """The archive cannot be read or written. Django prints the message without a traceback."""
