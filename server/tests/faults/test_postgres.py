from functools import partial

import pytest

from derkenar.database import lock_row
from derkenar.extensions import db
from tests.factories.clubs import add_member, create_club
from tests.factories.posts import create_post
from tests.factories.users import create_user
from tests.faults.support.celery import run_celery_worker
from tests.faults.support.mail import queue_mails
from tests.faults.support.services import stop_temporarily
from tests.faults.support.waiting import wait_until
from tests.faults.support.write_load import run_write_load
from tests.support.clients import create_token, run_concurrently
from tests.support.network_socket import NetworkSocket

SHUTDOWN_MODES = ["fast", "immediate"]


def restart_postgres(postgres_server, mode="immediate"):
    db.session.commit()
    postgres_server.stop(mode)
    postgres_server.start()


@pytest.mark.parametrize("mode", SHUTDOWN_MODES)
def test_restart_loses_and_doubles_no_write(api_server, postgres_server, mode):
    with run_write_load(api_server) as load, stop_temporarily(postgres_server, mode=mode):
        wait_until(lambda: load.failures)

    assert set(load.failures) == {"service_unavailable"}
    load.assert_each_write_stored_once()


@pytest.mark.parametrize("mode", SHUTDOWN_MODES)
def test_first_requests_after_a_restart_succeed(api_server, postgres_server, mode):
    requests = [partial(api_server.send_request, "GET", "/me", create_token(create_user()))] * 20
    run_concurrently(requests)

    restart_postgres(postgres_server, mode)

    assert {response.status_code for response in run_concurrently(requests)} == {200}


def test_outage_fails_readiness_but_not_liveness(api_server, postgres_server):
    with stop_temporarily(postgres_server):
        assert api_server.send_request("GET", "/health").status_code == 204
        assert api_server.send_request("GET", "/health/ready").status_code == 503

    assert api_server.send_request("GET", "/health/ready").status_code == 204


def test_socket_is_refused_during_an_outage(api_server, postgres_server):
    token = create_token(create_user())

    with (
        stop_temporarily(postgres_server),
        pytest.raises(ConnectionRefusedError, match="service_unavailable"),
    ):
        NetworkSocket(api_server.address, token)


def test_open_socket_works_after_a_restart(api_server, postgres_server, connect_chat):
    club = create_club()
    client = connect_chat(api_server, add_member(club), club)

    restart_postgres(postgres_server)

    assert client.send_message("After")["text"] == "After"


@pytest.mark.usefixtures("celery_scheduler")
def test_mail_goes_out_after_a_restart(settings, postgres_server, mail_server):
    with run_celery_worker(settings):
        queue_mails("Before")
        wait_until(lambda: "Before" in mail_server.list_subjects())

        restart_postgres(postgres_server)
        queue_mails("After")

        wait_until(lambda: "After" in mail_server.list_subjects())


def test_request_for_a_locked_row_times_out(api_server):
    post = create_post(create_user())
    token = create_token(create_user())
    lock_row(post)

    response = api_server.send_request("PUT", f"/posts/{post.id}/like", token)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")
