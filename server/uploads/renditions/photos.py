import base64
import json
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

from django.conf import settings

from uploads.models import FailureCode, Variant
from uploads.renditions.errors import InvalidMediaError

DECODER_COMMAND = (sys.executable, "-m", "uploads.renditions.photo_decoder")
DECODER_TIMEOUT_SEC = 5 * 60


@dataclass(frozen=True)
class RenderedPhoto:
    mime_type: str
    width: int
    height: int
    dominant_color: str
    renditions: dict[Variant, bytes]


def render_photo(path: Path) -> RenderedPhoto:
    """Return the upright size and the three JPEG renditions of a photo.

    Like ffmpeg, the decoder is a process of its own: a crash or hang ends only that process,
    and all of its memory returns to the system.
    """
    output = subprocess.check_output(
        [*DECODER_COMMAND, path], cwd=settings.BASE_DIR, timeout=DECODER_TIMEOUT_SEC
    )
    fields = json.loads(output)
    if "failure_code" in fields:
        raise InvalidMediaError(FailureCode(fields["failure_code"]), fields["message"])
    renditions = {
        Variant(name): base64.b64decode(text) for name, text in fields.pop("renditions").items()
    }
    return RenderedPhoto(**fields, renditions=renditions)
