"""Runs read statements whose column labels are the fields of a response model."""

from collections.abc import Mapping
from itertools import chain
from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
)

from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.schemas.base import ItemT


def build_json_object(**fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Build a nested model in SQL, so that a list needs one statement whatever it embeds."""
    pairs = ((literal_column(f"'{name}'", JSON), value) for name, value in fields.items())
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


def build_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    """Collect the single column of `statement` into a list, keeping its order and limit."""
    return func.to_json(func.array(statement.scalar_subquery()), type_=JSON)


def is_in_hashed_set(column: SQLColumnExpression[Any], values: Select[Any]) -> ColumnElement[bool]:
    """Like IN, but PostgreSQL reads `values` once into a hash table and never plans a join."""
    return column.in_(values.correlate(None)).is_(True)


def fetch_rows(statement: Executable, parameters: Mapping[str, object]) -> list[dict[str, Any]]:
    result = db.session.execute(statement, parameters)
    labels = list(result.keys())
    return [dict(zip(labels, row, strict=True)) for row in result.all()]


def fetch_all(statement: Executable, schema: type[ItemT], **parameters: object) -> list[ItemT]:
    return [schema.model_validate(row) for row in fetch_rows(statement, parameters)]


def fetch_one(statement: Executable, schema: type[ItemT], **parameters: object) -> ItemT:
    items = fetch_all(statement, schema, **parameters)
    if not items:
        raise NotFoundError
    return items[0]
