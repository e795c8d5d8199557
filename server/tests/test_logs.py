import json
import logging
from io import StringIO

import pytest
from sqlalchemy.exc import IntegrityError

from derkenar.logs import JsonFormatter
from tests.factories.users import create_user
from tests.support.clients import create_client


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_request_entry_names_the_route_and_the_request_id(log):
    response = create_client().get("/links/invitations/SECRETCODE")

    entry = json.loads(log.getvalue())
    assert (entry["route"], entry["status"]) == ("/links/invitations/<code>", 404)
    assert entry["request_id"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("trusted_proxy_count", "is_adopted"), [(0, False), (1, True)])
def test_request_id_comes_only_from_a_trusted_proxy(
    settings, monkeypatch, trusted_proxy_count, is_adopted
):
    monkeypatch.setattr(settings, "trusted_proxy_count", trusted_proxy_count)

    response = create_client().get("/health", headers={"X-Request-ID": "from-the-proxy"})

    assert (response.headers["X-Request-ID"] == "from-the-proxy") is is_adopted


def test_unhandled_error_is_logged_without_its_url_or_message(app, log, monkeypatch):
    def raise_error(**path_parameters):
        raise ValueError(path_parameters)

    endpoint, _ = app.url_map.bind("").match("/invitations/SECRETCODE")
    monkeypatch.setitem(app.view_functions, endpoint, raise_error)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = create_client(create_user()).get("/invitations/SECRETCODE")

    assert response.json["code"] == "internal_error"
    assert "builtins.ValueError" in log.getvalue()
    assert "SECRETCODE" not in log.getvalue()


def test_database_error_is_logged_without_its_row(log):
    create_user(email="private@example.com")
    with pytest.raises(IntegrityError) as error:
        create_user(email="private@example.com")

    logging.error("Insert failed", exc_info=error.value)

    assert "uq_users_email" in log.getvalue()
    assert "private@example.com" not in log.getvalue()
