"""Prints the OpenAPI document: `python -m derkenar.openapi`."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

import derkenar.sockets.handlers  # noqa: F401  # Defines the errors that only sockets raise.
from derkenar.api.authentication import is_public_view
from derkenar.api.blueprints import BLUEPRINTS
from derkenar.errors.common import ApiError
from derkenar.schemas.errors import ErrorBodySchema
from derkenar.schemas.socket_events import ClientEventResults, ClientEvents, ServerEvents
from derkenar.schemas.video import VideoClientEventResults, VideoClientEvents, VideoServerEvents

JsonObject = dict[str, Any]

SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorBody"}}},
}


def build_document() -> JsonObject:
    app = APIFlask("derkenar", title="Derkenar", version="1")
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"SessionToken": {"type": "http", "scheme": "bearer"}},
    )
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    document: JsonObject = json.loads(json.dumps(app.spec))
    document["paths"] = build_paths(app, document["paths"])
    document["components"]["schemas"] |= build_unrouted_schemas()
    return normalize_schema_names(document)


def build_paths(app: APIFlask, paths: JsonObject) -> JsonObject:
    """Name each operation after its view, and add its security and error response."""
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        operations = paths.get(re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), {})
        for method, operation in operations.items():
            if method.upper() not in (rule.methods or ()):
                continue
            operation["operationId"] = to_camel(view.__name__)
            operation["security"] = [] if is_public_view(view) else [{"SessionToken": []}]
            operation["responses"]["default"] = ERROR_RESPONSE
            for parameter in operation["parameters"]:
                parameter["name"] = get_parameter_name(parameter)
    return {
        re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path): operations
        for path, operations in sorted(paths.items())
    }


def get_parameter_name(parameter: dict[str, str]) -> str:
    if parameter["in"] == "header":
        return parameter["name"].replace("_", "-").title()
    return to_camel(parameter["name"])


def build_unrouted_schemas() -> JsonObject:
    """Return the schemas that no route declares: the error body and socket payloads."""
    models: list[type[BaseModel]] = [
        ErrorBodySchema,
        ClientEvents,
        ClientEventResults,
        ServerEvents,
        VideoClientEvents,
        VideoClientEventResults,
        VideoServerEvents,
    ]
    _, root = models_json_schema(
        [(model, "validation") for model in models], ref_template=SCHEMA_PREFIX + "{model}"
    )
    schemas: JsonObject = root["$defs"]
    error_codes = sorted({ApiError.code} | {error.code for error in ApiError.__subclasses__()})
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorBodySchema"]["properties"]["code"] = {"$ref": f"{SCHEMA_PREFIX}ErrorCode"}
    return schemas


def normalize_schema_names(document: JsonObject) -> JsonObject:
    """List each model once. APIFlask repeats a nested model as `Parent.Child` per parent."""
    schemas: JsonObject = {}
    for qualified_name, schema in document["components"]["schemas"].items():
        schema.pop("$defs", None)
        name = get_schema_name(qualified_name)
        if name in schemas and list_members(schemas[name]) != list_members(schema):
            raise ValueError(f"Two different models are named {name!r}")
        schemas[name] = schema
    document["components"]["schemas"] = dict(sorted(schemas.items()))

    text = re.sub(
        f'(?<={SCHEMA_PREFIX})[^"]+', lambda match: get_schema_name(match[0]), json.dumps(document)
    )
    normalized: JsonObject = json.loads(text)
    return normalized


def list_members(schema: JsonObject) -> list[str]:
    return sorted(schema.get("properties") or schema.get("enum") or [])


def get_schema_name(qualified_name: str) -> str:
    """Map `Post.UserSummarySchema` to `UserSummary` and `Page[PostSchema]` to `PostPage`."""
    name = qualified_name.rpartition(".")[2]
    return re.sub(r"Page[\[_](\w+)Schema[\]_]", r"\1Page", name).removesuffix("Schema")


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2, ensure_ascii=False))
