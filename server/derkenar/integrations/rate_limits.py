"""Rate counters that all processes share through Redis."""

import logging
import math
import time
from collections.abc import Callable

from flask import Flask, current_app
from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter, RateLimiter
from redis import RedisError

from derkenar.config import Settings
from derkenar.errors.common import RateLimitedError

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class FailoverLimiter:
    """While Redis is down each process counts on its own, so requests keep working."""

    def __init__(self, storage: RedisStorage) -> None:
        self.shared_limiter = MovingWindowRateLimiter(storage)
        self.process_limiter = MovingWindowRateLimiter(MemoryStorage())
        self.redis_retry_time: float | None = None

    def run_action(self, action: Callable[[RateLimiter], None]) -> None:
        if self.redis_retry_time is not None and time.monotonic() >= self.redis_retry_time:
            self.probe_redis()
        if self.redis_retry_time is None:
            try:
                action(self.shared_limiter)
                return
            except RedisError as error:
                logger.warning("Rate limits are per process because Redis failed: %s", error)
                self.redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        action(self.process_limiter)

    def probe_redis(self) -> None:
        """Callers hold a database connection, so only one at a time waits for a hanging Redis."""
        self.redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        if self.shared_limiter.storage.check():
            self.redis_retry_time = None


def init_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(
        settings.redis_url,
        key_prefix=f"{settings.redis_key_prefix}:limits",
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    app.extensions["rate_limiter"] = FailoverLimiter(storage)


def enforce_rate_limit(limit: RateLimitItem, key: str) -> None:
    """Count one use of `key`, or raise RateLimitedError when `limit` is used up."""

    def count_use(limiter: RateLimiter) -> None:
        if not limiter.hit(limit, key):
            reset_time = limiter.get_window_stats(limit, key).reset_time
            delay = max(1, math.ceil(reset_time - time.time()))
            raise RateLimitedError(f"Rate limit of {limit} exceeded", retry_after_seconds=delay)

    run_with_limiter(count_use)


def reset_rate_limit(limit: RateLimitItem, key: str) -> None:
    run_with_limiter(lambda limiter: limiter.clear(limit, key))


def run_with_limiter(action: Callable[[RateLimiter], None]) -> None:
    limiter: FailoverLimiter = current_app.extensions["rate_limiter"]
    limiter.run_action(action)
