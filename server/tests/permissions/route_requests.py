"""Builds a valid request for each row of the tables in routes/."""

import json
import re
from importlib import import_module
from io import BytesIO
from pathlib import Path

from tests.permissions.scenario import DEFAULT_PATH_PARAMETERS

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


def build_request(route, scenario):
    """Return the arguments of `client.open` for a valid request."""
    method, path = route.operation.split()
    parameters = DEFAULT_PATH_PARAMETERS | route.path
    template = {
        "method": method,
        "path": re.sub(r"{(\w+)}", lambda match: parameters[match[1]], path),
        "query_string": route.query,
        "json": route.json,
        "headers": {"Idempotency-Key": "{unique_name}"},
        "data": route.build_file and {"file": (BytesIO(route.build_file()), "upload")},
    }
    return format_values(template, scenario)
