from functools import partial

from derkenar.models.post import Like
from tests.factories.users import create_block, create_suspended_user, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.notifications import list_notification_kinds


def test_repeated_like_counts_once(client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.put(f"/posts/{post.id}/like").json == {"isLiked": True, "likeCount": 1}


def test_repeated_unlike_counts_once(client, post):
    client.put(f"/posts/{post.id}/like")
    client.delete(f"/posts/{post.id}/like")

    assert client.delete(f"/posts/{post.id}/like").json == {"isLiked": False, "likeCount": 0}


def test_is_liked_depends_on_the_viewer(author, client, post):
    client.put(f"/posts/{post.id}/like")

    assert client.get(f"/posts/{post.id}").json["isLiked"]
    assert not create_client(author).get(f"/posts/{post.id}").json["isLiked"]


def test_like_notifies_the_author_once(author, client, post):
    for method in ["PUT", "DELETE", "PUT"]:
        client.open(f"/posts/{post.id}/like", method=method)

    assert list_notification_kinds(author) == ["post_liked"]


def test_like_count_equals_its_rows_after_concurrent_requests(post):
    clients = [create_client(create_user()) for _ in range(10)]
    calls = [
        partial(client.open, f"/posts/{post.id}/like", method=method)
        for client in clients
        for method in ["PUT", "DELETE", "PUT"]
    ]

    responses = run_concurrently(calls)

    assert {response.status_code for response in responses} == {200}
    assert reload_row(post).like_count == count_rows(Like)


def test_blocked_user_cannot_like(author, post):
    blocked = create_user()
    create_block(author, blocked)

    assert create_client(blocked).put(f"/posts/{post.id}/like").status_code == 404


def test_suspended_user_cannot_like(post):
    response = create_client(create_suspended_user()).put(f"/posts/{post.id}/like")

    assert get_error(response) == (403, "account_suspended")
