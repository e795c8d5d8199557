from itertools import permutations

import pytest

from derkenar.models.book import BookStatus
from tests.factories.books import build_book, create_book, store_books
from tests.support.database import record_statements, reload_row

LINKED_EDITIONS = [
    {"title": "Değişim"},
    {"title": "Değişim", "original_title": "Die Verwandlung"},
    {"title": "Dönüşüm", "original_title": "Die Verwandlung"},
]


def count_works(books):
    return len({reload_row(book).work_id for book in books})


@pytest.mark.parametrize("editions", list(permutations(LINKED_EDITIONS)))
def test_titles_and_original_titles_link_editions_in_any_order(editions):
    assert count_works([create_book(**fields) for fields in editions]) == 1


def test_editions_of_one_batch_are_grouped():
    assert count_works(store_books([build_book(**fields) for fields in LINKED_EDITIONS])) == 1


def test_volumes_that_share_an_original_title_stay_apart():
    volumes = [
        create_book(title=f"Sefiller {number}", original_title="Les Misérables")
        for number in (1, 2)
    ]

    assert count_works(volumes) == 2


def test_authors_who_share_a_surname_stay_apart():
    books = [
        create_book(title="Öyküler", authors=[name]) for name in ("Orhan Kemal", "Yaşar Kemal")
    ]

    assert count_works(books) == 2


def test_pending_book_does_not_merge_two_works():
    books = [create_book(**LINKED_EDITIONS[0]), create_book(**LINKED_EDITIONS[2])]

    create_book(**LINKED_EDITIONS[1], status=BookStatus.PENDING)

    assert count_works(books) == 2


def test_retitled_edition_leaves_its_work():
    books = [create_book(), create_book()]

    books[1].title = "Kuyucaklı Yusuf"
    store_books(books[1:])

    assert count_works(books) == 2


def test_batch_runs_a_fixed_number_of_statements():
    with record_statements() as statements:
        store_books([build_book(title=f"Kitap {number}") for number in range(50)])

    assert len(statements) == 6
