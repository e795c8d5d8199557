"""Run with `gunicorn --config python:derkenar.gunicorn_config`.

The master process imports this module before gevent patches a worker, so it must not import the
application. Command-line options override these values.
"""

import os
from typing import Any

from gunicorn.glogging import Logger

from derkenar.logs import configure_logging

# Each worker opens DATABASE_POOL_SIZE connections, and PostgreSQL allows 100 by default.
MAX_DEFAULT_WORKER_COUNT = 4


class JsonLogger(Logger):  # type: ignore[misc]  # gunicorn has no type annotations.
    def setup(self, cfg: Any) -> None:
        super().setup(cfg)
        configure_logging()


wsgi_app = "derkenar.wsgi:app"
worker_class = "gevent"
workers = int(os.getenv("WEB_CONCURRENCY") or min(os.cpu_count() or 1, MAX_DEFAULT_WORKER_COUNT))
# An open socket counts as a connection.
worker_connections = 5000
# Also the deadline for a request's headers, and the longest that an idle client delays shutdown.
keepalive = 5
timeout = 60
graceful_timeout = 30
logger_class = JsonLogger
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    from derkenar.sockets.shutdown import close_sockets_on_shutdown

    close_sockets_on_shutdown(is_running=lambda: worker.alive)
