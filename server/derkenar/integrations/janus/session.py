"""One Janus session on its own WebSocket."""

import json
import logging
import queue
import threading
import time
import uuid
from collections.abc import Callable
from typing import Any

import websocket

from derkenar.config import get_settings
from derkenar.integrations.janus.errors import JanusError

# The fields of a Janus message depend on its request, so the values have no common type.
JanusMessage = dict[str, Any]

REQUEST_TIMEOUT_SECONDS = 5
KEEPALIVE_INTERVAL_SECONDS = 20

logger = logging.getLogger(__name__)


class JanusSession:
    """Sends requests and waits for their responses, while a thread reads the WebSocket.

    `on_message` receives every message in the order of arrival, and `on_close` is called when
    Janus closes the connection. Both run on the reader thread and must not send requests.
    """

    def __init__(
        self,
        on_message: Callable[[JanusMessage], None] = lambda _message: None,
        on_close: Callable[[], None] = lambda: None,
    ) -> None:
        settings = get_settings()
        api_secret = settings.janus_api_secret.get_secret_value()
        self._on_message = on_message
        self._on_close = on_close
        self._common_fields: JanusMessage = {"apisecret": api_secret}
        self._responses: dict[str, queue.Queue[JanusMessage]] = {}
        self._is_closed = False
        self._socket = open_websocket(settings.janus_url)
        self._last_sent_at = time.monotonic()
        threading.Thread(target=self._read_messages, daemon=True).start()
        try:
            self._common_fields["session_id"] = self._request({"janus": "create"})["data"]["id"]
        except JanusError:
            self.close()
            raise

    def attach_handle(self) -> int:
        response = self._request({"janus": "attach", "plugin": "janus.plugin.videoroom"})
        return int(response["data"]["id"])

    def send_message(
        self, handle_id: int, body: JanusMessage, jsep: JanusMessage | None = None
    ) -> JanusMessage:
        """Send `body` to the VideoRoom plugin and return the complete response."""
        request = {"janus": "message", "handle_id": handle_id, "body": body}
        response = self._request(request if jsep is None else {**request, "jsep": jsep})
        data = get_plugin_data(response)
        if "error_code" in data:
            raise JanusError(data["error"], data["error_code"])
        return response

    def close(self) -> None:
        """Close the WebSocket, which makes Janus end the session and all of its media."""
        self._is_closed = True
        self._socket.abort()  # type: ignore[no-untyped-call]  # Not annotated upstream.

    def _request(self, request: JanusMessage) -> JanusMessage:
        transaction = uuid.uuid4().hex
        self._responses[transaction] = queue.Queue()
        try:
            self._send({**request, "transaction": transaction})
            response = self._responses[transaction].get(timeout=REQUEST_TIMEOUT_SECONDS)
        except (queue.Empty, OSError, websocket.WebSocketException) as error:
            raise JanusError(f"Janus did not answer the {request['janus']!r} request") from error
        finally:
            del self._responses[transaction]
        if response["janus"] == "error":
            raise JanusError(response["error"]["reason"], response["error"]["code"])
        return response

    def _send(self, request: JanusMessage) -> None:
        self._socket.send(json.dumps({**self._common_fields, **request}))
        self._last_sent_at = time.monotonic()

    def _read_messages(self) -> None:
        try:
            while text := self._receive_text():
                self._dispatch_message(json.loads(text))
        except (OSError, websocket.WebSocketException) as error:
            logger.debug("Janus connection ended: %s", error)
        finally:
            self._socket.shutdown()  # type: ignore[no-untyped-call]  # Not annotated upstream.
            if not self._is_closed:
                self._on_close()

    def _receive_text(self) -> str | bytes:
        while True:
            if time.monotonic() - self._last_sent_at > KEEPALIVE_INTERVAL_SECONDS:
                self._send({"janus": "keepalive", "transaction": "keepalive"})
            try:
                return self._socket.recv()
            except websocket.WebSocketTimeoutException:
                continue

    def _dispatch_message(self, message: JanusMessage) -> None:
        # Janus acknowledges an asynchronous request first and sends its result later.
        if message["janus"] == "ack":
            return
        self._on_message(message)
        if (responses := self._responses.get(message.get("transaction", ""))) is not None:
            responses.put(message)


def open_websocket(url: str | None) -> websocket.WebSocket:
    if not url:
        raise JanusError("JANUS_URL is not set")
    try:
        return websocket.create_connection(
            url,
            timeout=REQUEST_TIMEOUT_SECONDS,
            subprotocols=["janus-protocol"],
            http_no_proxy=["*"],
        )
    except (OSError, websocket.WebSocketException) as error:
        raise JanusError(f"Cannot connect to Janus at {url}") from error


def get_plugin_data(message: JanusMessage) -> JanusMessage:
    data: JanusMessage = message.get("plugindata", {}).get("data", {})
    return data
