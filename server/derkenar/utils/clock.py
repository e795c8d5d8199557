from datetime import UTC, datetime


def get_current_time() -> datetime:
    """The one source of time. SQL's now() is never used, so tests can control the clock."""
    return datetime.now(UTC)
