import pytest

from uploads.renditions.photos import render_photo


@pytest.fixture
def render_content(tmp_path):
    def render_content(content):
        path = tmp_path / "original"
        path.write_bytes(content)
        return render_photo(path)

    return render_content
