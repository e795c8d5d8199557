"""The transaction of one request, socket event, task or command."""

import logging
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any, TypeVar

import psycopg2
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, inspect, select
from sqlalchemy.exc import IntegrityError

from derkenar.errors.common import ApiError
from derkenar.extensions import db
from derkenar.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

AFTER_COMMIT_KEY = "after_commit_callbacks"

logger = logging.getLogger(__name__)


def insert_row(row: ModelT) -> ModelT:
    """Insert `row` now, so that its defaults are set and other rows can refer to it."""
    db.session.add(row)
    db.session.flush()
    return row


def update_row(row: Base, changes: Mapping[str, object]) -> None:
    for attribute, value in changes.items():
        setattr(row, attribute, value)
    db.session.flush()


def lock_row(row: Base) -> None:
    """Reload `row` and block other writers of it until the transaction ends."""
    # FOR NO KEY UPDATE lets concurrent transactions insert rows that refer to this one.
    db.session.refresh(row, with_for_update={"key_share": True})


def add_row_lock(statement: SelectT, model: type[Base], *, skip_locked: bool = False) -> SelectT:
    """Make `statement` lock and reload the `model` rows that it selects, as `lock_row` does."""
    locking_statement = statement.with_for_update(key_share=True, of=model, skip_locked=skip_locked)
    return locking_statement.execution_options(populate_existing=True)


def lock_rows(model: type[ModelT], *conditions: ColumnElement[bool]) -> list[ModelT]:
    """Lock the matching rows in primary key order, so that two callers cannot deadlock."""
    statement = select(model).where(*conditions).order_by(*inspect(model).primary_key)
    return list(db.session.scalars(add_row_lock(statement, model)))


def claim_row(
    model: type[ModelT], *conditions: SQLColumnExpression[bool], order_by: SQLColumnExpression[Any]
) -> ModelT | None:
    """Lock the first matching row that no other transaction has locked."""
    statement = select(model).where(*conditions).order_by(order_by).limit(1)
    return db.session.scalar(add_row_lock(statement, model, skip_locked=True))


@contextmanager
def translate_constraint_errors(errors: Mapping[str, type[ApiError]]) -> Iterator[None]:
    """Raise `errors[name]` when the block violates the database constraint `name`."""
    try:
        yield
    except IntegrityError as error:
        name = error.orig.diag.constraint_name if isinstance(error.orig, psycopg2.Error) else None
        if name is None or name not in errors:
            raise
        raise errors[name] from error


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction has committed. Its failure is only logged."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


def roll_back_transaction() -> None:
    db.session.info.pop(AFTER_COMMIT_KEY, None)
    db.session.rollback()
