from datetime import date

import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.models.notification import Notification
from derkenar.models.post import Post
from derkenar.models.shelf import ShelfEntry
from derkenar.services.imports import shelf_job
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_follow, create_user
from tests.support.database import count_rows, reload_row
from tests.support.shelf_imports import ISBN, build_row, confirm_import, import_rows, preview_rows


def load_only_row(model):
    return reload_row(db.session.scalars(select(model)).one())


def test_shelf_rating_and_finish_date_carry_over(user):
    import_rows(user, build_row(my_rating="4", date_read="2018/01/26"))

    entry = load_only_row(ShelfEntry)
    assert (entry.shelf, entry.rating, entry.finished_at) == ("read", 4, date(2018, 1, 26))


def test_rating_counts_toward_the_book(user):
    book = create_book()
    create_shelf_entry(create_user(), book, rating=2)

    import_rows(user, build_row(my_rating="5"))

    reload_row(book)
    assert (book.rating_sum, book.rating_count, book.shelf_count) == (7, 2, 2)


def test_long_review_arrives_whole_as_a_note(user):
    review = "Uzun bir cümle." * 1300

    import_rows(user, build_row(my_review=review))

    assert load_only_row(ShelfEntry).note == review


def test_import_posts_nothing_and_notifies_no_one(user):
    create_follow(create_user(), user)

    import_rows(user, build_row(my_review="Güzeldi.", my_rating="5"))

    assert (count_rows(Post), count_rows(Notification)) == (0, 0)


def test_unknown_book_becomes_a_pending_record_without_its_series_suffix(user):
    import_rows(user, build_row(title="Gençlik (Kopenhag Üçlemesi, #2)", year_published="2021.0"))

    book = load_only_row(Book)
    assert (book.title, book.year, book.status) == ("Gençlik", 2021, "pending")


def test_importers_share_a_pending_book_by_isbn(user):
    path = preview_rows(user, build_row(isbn13=ISBN))
    import_rows(create_user(), build_row(isbn13=ISBN))

    confirm_import(user, path)

    assert load_only_row(Book).shelf_count == 2


@pytest.mark.parametrize("batch_row_count", [1, 2])
def test_repeated_row_creates_one_book(user, monkeypatch, batch_row_count):
    monkeypatch.setattr(shelf_job, "BATCH_ROW_COUNT", batch_row_count)

    rows = import_rows(user, build_row(), build_row())

    assert [row["outcome"] for row in rows] == ["added", "unchanged"]


def test_second_import_changes_nothing(user):
    rows = [build_row(isbn13=ISBN, my_review="İyi."), build_row(title="Ses", my_rating="3")]
    import_rows(user, *rows)

    assert [row["outcome"] for row in import_rows(user, *rows)] == ["unchanged", "unchanged"]


@pytest.mark.parametrize("rating", [2, None])
def test_keeps_a_rating_that_was_set_or_cleared_later(user, rating):
    entry = create_shelf_entry(user, create_book(), rating=rating)

    import_rows(user, build_row(my_rating="5", date_read="2018/01/26"))

    assert reload_row(entry).rating == rating


def test_fills_a_rating_that_was_never_set(user):
    entry = create_shelf_entry(user, create_book())

    import_rows(user, build_row(my_rating="5"))

    assert reload_row(entry).rating == 5


@pytest.mark.parametrize(("date_read", "expected"), [("2021/01/01", 5), ("2019/01/01", 3)])
def test_later_of_two_files_wins(user, date_read, expected):
    import_rows(user, build_row(my_rating="3", date_read="2020/01/01"))

    import_rows(user, build_row(my_rating="5", date_read=date_read))

    assert load_only_row(ShelfEntry).rating == expected


def test_reviews_from_two_files_are_both_kept(user):
    import_rows(user, build_row(my_review="Birinci."))

    import_rows(user, build_row(my_review="İkinci."))

    assert load_only_row(ShelfEntry).note == "Birinci.\n\nİkinci."


def test_keeps_a_note_written_in_the_app_and_says_so(user):
    entry = create_shelf_entry(user, create_book(), note="Düzelttim.")

    [row] = import_rows(user, build_row(my_review="İlk hâli."))

    assert (reload_row(entry).note, row["errorCode"]) == ("Düzelttim.", "note_kept")
