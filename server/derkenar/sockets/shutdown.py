from collections.abc import Callable

from derkenar.extensions import socketio
from derkenar.integrations.message_queue import close_transports

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.5


def close_sockets_on_shutdown(is_running: Callable[[], bool]) -> None:
    """gunicorn waits for open connections when it stops, and a socket never ends by itself."""

    def watch_process() -> None:
        # The loop goes on, since the worker accepts sockets for up to a second after SIGTERM.
        while True:
            socketio.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
            if not is_running():
                close_transports(socketio.server, list(socketio.server.eio.sockets))

    socketio.start_background_task(watch_process)
