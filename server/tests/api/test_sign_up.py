import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.user import User
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error

VALID_BODY = {
    "email": "elif@example.com",
    "password": "long enough",
    "displayName": "Elif Aydın",
    "handle": "elifokur",
}


def post_sign_up(**overrides):
    return create_client().post("/auth/signup", json=VALID_BODY | overrides)


def test_sign_up_returns_a_token_for_the_new_user():
    token = post_sign_up(city="İzmir").json["token"]

    user = create_client(token=token).get("/me").json

    assert (user["handle"], user["city"], user["rulesAcceptedAt"]) == ("elifokur", "İzmir", None)


def test_sign_up_stores_an_argon2_hash():
    post_sign_up()

    assert db.session.scalar(select(User.password_hash)).startswith("$argon2id$")


@pytest.mark.parametrize("email", ["elif@example.com", " ELIF@Example.com ", "ELİF@example.com"])
def test_sign_up_returns_409_when_email_is_taken(email):
    create_user(email="elif@example.com")

    assert get_error(post_sign_up(email=email)) == (409, "email_taken")


def test_sign_up_returns_409_when_handle_is_taken():
    create_user(handle="elifokur")

    assert get_error(post_sign_up()) == (409, "handle_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "elif"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "Elif"),
        ("handle", "ışık"),
        ("displayName", "   "),
        ("displayName", "Elif\0"),
        ("city", "Berlin"),
        ("role", "moderator"),
    ],
)
def test_sign_up_names_the_invalid_field(field, value):
    response = post_sign_up(**{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_forty_users_can_sign_up_from_one_address():
    responses = [
        post_sign_up(email=f"guest{index}@example.com", handle=f"guest{index}")
        for index in range(40)
    ]

    assert {response.status_code for response in responses} == {201}


@pytest.mark.parametrize(("handle", "expected"), [("elifokur", False), ("elif", True)])
def test_handle_availability(handle, expected):
    create_user(handle="elifokur")

    response = create_client().get(f"/auth/handle-availability?handle={handle}")

    assert response.json == {"isAvailable": expected}
