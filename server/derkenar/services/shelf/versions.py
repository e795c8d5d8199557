"""Orders shelf changes that arrive late, twice, or from a device whose clock is wrong."""

from collections.abc import Iterable
from typing import NamedTuple

from derkenar.extensions import db
from derkenar.models.shelf import ShelfEntryVersion
from derkenar.schemas.shelf import ChangeTiming
from derkenar.utils.clock import get_current_time

# Two offsets that differ by less than this may come from one clock.
MAX_REQUEST_LATENCY_SECONDS = 60


class ChangeTimestamp(NamedTuple):
    client_seconds: float
    # Server time minus client time. It includes the latency of the request.
    clock_offset_seconds: float

    @property
    def server_seconds(self) -> float:
        return self.client_seconds + self.clock_offset_seconds


def build_timestamp(timing: ChangeTiming) -> ChangeTimestamp:
    current_time = get_current_time()
    sent_at = timing.sent_at or current_time
    changed_at = min(timing.changed_at or sent_at, sent_at)
    return ChangeTimestamp(changed_at.timestamp(), (current_time - sent_at).total_seconds())


def is_superseded(version: ShelfEntryVersion, field: str, timestamp: ChangeTimestamp) -> bool:
    """True when `field` holds a change that was made after `timestamp`."""
    if field not in version.timestamps:
        return False
    stored = ChangeTimestamp(*version.timestamps[field])
    offset_difference = abs(timestamp.clock_offset_seconds - stored.clock_offset_seconds)
    # Varying latency must not reorder two quick changes of one device.
    is_later_on_same_clock = (
        offset_difference < MAX_REQUEST_LATENCY_SECONDS
        and timestamp.client_seconds >= stored.client_seconds
    )
    return timestamp.server_seconds < stored.server_seconds and not is_later_on_same_clock


def record_change(
    version: ShelfEntryVersion, fields: Iterable[str], timestamp: ChangeTimestamp
) -> None:
    version.timestamps = version.timestamps | {field: list(timestamp) for field in fields}
    db.session.add(version)
