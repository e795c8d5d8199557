from datetime import UTC, datetime, timedelta

import pytest

from derkenar.database import commit_transaction
from derkenar.schemas.shelf import ChangeTiming
from derkenar.services.shelf.entries import rate_book
from tests.factories.books import create_book
from tests.factories.posts import create_review, publish_post
from tests.support.database import reload_row


def publish_review(client, book, rating, **fields):
    return publish_post(client, kind="review", bookId=str(book.id), rating=rating, **fields).json


def set_shelf_rating(user, book, rating):
    rate_book(user, book.id, rating, ChangeTiming())
    commit_transaction()


def get_rating_totals(book):
    reload_row(book)
    return book.rating_count, book.rating_sum


def test_rated_review_shelves_the_book_as_read(client, book):
    entry = publish_review(client, book, 4.5)["book"]["shelfEntry"]

    assert (entry["shelf"], entry["rating"]) == ("read", 4.5)


def test_rated_review_replaces_the_shelf_rating(user, client, book):
    set_shelf_rating(user, book, 2)

    publish_review(client, book, 4.5)

    assert get_rating_totals(book) == (1, 4.5)


def test_unrated_review_keeps_the_shelf_rating(user, client, book):
    set_shelf_rating(user, book, 2)

    publish_review(client, book, None)

    assert get_rating_totals(book) == (1, 2)


def test_review_queued_offline_keeps_a_later_shelf_rating(user, client, book):
    now = datetime.now(UTC)
    timing = {"changedAt": (now - timedelta(hours=1)).isoformat(), "sentAt": now.isoformat()}
    set_shelf_rating(user, book, 2)

    publish_review(client, book, 4.5, **timing)

    assert get_rating_totals(book) == (1, 2)


def test_editing_the_rating_updates_the_shelf(client, book):
    review = publish_review(client, book, 4.5)

    client.patch(f"/posts/{review['id']}", json={"rating": 3})

    assert get_rating_totals(book) == (1, 3)


def test_editing_the_text_keeps_a_later_shelf_rating(user, client, book):
    review = publish_review(client, book, 4.5)
    set_shelf_rating(user, book, 2)

    updated = client.patch(f"/posts/{review['id']}", json={"text": "Revised", "rating": 4.5}).json

    assert updated["rating"] == 4.5
    assert get_rating_totals(book) == (1, 2)


def test_deleting_a_review_keeps_the_shelf_rating(client, book):
    review = publish_review(client, book, 4.5)

    client.delete(f"/posts/{review['id']}")

    assert get_rating_totals(book) == (1, 4.5)


@pytest.mark.parametrize(("scope", "expected_count"), [("edition", 1), ("work", 2)])
def test_scope_selects_one_edition_or_the_whole_work(user, client, book, scope, expected_count):
    create_review(user, book)
    create_review(user, create_book(title=book.title, publisher="Another publisher"))
    create_review(user, create_book(title="Another work"))

    assert len(client.get_all_items(f"/books/{book.id}/reviews", scope=scope)) == expected_count
