"""Calls every operation of openapi.json as every role. The tables are in routes/."""

import pytest

from tests.permissions.expectations import ROLES
from tests.permissions.route_requests import OPERATIONS, ROUTES, build_request
from tests.permissions.scenario import Scenario


def send_request(route, role):
    scenario = Scenario(role)
    request = build_request(route, scenario)
    return scenario.apply_role().open(**request)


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
