"""A former member keeps their own members-only posts, but no longer reaches the club by them."""

import pytest

from tests.factories.clubs import add_member
from tests.factories.posts import create_comment, create_post
from tests.support.clients import get_error
from tests.support.notifications import list_notification_kinds

TEXT = {"text": "A new text"}


@pytest.fixture
def post(approval_club, user, owner_client):
    add_member(approval_club, user)
    post = create_post(user, club_id=approval_club.id, is_members_only=True)
    owner_client.delete(f"/clubs/{approval_club.id}/members/{user.id}")
    return post


@pytest.mark.parametrize(("method", "expected_status"), [("GET", 200), ("DELETE", 204)])
def test_own_post_stays_accessible(client, post, method, expected_status):
    assert client.open(f"/posts/{post.id}", method=method).status_code == expected_status


def test_comments_of_members_are_not_listed(client, owner, post):
    create_comment(post, owner)

    assert get_error(client.get(f"/posts/{post.id}/comments")) == (403, "members_only")


def test_comment_of_a_member_does_not_notify(user, owner_client, post):
    owner_client.post(f"/posts/{post.id}/comments", json=TEXT)

    assert list_notification_kinds(user) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/posts/{comment.post_id}"),
        ("POST", "/posts/{comment.post_id}/comments"),
        ("PATCH", "/comments/{comment.id}"),
    ],
)
def test_new_text_is_refused(client, user, post, method, path):
    comment = create_comment(post, user)

    response = client.open(path.format(comment=comment), method=method, json=TEXT)

    assert get_error(response) == (403, "members_only")
