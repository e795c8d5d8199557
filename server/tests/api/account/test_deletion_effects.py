from functools import partial

from derkenar.services.account import deletion
from derkenar.services.imports.shelf_job import claim_import, process_batch
from derkenar.services.shelf.entries import clear_shelf
from tests.factories.posts import create_comment, create_post
from tests.factories.users import PASSWORD, create_block, create_user
from tests.support.account import delete_account
from tests.support.clients import run_concurrently
from tests.support.database import commit_while_blocking, record_statements, reload_row
from tests.support.shelf_imports import build_row, preview_rows, run_import_worker


def test_posts_of_a_blocked_user_stay_hidden_after_their_deletion(user, client):
    blocked = create_user()
    create_post(blocked)
    create_block(user, blocked)

    delete_account(blocked)

    assert client.get_all_items("/discover") == []


def test_posts_of_a_deleted_user_stay_hidden_from_those_they_blocked(user, client):
    blocker = create_user()
    create_post(blocker)
    create_block(blocker, user)

    delete_account(blocker)

    assert client.get_all_items("/discover") == []


def test_import_that_is_being_applied_leaves_no_rating(user, client, book):
    client.put(f"{preview_rows(user, build_row(my_rating='5'))}/confirmation")
    process_batch(claim_import())

    commit_while_blocking(partial(client.delete, "/me", json={"password": PASSWORD}))

    assert reload_row(book).rating_count == 0


def test_import_does_not_resume_during_the_deletion(app, user, client, book, monkeypatch):
    def run_worker_after_clearing_shelf(actor):
        clear_shelf(actor)
        run_concurrently([partial(run_import_worker, app)])

    client.put(f"{preview_rows(user, build_row(my_rating='5'))}/confirmation")
    monkeypatch.setattr(deletion, "clear_shelf", run_worker_after_clearing_shelf)

    delete_account(user)

    assert reload_row(book).rating_count == 0


def count_erasure_statements(post_count):
    user, other_post = create_user(), create_post(create_user())
    for _ in range(post_count):
        create_post(user)
        create_comment(other_post, user)
    with record_statements() as statements:
        delete_account(user, eraseContent=True)
    return len(statements)


def test_erasing_content_runs_a_fixed_number_of_statements():
    assert count_erasure_statements(post_count=5) == count_erasure_statements(post_count=1)
