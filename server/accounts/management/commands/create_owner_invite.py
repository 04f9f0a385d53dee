from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandParser

from accounts.invite_services import create_owner_invite
from accounts.models import Role, User


class Command(BaseCommand):
    help = "Print a single-use owner code as the last line of the output."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--if-no-owner", action="store_true", help="Print nothing once an owner exists."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if options["if_no_owner"] and User.objects.filter(role=Role.OWNER).exists():
            return
        code, expires_at = create_owner_invite()
        self.stdout.write(
            f'In the app, choose "Connect my server" and enter {settings.PUBLIC_URL} with this '
            f"owner code (works once, until {expires_at:%Y-%m-%d %H:%M} UTC):"
        )
        self.stdout.write(code)
