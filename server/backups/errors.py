from django.core.management.base import CommandError


class BackupError(CommandError):
    """A backup or restore cannot go on. Django prints the message without a traceback."""
