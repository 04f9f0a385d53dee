import httpx
import pytest

from reader.tests.conftest import SCRIPT


@pytest.fixture
def asset_url(asgi_server, reader_build):
    return f"{asgi_server.url}/static/reader"


def test_asset_is_sent_compressed(asset_url):
    response = httpx.get(f"{asset_url}/assets/main-1.js", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.content == SCRIPT


def test_asset_is_immutable(asset_url):
    assert "immutable" in httpx.get(f"{asset_url}/assets/main-1.js").headers["Cache-Control"]


@pytest.mark.parametrize("path", ["assets/missing.js", ".vite/manifest.json"])
def test_other_files_are_not_found(asset_url, path):
    assert httpx.get(f"{asset_url}/{path}").status_code == 404
