from functools import partial
from uuid import uuid4

import pytest

from derkenar.database import commit_transaction
from derkenar.services.follows import end_follows_between
from tests.factories.users import create_block, create_follow, create_suspended_user, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import record_statements, reload_row
from tests.support.notifications import list_notification_kinds


def get_follow_counts(user):
    reload_row(user)
    return {"followers": user.follower_count, "following": user.following_count}


def test_repeated_follow_counts_once_on_both_users():
    follower, followee = create_user(), create_user()
    client = create_client(follower)

    client.put(f"/users/{followee.id}/follow")
    response = client.put(f"/users/{followee.id}/follow")

    assert response.status_code == 204
    assert get_follow_counts(follower) == {"followers": 0, "following": 1}
    assert get_follow_counts(followee) == {"followers": 1, "following": 0}


def test_repeated_unfollow_ends_one_direction_once():
    user, other = create_user(), create_user()
    create_follow(user, other)
    create_follow(other, user)
    client = create_client(user)

    client.delete(f"/users/{other.id}/follow")
    client.delete(f"/users/{other.id}/follow")

    assert get_follow_counts(user) == {"followers": 1, "following": 0}
    assert get_follow_counts(other) == {"followers": 0, "following": 1}


def test_following_again_after_unfollow_notifies_once():
    followee = create_user()
    client = create_client(create_user())

    for send_request in (client.put, client.delete, client.put):
        send_request(f"/users/{followee.id}/follow")

    assert list_notification_kinds(followee) == ["followed"]


def test_concurrent_mutual_follows_keep_exact_counters():
    user = create_user()
    others = [create_user() for _ in range(6)]
    pairs = [(user, other) for other in others] + [(other, user) for other in others]
    calls = [
        partial(create_client(follower).put, f"/users/{followee.id}/follow")
        for follower, followee in pairs * 2
    ]

    responses = run_concurrently(calls)

    assert {response.status_code for response in responses} == {204}
    assert get_follow_counts(user) == {"followers": 6, "following": 6}


def test_end_follows_between_ends_both_directions():
    user, other = create_user(), create_user()
    create_follow(user, other)
    create_follow(other, user)

    end_follows_between(user.id, other.id)
    commit_transaction()

    assert get_follow_counts(user) == get_follow_counts(other) == {"followers": 0, "following": 0}


def test_self_follow_returns_422():
    user = create_user()

    assert get_error(create_client(user).put(f"/users/{user.id}/follow")) == (422, "self_follow")


def test_follow_of_unknown_user_returns_404():
    assert create_client(create_user()).put(f"/users/{uuid4()}/follow").status_code == 404


def test_follow_of_blocker_returns_404():
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    assert create_client(blocked).put(f"/users/{blocker.id}/follow").status_code == 404


def test_suspended_user_cannot_follow():
    response = create_client(create_suspended_user()).put(f"/users/{create_user().id}/follow")

    assert get_error(response) == (403, "account_suspended")


def test_followers_are_paginated_newest_first():
    user = create_user()
    followers = [create_user() for _ in range(5)]
    for follower in followers:
        create_follow(follower, user)

    items = create_client(user).get_all_items(f"/users/{user.id}/followers", limit=2)

    assert [item["handle"] for item in items] == [follower.handle for follower in followers[::-1]]


def test_following_list_omits_users_blocked_by_the_viewer():
    viewer, owner, visible, blocked = (create_user() for _ in range(4))
    create_follow(owner, visible)
    create_follow(owner, blocked)
    create_block(viewer, blocked)

    items = create_client(viewer).get_all_items(f"/users/{owner.id}/following")

    assert [item["handle"] for item in items] == [visible.handle]


@pytest.mark.parametrize("relation", ["followers", "following"])
def test_follow_list_runs_three_statements(relation):
    user = create_user()
    for other in [create_user() for _ in range(3)]:
        create_follow(user, other)
        create_follow(other, user)
    client, path = create_client(user), f"/users/{user.id}/{relation}"

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 3
