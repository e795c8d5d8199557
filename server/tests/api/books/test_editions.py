import pytest

from tests.factories.books import create_book, create_shelf_entry, store_books
from tests.factories.users import create_moderator
from tests.support.clients import create_client, get_error
from tests.support.database import reload_row


@pytest.fixture
def moderator_client():
    return create_client(create_moderator())


def list_edition_ids(client, book):
    return {row["id"] for row in client.get_all_items(f"/books/{book.id}/editions", limit=1)}


def switch_edition(client, source, target):
    return client.put(f"/shelf/{source.id}/edition", json={"bookId": str(target.id)})


def test_editions_are_the_other_books_of_the_work(client):
    book, *editions = [create_book(year=year) for year in (1998, None, 2020)]
    create_book(title="Kuyucaklı Yusuf")

    assert list_edition_ids(client, book) == {str(edition.id) for edition in editions}


def test_switch_keeps_the_rating_date_and_note(user, client):
    source, target = create_book(), create_book()
    create_shelf_entry(user, source, rating=4.5, finished_at="2020-02-29", note="Not")

    entry = switch_edition(client, source, target).json

    assert entry["bookId"] == str(target.id)
    assert (entry["rating"], entry["finishedAt"], entry["note"]) == (4.5, "2020-02-29", "Not")


def test_repeated_switch_moves_the_totals_once(user, client):
    source, target = create_book(), create_book()
    create_shelf_entry(user, source, rating=4.5)

    statuses = [switch_edition(client, source, target).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert [reload_row(book).rating_sum for book in (source, target)] == [0, 4.5]


def test_switch_converts_the_current_page(user, client):
    source, target = create_book(pages=200), create_book(pages=300)
    create_shelf_entry(user, source, shelf="reading", current_page=100)

    assert switch_edition(client, source, target).json["currentPage"] == 150


def test_switch_to_a_shelved_edition_returns_409(user, client):
    source, target = create_book(), create_book()
    create_shelf_entry(user, source)
    create_shelf_entry(user, target)

    assert get_error(switch_edition(client, source, target)) == (409, "edition_already_shelved")


def test_switch_to_another_work_returns_422(user, client):
    source, target = create_book(), create_book(title="Huzur")
    create_shelf_entry(user, source)

    assert get_error(switch_edition(client, source, target)) == (422, "different_work")


def test_joined_works_are_one_search_result(moderator_client):
    book, other_book = create_book(title="Dönüşüm"), create_book(title="Değişim")

    moderator_client.put(f"/moderation/books/{book.id}/work", json={"bookId": str(other_book.id)})

    results = moderator_client.get_all_items("/books", q="sabahattin")
    assert [row["editionCount"] for row in results] == [2]


def test_split_edition_is_not_regrouped(moderator_client):
    book, _ = create_book(), create_book()

    moderator_client.delete(f"/moderation/books/{book.id}/work")
    store_books([reload_row(book)])
    create_book()

    assert list_edition_ids(moderator_client, book) == set()


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_only_moderators_change_works(client, method):
    book = create_book()

    response = client.open(
        f"/moderation/books/{book.id}/work", method=method, json={"bookId": str(book.id)}
    )

    assert get_error(response) == (403, "forbidden")
