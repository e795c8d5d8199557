from typing import TypeVar

from sqlalchemy import ColumnElement, select

from derkenar.errors.common import NotFoundError
from derkenar.extensions import db
from derkenar.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)


def get_row(model: type[ModelT], *conditions: ColumnElement[bool]) -> ModelT:
    """Load the row that meets `conditions`. A hidden row raises the same error as an absent one."""
    row = db.session.scalar(select(model).where(*conditions))
    if row is None:
        raise NotFoundError
    return row
