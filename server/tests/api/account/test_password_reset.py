from datetime import timedelta
from functools import partial

import pytest
from limits import RateLimitItemPerDay

from derkenar.database import commit_transaction
from derkenar.models.account_code import AccountCode
from derkenar.models.user import Locale
from derkenar.services.account import passwords
from derkenar.services.account.codes import delete_expired_codes
from derkenar.utils.clock import get_current_time
from tests.factories.users import PASSWORD, create_user
from tests.support.account import (
    NEW_PASSWORD,
    build_wrong_code,
    create_anonymous_client,
    receive_code,
    sign_in,
)
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows

EMAIL = "elif@example.com"
UNKNOWN_EMAIL = "unknown@example.com"
CLIENT_ADDRESS = "127.0.0.1"
OTHER_CLIENT_ADDRESS = "127.0.0.2"


@pytest.fixture(autouse=True)
def user():
    return create_user(email=EMAIL, locale=Locale.EN)


@pytest.fixture
def code(mail_server):
    request_code()
    return receive_code(mail_server)


def request_code(email=EMAIL, client_address=CLIENT_ADDRESS):
    client = create_anonymous_client(client_address)
    return client.post("/auth/password-reset-codes", json={"email": email})


def prepare_reset(code, email=EMAIL, client_address=CLIENT_ADDRESS):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return partial(create_anonymous_client(client_address).post, "/auth/password-reset", json=body)


def reset_password(code, email=EMAIL, client_address=CLIENT_ADDRESS):
    return prepare_reset(code, email, client_address)()


def test_code_is_mailed_in_the_users_locale(mail_server):
    request_code("Elif@Example.com")

    [mail] = mail_server.receive_due_mail()
    assert (mail["To"], mail["Subject"]) == (EMAIL, "Reset your Derkenar password")


def test_reset_replaces_the_password(code):
    reset_password(code)

    assert sign_in(EMAIL, PASSWORD).status_code == 401
    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_reset_replaces_all_sessions_with_a_new_one(user, code):
    previous_client = create_client(user)

    token = reset_password(code).json["token"]

    assert previous_client.get("/me").status_code == 401
    assert create_client(token=token).get("/me").status_code == 200


def test_reset_verifies_the_email(code):
    assert reset_password(code).json["user"]["emailVerifiedAt"] is not None


def test_concurrent_resets_use_a_code_once(code):
    responses = run_concurrently([prepare_reset(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_expires_after_ten_minutes(code, time_machine, minutes, expected_status):
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert reset_password(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(code, failure_count, expected_status):
    for _ in range(failure_count):
        reset_password(build_wrong_code(code))

    assert reset_password(code).status_code == expected_status


def test_concurrent_attempts_stop_at_five(code):
    run_concurrently([prepare_reset(build_wrong_code(code))] * 10)

    assert count_rows(AccountCode, AccountCode.attempt_count == 5) == 1


def test_code_does_not_reset_another_account(code):
    assert get_error(reset_password(code, create_user().email)) == (422, "invalid_code")


def test_verification_code_does_not_reset_the_password(user, mail_server):
    create_client(user).post("/me/email-verification-codes")

    assert get_error(reset_password(receive_code(mail_server))) == (422, "invalid_code")


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_code_requests_answer_alike_with_and_without_an_account(email):
    statuses = [request_code(email).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_wrong_code_answers_like_an_unknown_email(code):
    assert reset_password(build_wrong_code(code)).json == reset_password(code, UNKNOWN_EMAIL).json


def test_code_requests_are_limited_to_ten_a_day(time_machine):
    statuses = []
    for _ in range(11):
        time_machine.move_to(get_current_time() + timedelta(hours=1))
        statuses.append(request_code().status_code)

    assert statuses == [204] * 10 + [429]


def test_another_client_cannot_use_up_the_code_requests():
    for _ in range(6):
        request_code(client_address=OTHER_CLIENT_ADDRESS)

    assert request_code().status_code == 204


def test_client_that_keeps_guessing_cannot_exhaust_a_new_code(mail_server):
    for _ in range(10):
        reset_password("00000000", client_address=OTHER_CLIENT_ADDRESS)
    request_code()
    code = receive_code(mail_server)

    for _ in range(5):
        reset_password(build_wrong_code(code), client_address=OTHER_CLIENT_ADDRESS)

    assert reset_password(code).status_code == 200


def test_code_requests_of_all_clients_share_a_limit(monkeypatch):
    monkeypatch.setattr(passwords, "EMAIL_RESET_REQUEST_LIMIT", RateLimitItemPerDay(1))
    request_code(client_address=OTHER_CLIENT_ADDRESS)

    assert get_error(request_code()) == (429, "rate_limited")


def test_cleanup_deletes_only_expired_codes(time_machine):
    request_code(create_user().email)
    time_machine.move_to(get_current_time() + timedelta(minutes=11))
    request_code()

    delete_expired_codes()
    commit_transaction()

    assert count_rows(AccountCode) == count_rows(AccountCode, AccountCode.recipient == EMAIL) == 1
