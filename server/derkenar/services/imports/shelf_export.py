"""Writes a user's shelf as a CSV file that the shelf import reads back unchanged."""

import csv
import io
from typing import Any

from sqlalchemy import SQLColumnExpression, func, select

from derkenar.access.viewer import VIEWER_ID
from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User
from derkenar.utils.tables.cells import escape_formula

COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "Title": Book.title,
    "Authors": func.array_to_string(Book.authors, " | "),
    "Translators": func.array_to_string(Book.translators, " | "),
    # The hyphen keeps a spreadsheet from rounding the ISBN as a number.
    "ISBN13": func.regexp_replace(Book.isbn13, "^(...)", r"\1-"),
    "Publisher": Book.publisher,
    "Year": Book.year,
    "Pages": Book.pages,
    "Shelf": ShelfEntry.shelf,
    "My Rating": ShelfEntry.rating,
    "Date Read": ShelfEntry.finished_at,
    "Current Page": ShelfEntry.current_page,
    "My Page Count": ShelfEntry.page_count,
    "Private Notes": ShelfEntry.note,
    "Derkenar Id": Book.id,
}
SHELF_ROWS = (
    select(*COLUMNS.values())
    .join_from(ShelfEntry, Book, Book.id == ShelfEntry.book_id)
    .where(ShelfEntry.user_id == VIEWER_ID)
    .order_by(Book.title, Book.id)
)


def export_shelf(actor: User) -> str:
    output = io.StringIO()
    # Quoting keeps a cell whole in a spreadsheet whose locale splits at semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMNS)
    for row in db.session.execute(SHELF_ROWS, {"viewer_id": actor.id}):
        writer.writerow("" if value is None else escape_formula(str(value)) for value in row)
    return output.getvalue()
