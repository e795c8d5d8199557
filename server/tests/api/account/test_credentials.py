import pytest

from tests.factories.users import PASSWORD, create_user
from tests.support.account import NEW_PASSWORD, build_wrong_code, receive_code, sign_in
from tests.support.clients import create_client, get_error

EMAIL = "elif@example.com"
NEW_EMAIL = "new@example.com"
PASSWORD_ROUTES = [
    ("PUT", "/me/password", {"newPassword": NEW_PASSWORD}),
    ("POST", "/me/email-change-codes", {"email": NEW_EMAIL}),
    ("DELETE", "/me", {}),
]


@pytest.fixture
def user():
    return create_user(email=EMAIL)


@pytest.fixture
def client(user):
    return create_client(user)


def change_password(client, password=PASSWORD):
    return client.put("/me/password", json={"password": password, "newPassword": NEW_PASSWORD})


def request_email_change(client):
    return client.post("/me/email-change-codes", json={"email": NEW_EMAIL, "password": PASSWORD})


@pytest.mark.parametrize(("method", "path", "body"), PASSWORD_ROUTES)
def test_incorrect_password_returns_403(client, method, path, body):
    response = client.open(path, method=method, json=body | {"password": "wrong"})

    assert get_error(response) == (403, "incorrect_password")


@pytest.mark.parametrize(("method", "path", "body"), PASSWORD_ROUTES)
def test_password_routes_share_a_limit_of_five_failures(client, method, path, body):
    for _ in range(5):
        change_password(client, "wrong")

    response = client.open(path, method=method, json=body | {"password": PASSWORD})

    assert get_error(response) == (429, "rate_limited")


def test_password_change_replaces_the_password(client):
    change_password(client)

    assert sign_in(EMAIL, PASSWORD).status_code == 401
    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_password_change_keeps_only_the_current_session(user, client):
    other_client = create_client(user)

    change_password(client)

    assert (client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_password_change_revokes_a_pending_email_change(client, mail_server):
    request_email_change(client)
    code = receive_code(mail_server)

    change_password(client)

    assert get_error(client.put("/me/email", json={"code": code})) == (422, "invalid_code")


def test_revoking_other_sessions_affects_only_the_users_other_devices(user, client):
    clients = [client, create_client(user), create_client(create_user())]

    client.delete("/me/other-sessions")

    assert [device.get("/me").status_code for device in clients] == [200, 401, 200]


def test_mailed_code_verifies_the_email(client, mail_server):
    client.post("/me/email-verification-codes")

    client.put("/me/email-verification", json={"code": receive_code(mail_server)})

    assert client.get("/me").json["emailVerifiedAt"] is not None


def test_wrong_code_leaves_the_email_unverified(client, mail_server):
    client.post("/me/email-verification-codes")

    client.put("/me/email-verification", json={"code": build_wrong_code(receive_code(mail_server))})

    assert client.get("/me").json["emailVerifiedAt"] is None


def test_email_is_unchanged_until_the_code_is_confirmed(client):
    request_email_change(client)

    assert client.get("/me").json["email"] == EMAIL


def test_confirmed_email_change_moves_the_sign_in_address(client, mail_server):
    request_email_change(client)

    client.put("/me/email", json={"code": receive_code(mail_server)})

    assert sign_in(EMAIL, PASSWORD).status_code == 401
    assert sign_in(NEW_EMAIL, PASSWORD).status_code == 200


def test_email_change_notifies_the_previous_address(client, mail_server):
    request_email_change(client)

    client.put("/me/email", json={"code": receive_code(mail_server)})

    assert [mail["To"] for mail in mail_server.receive_due_mail()] == [NEW_EMAIL, EMAIL]


def test_email_change_revokes_a_reset_code_sent_to_the_previous_address(client, mail_server):
    client.post("/auth/password-reset-codes", json={"email": EMAIL})
    reset = {"email": NEW_EMAIL, "code": receive_code(mail_server), "newPassword": NEW_PASSWORD}
    request_email_change(client)

    client.put("/me/email", json={"code": receive_code(mail_server)})

    assert get_error(client.post("/auth/password-reset", json=reset)) == (422, "invalid_code")


def test_taken_email_is_revealed_only_with_its_code(client, mail_server):
    create_user(email=NEW_EMAIL)

    code_response = request_email_change(client)
    change_response = client.put("/me/email", json={"code": receive_code(mail_server)})

    assert code_response.status_code == 204
    assert get_error(change_response) == (409, "email_taken")
