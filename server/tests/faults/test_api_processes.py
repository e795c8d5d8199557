import json
import os
import signal
import subprocess
from contextlib import ExitStack

import pytest
from websocket import ABNF

from derkenar.app import MAX_SOCKET_MESSAGE_BYTES
from derkenar.services.auth import FAILED_SIGN_IN_LIMIT
from derkenar.sockets.dispatch import EVENT_LIMIT
from tests.factories.clubs import add_member, create_club
from tests.factories.media import encode_image
from tests.factories.users import create_user
from tests.faults.support.connections import start_slow_request, wait_for_transport_close
from tests.faults.support.write_load import run_write_load
from tests.support.clients import create_token
from tests.support.processes import REQUEST_TIMEOUT_SECONDS, run_api_server


def kill_worker(server):
    worker_pid = subprocess.check_output(["pgrep", "-P", str(server.process.pid)])
    os.kill(int(worker_pid), signal.SIGKILL)


def attempt_sign_in(server, forwarded_for):
    body = {"email": "elif@example.com", "password": "wrong password"}
    headers = {"X-Forwarded-For": forwarded_for}
    return server.send_request("POST", "/auth/login", json=body, headers=headers).json()["code"]


def test_killed_worker_loses_and_doubles_no_write(api_server):
    with run_write_load(api_server) as load:
        kill_worker(api_server)

    assert set(load.failures) == {"network_error"}
    load.assert_each_write_stored_once()


def test_shutdown_closes_sockets_and_completes_requests(settings, connect_chat):
    club = create_club()
    user = add_member(club)
    body = b'{"bio": "Sent during shutdown"}'
    request = ("PATCH /me", create_token(user), "application/json", len(body))

    with run_api_server(settings) as server, start_slow_request(server, *request) as connection:
        client = connect_chat(server, user, club)
        server.process.terminate()
        wait_for_transport_close(client.socket)
        connection.send(body)

        assert json.load(connection.getresponse())["bio"] == "Sent during shutdown"
        connection.close()
        assert server.process.wait(REQUEST_TIMEOUT_SECONDS) == 0


@pytest.mark.parametrize(
    ("operation", "content_type"),
    [
        ("POST /media", "multipart/form-data; boundary=x"),
        ("POST /shelf-imports", "multipart/form-data; boundary=x"),
        ("PATCH /me", "multipart/form-data; boundary=x"),
        ("PATCH /me", "application/json"),
    ],
)
def test_slow_bodies_do_not_exhaust_the_pool(api_server, settings, operation, content_type):
    token = create_token(create_user())

    with ExitStack() as stack:
        for _ in range(settings.database_pool_size * 2):
            stack.enter_context(start_slow_request(api_server, operation, token, content_type, 99))

            assert api_server.send_request("GET", "/me", token).status_code == 200


def test_http_limit_spans_processes_and_ignores_forwarded_for(api_server, second_api_server):
    for index in range(FAILED_SIGN_IN_LIMIT.amount):
        attempt_sign_in(api_server, f"192.0.2.{index}")

    assert attempt_sign_in(second_api_server, "192.0.2.99") == "rate_limited"


def test_socket_limit_spans_processes(api_server, second_api_server, connect_chat):
    club = create_club()
    user = add_member(club)
    first_device = connect_chat(api_server, user, club)
    second_device = connect_chat(second_api_server, user, club)

    for _ in range(EVENT_LIMIT.amount):
        first_device.socket.call("channel:join", {})

    assert second_device.get_error_code("channel:join") == "rate_limited"


def test_trusted_proxy_supplies_the_client_address(settings):
    with run_api_server(settings.model_copy(update={"trusted_proxy_count": 1})) as server:
        for index in range(FAILED_SIGN_IN_LIMIT.amount):
            attempt_sign_in(server, f"198.51.100.{index}, 192.0.2.1")

        assert attempt_sign_in(server, "192.0.2.1") == "rate_limited"
        assert attempt_sign_in(server, "192.0.2.2") == "invalid_credentials"


def test_log_is_json_without_secrets_or_text(settings, connect_chat, capfd):
    club = create_club(invitation_code="SECRETCODE")
    user = add_member(club)
    token = create_token(user)

    with run_api_server(settings) as server:
        photo = server.send_request("POST", "/media", token, files={"file": encode_image()}).json()
        server.send_request("GET", photo["url"].removeprefix(settings.public_url))
        connect_chat(server, user, club).send_message("Private text")
        response = server.send_request("GET", "/invitations/SECRETCODE", token)

    log = capfd.readouterr().err
    entries = [json.loads(line) for line in log.splitlines()]
    assert entries[-1]["request_id"] == response.headers["X-Request-ID"]
    for secret in (token, "signature", "Private text", "SECRETCODE"):
        assert secret not in log


@pytest.mark.parametrize(
    "frame",
    ["4", "42", "42{}", "42[[]]", '42["typing",', "49", f"42{'[' * 50_000}", f"42[{'9' * 5000}]"],
    ids=lambda frame: frame[:12],
)
def test_malformed_socket_frame_leaves_the_socket_usable(api_server, connect_chat, frame):
    club = create_club()
    client = connect_chat(api_server, add_member(club), club)

    client.socket.connection.send(frame)

    assert client.send_message("After")["text"] == "After"


def test_oversized_socket_frame_closes_the_socket(api_server, connect_chat):
    club = create_club()
    client = connect_chat(api_server, add_member(club), club)

    client.socket.emit("message:send", "x" * MAX_SOCKET_MESSAGE_BYTES)

    assert client.socket.connection.recv_frame().opcode == ABNF.OPCODE_CLOSE
