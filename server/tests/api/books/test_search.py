import pytest

from derkenar.database import commit_transaction
from derkenar.models.book import BookStatus
from derkenar.services.books.popularity import refresh_search_popularity
from tests.factories.books import build_book, create_book, create_shelf_entry, store_books
from tests.factories.users import create_user
from tests.support.clients import get_error
from tests.support.database import record_statements

DOSTOYEVSKI = "Fyodor Mihayloviç Dostoyevski"


@pytest.fixture
def catalog():
    return store_books(
        [
            build_book(title="Çalıkuşu", authors=["Reşat Nuri Güntekin"]),
            build_book(title="İnce Memed", authors=["Yaşar Kemal"]),
            build_book(title="Tutunamayanlar", authors=["Oğuz Atay"], isbn13="9789754700114"),
            build_book(title="Suç ve Ceza", authors=[DOSTOYEVSKI], translators=["Mazlum Beyhan"]),
            build_book(title="O", authors=["Stephen King"], original_title="It"),
            build_book(title="Sofie'nin Dünyası", authors=["Jostein Gaarder"]),
            build_book(title="Germinal", authors=["Émile Zola"], isbn13="9782253002697"),
            build_book(title="Nana", authors=["Émile Zola"], isbn13="9791090636071"),
            build_book(title="Martin Eden", authors=["Jack London"], isbn13="9780804429573"),
        ]
    )


def search_books(client, text):
    return client.get("/books", query_string={"q": text}).json["items"]


def search_titles(client, text):
    return [book["title"] for book in search_books(client, text)]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("calikusu", "Çalıkuşu"),
        ("ince", "İnce Memed"),
        ("İNCE", "İnce Memed"),
        ("INCE", "İnce Memed"),
        ("atay tutunamayanlar", "Tutunamayanlar"),
        ("tutun", "Tutunamayanlar"),
        ("mazlum beyhan", "Suç ve Ceza"),
        ("o", "O"),
        ("it king", "O"),
        ("sofienin", "Sofie'nin Dünyası"),
        ("sofie nin dünyası", "Sofie'nin Dünyası"),
    ],
)
def test_search_matches_word_prefixes_in_any_order(client, catalog, text, expected_title):
    assert search_titles(client, text)[0] == expected_title


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("dostoyevsky", "Suç ve Ceza"),
        ("tutunmayanlar", "Tutunamayanlar"),
        ("tutunammayanlar", "Tutunamayanlar"),
        ("utunamayanlar", "Tutunamayanlar"),
        ("claikusu", "Çalıkuşu"),
        ("incememed", "İnce Memed"),
        ("suc vr ceza", "Suç ve Ceza"),
        ("ince kemed", "İnce Memed"),
        ("tutnam", "Tutunamayanlar"),
    ],
)
def test_search_corrects_one_typo(client, catalog, text, expected_title):
    assert search_titles(client, text) == [expected_title]


def test_search_corrects_a_typo_that_is_another_word(client):
    store_books([build_book(title="Kara Kitap"), build_book(title="Para")])

    assert search_titles(client, "para kitap") == ["Kara Kitap"]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("9789754700114", "Tutunamayanlar"),
        ("978-975-470-011-4", "Tutunamayanlar"),
        ("978 975 470", "Tutunamayanlar"),
        ("2253002690", "Germinal"),
        ("080442957X", "Martin Eden"),
        ("979-10-90636-07-1", "Nana"),
    ],
)
def test_search_matches_isbn(client, catalog, text, expected_title):
    assert search_titles(client, text) == [expected_title]


@pytest.mark.parametrize("text", ["", " ", "&|!():*'\\", "qqqq wwww", "9780000000001", "z" * 200])
def test_search_without_a_match_is_empty(client, catalog, text):
    assert search_books(client, text) == []


def test_search_returns_one_row_per_work_with_its_edition_count(client, catalog):
    create_book(title="Suç ve Ceza (2 Cilt)", authors=[DOSTOYEVSKI])

    rows = [(book["title"], book["editionCount"]) for book in search_books(client, "suc ve ceza")]

    assert rows == [("Suç ve Ceza", 2)]


def test_translator_query_returns_that_edition(client, catalog):
    edition = create_book(title="Suç ve Ceza", authors=[DOSTOYEVSKI], translators=["Ergin Altay"])

    assert [book["id"] for book in search_books(client, "suc ceza altay")] == [str(edition.id)]


def create_popular_book(title):
    create_shelf_entry(create_user(), create_book(title=title))
    refresh_search_popularity()
    commit_transaction()


def test_popular_book_ranks_first_among_many_matches(client):
    store_books([build_book(title=f"Karanfil {number}") for number in range(300)])
    create_popular_book("Karamazov Kardeşler")

    assert search_titles(client, "kar")[0] == "Karamazov Kardeşler"


def test_exact_title_ranks_above_a_popular_book(client):
    create_book(title="Kar")
    create_popular_book("Kar Kokusu")

    assert search_titles(client, "kar") == ["Kar", "Kar Kokusu"]


def test_pages_hold_each_work_once(client):
    store_books([build_book(title=f"Masal {number}") for number in range(60) for _ in range(7)])

    titles = [book["title"] for book in client.get_all_items("/books", q="masal")]

    assert len(titles) == len(set(titles)) == 60


def test_pending_book_is_found_only_by_isbn(client):
    create_book(title="Taslak", isbn13="9789754700114", status=BookStatus.PENDING)

    assert search_titles(client, "taslak") == []
    assert search_titles(client, "9789754700114") == ["Taslak"]


def test_renamed_book_is_found_only_by_its_new_title(client):
    book = create_book(title="Huzur")

    book.title = "Mahur Beste"
    store_books([book])

    assert search_titles(client, "mahur") == ["Mahur Beste"]
    assert search_titles(client, "huzur") == []


def test_forged_cursor_returns_422(client):
    assert get_error(client.get("/books?q=a&cursor=20")) == (422, "invalid_input")


@pytest.mark.parametrize(("text", "expected_count"), [("zola", 3), ("dostoyevsky", 6)])
def test_search_runs_a_fixed_number_of_statements(client, catalog, text, expected_count):
    with record_statements() as statements:
        search_books(client, text)

    assert len(statements) == expected_count
