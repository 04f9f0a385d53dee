import pytest

from uploads.tests.client import create_ready_media
from uploads.tests.media_files import create_photo


@pytest.fixture
def photo(step):
    """A ready photo in the owner's step."""
    return create_ready_media(step, create_photo())
