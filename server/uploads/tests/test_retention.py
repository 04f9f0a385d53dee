import os
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from uploads import services
from uploads.models import Media
from uploads.selectors import list_stored_keys
from uploads.storage import build_chunk_key
from uploads.tasks import delete_expired_media
from uploads.tests.client import register_media, send_chunk

for_ages = pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])


def test_stored_keys_name_each_file_with_its_size(photo):
    stored_keys = list_stored_keys(photo)

    assert len(stored_keys) == 4
    assert {key: default_storage.size(key) for key in stored_keys} == stored_keys


@for_ages
def test_abandoned_upload_expires_after_30_days(owner_client, step, age_days, is_kept):
    register_media(owner_client, step, b"0123")
    media = Media.objects.get()
    send_chunk(owner_client, media.id, 0, b"01")
    Media.objects.update(last_chunk_at=timezone.now() - timedelta(days=age_days))

    delete_expired_media()

    assert Media.objects.exists() == is_kept
    assert default_storage.exists(build_chunk_key(media.id, 0)) == is_kept


def test_upload_that_resumes_during_the_expiry_is_kept(owner_client, step, monkeypatch):
    register_media(owner_client, step, b"0123")
    register_media(owner_client, step, b"4567")
    Media.objects.update(last_chunk_at=timezone.now() - timedelta(days=31))

    def resume_other_upload(*, media):
        Media.objects.exclude(id=media.id).update(last_chunk_at=timezone.now())

    monkeypatch.setattr(services, "delete_media_files", resume_other_upload)
    delete_expired_media()

    assert Media.objects.count() == 1


@for_ages
def test_deleted_medium_is_purged_after_30_days(photo, age_days, is_kept):
    Media.objects.update(deleted_at=timezone.now() - timedelta(days=age_days))

    delete_expired_media()

    assert {default_storage.exists(key) for key in list_stored_keys(photo)} == {is_kept}


def test_finished_upload_never_expires(photo):
    Media.objects.update(last_chunk_at=timezone.now() - timedelta(days=365))

    delete_expired_media()

    assert Media.objects.exists()


def test_only_stale_work_directories_are_deleted(db, settings, tmp_path):
    settings.MEDIA_WORK_DIR = tmp_path
    (tmp_path / "current").mkdir()
    (tmp_path / "stale").mkdir()
    os.utime(tmp_path / "stale", (0, 0))

    delete_expired_media()

    assert [path.name for path in tmp_path.iterdir()] == ["current"]


def test_work_directory_that_vanishes_after_the_listing_is_skipped(db, settings, tmp_path):
    settings.MEDIA_WORK_DIR = Mock(glob=lambda pattern: [tmp_path / "vanished", tmp_path / "stale"])
    (tmp_path / "stale").mkdir()
    os.utime(tmp_path / "stale", (0, 0))

    delete_expired_media()

    assert not (tmp_path / "stale").exists()
