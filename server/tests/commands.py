import io

from django.core.management import call_command


def run_command(name, *arguments):
    """Run a management command and return what it prints."""
    output = io.StringIO()
    call_command(name, *map(str, arguments), stdout=output)
    return output.getvalue()
