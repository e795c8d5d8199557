from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, or_, select, true

from derkenar.access.shelf_imports import get_own_shelf_import
from derkenar.access.viewer import VIEWER_ID
from derkenar.models.shelf_import import (
    ShelfImport,
    ShelfImportRow,
    ShelfImportRowOutcome,
    ShelfImportRowStatus,
)
from derkenar.models.user import User
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.rows import build_json_object, fetch_one
from derkenar.queries.summaries import select_book_summary
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.shelf_imports import (
    MAX_CUSTOM_SHELF_COUNT,
    ShelfImportRowQuery,
    ShelfImportRowSchema,
    ShelfImportSchema,
)


def count_by_value(column: SQLColumnExpression[Any], values: type[StrEnum]) -> ColumnElement[Any]:
    return build_json_object(**{value: func.count().filter(column == value) for value in values})


ROW_COUNTS = (
    select(
        func.count().label("row_count"),
        count_by_value(ShelfImportRow.status, ShelfImportRowStatus).label("status_counts"),
        count_by_value(ShelfImportRow.outcome, ShelfImportRowOutcome).label("outcome_counts"),
    )
    .where(ShelfImportRow.import_id == ShelfImport.id)
    .lateral()
)
CUSTOM_SHELVES = (
    select(build_json_object(name=ShelfImportRow.custom_shelf, row_count=func.count()))
    .where(
        ShelfImportRow.import_id == ShelfImport.id,
        ShelfImportRow.custom_shelf.is_not(None),
        ShelfImportRow.status != ShelfImportRowStatus.UNREADABLE,
    )
    .group_by(ShelfImportRow.custom_shelf)
    .order_by(func.count().desc(), ShelfImportRow.custom_shelf)
    .limit(MAX_CUSTOM_SHELF_COUNT)
    .scalar_subquery()
)
OWN_IMPORTS = (
    select(
        ShelfImport.id,
        ShelfImport.file_name,
        ShelfImport.state,
        ShelfImport.created_at,
        ROW_COUNTS,
        func.array(CUSTOM_SHELVES).label("custom_shelves"),
    )
    .join_from(ShelfImport, ROW_COUNTS, true())
    .where(ShelfImport.user_id == VIEWER_ID)
)
IMPORT_BY_ID = OWN_IMPORTS.where(ShelfImport.id == bindparam("import_id"))
IMPORT_PAGES = paginate_statement(
    OWN_IMPORTS, order_by=[ShelfImport.created_at, ShelfImport.id], descending=True
)

CANDIDATE_IDS = func.unnest(ShelfImportRow.candidate_ids).table_valued("id").render_derived()
CANDIDATES = select(select_book_summary(CANDIDATE_IDS.c.id)).select_from(CANDIDATE_IDS)
STATUS = bindparam("status", type_=ShelfImportRow.status.type)
OUTCOME = bindparam("outcome", type_=ShelfImportRow.outcome.type)
ROW_PAGES = paginate_statement(
    select(
        ShelfImportRow.id,
        ShelfImportRow.line_number,
        ShelfImportRow.status,
        ShelfImportRow.outcome,
        ShelfImportRow.error_code,
        ShelfImportRow.book_values,
        ShelfImportRow.shelf,
        ShelfImportRow.custom_shelf,
        ShelfImportRow.rating,
        ShelfImportRow.finished_at,
        ShelfImportRow.note.is_not(None).label("has_note"),
        select_book_summary(ShelfImportRow.book_id).label("book"),
        func.array(CANDIDATES.scalar_subquery()).label("candidates"),
    ).where(
        ShelfImportRow.import_id == bindparam("import_id"),
        or_(STATUS.is_(None), ShelfImportRow.status == STATUS),
        or_(OUTCOME.is_(None), ShelfImportRow.outcome == OUTCOME),
    ),
    order_by=[ShelfImportRow.line_number, ShelfImportRow.id],
    descending=False,
)


def get_shelf_import(viewer: User, import_id: UUID) -> ShelfImportSchema:
    return fetch_one(IMPORT_BY_ID, ShelfImportSchema, viewer_id=viewer.id, import_id=import_id)


def list_shelf_imports(viewer: User, query: PageQuery) -> Page[ShelfImportSchema]:
    return fetch_page(IMPORT_PAGES, ShelfImportSchema, query, viewer_id=viewer.id)


def list_shelf_import_rows(
    viewer: User, import_id: UUID, query: ShelfImportRowQuery
) -> Page[ShelfImportRowSchema]:
    return fetch_page(
        ROW_PAGES,
        ShelfImportRowSchema,
        query,
        viewer_id=viewer.id,
        import_id=get_own_shelf_import(viewer, import_id).id,
        status=query.status,
        outcome=query.outcome,
    )
