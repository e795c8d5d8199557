from datetime import UTC, datetime
from functools import partial

import pytest

from derkenar.models.base import ContentState
from tests.factories.posts import create_comment
from tests.factories.rows import save_row
from tests.factories.users import create_block, create_suspended_user, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import record_statements, reload_row
from tests.support.notifications import list_notification_kinds


def send_comment(client, post, text="A comment", headers=None):
    return client.post(f"/posts/{post.id}/comments", json={"text": text}, headers=headers)


def list_comments(client, post, **query):
    return client.get_all_items(f"/posts/{post.id}/comments", **query)


def test_comment_increments_the_count(client, post):
    assert send_comment(client, post).status_code == 201
    assert reload_row(post).comment_count == 1


def test_comment_notifies_the_author_of_the_post(author, client, post):
    send_comment(client, post)

    assert list_notification_kinds(author) == ["post_commented"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (500, 201), (501, 422)])
def test_comment_length_is_limited(client, post, length, expected_status):
    assert send_comment(client, post, "ş" * length).status_code == expected_status


def test_concurrent_retries_create_one_comment(client, post):
    retry = partial(send_comment, client, post, headers={"Idempotency-Key": "key"})

    responses = run_concurrently([retry] * 10)

    assert len({response.json["id"] for response in responses}) == 1
    assert reload_row(post).comment_count == 1


def test_suspended_user_is_refused_with_the_end_date(post):
    user = create_suspended_user(suspended_until=datetime(2100, 1, 1, tzinfo=UTC))

    response = send_comment(create_client(user), post)

    assert get_error(response) == (403, "account_suspended")
    assert response.json["suspendedUntil"] == "2100-01-01T00:00:00Z"


def test_list_pages_from_oldest_to_newest(client, user, post):
    expected = [create_comment(post, user, text=str(index)).text for index in range(5)]

    assert [comment["text"] for comment in list_comments(client, post, limit=2)] == expected


def test_list_hides_the_comments_of_a_blocked_user(client, user, post):
    blocked = create_user()
    create_comment(post, blocked)
    create_block(user, blocked)

    assert list_comments(client, post) == []


def test_removed_comment_is_listed_only_for_its_author(author, client, user, post):
    create_comment(post, user, state=ContentState.REMOVED)

    assert [comment["state"] for comment in list_comments(client, post)] == ["removed"]
    assert list_comments(create_client(author), post) == []


def test_list_runs_three_statements(client, post):
    for _ in range(5):
        create_comment(post, create_user())

    with record_statements() as statements:
        list_comments(client, post)

    assert len(statements) == 3


def test_update_marks_the_comment_as_edited(client, user, post):
    comment = create_comment(post, user)

    updated = client.patch(f"/comments/{comment.id}", json={"text": "Revised"}).json

    assert updated["text"] == "Revised"
    assert updated["editedAt"] is not None


def test_author_of_the_post_cannot_edit_a_comment(author, user, post):
    comment = create_comment(post, user)

    response = create_client(author).patch(f"/comments/{comment.id}", json={"text": "Revised"})

    assert get_error(response) == (403, "forbidden")


def test_author_of_the_post_can_delete_a_comment(author, client, user, post):
    comment = create_comment(post, user)

    create_client(author).delete(f"/comments/{comment.id}")

    assert list_comments(client, post) == []


def test_another_user_cannot_delete_a_comment(client, post):
    comment = create_comment(post, create_user())

    assert get_error(client.delete(f"/comments/{comment.id}")) == (403, "forbidden")


def test_concurrent_deletions_decrement_the_count_once(client, user, post):
    comment = create_comment(post, user)

    responses = run_concurrently([partial(client.delete, f"/comments/{comment.id}")] * 5)

    assert {response.status_code for response in responses} == {204}
    assert reload_row(post).comment_count == 0


def test_deleting_a_removed_comment_keeps_the_count(client, user, post):
    comment = create_comment(post, user, state=ContentState.REMOVED)
    post.comment_count = 0
    save_row(post)

    client.delete(f"/comments/{comment.id}")

    assert reload_row(post).comment_count == 0
