from pathlib import Path

from apiflask import APIFlask
from flask import Flask
from flask_cors import CORS
from jwt import Key
from pydantic_core import from_json
from socketio import RedisManager
from sqlalchemy import make_url

from derkenar.api.blueprints import BLUEPRINTS
from derkenar.api.error_handlers import register_error_handlers
from derkenar.api.json_provider import PydanticJsonProvider
from derkenar.api.request_class import ApiRequest
from derkenar.api.request_hooks import register_request_hooks
from derkenar.cli.command_groups import COMMAND_GROUPS
from derkenar.config import Settings
from derkenar.extensions import db, jwt, migrate, socketio
from derkenar.integrations.mail import init_mail
from derkenar.integrations.rate_limits import init_rate_limits
from derkenar.sockets.handlers import register_socket_handlers

# Upload routes raise this limit for their own request.
MAX_REQUEST_BYTES = 256 * 1024
MAX_SOCKET_MESSAGE_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None, *, use_message_queue: bool = True) -> APIFlask:
    """Build the application. Without the message queue, socket events stay in this process."""
    settings = settings or Settings()
    app = APIFlask("derkenar", title="Derkenar", spec_path=None, docs_path=None, json_errors=False)
    app.json = PydanticJsonProvider(app)
    app.request_class = ApiRequest
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        # The session row that a token names decides when it expires.
        JWT_ACCESS_TOKEN_EXPIRES=False,
    )

    init_database(app, settings)
    init_sockets(app, settings, use_message_queue)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    jwt.init_app(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)

    register_request_hooks(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def init_database(app: Flask, settings: Settings) -> None:
    database_url = make_url(settings.database_url).set(drivername="postgresql+psycopg2")
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "hide_parameters": True,
        "json_deserializer": from_json,
        # JIT compilation takes longer than any statement that a request runs.
        "connect_args": {"options": "-c timezone=UTC -c jit=off"},
    }
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def init_sockets(app: Flask, settings: Settings, use_message_queue: bool) -> None:
    message_queue = RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        redis_options={"socket_connect_timeout": 1},
    )
    socketio.init_app(
        app,
        async_mode="gevent",
        # Concurrent handlers would reorder the messages of one socket.
        async_handlers=False,
        transports=["websocket"],
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        client_manager=message_queue if use_message_queue else None,
    )
    register_socket_handlers()
