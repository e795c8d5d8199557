"""Logs as one JSON object a line on standard error, without secrets or users' text."""

import json
import logging
import logging.config
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

import psycopg2
from pydantic_core import ValidationError

# Flask and gunicorn quote the URL when they log a failed request.
URL_SECRET_PATTERN = re.compile(r"(signature=|/invitations/)[^\s&/'\"]+")
PROGRAMMING_ERRORS = (AttributeError, ImportError, NameError, TypeError)
MAX_EXCEPTION_CHAIN_LENGTH = 5

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Callers add fields with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": URL_SECRET_PATTERN.sub(r"\1[redacted]", record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry, default=str)


def describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    chain: list[dict[str, object]] = []
    while error is not None and len(chain) < MAX_EXCEPTION_CHAIN_LENGTH:
        frames = traceback.extract_tb(error.__traceback__)
        chain.append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "detail": get_safe_detail(error),
                "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__ or error.__context__
    return chain


def get_safe_detail(error: BaseException) -> object:
    """An exception's message can quote a row or an input, so only known parts are logged."""
    if isinstance(error, (psycopg2.OperationalError, *PROGRAMMING_ERRORS)):
        return str(error).partition("\n")[0]
    if isinstance(error, psycopg2.Error):
        return error.diag.constraint_name
    if isinstance(error, ValidationError):
        return {".".join(map(str, item["loc"])): item["type"] for item in error.errors()}
    if isinstance(error, OSError):
        return error.strerror
    return None


def configure_logging(level: str = "INFO") -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": level, "handlers": ["stderr"]},
            "loggers": {
                "gunicorn.error": {"propagate": True},
                # At INFO these log each plugin, task run and socket packet with its payload.
                "alembic": {"level": "WARNING"},
                "celery": {"level": "WARNING"},
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
            },
        }
    )
    logging.captureWarnings(True)
