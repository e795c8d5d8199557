from secrets import token_bytes
from time import time_ns
from uuid import UUID

NANOSECONDS_PER_MILLISECOND = 1_000_000


def generate_ordered_id() -> UUID:
    """Return a UUID that starts with the current time in milliseconds and is random after that.

    Rows that are inserted together then share index pages, where `uuid4` writes one page per row.
    """
    milliseconds = time_ns() // NANOSECONDS_PER_MILLISECOND
    return UUID(bytes=milliseconds.to_bytes(6) + token_bytes(10), version=4)
