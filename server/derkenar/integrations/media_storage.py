"""Photo files in the directory or S3-compatible bucket that MEDIA_STORAGE_URL names."""

import errno
import logging
from collections.abc import Callable, Mapping
from functools import cache, partial
from typing import TypeVar, get_args

import fsspec
import fsspec.asyn
import gevent.monkey
from botocore.exceptions import BotoCoreError
from gevent.threadpool import ThreadPool

from derkenar.config import get_settings
from derkenar.errors.common import NotFoundError, ServiceUnavailableError
from derkenar.errors.media import MediaStorageFullError
from derkenar.utils.media_urls import MediaSize

ResultT = TypeVar("ResultT")

DISK_FULL_ERRNOS = {errno.ENOSPC, errno.EDQUOT}
STORAGE_THREAD_COUNT = 16
# The S3 client's own timeouts and retries add up to minutes.
STORAGE_TIMEOUT_SECONDS = 15
STORAGE_ERRORS = (OSError, BotoCoreError)

logger = logging.getLogger(__name__)


def write_media_files(key: str, files: Mapping[MediaSize, bytes]) -> None:
    try:
        for size, content in files.items():
            run_storage_call(partial(write_file, build_file_url(key, size), content))
    except STORAGE_ERRORS as error:
        logger.exception("Writing to the media storage failed")
        if not isinstance(error, OSError) or error.errno not in DISK_FULL_ERRNOS:
            raise ServiceUnavailableError("The media storage is not writable") from error
        delete_media_files(key)
        raise MediaStorageFullError from error


def read_media_file(key: str, size: MediaSize) -> bytes:
    try:
        return run_storage_call(partial(read_file, build_file_url(key, size)))
    except FileNotFoundError as error:
        raise NotFoundError from error
    except STORAGE_ERRORS as error:
        logger.exception("Reading from the media storage failed")
        raise ServiceUnavailableError("The media storage is not readable") from error


def delete_media_files(key: str) -> None:
    for size in get_args(MediaSize):
        run_storage_call(partial(delete_file, build_file_url(key, size)))


def build_file_url(key: str, size: MediaSize) -> str:
    # The two-character prefix spreads the files over 256 directories.
    return f"{get_settings().media_storage_url.rstrip('/')}/{key[:2]}/{key}-{size}.jpg"


def write_file(url: str, content: bytes) -> None:
    with fsspec.open(url, "wb") as file:
        file.write(content)


def read_file(url: str) -> bytes:
    filesystem, path = fsspec.url_to_fs(url)
    content: bytes = filesystem.cat_file(path)
    return content


def delete_file(url: str) -> None:
    filesystem, path = fsspec.url_to_fs(url)
    if filesystem.exists(path):
        filesystem.rm_file(path)


def run_storage_call(function: Callable[[], ResultT]) -> ResultT:
    """Under gevent, fsspec's event loop shares the main thread and refuses S3 calls from it."""
    if not gevent.monkey.is_module_patched("threading"):
        return function()
    with gevent.Timeout(STORAGE_TIMEOUT_SECONDS, TimeoutError):
        return get_thread_pool().apply(function)


@cache
def get_thread_pool() -> ThreadPool:
    """Not the hub's pool, which the S3 client needs for DNS while its callers wait."""
    # Started from a pool thread, the loop would stop whenever that thread is idle.
    fsspec.asyn.get_loop()
    return ThreadPool(STORAGE_THREAD_COUNT)
