from functools import partial

import pytest
from limits import RateLimitItemPerMinute

from derkenar.integrations.rate_limits import init_rate_limits
from tests.factories.users import PASSWORD, create_user
from tests.support.clients import connect_socket, create_client, get_error, run_concurrently
from tests.support.mail import find_free_port


@pytest.fixture
def low_limits(monkeypatch):
    monkeypatch.setattr("derkenar.api.request_hooks.WRITE_LIMIT", RateLimitItemPerMinute(1))
    monkeypatch.setattr("derkenar.sockets.dispatch.EVENT_LIMIT", RateLimitItemPerMinute(1))


@pytest.fixture
def replace_limiter(app, settings, monkeypatch):
    """Give the application the limiter of a new process."""
    monkeypatch.setattr(app, "extensions", app.extensions.copy())
    return lambda **changes: init_rate_limits(app, settings.model_copy(update=changes))


def send_write(user):
    return create_client(user).put("/me/rules-acceptance")


def test_forty_users_sign_up_from_one_address():
    client = create_client()

    def sign_up(handle):
        account = {"email": f"{handle}@example.com", "password": PASSWORD, "handle": handle}
        return client.post("/auth/signup", json=account | {"displayName": "Reader"}).status_code

    statuses = run_concurrently([partial(sign_up, f"cafe{index}") for index in range(40)])

    assert set(statuses) == {201}


def test_write_over_the_limit_returns_retry_after(low_limits):
    user = create_user()
    send_write(user)

    response = send_write(user)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_write_limit_affects_neither_reads_nor_other_users(low_limits):
    user = create_user()
    send_write(user)

    assert create_client(user).get("/me").status_code == 200
    assert send_write(create_user()).status_code == 200


def test_write_limit_holds_in_another_process(low_limits, replace_limiter):
    user = create_user()
    send_write(user)

    replace_limiter()

    assert send_write(user).status_code == 429


def test_write_limit_holds_per_process_without_redis(low_limits, replace_limiter):
    user = create_user()

    replace_limiter(redis_url=f"redis://127.0.0.1:{find_free_port()}")

    assert [send_write(user).status_code for _ in range(2)] == [200, 429]


def test_event_limit_covers_all_sockets_of_a_user(low_limits):
    user = create_user()
    connect_socket(user).call("channel:join", {})

    assert connect_socket(user).call("channel:join", {})["error"]["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_code"),
    [
        ("/posts", 257 * 1024, "payload_too_large"),
        ("/shelf-imports", 11 * 1024 * 1024, "import_file_too_large"),
        ("/media", 11 * 1024 * 1024, "photo_too_large"),
    ],
)
def test_oversized_body_is_refused_by_its_header(path, byte_count, expected_code):
    client = create_client(create_user())
    environment = {"CONTENT_LENGTH": str(byte_count)}

    response = client.post(path, mimetype="multipart/form-data", environ_overrides=environment)

    assert get_error(response) == (413, expected_code)
