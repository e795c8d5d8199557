from datetime import timedelta

import pytest

from derkenar.models.session import UserSession
from derkenar.services.sessions import delete_expired_sessions
from derkenar.utils.clock import get_current_time
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows


@pytest.mark.parametrize("token", [None, "not-a-token", "a.b.c"])
def test_missing_or_invalid_token_returns_401(token):
    assert get_error(create_client(token=token).get("/me")) == (401, "unauthorized")


def test_sign_out_revokes_the_token():
    client = create_client(create_user())

    client.post("/auth/logout")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in():
    user = create_user()
    other_client = create_client(user)

    create_client(user).post("/auth/logout")

    assert other_client.get("/me").status_code == 200


def test_session_expires_after_90_idle_days(time_machine):
    client = create_client(create_user())

    time_machine.move_to(get_current_time() + timedelta(days=90, minutes=1))

    assert client.get("/me").status_code == 401


def test_use_extends_a_session(time_machine):
    client = create_client(create_user())
    time_machine.move_to(get_current_time() + timedelta(days=89))
    client.get("/me")

    time_machine.shift(timedelta(days=89))

    assert client.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_sessions(time_machine):
    create_client(create_user())
    time_machine.move_to(get_current_time() + timedelta(days=91))
    active_client = create_client(create_user())

    delete_expired_sessions()

    assert (count_rows(UserSession), active_client.get("/me").status_code) == (1, 200)
