"""A write that starts while its book is being merged must reach the book that stays."""

from functools import partial

import pytest

from derkenar.models.chat import Message
from derkenar.models.event import Event
from derkenar.models.poll import PollOption
from derkenar.models.post import Post
from derkenar.models.reading import Reading
from derkenar.models.shelf import ShelfEntry
from derkenar.services.catalog.merging import merge_books
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.clubs import create_club
from tests.factories.events import create_event, publish_event
from tests.factories.posts import create_post, publish_post
from tests.factories.readings import build_poll_body, create_poll
from tests.factories.users import create_moderator
from tests.support.chat import ChatClient
from tests.support.database import commit_while_blocking, count_rows, reload_row
from tests.support.shelf_imports import ISBN, build_row, preview_rows, run_import_worker


@pytest.fixture
def duplicate():
    return create_book(isbn13=ISBN)


@pytest.fixture
def club(user):
    return create_club(user)


def merge_during_call(duplicate, call):
    """Return the book that stays."""
    target = create_book()
    merge_books(create_moderator(), duplicate.id, target.id)
    commit_while_blocking(call)
    return target


def test_new_review_reaches_the_target(client, duplicate):
    publish_review = partial(publish_post, client, kind="review", bookId=duplicate.id)

    target = merge_during_call(duplicate, publish_review)

    assert count_rows(Post, Post.book_id == target.id) == 1


def test_book_added_to_a_post_is_the_target(user, client, duplicate):
    post = create_post(user)
    add_book = partial(client.patch, f"/posts/{post.id}", json={"bookId": duplicate.id})

    target = merge_during_call(duplicate, add_book)

    assert reload_row(post).book_id == target.id


def test_edition_switch_reaches_the_target(user, client, duplicate):
    entry = create_shelf_entry(user, create_book())
    switch = partial(client.put, f"/shelf/{entry.book_id}/edition", json={"bookId": duplicate.id})

    target = merge_during_call(duplicate, switch)

    assert reload_row(entry).book_id == target.id


def test_imported_entry_reaches_the_target(app, user, client, duplicate):
    client.put(f"{preview_rows(user, build_row(isbn13=ISBN))}/confirmation")

    target = merge_during_call(duplicate, partial(run_import_worker, app))

    assert count_rows(ShelfEntry, ShelfEntry.book_id == target.id) == 1


def test_new_event_reaches_the_target(client, club, duplicate):
    target = merge_during_call(duplicate, partial(publish_event, client, club, bookId=duplicate.id))

    assert count_rows(Event, Event.book_id == target.id) == 1


def test_book_added_to_an_event_is_the_target(client, club, duplicate):
    event = create_event(club)
    add_book = partial(client.patch, f"/events/{event.id}", json={"bookId": duplicate.id})

    target = merge_during_call(duplicate, add_book)

    assert reload_row(event).book_id == target.id


@pytest.mark.parametrize(
    ("field_name", "column"),
    [("bookId", Message.book_id), ("spoilerBookId", Message.spoiler_book_id)],
)
def test_new_message_reaches_the_target(user, club, duplicate, field_name, column):
    fields = {"isSpoiler": True, "spoilerPage": 1, field_name: str(duplicate.id)}

    target = merge_during_call(duplicate, partial(ChatClient(user, club).send_message, **fields))

    assert count_rows(Message, column == target.id) == 1


def test_option_of_a_new_poll_reaches_the_target(client, club, duplicate, book):
    body = build_poll_body(options=[{"bookId": duplicate.id}, {"bookId": book.id}])
    open_poll = partial(client.post, f"/clubs/{club.id}/polls", json=body)

    target = merge_during_call(duplicate, open_poll)

    assert count_rows(PollOption, PollOption.book_id == target.id) == 1


def test_nomination_reaches_the_target(user, client, club, duplicate):
    poll = create_poll(user, club, allowsNominations=True)
    nominate = partial(client.post, f"/polls/{poll.id}/options", json={"bookId": duplicate.id})

    target = merge_during_call(duplicate, nominate)

    assert count_rows(PollOption, PollOption.book_id == target.id) == 1


def test_new_reading_reaches_the_target(client, club, duplicate):
    body = {"bookId": duplicate.id}
    start_reading = partial(client.post, f"/clubs/{club.id}/readings", json=body)

    target = merge_during_call(duplicate, start_reading)

    assert count_rows(Reading, Reading.book_id == target.id) == 1
