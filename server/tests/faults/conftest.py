"""Fault tests run alone (`npm run test:faults`), on a PostgreSQL and a Redis of their own."""

from contextlib import ExitStack, closing
from tempfile import TemporaryDirectory

import pytest

from tests.faults.support.celery import run_celery_scheduler
from tests.faults.support.mail import run_mail_server
from tests.faults.support.services import PostgresServer, RedisServer
from tests.support.chat import ChatClient
from tests.support.clients import create_token
from tests.support.mail import find_free_port
from tests.support.network_socket import NetworkSocket
from tests.support.processes import run_api_server
from tests.support.settings import build_settings


@pytest.fixture(scope="session")
def postgres_server():
    # Not tmp_path, whose parent directory only the current user may enter.
    with TemporaryDirectory() as data_directory:
        server = PostgresServer(data_directory)
        server.start()
        yield server
        server.stop()


@pytest.fixture(scope="session")
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def settings(postgres_server, redis_server, tmp_path_factory):
    return build_settings(
        database_url=postgres_server.url,
        redis_url=redis_server.url,
        media_storage_url=str(tmp_path_factory.mktemp("media")),
        mail_server="127.0.0.1",
        mail_port=find_free_port(),
        mail_use_tls=False,
    )


@pytest.fixture(scope="session")
def api_server(app, settings):
    with run_api_server(settings) as server:
        yield server


@pytest.fixture(scope="session")
def second_api_server(app, settings):
    with run_api_server(settings) as server:
        yield server


@pytest.fixture(scope="session")
def celery_scheduler(app, settings, tmp_path_factory):
    with run_celery_scheduler(settings, tmp_path_factory.mktemp("celery") / "schedule") as process:
        yield process


@pytest.fixture
def mail_server(settings):
    with run_mail_server(settings.mail_port) as server:
        yield server


@pytest.fixture
def connect_chat():
    with ExitStack() as sockets:

        def connect_client(server, user, club):
            socket = NetworkSocket(server.address, create_token(user))
            client = ChatClient(user, club, sockets.enter_context(closing(socket)))
            client.join_channel()
            return client

        yield connect_client
