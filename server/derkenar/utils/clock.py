from datetime import UTC, datetime
from zoneinfo import ZoneInfo

TURKEY_TIME_ZONE = ZoneInfo("Europe/Istanbul")


def get_current_time() -> datetime:
    """The one source of time. SQL's now() is never used, so tests can control the clock."""
    return datetime.now(UTC)


def get_turkey_time() -> datetime:
    return get_current_time().astimezone(TURKEY_TIME_ZONE)
