"""A write that starts while its book is being merged must reach the book that stays."""

from functools import partial

import pytest

from derkenar.models.post import Post
from derkenar.models.shelf import ShelfEntry
from derkenar.services.catalog.merging import merge_books
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.posts import create_post, publish_post
from tests.factories.users import create_moderator
from tests.support.database import commit_while_blocking, count_rows, reload_row
from tests.support.shelf_imports import ISBN, build_row, preview_rows, run_import_worker


@pytest.fixture
def duplicate():
    return create_book(isbn13=ISBN)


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
