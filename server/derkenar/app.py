from apiflask import APIFlask
from flask import Flask
from flask_cors import CORS
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from derkenar.api.blueprints import BLUEPRINTS
from derkenar.api.error_handlers import register_error_handlers
from derkenar.api.json_provider import PydanticJsonProvider
from derkenar.api.request_hooks import register_request_hooks
from derkenar.api.request_logging import register_request_logging
from derkenar.cli.command_groups import COMMAND_GROUPS
from derkenar.config import Settings
from derkenar.database_engine import init_database
from derkenar.extensions import jwt, socketio
from derkenar.integrations.mail import init_mail
from derkenar.integrations.message_queue import RedisMessageQueue
from derkenar.integrations.rate_limits import init_rate_limits
from derkenar.sockets.handlers import register_socket_handlers
from derkenar.sockets.packets import JsonPacket

# Upload routes raise this limit for their own request.
MAX_REQUEST_BYTES = 256 * 1024
MAX_SOCKET_MESSAGE_BYTES = 256 * 1024


def create_app(
    settings: Settings | None = None,
    *,
    use_message_queue: bool = True,
    use_request_timeouts: bool = False,
) -> APIFlask:
    """Build the application.

    Without `use_message_queue`, socket events stay in this process. Without
    `use_request_timeouts`, statements have no time limit, as migrations, commands and tasks need.
    """
    settings = settings or Settings()
    app = APIFlask("derkenar", title="Derkenar", spec_path=None, docs_path=None, json_errors=False)
    app.json = PydanticJsonProvider(app)
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        JWT_SECRET_KEY=Key.load(settings.secret_key.get_secret_value(), "HS256"),
        # The session row that a token names decides when it expires.
        JWT_ACCESS_TOKEN_EXPIRES=False,
    )

    init_database(app, settings, use_request_timeouts)
    init_sockets(app, settings, use_message_queue)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    jwt.init_app(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)
    if settings.trusted_proxy_count:
        trust_proxies(app, settings.trusted_proxy_count)

    register_request_logging(app)
    register_request_hooks(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def trust_proxies(app: Flask, proxy_count: int) -> None:
    """Read the client address from X-Forwarded-For. URLs come from PUBLIC_URL, not headers."""
    middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=0)
    app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's way to add middleware.


def init_sockets(app: Flask, settings: Settings, use_message_queue: bool) -> None:
    message_queue = RedisMessageQueue(settings.redis_url, f"{settings.redis_key_prefix}:socketio")
    socketio.init_app(
        app,
        async_mode="gevent",
        # Concurrent handlers would reorder the messages of one socket.
        async_handlers=False,
        transports=["websocket"],
        serializer=JsonPacket,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        client_manager=message_queue if use_message_queue else None,
    )
    register_socket_handlers()
