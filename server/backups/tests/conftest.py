import pytest


@pytest.fixture(autouse=True)
def isolated_files(settings, tmp_path, media_directory):
    settings.SECRET_KEY_PATH = tmp_path / "secret_key"
    settings.SECRET_KEY_PATH.write_text("first key")
    settings.NIGHTLY_DUMP_DIR = tmp_path / "dumps"


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture(params=["trip", "step"])
def trip_or_step(request, step):
    return request.getfixturevalue(request.param)
