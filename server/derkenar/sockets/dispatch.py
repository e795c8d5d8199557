"""Does for socket events what the request hooks and error handlers do for HTTP."""

import logging
from collections.abc import Callable
from typing import Any, NoReturn, TypeVar
from uuid import UUID

from flask import request, session
from limits import RateLimitItemPerMinute
from pydantic import ValidationError
from socketio import exceptions

from derkenar.database import commit_transaction
from derkenar.database_engine import is_database_unavailable
from derkenar.errors.common import (
    ApiError,
    InvalidInputError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from derkenar.extensions import socketio
from derkenar.integrations.rate_limits import enforce_rate_limit
from derkenar.models.user import User
from derkenar.schemas.base import RequestModel, ResponseModel
from derkenar.schemas.errors import serialize_error
from derkenar.services.sessions import authenticate_session

PayloadT = TypeVar("PayloadT", bound=RequestModel)
Acknowledgement = dict[str, Any]

EVENT_LIMIT = RateLimitItemPerMinute(1200)

logger = logging.getLogger(__name__)


def register_event(
    event: str,
    payload_model: type[PayloadT],
    handler: Callable[[User, PayloadT], ResponseModel | None],
) -> None:
    """Call `handler(actor, payload)` for `event`, checking the session each time."""

    def call_handler(payload: object) -> ResponseModel | None:
        actor = authenticate_session(get_socket_session_id(), is_write=True)
        enforce_rate_limit(EVENT_LIMIT, f"socket:{actor.id}")
        return handler(actor, parse_payload(payload_model, payload))

    def handle_event(payload: object = None, *_extra_arguments: object) -> Acknowledgement:
        return run_in_transaction(lambda: call_handler(payload))

    socketio.on_event(event, handle_event)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds it.


def get_socket_session_id() -> UUID:
    session_id: UUID | None = session.get("session_id")
    if session_id is None:
        raise UnauthorizedError
    return session_id


def parse_payload(payload_model: type[PayloadT], payload: object) -> PayloadT:
    try:
        return payload_model.model_validate(payload)
    except ValidationError as error:
        fields = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
        raise InvalidInputError(fields=fields) from error


def run_in_transaction(action: Callable[[], ResponseModel | None]) -> Acknowledgement:
    """Commit `action` and return `{data}`, or return `{error}` with nothing committed."""
    try:
        result = action()
        commit_transaction()
    except Exception as error:
        return {"error": serialize_error(convert_to_api_error(error))}
    return {"data": result.model_dump(mode="json") if result else None}


def refuse_connection(error: Exception) -> NoReturn:
    """Answer a failed connect handler. Without an answer the client waits and never retries."""
    api_error = convert_to_api_error(error)
    raise exceptions.ConnectionRefusedError(api_error.code, serialize_error(api_error)) from error


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if is_database_unavailable(error):
        logger.error("Database unavailable", exc_info=error)
        return ServiceUnavailableError(retry_after_seconds=1)
    logger.error("Socket event failed", exc_info=error)
    return ApiError()
