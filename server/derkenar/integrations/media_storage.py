"""Photo files in the directory or S3-compatible bucket that MEDIA_STORAGE_URL names."""

import errno
import logging
from collections.abc import Callable, Mapping
from functools import cache, partial
from typing import TypeVar, get_args

import fsspec
import fsspec.asyn
import fsspec.config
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
            url = build_file_url(key, size)
            run_storage_call(partial(get_filesystem().pipe_file, url, content))
    except STORAGE_ERRORS as error:
        logger.exception("Writing to the media storage failed")
        if not isinstance(error, OSError) or error.errno not in DISK_FULL_ERRNOS:
            raise ServiceUnavailableError("The media storage is not writable") from error
        delete_media_files(key)
        raise MediaStorageFullError from error


def read_media_file(key: str, size: MediaSize) -> bytes:
    try:
        url = build_file_url(key, size)
        content: bytes = run_storage_call(partial(get_filesystem().cat_file, url))
    except FileNotFoundError as error:
        raise NotFoundError from error
    except STORAGE_ERRORS as error:
        logger.exception("Reading from the media storage failed")
        raise ServiceUnavailableError("The media storage is not readable") from error
    return content


def delete_media_files(key: str) -> None:
    for size in get_args(MediaSize):
        run_storage_call(partial(delete_file, get_filesystem(), build_file_url(key, size)))


def build_file_url(key: str, size: MediaSize) -> str:
    # The two-character prefix spreads the files over 256 directories.
    return f"{get_settings().media_storage_url.rstrip('/')}/{key[:2]}/{key}-{size}.jpg"


def delete_file(filesystem: fsspec.AbstractFileSystem, url: str) -> None:
    if filesystem.exists(url):
        filesystem.rm_file(url)


def get_filesystem() -> fsspec.AbstractFileSystem:
    """Call this outside the thread pool: it takes locks on which gevent can hang a thread."""
    return create_filesystem(get_settings().media_storage_url)


@cache
def create_filesystem(storage_url: str) -> fsspec.AbstractFileSystem:
    fsspec.config.conf["file"] = {"auto_mkdir": True}
    filesystem, _path = fsspec.url_to_fs(storage_url)
    return filesystem


def run_storage_call(function: Callable[[], ResultT]) -> ResultT:
    """Under gevent, fsspec's event loop shares the main thread and refuses S3 calls from it."""
    if not (get_filesystem().async_impl and gevent.monkey.is_module_patched("threading")):
        return function()
    with gevent.Timeout(STORAGE_TIMEOUT_SECONDS, TimeoutError):
        return get_thread_pool().apply(function)


@cache
def get_thread_pool() -> ThreadPool:
    """Not the hub's pool, which the S3 client needs for DNS while its callers wait."""
    # Started from a pool thread, the loop would stop whenever that thread is idle.
    fsspec.asyn.get_loop()
    return ThreadPool(STORAGE_THREAD_COUNT)
