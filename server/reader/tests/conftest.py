import gzip
import json

import pytest

SCRIPT = b"console.log('reader');" * 100


@pytest.fixture(autouse=True)
def build_directory(settings, tmp_path):
    """Empty, so that no test depends on `npm run build:reader`."""
    settings.READER_BUILD_DIR = tmp_path
    return tmp_path


@pytest.fixture
def reader_build(build_directory):
    manifest = {
        "main.tsx": {"file": "assets/main-1.js", "css": ["assets/main-1.css"]},
        "styles/logo.svg": {"file": "assets/logo-1.svg"},
    }
    (build_directory / "assets").mkdir()
    (build_directory / "assets/main-1.js").write_bytes(SCRIPT)
    (build_directory / "assets/main-1.js.gz").write_bytes(gzip.compress(SCRIPT))
    (build_directory / ".vite").mkdir()
    (build_directory / ".vite/manifest.json").write_text(json.dumps(manifest))
