"""Keyset pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Executable, Integer, Label, Select, SQLColumnExpression, bindparam, tuple_

from derkenar.queries.cursors import decode_cursor, encode_cursor
from derkenar.queries.rows import fetch_rows
from derkenar.schemas.base import ItemT, Page, PageQuery

AnySelect = Select[*tuple[Any, ...]]

ROW_LIMIT = bindparam("row_limit", type_=Integer)


@dataclass(frozen=True)
class PaginatedStatement:
    """Both statements select `sort_key_N` columns; `next_page` takes them as `cursor_N`."""

    first_page: Executable
    next_page: Executable
    sort_key_adapter: TypeAdapter[tuple[object, ...]]


def paginate_statement(
    statement: AnySelect, *, order_by: Sequence[SQLColumnExpression[Any]], descending: bool
) -> PaginatedStatement:
    """`order_by` must be unique as a whole and hold no NULL; end it with an id."""
    sort_key: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(order_by)
    ]
    first_page = (
        statement.add_columns(*sort_key)
        .order_by(*(column.desc() if descending else column.asc() for column in order_by))
        .limit(ROW_LIMIT)
    )

    cursor = tuple_(
        *(bindparam(f"cursor_{index}", type_=column.type) for index, column in enumerate(sort_key))
    )
    is_after_cursor = tuple_(*order_by) < cursor if descending else tuple_(*order_by) > cursor
    sort_key_type: Any = GenericAlias(tuple, tuple(column.type.python_type for column in sort_key))
    return PaginatedStatement(
        first_page, first_page.where(is_after_cursor), TypeAdapter(sort_key_type)
    )


def fetch_page(
    paginated: PaginatedStatement, schema: type[ItemT], query: PageQuery, **parameters: object
) -> Page[ItemT]:
    rows, next_cursor = fetch_page_rows(paginated, query, **parameters)
    return Page(items=[schema.model_validate(row) for row in rows], next_cursor=next_cursor)


def fetch_page_rows(
    paginated: PaginatedStatement, query: PageQuery, **parameters: object
) -> tuple[list[dict[str, Any]], str | None]:
    """Return the rows of one page and the cursor of the next."""
    # One extra row tells whether a next page exists.
    parameters["row_limit"] = query.limit + 1
    if query.cursor:
        sort_key = decode_cursor(query.cursor, paginated.sort_key_adapter)
        parameters |= {f"cursor_{index}": value for index, value in enumerate(sort_key)}
    rows = fetch_rows(paginated.next_page if query.cursor else paginated.first_page, parameters)

    page_rows = rows[: query.limit]
    return page_rows, build_cursor(page_rows[-1]) if len(rows) > query.limit else None


def build_cursor(row: dict[str, Any]) -> str:
    return encode_cursor([value for label, value in row.items() if label.startswith("sort_key_")])
