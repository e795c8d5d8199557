"""Gives each request an id and writes one log entry when it ends."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, request

from derkenar.config import get_settings
from derkenar.logs import current_request_id

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9A-Za-z-]{8,64}")

logger = logging.getLogger("derkenar.requests")


def register_request_logging(app: Flask) -> None:
    """Call it before other hooks are registered, so that the entry covers them."""
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    g.start_time = time.perf_counter()
    current_request_id.set(get_proxy_request_id() or secrets.token_hex(16))


def get_proxy_request_id() -> str | None:
    if get_settings().trusted_proxy_count == 0:
        return None
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else None


def log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The route's pattern: a URL can hold an invitation code, a signature or a search text.
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        "client_address": request.remote_addr,
    }
    logger.info("Request completed", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = str(current_request_id.get())
    current_request_id.set(None)
    return response
