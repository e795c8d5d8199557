import os
from uuid import uuid4

import flask_migrate
import pytest
from redis import Redis

from derkenar.app import create_app
from derkenar.extensions import db
from tests.factories.books import create_book
from tests.factories.clubs import create_club
from tests.factories.users import create_user
from tests.support.clients import create_client
from tests.support.database import create_temporary_database, delete_all_rows
from tests.support.mail import MailServer
from tests.support.settings import build_settings


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    name = f"derkenar_test_{uuid4().hex[:12]}"
    with create_temporary_database(name) as database_url:
        yield build_settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
            redis_key_prefix=name,
            media_storage_url=str(tmp_path_factory.mktemp("media")),
        )


@pytest.fixture(scope="session")
def app(settings):
    # Flask-SocketIO's test client refuses a message queue.
    app = create_app(settings, use_message_queue=False)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app, settings):
    """Give the test its own database session, and delete its rows and Redis keys afterwards."""
    with app.app_context():
        yield
        db.session.remove()
        delete_all_rows()
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.keys(f"{settings.redis_key_prefix}:*"):
            redis.delete(key)


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def club(owner):
    return create_club(owner)


@pytest.fixture
def book():
    return create_book()


@pytest.fixture
def mail_server(settings, monkeypatch):
    server = MailServer()
    server.controller.start()
    monkeypatch.setattr(settings, "mail_server", "127.0.0.1")
    monkeypatch.setattr(settings, "mail_port", server.controller.port)
    monkeypatch.setattr(settings, "mail_use_tls", False)
    yield server
    server.controller.stop()
