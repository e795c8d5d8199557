import pytest

from tests.factories.users import create_user
from tests.support.clients import create_client, get_error


def test_unknown_route_returns_the_error_body():
    assert get_error(create_client().get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_the_error_body():
    assert get_error(create_client().put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("{", id="truncated"),
        pytest.param("[]", id="not an object"),
        pytest.param("[" * 5000 + "]" * 5000, id="deep nesting"),
        pytest.param('{"bio": "\\ud800"}', id="lone surrogate"),
        pytest.param(b'{"bio": "\xff"}', id="invalid UTF-8"),
    ],
)
def test_malformed_json_returns_422(body):
    response = create_client(create_user()).patch("/me", data=body, mimetype="application/json")

    assert get_error(response) == (422, "invalid_input")


def test_oversized_body_returns_413():
    response = create_client(create_user()).patch("/me", json={"bio": "x" * 300_000})

    assert get_error(response) == (413, "payload_too_large")


def test_request_with_only_optional_fields_needs_no_body(client):
    assert client.patch("/me").status_code == 200
