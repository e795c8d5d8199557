"""A cursor is the signed sort key of the last row of a page."""

from collections.abc import Sequence
from typing import TypeVar

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_jsonable_python

from derkenar.errors.common import InvalidInputError

SortKeyT = TypeVar("SortKeyT")


def encode_cursor(sort_key: Sequence[object]) -> str:
    return create_serializer().dumps(to_jsonable_python(sort_key))


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_python(create_serializer().loads(cursor))
    except (BadData, ValidationError) as error:
        raise InvalidInputError(fields={"cursor": "Not a nextCursor of this list"}) from error


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="cursor")
