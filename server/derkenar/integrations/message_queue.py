"""Carries socket events between processes through Redis.

python-socketio's RedisManager publishes inside the request, so a hanging Redis stalls it, and
does not tell clients that they missed events.
"""

import logging
import time
from collections.abc import Iterable, Iterator
from queue import Full, Queue
from threading import Thread
from typing import Any

from pydantic_core import to_json
from redis import Redis, RedisError
from socketio import PubSubManager, Server

MAX_PENDING_EVENT_COUNT = 10_000
MAX_EVENT_AGE_SECONDS = 30
RETRY_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


class RedisMessageQueue(PubSubManager):  # type: ignore[misc]  # socketio has no type annotations.
    """`_publish` and `_listen` are the methods that PubSubManager asks a backend to implement."""

    name = "redis"

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = Redis.from_url(redis_url, socket_keepalive=True)
        self.pending_events: Queue[tuple[bytes, float]] = Queue(MAX_PENDING_EVENT_COUNT)
        self.publisher: Thread | None = None

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self.pending_events.put_nowait(
                (to_json(data), time.monotonic() + MAX_EVENT_AGE_SECONDS)
            )
        except Full:
            logger.warning("Socket event dropped: %d are pending", MAX_PENDING_EVENT_COUNT)
        # Started on first use, because a thread does not survive the fork of a Celery process.
        if self.publisher is None:
            self.publisher = Thread(target=self.publish_pending_events, daemon=True)
            self.publisher.start()

    def publish_pending_events(self) -> None:
        while True:
            self.publish_event(*self.pending_events.get())

    def publish_event(self, event: bytes, deadline: float) -> None:
        while time.monotonic() < deadline:
            try:
                self.redis.publish(self.channel, event)
                return
            except RedisError as error:
                logger.warning("Publishing a socket event to Redis failed: %s", error)
                time.sleep(RETRY_INTERVAL_SECONDS)

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in self.read_subscription():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        self.resynchronize_clients()
            except RedisError as error:
                logger.warning("Receiving socket events from Redis failed: %s", error)
                has_missed_events = True
                time.sleep(RETRY_INTERVAL_SECONDS)

    def read_subscription(self) -> Iterator[dict[str, Any]]:
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            yield from subscription.listen()  # type: ignore[no-untyped-call]  # Untyped in redis.

    def resynchronize_clients(self) -> None:
        """The app fetches what it missed on each connect. Calls stay open: they poll the roster."""
        participants = self.get_participants(namespace="/", room=None)
        close_transports(self.server, [transport_id for _, transport_id in participants])


def close_transports(server: Server, transport_ids: Iterable[str]) -> None:
    """A Socket.IO client reconnects by itself, after a random delay, when its transport closes."""
    for transport_id in transport_ids:
        server.start_background_task(server.eio.disconnect, transport_id)
