import shutil
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import cached_property
from pathlib import Path
from typing import IO, Any

from boto3.s3.transfer import TransferConfig
from storages.backends.s3 import S3Storage

from uploads.storage.disk import create_work_directory

# Parallel parts would each hold a buffer in memory.
TRANSFER_CONFIG = TransferConfig(use_threads=False)


class S3MediaStorage(S3Storage):
    bucket_name: str

    @cached_property
    def client(self) -> Any:
        # S3Storage builds a connection per thread, and under ASGI each request has a new thread.
        # Unlike a connection, its client is thread-safe.
        return self.connection.meta.client

    def write(self, key: str, content: IO[bytes]) -> None:
        self.client.upload_fileobj(content, self.bucket_name, key, Config=TRANSFER_CONFIG)

    def move_from_path(self, key: str, path: Path) -> None:
        self.client.upload_file(str(path), self.bucket_name, key, Config=TRANSFER_CONFIG)

    def open_from_offset(self, key: str, offset: int = 0) -> IO[bytes]:
        try:
            reply = self.client.get_object(
                Bucket=self.bucket_name, Key=key, Range=f"bytes={offset}-"
            )
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error
        body: IO[bytes] = reply["Body"]
        return body

    @contextmanager
    def open_local_path(self, key: str) -> Iterator[Path]:
        with create_work_directory() as work_directory:
            path = work_directory / "content"
            with closing(self.open_from_offset(key)) as source, path.open("wb") as target:
                shutil.copyfileobj(source, target)
            yield path

    def delete_directory(self, key: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket_name, Prefix=f"{key}/"):
            if objects := [{"Key": entry["Key"]} for entry in page.get("Contents", [])]:
                self.client.delete_objects(Bucket=self.bucket_name, Delete={"Objects": objects})
