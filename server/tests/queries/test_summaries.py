from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.shelf import Shelf, ShelfEntry
from derkenar.queries.summaries import select_book_summary
from derkenar.schemas.summaries import BookSummarySchema
from tests.factories.books import create_book
from tests.factories.rows import save_row
from tests.factories.users import create_user


def fetch_book_summary(viewer):
    statement = select(select_book_summary(Book.id)).select_from(Book)
    return BookSummarySchema.model_validate(db.session.scalar(statement, {"viewer_id": viewer.id}))


def create_user_reading_a_book():
    user = create_user()
    book = create_book()
    save_row(ShelfEntry(user_id=user.id, book_id=book.id, shelf=Shelf.READING, current_page=42))
    return user


def test_book_summary_embeds_the_viewers_shelf_entry():
    viewer = create_user_reading_a_book()

    assert fetch_book_summary(viewer).shelf_entry.current_page == 42


def test_book_summary_omits_another_users_shelf_entry():
    create_user_reading_a_book()

    assert fetch_book_summary(create_user()).shelf_entry is None
