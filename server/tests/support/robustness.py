"""Values that must not cause a server error in any field."""

import json
from random import Random

from tests.permissions.route_requests import OPENAPI

PLACEHOLDER = "EXTREME_VALUE"
# Four bytes a character and incompressible: an index entry holds at most 2,704 bytes.
WIDE_TEXT = "".join(map(chr, Random(1).sample(range(0x20000, 0x2A000), 2000)))
# JSON source text, since a serializer refuses some of these values.
EXTREME_JSON_VALUES = [
    r'"a\u0000b"',
    r'["a\u0000b"]',
    r'{"a\u0000b": "read"}',
    r'"\ud800"',
    '""',
    "null",
    "-1",
    str(2**31),
    str(10**40),
    "1e999",
    '"0001-01-01T00:00:00+23:59"',
    '"9999-12-31T23:59:59-23:59"',
    '"0001-01-01"',
    '"9999-12-31"',
    '"00000000-0000-0000-0000-000000000000"',
    '["00000000-0000-0000-0000-000000000000"]',
    *(json.dumps(text) for text in (WIDE_TEXT, WIDE_TEXT[:500], [WIDE_TEXT[:200]])),
    # Search folding expands U+FDFA to 18 characters and a combining mark to none.
    json.dumps("\ufdfa" * 50),
    json.dumps("\u0301" * 5),
    "[" * 150 + "]" * 150,
]


def list_field_names(schema):
    name = schema["$ref"].rpartition("/")[2]
    return list(OPENAPI["components"]["schemas"][name].get("properties", {}))


def build_extreme_bodies(valid_body, field_names):
    """Yield JSON texts: each extreme value in each field in turn, then as the whole body."""
    for field_name in field_names:
        template = json.dumps(valid_body | {field_name: PLACEHOLDER}, default=str)
        for value in EXTREME_JSON_VALUES:
            yield template.replace(f'"{PLACEHOLDER}"', value)
    yield json.dumps(valid_body | {"\ud800\0": 1}, default=str)
    yield from EXTREME_JSON_VALUES
