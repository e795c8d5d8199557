import pytest

from derkenar.models.book import BookStatus
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_user
from tests.support.shelf_imports import ISBN, OTHER_ISBN, build_row, list_import_rows, preview_rows


def match_row(user=None, **overrides):
    user = user or create_user()
    return list_import_rows(user, preview_rows(user, build_row(**overrides)))[0]


@pytest.mark.parametrize(
    "overrides",
    [
        {"isbn13": f'="{ISBN}"', "title": "Madonna in a Fur Coat"},
        {"title": "KURK MANTOLU MADONNA", "author": "Ali, Sabahattin"},
        {"title": "Kürk Mantolu Madonna (Bütün Eserleri, #3)"},
        {"isbn13": "9.78975E+12"},
    ],
)
def test_matches_by_isbn_or_by_title_and_author(overrides):
    book = create_book(isbn13=ISBN)

    row = match_row(**overrides)

    assert (row["status"], row["book"]["id"]) == ("matched", str(book.id))


def test_offers_several_editions_with_the_closest_first():
    create_book(publisher="Can")
    create_book(publisher="YKY")

    row = match_row(publisher="YKY")

    assert [book["publisher"] for book in row["candidates"]] == ["YKY", "Can"]


def test_prefers_the_edition_on_the_shelf():
    user, shelved_book = create_user(), create_book()
    create_shelf_entry(user, shelved_book)
    create_book(publisher="YKY")

    row = match_row(user, publisher="YKY")

    assert (row["status"], row["book"]["id"]) == ("matched", str(shelved_book.id))


@pytest.mark.parametrize("overrides", [{"isbn13": OTHER_ISBN}, {"author": "Orhan Pamuk"}])
def test_never_preselects_a_book_with_another_isbn_or_author(overrides):
    create_book(isbn13=ISBN)

    row = match_row(**overrides)

    assert (row["status"], row["book"]) == ("uncertain", None)


def test_explains_the_isbn_of_a_rejected_book():
    create_book(isbn13=ISBN, status=BookStatus.REJECTED)

    row = match_row(isbn13=ISBN)

    assert (row["errorCode"], row["book"]) == ("rejected_book", None)
