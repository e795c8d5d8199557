from typing import TypeVar

from sqlalchemy import ColumnElement, Select, select

from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)


def get_row(model: type[ModelT], *conditions: ColumnElement[bool]) -> ModelT:
    """Load the row that meets `conditions`. A hidden row raises the same error as an absent one."""
    return get_selected_row(select(model).where(*conditions))


def get_selected_row(statement: Select[ModelT], **parameters: object) -> ModelT:
    row = db.session.scalar(statement, parameters)
    if row is None:
        raise NotFoundError
    return row
