import pytest

from derkenar.models.book import BookStatus
from tests.factories.books import create_book, create_shelf_entry, store_books
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client
from tests.support.database import record_statements

ENTRIES = [
    ("İnce Memed", "Yaşar Kemal", {"rating": 5, "finished_at": "2021-01-01"}),
    ("Çalıkuşu", "Reşat Nuri Güntekin", {}),
    ("Irazca", "Fakir Baykurt", {"rating": 3, "finished_at": "2023-01-01"}),
    ("Dava", "Franz Kafka", {"rating": 4}),
    ("Cemile", "Cengiz Aytmatov", {"finished_at": "2022-01-01"}),
]


@pytest.fixture
def user():
    user = create_user()
    for title, author, fields in ENTRIES:
        create_shelf_entry(user, create_book(title=title, authors=[author]), **fields)
    return user


def list_titles(owner, viewer=None, **query):
    client = create_client(viewer or owner)
    entries = client.get_all_items(f"/users/{owner.id}/shelf", limit=2, **query)
    return [entry["book"]["title"] for entry in entries]


@pytest.mark.parametrize(
    ("sort", "expected_titles"),
    [
        ("title", ["Cemile", "Çalıkuşu", "Dava", "Irazca", "İnce Memed"]),
        ("author", ["Cemile", "Irazca", "Çalıkuşu", "Dava", "İnce Memed"]),
        ("recent", ["Cemile", "Dava", "Irazca", "Çalıkuşu", "İnce Memed"]),
        ("rating", ["İnce Memed", "Dava", "Irazca", "Cemile", "Çalıkuşu"]),
        ("finished", ["Irazca", "Cemile", "İnce Memed", "Dava", "Çalıkuşu"]),
    ],
)
def test_shelf_pages_in_each_sort_order(user, sort, expected_titles):
    assert list_titles(user, shelf="read", sort=sort) == expected_titles


def test_shelf_is_filtered_by_status(user):
    create_shelf_entry(user, create_book(title="Huzur"), shelf="want")

    assert list_titles(user, shelf="want") == ["Huzur"]


def test_shelf_search_matches_folded_prefixes(user):
    assert list_titles(user, q="GUNTEK calik") == ["Çalıkuşu"]


def test_retitled_book_moves_in_the_title_order(user):
    book = create_book(title="Zorba")
    create_shelf_entry(user, book)

    book.title = "Aleksi Zorba"
    store_books([book])

    assert list_titles(user, sort="title")[0] == "Aleksi Zorba"


def test_counts_are_per_shelf(user):
    create_shelf_entry(user, create_book(), shelf="want")

    counts = create_client(user).get(f"/users/{user.id}/shelf-counts").json

    assert counts == {"read": 5, "reading": 0, "want": 1}


def test_another_user_receives_no_private_field(user):
    create_shelf_entry(user, create_book(), shelf="reading", current_page=77, note="Gizli")

    response = create_client(create_user()).get(f"/users/{user.id}/shelf?shelf=reading")

    (entry,) = response.json["items"]
    assert entry.keys().isdisjoint(["currentPage", "pageCount", "note"])
    assert entry["book"]["shelfEntry"] is None


def test_rejected_book_stays_only_on_the_owners_view_of_the_shelf(user):
    book = create_book(title="Spam", status=BookStatus.PENDING)
    create_shelf_entry(user, book, shelf="want")

    book.status = BookStatus.REJECTED
    store_books([book])

    assert list_titles(user, shelf="want") == ["Spam"]
    assert list_titles(user, create_user(), shelf="want") == []


@pytest.mark.parametrize("resource", ["shelf", "shelf-counts"])
def test_blocked_user_gets_404(user, resource):
    blocked_user = create_user()
    create_block(user, blocked_user)

    assert create_client(blocked_user).get(f"/users/{user.id}/{resource}").status_code == 404


def test_shelf_runs_a_fixed_number_of_statements(user):
    client = create_client(user)

    with record_statements() as statements:
        client.get(f"/users/{user.id}/shelf")

    assert len(statements) == 2
