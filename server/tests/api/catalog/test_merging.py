import pytest
from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint

from derkenar.models.base import Base, list_referencing_columns
from derkenar.models.book import Book, BookStatus
from derkenar.services.catalog.merging import CONFLICT_RESOLVERS
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.clubs import create_club
from tests.factories.events import create_event
from tests.factories.posts import create_post
from tests.factories.users import create_moderator, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.notifications import list_notification_kinds

ISBN = "9789753638029"
# save_books deletes the duplicate's rows from these tables.
SEARCH_INDEX_TABLES = {"search_documents", "contributions"}


def merge_book(duplicate, target, client=None):
    client = client or create_client(create_moderator())
    return client.put(f"/moderation/books/{duplicate.id}/merge", json={"targetBookId": target.id})


def get_book(user, book):
    return create_client(user).get(f"/books/{book.id}").json


def is_under_unique_constraint(column):
    unique_types = PrimaryKeyConstraint | UniqueConstraint
    constraints = [item for item in column.table.constraints if isinstance(item, unique_types)]
    constraints += [index for index in column.table.indexes if index.unique]
    return any(column.name in constraint.columns for constraint in constraints)


def test_every_book_id_column_is_moved():
    columns = {column for table in Base.metadata.tables.values() for column in table.columns}
    unmoved_columns = columns - set(list_referencing_columns(Book))

    unmoved_names = {str(column) for column in unmoved_columns if "book_id" in column.name}

    # This column holds unverified text from a file and is resolved when the row is matched.
    assert unmoved_names == {"shelf_import_rows.exported_book_id"}


def test_every_unique_book_reference_has_a_conflict_resolver():
    unique_columns = filter(is_under_unique_constraint, list_referencing_columns(Book))

    table_names = {column.table.name for column in unique_columns} - SEARCH_INDEX_TABLES

    assert table_names <= {model.__tablename__ for model in CONFLICT_RESOLVERS}


def test_shelf_entries_reviews_and_events_move():
    user, duplicate, target = create_user(), create_book(), create_book()
    rows = [
        create_shelf_entry(user, duplicate),
        create_post(user, kind="review", book_id=duplicate.id),
        create_event(create_club(), book_id=duplicate.id),
    ]

    merge_book(duplicate, target)

    assert [reload_row(row).book_id for row in rows] == [target.id] * 3


def test_totals_count_each_user_once():
    user, duplicate, target = create_user(), create_book(), create_book()
    create_shelf_entry(create_user(), duplicate, rating=5)
    create_shelf_entry(user, duplicate, rating=1)
    create_shelf_entry(user, target, rating=3)

    merged = merge_book(duplicate, target).json

    assert (merged["ratingSum"], merged["ratingCount"], merged["shelfCount"]) == (8, 2, 2)


@pytest.mark.parametrize("later_index", [0, 1])
def test_later_rating_wins_on_either_book(later_index):
    user, books = create_user(), [create_book(), create_book()]
    create_shelf_entry(user, books[1 - later_index], rating=2)
    create_shelf_entry(user, books[later_index], rating=4.5)
    create_shelf_entry(user, books[1 - later_index], shelf="reading")

    merge_book(*books)

    assert get_book(user, books[1])["shelfEntry"]["rating"] == 4.5


def test_both_notes_are_kept():
    user, duplicate, target = create_user(), create_book(), create_book()
    create_shelf_entry(user, target, note="Birinci.")
    create_shelf_entry(user, duplicate, note="İkinci.")

    merge_book(duplicate, target)

    assert get_book(user, target)["shelfNote"] == "Birinci.\n\nİkinci."


def test_old_id_resolves_after_two_merges():
    first, second, third = create_book(), create_book(), create_book()

    merge_book(first, second)
    merge_book(second, third)

    assert get_book(create_user(), first)["id"] == str(third.id)


def test_duplicate_leaves_search():
    merge_book(create_book(title="Değirmen"), create_book())

    assert create_client(create_user()).get_all_items("/books", q="degirmen") == []


def test_target_inherits_only_the_details_that_it_lacks():
    duplicate = create_book(isbn13=ISBN, year=1998, pages=100)

    merged = merge_book(duplicate, create_book(pages=160)).json

    assert (merged["isbn13"], merged["year"], merged["pages"]) == (ISBN, 1998, 160)


def test_merged_suggestion_notifies_its_suggester_once():
    suggester, target = create_user(), create_book()
    duplicate = create_book(status=BookStatus.PENDING, suggested_by_id=suggester.id)

    merge_book(duplicate, target)
    merge_book(duplicate, target)

    assert list_notification_kinds(suggester) == ["suggestion_approved"]


def test_book_cannot_be_merged_into_itself():
    book = create_book()

    assert get_error(merge_book(book, book)) == (422, "invalid_input")


def test_opposite_concurrent_merges_leave_one_book():
    first, second, client = create_book(), create_book(), create_client(create_moderator())

    run_concurrently(
        [lambda: merge_book(first, second, client), lambda: merge_book(second, first, client)]
    )

    assert count_rows(Book, Book.merged_into_id.is_(None)) == 1
