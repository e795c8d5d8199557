from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import column, func, insert, literal_column, select

from derkenar.extensions import db
from derkenar.models.base import Base
from derkenar.queries.pagination import AnySelect


def insert_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert `rows`, which all have the same keys, as one JSON parameter.

    This takes a fraction of the time that binding and parsing each value does.
    """
    if not rows:
        return
    column_names = list(rows[0])
    records = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), to_json(rows).decode()
    )
    values: AnySelect = select(*map(column, column_names)).select_from(records)
    db.session.execute(insert(model).from_select(column_names, values))
