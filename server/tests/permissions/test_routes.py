"""Calls every operation of openapi.json as every role. The tables are in routes/."""

import json
import re
from importlib import import_module
from io import BytesIO
from pathlib import Path

import pytest

from tests.permissions.expectations import ROLES
from tests.permissions.scenario import DEFAULT_PATH_PARAMETERS, Scenario

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods
}
ROUTES = [
    route
    for file in sorted(Path(__file__).with_name("routes").glob("*.py"))
    for route in import_module(f"tests.permissions.routes.{file.stem}").ROUTES
]


def format_values(value, scenario):
    match value:
        case str():
            return value.format_map(scenario)
        case list():
            return [format_values(item, scenario) for item in value]
        case dict():
            return {key: format_values(item, scenario) for key, item in value.items()}
    return value


def send_request(route, role):
    scenario = Scenario(role)
    method, path = route.operation.split()
    parameters = DEFAULT_PATH_PARAMETERS | route.path
    template = {
        "path": re.sub(r"{(\w+)}", lambda match: parameters[match[1]], path),
        "query_string": route.query,
        "json": route.json,
        "headers": {"Idempotency-Key": "{unique_name}"},
        "data": route.build_file and {"file": (BytesIO(route.build_file()), "upload")},
    }
    arguments = format_values(template, scenario)
    return scenario.apply_role().open(method=method, **arguments)


def collect_error_codes(route):
    responses = {role: send_request(route, role) for role in ROLES}
    return {
        role: response.json["code"]
        for role, response in responses.items()
        if response.status_code >= 300
    }


@pytest.mark.parametrize("operation", sorted(OPERATIONS))
def test_operation_answers_each_role_as_stated(operation):
    routes = [route for route in ROUTES if route.operation == operation]

    assert routes, f"No table in tests/permissions/routes states who may call {operation}"
    for route in routes:
        assert collect_error_codes(route) == route.expected_errors


def test_tables_name_only_documented_operations():
    assert {route.operation for route in ROUTES} <= OPERATIONS
