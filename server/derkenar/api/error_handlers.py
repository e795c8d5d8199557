"""Turns every failure into the one error body of the API."""

import logging

from apiflask import HTTPError
from flask import Flask, Response, jsonify
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import HTTPException

from derkenar.database_engine import is_database_unavailable
from derkenar.errors.common import (
    ApiError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from derkenar.schemas.errors import serialize_error

ERRORS_BY_HTTP_STATUS = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: PayloadTooLargeError,
    500: ApiError,
}

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(SQLAlchemyError, handle_database_error)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(serialize_error(error))
    response.status_code = error.status
    if "retry_after_seconds" in error.details:
        response.headers["Retry-After"] = str(error.details["retry_after_seconds"])
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """APIFlask reports `{location: {field: [message]}}`."""
    fields = {
        field: messages[0]
        for messages_by_field in error.detail.values()
        for field, messages in messages_by_field.items()
    }
    return handle_api_error(InvalidInputError(fields=fields))


def handle_http_exception(error: HTTPException) -> Response:
    if error.code in ERRORS_BY_HTTP_STATUS:
        return handle_api_error(ERRORS_BY_HTTP_STATUS[error.code]())
    return handle_api_error(InvalidInputError("The request body or a header cannot be parsed"))


def handle_database_error(error: SQLAlchemyError) -> Response:
    if not is_database_unavailable(error):
        raise error
    logger.error("Database unavailable", exc_info=error)
    return handle_api_error(ServiceUnavailableError(retry_after_seconds=1))
