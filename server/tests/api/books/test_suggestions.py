from functools import partial

import pytest

from derkenar.models.book import Book, BookStatus
from tests.factories.books import create_book
from tests.factories.users import create_suspended_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows

ISBN = "9782253002697"


def suggest_book(client, **overrides):
    return client.post("/books", json={"title": "Germinal", "authors": ["Émile Zola"]} | overrides)


def test_suggestion_creates_a_pending_book(client):
    response = suggest_book(client)

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_isbn10_is_converted(client):
    assert suggest_book(client, isbn13="2-253-00269-0").json["isbn13"] == ISBN


def test_bad_checksum_saves_nothing(client):
    response = suggest_book(client, isbn13="9780000000001")

    assert (response.status_code, list(response.json["fields"])) == (422, ["isbn13"])
    assert count_rows(Book) == 0


def test_known_isbn_returns_the_existing_record(client):
    book = create_book(isbn13=ISBN)

    response = suggest_book(client, isbn13=ISBN)

    assert (response.status_code, response.json["title"]) == (200, book.title)


def test_rejected_isbn_can_be_suggested_again(client):
    create_book(isbn13=ISBN, status=BookStatus.REJECTED, rejection_reason="Spam")

    book = suggest_book(client, isbn13=ISBN).json

    assert (book["title"], book["status"], book["rejectionReason"]) == ("Germinal", "pending", None)


@pytest.mark.parametrize("isbn13", [ISBN, None])
def test_concurrent_retries_create_one_book(client, isbn13):
    responses = run_concurrently([partial(suggest_book, client, isbn13=isbn13)] * 5)

    assert sorted(response.status_code for response in responses) == [200] * 4 + [201]
    assert count_rows(Book) == 1


def test_suggester_can_shelve_the_pending_book(client):
    book_id = suggest_book(client).json["id"]

    assert client.put(f"/shelf/{book_id}", json={"shelf": "want"}).status_code == 200


def test_suspended_user_cannot_suggest():
    response = suggest_book(create_client(create_suspended_user()))

    assert get_error(response) == (403, "account_suspended")
