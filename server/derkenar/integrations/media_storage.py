"""Photo files in the directory or S3-compatible bucket that MEDIA_STORAGE_URL names."""

import errno
import logging
from collections.abc import Mapping
from typing import get_args

import fsspec

from derkenar.config import get_settings
from derkenar.errors.common import NotFoundError, ServiceUnavailableError
from derkenar.errors.media import MediaStorageFullError
from derkenar.utils.media_urls import MediaSize

DISK_FULL_ERRNOS = {errno.ENOSPC, errno.EDQUOT}

logger = logging.getLogger(__name__)


def write_media_files(key: str, files: Mapping[MediaSize, bytes]) -> None:
    try:
        for size, content in files.items():
            with fsspec.open(build_file_url(key, size), "wb", auto_mkdir=True) as file:
                file.write(content)
    except OSError as error:
        logger.exception("Writing to the media storage failed")
        if error.errno not in DISK_FULL_ERRNOS:
            raise ServiceUnavailableError("The media storage is not writable") from error
        delete_media_files(key)
        raise MediaStorageFullError from error


def read_media_file(key: str, size: MediaSize) -> bytes:
    try:
        with fsspec.open(build_file_url(key, size), "rb") as file:
            content: bytes = file.read()
    except FileNotFoundError as error:
        raise NotFoundError from error
    return content


def delete_media_files(key: str) -> None:
    for size in get_args(MediaSize):
        filesystem, path = fsspec.url_to_fs(build_file_url(key, size))
        if filesystem.exists(path):
            filesystem.rm_file(path)


def build_file_url(key: str, size: MediaSize) -> str:
    # The two-character prefix spreads the files over 256 directories.
    return f"{get_settings().media_storage_url.rstrip('/')}/{key[:2]}/{key}-{size}.jpg"
