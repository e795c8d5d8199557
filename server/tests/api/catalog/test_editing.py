import pytest

from derkenar.models.book import Book, BookStatus
from derkenar.models.moderation import AuditAction, AuditEntry
from tests.factories.books import create_book
from tests.factories.media import create_media
from tests.factories.users import create_moderator, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows

ISBN = "9789753638029"
NEW_BOOK = {"title": "Yaban", "authors": ["Yakup Kadri Karaosmanoğlu"]}


@pytest.fixture
def moderator():
    return create_moderator()


@pytest.fixture
def client(moderator):
    return create_client(moderator)


def search_titles(client, text):
    return [book["title"] for book in client.get_all_items("/books", q=text)]


def test_created_book_is_searchable(client):
    client.post("/moderation/books", json=NEW_BOOK)

    assert search_titles(client, "yaban") == ["Yaban"]


def test_repeated_creation_adds_one_book(client):
    client.post("/moderation/books", json=NEW_BOOK)
    client.post("/moderation/books", json=NEW_BOOK)

    assert count_rows(Book) == 1


def test_creation_refuses_a_taken_isbn(client):
    create_book(isbn13=ISBN)

    response = client.post("/moderation/books", json=NEW_BOOK | {"isbn13": ISBN})

    assert get_error(response) == (409, "isbn_taken")


def test_update_refuses_a_taken_isbn(client):
    create_book(isbn13=ISBN)

    response = client.patch(f"/moderation/books/{create_book().id}", json={"isbn13": ISBN})

    assert get_error(response) == (409, "isbn_taken")


@pytest.mark.parametrize(
    ("body", "expected_year"), [({"pages": 200}, 1998), ({"year": None}, None)]
)
def test_update_clears_a_field_only_with_null(client, body, expected_year):
    book = create_book(year=1998)

    assert client.patch(f"/moderation/books/{book.id}", json=body).json["year"] == expected_year


def test_update_writes_an_audit_entry(client):
    client.patch(f"/moderation/books/{create_book().id}", json={"year": 1998})

    assert count_rows(AuditEntry, AuditEntry.action == AuditAction.BOOK_EDITED) == 1


def test_search_follows_a_changed_title(client):
    client.patch(f"/moderation/books/{create_book().id}", json={"title": "Değirmen"})

    assert (search_titles(client, "degirmen"), search_titles(client, "madonna")) == (
        ["Değirmen"],
        [],
    )


def test_update_attaches_an_own_cover(client, moderator):
    body = {"coverKey": create_media(moderator).key}

    updated = client.patch(f"/moderation/books/{create_book().id}", json=body).json

    assert body["coverKey"] in updated["coverUrl"]


def test_update_refuses_another_users_photo(client):
    body = {"coverKey": create_media(create_user()).key}

    response = client.patch(f"/moderation/books/{create_book().id}", json=body)

    assert response.json["code"] == "media_not_found"


def test_update_keeps_a_cover_that_another_moderator_attached(client):
    book = create_book(cover_key=create_media(create_moderator()).key)

    response = client.patch(f"/moderation/books/{book.id}", json={"coverKey": book.cover_key})

    assert response.status_code == 200


def test_catalog_search_lists_each_edition(client):
    expected_ids = {str(create_book().id), str(create_book(status=BookStatus.PENDING).id)}
    create_book(title="Kar")

    books = client.get_all_items("/moderation/books", q="madonna")

    assert {book["id"] for book in books} == expected_ids


def test_catalog_search_finds_a_rejected_record_by_its_title(client):
    create_book(title="Değirmen", status=BookStatus.REJECTED)

    assert len(client.get_all_items("/moderation/books", q="degirmen")) == 1


def test_catalog_lists_the_newest_books_without_a_query(client):
    create_book(title="Kar")
    create_book(title="Dava")

    books = client.get_all_items("/moderation/books", limit=1)

    assert [book["title"] for book in books] == ["Dava", "Kar"]
