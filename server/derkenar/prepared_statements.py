"""Runs each SELECT that is built once, at module level, as a server-side prepared statement.

psycopg2 sends every query as new text, and PostgreSQL takes longer to plan most of them than to
execute them. A prepared statement has one plan for all values. A statement whose best plan
depends on its values opts out with `execution_options(prepare=False)`.

For example, `select(User.id).where(User.handle == bindparam("handle")).limit(1)` becomes:

    PREPARE statement_1f3a(text) AS SELECT users.id FROM users WHERE users.handle = $1 LIMIT 1
    EXECUTE statement_1f3a('elif')

A named parameter (`handle`) becomes an argument. A literal (`1`), which SQLAlchemy holds as a
parameter marked `unique`, becomes part of the statement. Each connection runs PREPARE once.
"""

from collections.abc import Mapping
from functools import lru_cache
from hashlib import sha256
from typing import Any, NamedTuple

from sqlalchemy import BindParameter, Boolean, Dialect, Enum, SelectBase, String
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.engine.interfaces import CacheStats, DBAPICursor
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.types import NullType

PREPARED_NAMES_KEY = "prepared_statement_names"
MAX_INLINED_ENUM_SIZE = 8

InlinedValues = tuple[tuple[str, object], ...]


class PreparedStatement(NamedTuple):
    name: str
    prepare_sql: str
    execute_sql: str


def execute_prepared(
    cursor: DBAPICursor, sql: str, parameters: Mapping[str, Any], context: DefaultExecutionContext
) -> bool:
    """Handles SQLAlchemy's `do_execute` event. False leaves the execution to SQLAlchemy."""
    compiled = context.compiled
    if not isinstance(compiled, SQLCompiler) or not is_preparable(compiled, sql, context):
        return False

    statement = build_prepared_statement(compiled, get_inlined_values(compiled, parameters))
    prepared_names = context.root_connection.info.setdefault(PREPARED_NAMES_KEY, set())
    if statement.name not in prepared_names:
        # A prepared statement lasts as long as its connection, also through a rollback.
        cursor.execute(statement.prepare_sql, parameters)
        prepared_names.add(statement.name)
    cursor.execute(statement.execute_sql, parameters)
    return True


def is_preparable(compiled: SQLCompiler, sql: str, context: DefaultExecutionContext) -> bool:
    """Only the object that SQLAlchemy compiled and cached qualifies, so its literals are fixed."""
    invoked_statement: object = context.invoked_statement
    return bool(
        context.cache_hit in (CacheStats.CACHE_HIT, CacheStats.CACHE_MISS)
        and invoked_statement is compiled.statement
        and isinstance(compiled.statement, SelectBase)
        # They differ when IN expands a list into one placeholder per item.
        and sql == compiled.string
        and context.execution_options.get("prepare", True)
    )


def get_inlined_values(compiled: SQLCompiler, parameters: Mapping[str, Any]) -> InlinedValues:
    """NULL, booleans and small enums get a plan per value, which resolves optional filters."""
    return tuple(
        (name, parameters[name])
        for name, parameter in get_named_parameters(compiled).items()
        if parameters[name] is None or has_few_values(parameter)
    )


@lru_cache(maxsize=1024)
def get_named_parameters(compiled: SQLCompiler) -> dict[str, BindParameter[Any]]:
    return {
        name: parameter for parameter, name in compiled.bind_names.items() if not parameter.unique
    }


def has_few_values(parameter: BindParameter[Any]) -> bool:
    if isinstance(parameter.type, Enum):
        return len(parameter.type.enums) <= MAX_INLINED_ENUM_SIZE
    return isinstance(parameter.type, Boolean)


@lru_cache(maxsize=1024)
def build_prepared_statement(compiled: SQLCompiler, inlined: InlinedValues) -> PreparedStatement:
    """The placeholders of literals and `inlined` values stay in the SQL for psycopg2 to fill."""
    sql = compiled.string
    placeholders, type_names = [], []
    for name, parameter in get_named_parameters(compiled).items():
        if name not in dict(inlined):
            placeholders.append(f"%({name})s")
            type_names.append(get_type_name(parameter, compiled.dialect))
            sql = sql.replace(placeholders[-1], f"${len(placeholders)}")

    literals = [parameter.value for parameter in compiled.bind_names if parameter.unique]
    name = "statement_" + sha256(repr((sql, literals, inlined)).encode()).hexdigest()[:32]
    return PreparedStatement(
        name,
        prepare_sql=f"PREPARE {name}{format_arguments(type_names)} AS {sql}",
        execute_sql=f"EXECUTE {name}{format_arguments(placeholders)}",
    )


def get_type_name(parameter: BindParameter[Any], dialect: Dialect) -> str:
    if isinstance(parameter.type, NullType):
        return "unknown"
    # A parameter cannot declare a collation.
    return "text" if isinstance(parameter.type, String) else parameter.type.compile(dialect)


def format_arguments(arguments: list[str]) -> str:
    return f"({', '.join(arguments)})" if arguments else ""
