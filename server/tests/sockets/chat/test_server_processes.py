"""Chat over real WebSockets, between two gunicorn processes that share PostgreSQL and Redis."""

from contextlib import ExitStack, closing

import pytest

from tests.factories.chat import create_conversation
from tests.factories.clubs import add_member
from tests.support.chat import ChatClient
from tests.support.clients import create_token
from tests.support.network_socket import NetworkSocket
from tests.support.processes import run_api_server


@pytest.fixture(scope="module")
def servers(app, settings):
    with run_api_server(settings) as first_server, run_api_server(settings) as second_server:
        yield first_server, second_server


@pytest.fixture
def connect_client(club):
    with ExitStack() as sockets:

        def connect(server, user, token=None):
            socket = NetworkSocket(server.address, token or create_token(user))
            client = ChatClient(user, club, sockets.enter_context(closing(socket)))
            client.join_channel()
            return client

        yield connect


def test_message_reaches_a_member_on_another_process(servers, connect_client, club, owner_user):
    sender = connect_client(servers[0], owner_user)
    recipient = connect_client(servers[1], add_member(club))

    sent = sender.send_message()

    assert recipient.socket.wait_for_payloads("message:new", 1) == [sent]


def test_messages_of_one_sender_arrive_in_order(servers, connect_client, club, owner_user):
    sender = connect_client(servers[0], owner_user)
    recipient = connect_client(servers[1], add_member(club))
    texts = [str(number) for number in range(100)]

    for text in texts:
        sender.socket.emit("message:send", {"channel": sender.channel, "text": text})

    recipient.socket.wait_for_payloads("message:new", len(texts))
    assert recipient.list_received_texts() == texts


def test_concurrent_messages_have_one_order_for_everyone(servers, connect_client, club):
    clients = [connect_client(server, add_member(club)) for server in servers * 2]

    for number in range(25):
        for client in clients:
            client.socket.emit("message:send", {"channel": client.channel, "text": str(number)})

    deliveries = [client.socket.wait_for_payloads("message:new", 100) for client in clients]
    history = clients[0].call("message:history", limit=200)["items"]
    assert [message["sequence"] for message in history] == list(range(1, 101))
    for messages in deliveries:
        assert sorted(messages, key=lambda message: message["sequence"]) == history


def test_retry_through_another_process_does_not_duplicate(servers, connect_client, owner_user):
    devices = [connect_client(server, owner_user) for server in servers]
    texts = [str(number) for number in range(20)]

    for text in texts:
        for device in devices:
            payload = {"channel": device.channel, "text": text, "clientMessageId": text}
            device.socket.emit("message:send", payload)

    assert [device.list_history_texts() for device in devices] == [texts, texts]


def test_removed_member_receives_nothing_more(servers, connect_client, club, owner_user):
    owner = connect_client(servers[0], owner_user)
    removed = connect_client(servers[1], add_member(club))
    direct_chat = ChatClient(
        owner_user, create_conversation(owner_user, removed.user), owner.socket
    )
    member_path = f"/clubs/{club.id}/members/{removed.user.id}"

    servers[0].send_request("DELETE", member_path, create_token(owner_user)).raise_for_status()
    owner.send_message("For members")
    # One process publishes in order, so this arrives after anything that leaked.
    direct_chat.send_message("Direct")

    removed.socket.wait_for_payloads("message:new", 1)
    assert removed.list_received_texts() == ["Direct"]
    assert removed.get_error_code("message:history") == "members_only"


def test_signed_out_session_receives_nothing_more(servers, connect_client, club, owner_user):
    sender = connect_client(servers[0], owner_user)
    user = add_member(club)
    token = create_token(user)
    signed_out = connect_client(servers[1], user, token)
    signed_in = connect_client(servers[1], user)

    servers[0].send_request("POST", "/auth/logout", token).raise_for_status()
    sender.send_message()

    signed_in.socket.wait_for_payloads("message:new", 1)
    # The acknowledgement follows every event that the process has queued for this socket.
    assert signed_out.get_error_code("message:history") == "unauthorized"
    assert signed_out.list_received_texts() == []
