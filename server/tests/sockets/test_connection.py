from contextvars import Context

from derkenar.database import commit_transaction
from derkenar.models.socket_connection import SocketConnection
from derkenar.schemas.base import ResponseModel
from derkenar.services.realtime import emit_to_users
from tests.factories.users import create_user
from tests.support.clients import connect_socket, create_client, create_token
from tests.support.database import count_rows


def emit_test_event(user_ids):
    emit_to_users(user_ids, "test", ResponseModel())
    commit_transaction()


def test_invalid_token_is_refused():
    assert not connect_socket(token="not-a-token").is_connected()


def test_event_reaches_every_device_of_the_user():
    user = create_user()
    sockets = [connect_socket(user), connect_socket(user)]

    emit_test_event([user.id])

    assert [socket.get_payloads("test") for socket in sockets] == [[{}], [{}]]


def test_event_without_recipients_reaches_nobody():
    socket = connect_socket(create_user())

    emit_test_event([])

    assert socket.get_payloads("test") == []


def test_signed_out_socket_receives_nothing():
    user = create_user()
    token = create_token(user)
    socket = connect_socket(token=token)
    create_client(token=token).post("/auth/logout")

    emit_test_event([user.id])

    assert socket.get_payloads("test") == []


def test_disconnecting_keeps_the_other_connection_of_the_session():
    token = create_token(create_user())
    old_socket = connect_socket(token=token)
    connect_socket(token=token)

    Context().run(old_socket.disconnect)

    assert count_rows(SocketConnection) == 1
