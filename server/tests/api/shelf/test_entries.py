from functools import partial
from uuid import uuid4

import pytest

from derkenar.database import commit_transaction
from derkenar.models.shelf import ShelfEntry
from derkenar.services.shelf.entries import clear_shelf
from derkenar.services.shelf.totals import recompute_book_totals
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements, reload_row


def get_totals(book):
    reload_row(book)
    return book.shelf_count, book.rating_count, book.rating_sum, book.rating_distribution


@pytest.mark.parametrize(
    ("body", "expected_shelf"),
    [
        ({"rating": 4.5}, "read"),
        ({"finishedAt": "2024-03-01"}, "read"),
        ({"currentPage": 12}, "reading"),
        ({"note": "Mert önerdi"}, "want"),
        ({"shelf": "reading", "rating": 4}, "reading"),
    ],
)
def test_first_change_chooses_the_shelf(client, book, body, expected_shelf):
    assert client.put(f"/shelf/{book.id}", json=body).json["shelf"] == expected_shelf


def test_page_update_moves_a_book_from_want_to_reading(user, client, book):
    create_shelf_entry(user, book, shelf="want")

    assert client.put(f"/shelf/{book.id}", json={"currentPage": 5}).json["shelf"] == "reading"


def test_omitted_fields_are_unchanged(user, client, book):
    create_shelf_entry(user, book, rating=4, note="Güzel", finished_at="2023-12-31")

    entry = client.put(f"/shelf/{book.id}", json={"shelf": "reading"}).json

    assert (entry["rating"], entry["note"], entry["finishedAt"]) == (4, "Güzel", "2023-12-31")


def test_changed_rating_replaces_the_old_one_in_the_totals(user, client, book):
    create_shelf_entry(user, book, rating=2)

    client.put(f"/shelf/{book.id}", json={"rating": 4.5})

    assert get_totals(book) == (1, 1, 4.5, [0, 0, 0, 0, 1])


def test_cleared_rating_leaves_the_totals(user, client, book):
    create_shelf_entry(user, book, rating=2)

    client.put(f"/shelf/{book.id}", json={"rating": None})

    assert get_totals(book) == (1, 0, 0, [0, 0, 0, 0, 0])


def test_repeated_removal_subtracts_the_entry_once(user, client, book):
    create_shelf_entry(user, book, rating=2)
    create_shelf_entry(create_user(), book, rating=0.5)

    statuses = [client.delete(f"/shelf/{book.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_totals(book) == (1, 1, 0.5, [1, 0, 0, 0, 0])


def test_clearing_a_field_does_not_shelve_the_book(client, book):
    response = client.put(f"/shelf/{book.id}", json={"rating": None})

    assert get_error(response) == (409, "not_on_shelf")


def test_private_change_keeps_the_public_update_time(client, book):
    first = client.put(f"/shelf/{book.id}", json={"shelf": "reading"}).json

    second = client.put(f"/shelf/{book.id}", json={"currentPage": 40}).json

    assert second["updatedAt"] == first["updatedAt"]


@pytest.mark.parametrize(
    "body",
    [
        {"rating": 0},
        {"rating": 4.25},
        {"rating": 5.5},
        {"shelf": None},
        {"shelf": "abandoned"},
        {"finishedAt": "2199-01-01"},
        {"currentPage": -1},
        {"pageCount": 0},
        {"note": "a" * 50_001},
    ],
)
def test_invalid_change_returns_422(client, book, body):
    assert get_error(client.put(f"/shelf/{book.id}", json=body)) == (422, "invalid_input")


def test_unknown_book_returns_404(client):
    assert client.put(f"/shelf/{uuid4()}", json={"shelf": "read"}).status_code == 404


def test_merged_book_id_shelves_the_remaining_book(client, book):
    duplicate = create_book(merged_into_id=book.id)

    assert client.put(f"/shelf/{duplicate.id}", json={"rating": 3}).json["bookId"] == str(book.id)


def test_concurrent_retries_create_one_entry(client, book):
    run_concurrently([partial(client.put, f"/shelf/{book.id}", json={"rating": 4})] * 10)

    assert count_rows(ShelfEntry) == 1
    assert get_totals(book) == (1, 1, 4, [0, 0, 0, 1, 0])


def test_totals_equal_the_entries_after_concurrent_writes(book):
    path = f"/shelf/{book.id}"
    clients = [create_client(create_user()) for _ in range(10)]
    ratings = [
        partial(client.put, path, json={"rating": rating})
        for client in clients
        for rating in (1.5, 3, 5)
    ]

    run_concurrently([*ratings, *(partial(client.delete, path) for client in clients[:5])])

    incremental_totals = get_totals(book)
    recompute_book_totals([book.id])
    assert incremental_totals == get_totals(book)
    assert book.rating_count == count_rows(ShelfEntry) >= 5


def test_clear_shelf_subtracts_only_that_users_ratings(user, book):
    create_shelf_entry(user, book, rating=5)
    create_shelf_entry(create_user(), book, rating=3)

    clear_shelf(user)
    commit_transaction()

    assert get_totals(book) == (1, 1, 3, [0, 0, 1, 0, 0])


def test_rating_runs_a_fixed_number_of_statements(client, book):
    with record_statements() as statements:
        client.put(f"/shelf/{book.id}", json={"rating": 4})

    assert len(statements) == 7
