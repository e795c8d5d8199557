"""Failures of requests to Janus."""

from collections.abc import Iterator
from contextlib import contextmanager

NO_SUCH_ROOM = 426
ROOM_EXISTS = 427
NO_SUCH_FEED = 428


class JanusError(Exception):
    """Janus refused a request, or did not answer it when `code` is None."""

    def __init__(self, message: str, code: int | None = None) -> None:
        super().__init__(message)
        self.code = code


@contextmanager
def suppress_janus_errors(*codes: int) -> Iterator[None]:
    """Treat the VideoRoom errors in `codes` as success, so that a request can be repeated."""
    try:
        yield
    except JanusError as error:
        if error.code not in codes:
            raise
