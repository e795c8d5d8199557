import csv
import io
from datetime import date

import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.shelf import ShelfEntry
from derkenar.services.shelf.entries import ENTRY_FIELDS
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_user
from tests.support.clients import create_client
from tests.support.shelf_imports import ISBN, confirm_import, preview_file


def export_rows(user):
    return list(csv.DictReader(io.StringIO(create_client(user).get("/shelf-export").text)))


def load_entry_values(user):
    columns = [getattr(ShelfEntry, field) for field in ["book_id", *ENTRY_FIELDS]]
    return set(db.session.execute(select(*columns).where(ShelfEntry.user_id == user.id)))


def test_export_imports_back_unchanged():
    user, other_user = create_user(), create_user()
    note = '=1+1; "alıntı"\n\n<b>kalın</b> &amp; son'
    create_shelf_entry(user, create_book(isbn13=ISBN), rating=4.5, finished_at=date(2020, 2, 1))
    create_shelf_entry(user, create_book(), shelf="reading", current_page=9, page_count=200)
    create_shelf_entry(user, create_book(), shelf="want", note=note)

    content = create_client(user).get("/shelf-export").data
    confirm_import(other_user, preview_file(other_user, content))

    assert load_entry_values(other_user) == load_entry_values(user)


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@elif"])
def test_formula_cell_stays_text(text):
    user = create_user()
    create_shelf_entry(user, create_book(title=text), note=text)

    [row] = export_rows(user)

    assert row["Title"] == row["Private Notes"] == f"'{text}"


def test_export_omits_other_users_entries():
    create_shelf_entry(create_user(), create_book())

    assert export_rows(create_user()) == []
