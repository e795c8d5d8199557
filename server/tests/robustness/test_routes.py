"""No request to any operation of openapi.json gets a 5xx."""

from io import BytesIO
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings

from derkenar.queries.cursors import encode_cursor
from tests.permissions.route_requests import OPENAPI, OPERATIONS, ROUTES, build_request
from tests.permissions.scenario import DEFAULT_PATH_PARAMETERS, Scenario
from tests.support.clients import create_client
from tests.support.robustness import build_extreme_bodies, list_field_names

EXAMPLE_COUNT = 5
API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
EXTREME_QUERY_VALUES = ["", "a\0b", b"\xed\xa0\x80", "-1", "9" * 40, "NaN", "%_\\'&|!:*(", "\u0301"]


def get_definition(operation):
    method, path = operation.split()
    return OPENAPI["paths"][path][method.lower()]


def list_query_names(operation):
    parameters = get_definition(operation)["parameters"]
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def get_body_content(operation):
    return get_definition(operation).get("requestBody", {}).get("content", {})


QUERY_OPERATIONS = sorted(filter(list_query_names, OPERATIONS))
BODY_OPERATIONS = sorted(filter(get_body_content, OPERATIONS))
JSON_OPERATIONS = [name for name in BODY_OPERATIONS if "application/json" in get_body_content(name)]


class AuthorizedRequest:
    """A valid request on real rows, from a user who may send it."""

    def __init__(self, operation):
        routes = [route for route in ROUTES if route.operation == operation]
        permitted_cases = (
            (route, role)
            for route in routes
            for role in ("club_admin", "moderator")
            if role not in route.expected_errors
        )
        route, role = next(permitted_cases, (routes[0], None))
        self.scenario = Scenario(role)
        self.arguments = build_request(route, self.scenario)
        self.client = self.scenario.apply_role() if role else create_client(self.scenario.owner)
        self.body = self.arguments["json"] or {}
        self.query = self.arguments["query_string"] or {}

    def get_status(self, **overrides):
        headers = {"Idempotency-Key": str(uuid4())}
        return self.client.open(**self.arguments | {"headers": headers} | overrides).status_code

    def insert_real_ids(self, values):
        """A generated id would only reach the lookup's 404."""
        return {name: self.get_real_value(name, value) for name, value in values.items()}

    def get_real_value(self, name, generated_value):
        if generated_value and name.endswith(("Id", "Ids")):
            if name in self.body:
                return self.body[name]
            if name in DEFAULT_PATH_PARAMETERS:
                return DEFAULT_PATH_PARAMETERS[name].format_map(self.scenario)
        return generated_value


@pytest.mark.parametrize("operation", sorted(OPERATIONS))
def test_generated_requests_get_no_server_error(operation):
    request = AuthorizedRequest(operation)
    method, path = operation.split()
    has_input = operation in QUERY_OPERATIONS + JSON_OPERATIONS

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT if has_input else 1,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(API_SCHEMA[path][method].as_strategy())
    def check_case(case):
        query = request.insert_real_ids(case.query)
        body = request.insert_real_ids(case.body) if isinstance(case.body, dict) else None
        overrides = {"json": body} if operation in JSON_OPERATIONS else {}

        assert request.get_status(query_string=query, **overrides) < 500

    check_case()


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
def test_extreme_body_values_get_no_server_error(operation):
    request = AuthorizedRequest(operation)
    field_names = list_field_names(get_body_content(operation)["application/json"]["schema"])

    for body in build_extreme_bodies(request.body, field_names):
        assert request.get_status(json=None, data=body, mimetype="application/json") < 500, body


@pytest.mark.parametrize("operation", QUERY_OPERATIONS)
def test_extreme_query_values_get_no_server_error(operation):
    request = AuthorizedRequest(operation)

    for name in list_query_names(operation):
        for value in EXTREME_QUERY_VALUES:
            assert request.get_status(query_string=request.query | {name: value}) < 500, value


@pytest.mark.parametrize(
    "operation", [name for name in QUERY_OPERATIONS if "cursor" in list_query_names(name)]
)
def test_forged_cursor_returns_422(operation):
    request = AuthorizedRequest(operation)
    other_list_cursor = encode_cursor([{}] * 9)

    for cursor in (other_list_cursor, f"x{other_list_cursor}"):
        assert request.get_status(query_string=request.query | {"cursor": cursor}) == 422


@pytest.mark.parametrize("operation", sorted(set(BODY_OPERATIONS) - set(JSON_OPERATIONS)))
@pytest.mark.parametrize("content", [b"", b"\0\xff", b"Title,Author\na\0b,c", b"PK\3\4"])
def test_malformed_upload_gets_no_server_error(operation, content):
    request = AuthorizedRequest(operation)

    assert request.get_status(data={"file": (BytesIO(content), "a\0b")}) < 500


@pytest.mark.parametrize("prefix", ["/invitations", "/links/invitations", "/links/posts", "/users"])
@pytest.mark.parametrize(
    "segment", ["a%00b", "%ED%A0%80", "9" * 3000], ids=["NUL", "bytes", "long"]
)
def test_extreme_path_gets_no_server_error(prefix, segment):
    assert AuthorizedRequest("GET /me").get_status(path=f"{prefix}/{segment}") < 500
