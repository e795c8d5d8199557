from datetime import timedelta

import pytest

from derkenar.services import auth
from derkenar.utils.clock import get_current_time
from derkenar.utils.passwords import verify_password
from tests.factories.users import PASSWORD, create_suspended_user, create_user
from tests.support.account import NEW_PASSWORD, create_anonymous_client
from tests.support.clients import get_error


def post_sign_in(email, password=PASSWORD, client_address="127.0.0.1"):
    client = create_anonymous_client(client_address)
    return client.post("/auth/login", json={"email": email, "password": password})


def fail_sign_in(email, attempt_count, client_address="127.0.0.1"):
    for _ in range(attempt_count):
        post_sign_in(email, "wrong password", client_address)


def test_sign_in_ignores_email_case_and_surrounding_spaces():
    user = create_user(email="elif@example.com")

    assert post_sign_in("  Elif@EXAMPLE.com ").json["user"]["id"] == str(user.id)


def test_wrong_password_returns_401():
    response = post_sign_in(create_user().email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_answers_like_a_wrong_password():
    expected = post_sign_in(create_user().email, "wrong password")

    response = post_sign_in("unknown@example.com")

    assert (response.status_code, response.json) == (expected.status_code, expected.json)


def test_password_that_is_replaced_during_its_check_returns_401(user, client, monkeypatch):
    def verify_after_password_change(password, password_hash):
        client.put("/me/password", json={"password": PASSWORD, "newPassword": NEW_PASSWORD})
        return verify_password(password, password_hash)

    monkeypatch.setattr(auth, "verify_password", verify_after_password_change)

    assert get_error(post_sign_in(user.email)) == (401, "invalid_credentials")


def test_suspended_user_can_sign_in():
    assert post_sign_in(create_suspended_user().email).json["user"]["status"] == "suspended"


def test_five_failures_block_the_next_attempt():
    user = create_user()
    fail_sign_in(user.email, 5)

    response = post_sign_in(user.email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 30 * 60


@pytest.mark.parametrize(
    ("failed_address", "other_address"),
    [
        ("127.0.0.1", "127.0.0.2"),
        ("::ffff:127.0.0.1", "::ffff:127.0.0.2"),
        ("2001:db8:0:1::1", "2001:db8:0:2::1"),
    ],
)
def test_failures_do_not_block_another_client_address(failed_address, other_address):
    user = create_user()
    fail_sign_in(user.email, 5, failed_address)

    assert post_sign_in(user.email, client_address=other_address).status_code == 200


def test_addresses_of_one_ipv6_network_share_their_failures():
    user = create_user()
    fail_sign_in(user.email, 5, "2001:db8::1")

    assert post_sign_in(user.email, client_address="2001:db8::2").status_code == 429


def test_failures_expire_after_30_minutes(time_machine):
    user = create_user()
    fail_sign_in(user.email, 5)

    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    assert post_sign_in(user.email).status_code == 200


def test_successful_sign_ins_do_not_count_as_failures():
    user = create_user()

    responses = [post_sign_in(user.email) for _ in range(6)]

    assert {response.status_code for response in responses} == {200}
