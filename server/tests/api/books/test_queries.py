from uuid import uuid4

import pytest

from derkenar.models.book import BookStatus
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_follow, create_moderator, create_user
from tests.support.clients import create_client
from tests.support.database import record_statements


def list_titles(client, path, **query):
    return [book["title"] for book in client.get_all_items(path, limit=1, **query)]


def create_rated_book(title, ratings):
    book = create_book(title=title)
    for rating in ratings:
        create_shelf_entry(create_user(), book, rating=rating)
    return book


def test_book_has_its_rating_totals_and_distribution(client):
    book = create_rated_book("Huzur", [0.5, 3, 4.5, 5])

    body = client.get(f"/books/{book.id}").json

    assert (body["ratingSum"], body["ratingCount"]) == (13, 4)
    assert body["ratingDistribution"] == [1, 0, 1, 0, 2]


def test_book_has_only_the_viewers_note(user, client):
    book = create_book()
    create_shelf_entry(user, book, note="Kendime not")

    assert client.get(f"/books/{book.id}").json["shelfNote"] == "Kendime not"
    assert create_client(create_user()).get(f"/books/{book.id}").json["shelfNote"] is None


def test_unknown_book_returns_404(client):
    assert client.get(f"/books/{uuid4()}").status_code == 404


def test_merged_book_id_resolves_to_the_remaining_book(client):
    book = create_book()
    duplicate = create_book(merged_into_id=book.id)

    assert client.get(f"/books/{duplicate.id}").json["id"] == str(book.id)


def test_unlinked_rejected_book_is_visible_only_to_its_suggester_and_moderators(user):
    book = create_book(status=BookStatus.REJECTED, suggested_by_id=user.id)
    viewers = [user, create_moderator(), create_user()]

    statuses = [create_client(viewer).get(f"/books/{book.id}").status_code for viewer in viewers]

    assert statuses == [200, 200, 404]


def test_readers_are_followed_users_who_read_any_edition(user, client):
    book, other_edition = create_book(), create_book()
    finished_followee, reading_followee = create_user(), create_user()
    create_follow(user, finished_followee)
    create_follow(user, reading_followee)
    create_shelf_entry(finished_followee, other_edition, rating=4)
    create_shelf_entry(reading_followee, book, shelf="reading")
    create_shelf_entry(create_user(), book)

    readers = client.get_all_items(f"/books/{book.id}/readers")

    assert [(row["handle"], row["rating"]) for row in readers] == [(finished_followee.handle, 4)]


def test_popular_collection_orders_shelved_books_by_shelf_count(client):
    create_rated_book("Bir", [3])
    create_rated_book("İki", [3, 3])
    create_book(title="Sıfır")

    assert list_titles(client, "/book-collections", collection="popular") == ["İki", "Bir"]


def test_top_rated_collection_weighs_the_rating_count(client):
    create_rated_book("Tek", [5])
    create_rated_book("Çok", [4.5] * 4)
    create_rated_book("Düşük", [1])

    assert list_titles(client, "/book-collections", collection="top_rated") == ["Çok", "Tek"]


def test_following_collection_lists_each_book_once_by_recency(user, client):
    books = [create_book(title="Eski"), create_book(title="Yeni")]
    create_rated_book("Yabancı", [4])
    for followee in (create_user(), create_user()):
        create_follow(user, followee)
        for book in books:
            create_shelf_entry(followee, book)

    assert list_titles(client, "/book-collections", collection="following") == ["Yeni", "Eski"]


def test_new_collection_omits_pending_books(client):
    create_book(title="Yayında")
    create_book(title="Taslak", status=BookStatus.PENDING)

    assert list_titles(client, "/book-collections", collection="new") == ["Yayında"]


def test_author_page_lists_each_work_once_across_name_spellings(client):
    create_book(title="Suç ve Ceza (2 Cilt)", authors=["Fyodor Mihailoviç Dostoyevski"])
    create_book(title="Suç ve Ceza", authors=["Fyodor Mihayloviç Dostoyevski"])
    create_book(title="Budala", authors=["Fyodor Dostoevsky"])
    create_book(title="Anılar", authors=["Anna Dostoyevski"])

    titles = list_titles(client, "/contributor-works", name="Fyodor Dostoyevski")

    assert titles == ["Budala", "Suç ve Ceza"]


def test_translator_page_lists_every_work_that_shares_a_title(client):
    for author in ("Anton Çehov", "Edgar Allan Poe", "Franz Kafka"):
        create_book(title="Öyküler", authors=[author], translators=["Tomris Uyar"])
    create_book(title="Tatlı Perşembe", translators=["Tomris Uyar"])

    titles = list_titles(client, "/contributor-works", name="Tomris Uyar", role="translator")

    assert titles == ["Öyküler", "Öyküler", "Öyküler", "Tatlı Perşembe"]


def test_translator_page_omits_the_books_that_the_person_wrote(client):
    create_book(title="Dizboyu Papatyalar", authors=["Tomris Uyar"])
    create_book(title="Küçük Prens", translators=["Tomris Uyar"])

    titles = list_titles(client, "/contributor-works", name="Tomris Uyar", role="translator")

    assert titles == ["Küçük Prens"]


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/books/{id}", 2),
        ("/books/{id}/editions", 3),
        ("/books/{id}/readers", 3),
        ("/book-collections?collection=new", 2),
        ("/contributor-works?name=Sabahattin+Ali", 2),
    ],
)
def test_reads_run_a_fixed_number_of_statements(client, path, expected_count):
    books = [create_book() for _ in range(3)]

    with record_statements() as statements:
        client.get(path.format(id=books[0].id))

    assert len(statements) == expected_count
