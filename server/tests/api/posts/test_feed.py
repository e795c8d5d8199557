from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from derkenar.models.base import ContentState
from derkenar.queries import feed
from tests.factories.books import create_book
from tests.factories.clubs import add_member, create_club
from tests.factories.posts import create_post, create_review
from tests.factories.users import create_follow, create_user
from tests.support.database import record_statements


@pytest.fixture(params=[(200, 15_000), (0, 15_000), (0, 4)], ids=["merge", "scan", "short_scan"])
def feed_plan(request, monkeypatch):
    min_follow_count, max_post_count = request.param
    monkeypatch.setattr(feed, "SCAN_MIN_FOLLOW_COUNT", min_follow_count)
    monkeypatch.setattr(feed, "SCAN_MAX_POST_COUNT", max_post_count)


def create_followee(user):
    followee = create_user()
    create_follow(user, followee)
    return followee


def get_texts(items):
    return [post["text"] for post in items]


def test_feed_of_a_new_account_is_empty(client):
    create_post(create_user())

    assert client.get("/feed").json == {"items": [], "nextCursor": None}


def test_feed_merges_own_followed_and_club_posts_newest_first(user, client):
    club = create_club(user)
    create_post(user, text="own")
    create_post(create_followee(user), text="followed")
    create_post(add_member(club), text="club", club_id=club.id)

    assert get_texts(client.get_all_items("/feed")) == ["club", "followed", "own"]


def test_feed_lists_the_club_post_of_a_followee_once(user, client):
    create_post(create_followee(user), club_id=create_club(user).id)

    assert len(client.get_all_items("/feed")) == 1


def test_paging_has_no_repeat_or_gap_while_posts_arrive(user, client):
    followee = create_followee(user)
    for text in "abcd":
        create_post(followee, text=text)
    cursor = client.get("/feed?limit=2").json["nextCursor"]

    create_post(followee, text="new")

    assert get_texts(client.get_all_items("/feed", cursor=cursor)) == ["b", "a"]


@pytest.mark.usefixtures("feed_plan")
@pytest.mark.parametrize("limit", [2, 20])
def test_pages_equal_a_sort_of_all_visible_posts(user, client, limit):
    random = Random(limit)
    unfollowed = create_user()
    authors = [create_followee(user) for _ in range(6)] + [unfollowed] * 3
    club_ids = [None, None, create_club(user).id]
    posts = [
        create_post(
            random.choice(authors),
            club_id=random.choice(club_ids),
            state=random.choice(list(ContentState)),
            created_at=datetime(2026, 1, 1, tzinfo=UTC) + timedelta(hours=random.randrange(15)),
        )
        for _ in range(60)
    ]
    posts.sort(key=lambda post: (post.created_at, post.id), reverse=True)
    expected = [
        str(post.id)
        for post in posts
        if post.state == ContentState.VISIBLE and (post.club_id or post.author_id != unfollowed.id)
    ]

    assert [post["id"] for post in client.get_all_items("/feed", limit=limit)] == expected


def test_discover_tells_which_authors_the_viewer_follows(user, client):
    create_post(create_followee(user))
    create_post(create_user())

    items = client.get_all_items("/discover")

    assert [post["author"]["isFollowing"] for post in items] == [False, True]


@pytest.mark.parametrize(("path", "expected_count"), [("/feed", 2), ("/discover", 2)])
def test_list_runs_a_fixed_number_of_statements(user, client, path, expected_count):
    for _ in range(5):
        create_review(create_followee(user), create_book(), club_id=create_club().id)

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == expected_count


def test_user_posts_can_be_filtered_by_kind(user, client):
    create_review(user, create_book(), text="review")
    create_post(user, text="thought")
    path = f"/users/{user.id}/posts"

    assert get_texts(client.get_all_items(path)) == ["thought", "review"]
    assert get_texts(client.get_all_items(path, kind="review")) == ["review"]


def test_book_reviews_exclude_thoughts_about_the_book(user, client):
    book = create_book()
    create_review(user, book, text="review")
    create_post(user, book_id=book.id)

    assert get_texts(client.get_all_items(f"/books/{book.id}/reviews")) == ["review"]
