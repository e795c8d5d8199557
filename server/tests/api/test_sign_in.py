from datetime import timedelta

from derkenar.utils.clock import get_current_time
from tests.factories.users import PASSWORD, create_suspended_user, create_user
from tests.support.clients import create_client, get_error


def post_sign_in(email, password=PASSWORD, client_address="127.0.0.1"):
    return create_client().post(
        "/auth/login",
        json={"email": email, "password": password},
        environ_overrides={"REMOTE_ADDR": client_address},
    )


def fail_sign_in(email, attempt_count):
    for _ in range(attempt_count):
        post_sign_in(email, "wrong password")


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


def test_suspended_user_can_sign_in():
    assert post_sign_in(create_suspended_user().email).json["user"]["status"] == "suspended"


def test_five_failures_block_the_next_attempt():
    user = create_user()
    fail_sign_in(user.email, 5)

    response = post_sign_in(user.email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 30 * 60


def test_failures_do_not_block_another_client_address():
    user = create_user()
    fail_sign_in(user.email, 5)

    assert post_sign_in(user.email, client_address="127.0.0.2").status_code == 200


def test_failures_expire_after_30_minutes(time_machine):
    user = create_user()
    fail_sign_in(user.email, 5)

    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    assert post_sign_in(user.email).status_code == 200


def test_successful_sign_ins_do_not_count_as_failures():
    user = create_user()

    responses = [post_sign_in(user.email) for _ in range(6)]

    assert {response.status_code for response in responses} == {200}
