"""Content keeps a book that is rejected after it was linked, so the link must keep working."""

import pytest

from derkenar.models.book import BookStatus
from tests.factories.books import create_book
from tests.factories.chat import create_message
from tests.factories.clubs import create_club
from tests.factories.events import create_event
from tests.factories.posts import create_post
from tests.factories.readings import create_poll, create_reading
from tests.factories.rows import save_row
from tests.factories.users import create_user
from tests.support.clients import create_client

ISBN = "9789753638029"
LINK_FACTORIES = {
    "post": lambda author, book: create_post(author, book_id=book.id),
    "message": lambda author, book: create_message(author, create_club(author), book_id=book.id),
    "event": lambda author, book: create_event(create_club(author), book_id=book.id),
    "poll": lambda author, book: create_poll(
        author, create_club(author), options=[{"bookId": book.id}], allowsNominations=True
    ),
    "reading": lambda author, book: create_reading(create_club(author), book),
}


@pytest.fixture
def suggester():
    return create_user()


def create_linked_rejected_book(suggester, content_type="post"):
    book = create_book(isbn13=ISBN, status=BookStatus.PENDING, suggested_by_id=suggester.id)
    LINK_FACTORIES[content_type](suggester, book)
    book.status = BookStatus.REJECTED
    book.rejection_reason = "Not a book"
    return save_row(book)


@pytest.mark.parametrize("content_type", LINK_FACTORIES)
def test_linked_book_opens_for_another_user(client, suggester, content_type):
    book = create_linked_rejected_book(suggester, content_type)

    response = client.get(f"/books/{book.id}")

    assert (response.status_code, response.json["status"]) == (200, "rejected")


def test_linked_book_can_be_shelved(client, suggester):
    book = create_linked_rejected_book(suggester)

    response = client.put(f"/shelf/{book.id}", json={"shelf": "reading"})

    assert response.status_code == 200


def test_link_does_not_disclose_the_rejection_reason(client, suggester):
    path = f"/books/{create_linked_rejected_book(suggester).id}"

    assert create_client(suggester).get(path).json["rejectionReason"] == "Not a book"
    assert client.get(path).json["rejectionReason"] is None


def test_isbn_search_omits_the_linked_book(client, suggester):
    create_linked_rejected_book(suggester)

    assert client.get_all_items("/books", q=ISBN) == []
