from functools import partial

import pytest

from tests.factories.clubs import add_member, create_club
from tests.factories.users import PASSWORD, create_user
from tests.faults.support.celery import run_celery_worker
from tests.faults.support.connections import wait_for_transport_close
from tests.faults.support.mail import queue_mails
from tests.faults.support.services import stop_temporarily, suspend_process
from tests.faults.support.waiting import wait_until
from tests.faults.support.write_load import run_write_load
from tests.support.clients import create_token, run_concurrently
from tests.support.processes import run_api_server


def test_writes_succeed_throughout_an_outage(api_server, redis_server):
    with run_write_load(api_server) as load, stop_temporarily(redis_server):
        load.wait_for_writes()

    assert load.failures == []
    load.assert_each_write_stored_once()


def test_user_signs_in_and_reads_during_an_outage(api_server, redis_server):
    credentials = {"email": create_user().email, "password": PASSWORD}

    with stop_temporarily(redis_server):
        token = api_server.send_request("POST", "/auth/login", json=credentials).json()["token"]

        assert api_server.send_request("GET", "/feed", token).status_code == 200
        assert api_server.send_request("GET", "/health/ready").status_code == 204


def test_hanging_redis_does_not_exhaust_the_pool(settings, redis_server):
    followee = create_user()
    create_token(followee)
    path = f"/users/{followee.id}/follow"
    tokens = [create_token(create_user()) for _ in range(50)]
    # If each write waited for Redis with the one connection, the last would time out.
    small_pool_settings = settings.model_copy(update={"database_pool_size": 1})

    with run_api_server(small_pool_settings) as server, suspend_process(redis_server.process):
        calls = [partial(server.send_request, "PUT", path, token) for token in tokens]
        responses = run_concurrently(calls)

    assert [response.text for response in responses if not response.ok] == []


def test_chat_recovers_a_message_sent_during_an_outage(
    api_server, second_api_server, redis_server, connect_chat
):
    club = create_club()
    sender = connect_chat(api_server, add_member(club), club)
    recipient = connect_chat(second_api_server, add_member(club), club)

    with stop_temporarily(redis_server):
        sender.send_message("During")

    wait_for_transport_close(sender.socket)
    wait_for_transport_close(recipient.socket)
    assert connect_chat(second_api_server, recipient.user, club).list_history_texts() == ["During"]


def test_chat_crosses_processes_after_a_restart(
    api_server, second_api_server, redis_server, connect_chat
):
    club = create_club()
    servers = [api_server, second_api_server]
    clients = [connect_chat(server, add_member(club), club) for server in servers]
    redis_server.stop()
    redis_server.start()
    for client in clients:
        wait_for_transport_close(client.socket)
    sender, recipient = [connect_chat(server, add_member(club), club) for server in servers]

    message = sender.send_message()

    assert recipient.socket.wait_for_payloads("message:new", 1) == [message]


@pytest.mark.usefixtures("celery_scheduler")
def test_mail_queued_during_an_outage_goes_out(settings, redis_server, mail_server):
    with run_celery_worker(settings):
        queue_mails("Before")
        wait_until(lambda: mail_server.messages)

        with stop_temporarily(redis_server):
            queue_mails("During")

        wait_until(lambda: mail_server.list_subjects() == ["Before", "During"])
