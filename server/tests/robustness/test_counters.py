"""After 200 concurrent writes to the same rows, each counter equals the rows that it counts."""

from functools import partial
from random import Random

import pytest
from sqlalchemy import func, select

from derkenar.models.book import Book
from derkenar.models.club import Club, Membership, MembershipState
from derkenar.models.comment import Comment
from derkenar.models.event import Event, Rsvp, RsvpAnswer
from derkenar.models.follow import Follow
from derkenar.models.post import Like, Post
from derkenar.models.shelf import ShelfEntry
from derkenar.models.user import User, UserStatus
from tests.factories.books import create_book
from tests.factories.clubs import add_member, create_club
from tests.factories.events import create_event
from tests.factories.posts import create_comment, create_post
from tests.factories.users import PASSWORD, create_user
from tests.support.clients import create_client, run_concurrently
from tests.support.database import count_rows

REQUEST_COUNT = 200
ROW_COUNT = select(func.count())
IS_BOOK_ENTRY = ShelfEntry.book_id == Book.id
COUNTER_SOURCES = {
    Book.rating_count: select(func.count(ShelfEntry.rating)).where(IS_BOOK_ENTRY),
    Book.rating_sum: select(func.coalesce(func.sum(ShelfEntry.rating), 0)).where(IS_BOOK_ENTRY),
    Book.shelf_count: ROW_COUNT.where(IS_BOOK_ENTRY),
    Club.member_count: ROW_COUNT.where(
        Membership.club_id == Club.id, Membership.state == MembershipState.ACTIVE
    ),
    Event.going_count: ROW_COUNT.where(Rsvp.event_id == Event.id, Rsvp.answer == RsvpAnswer.GOING),
    Post.comment_count: ROW_COUNT.where(Comment.post_id == Post.id, Comment.deleted_at.is_(None)),
    Post.like_count: ROW_COUNT.where(Like.post_id == Post.id),
    User.follower_count: ROW_COUNT.where(Follow.followee_id == User.id),
    User.following_count: ROW_COUNT.where(Follow.follower_id == User.id),
}


@pytest.fixture
def club():
    return create_club()


def list_wrong_counters():
    return [
        str(counter)
        for counter, source in COUNTER_SOURCES.items()
        if count_rows(counter.class_, counter != source.scalar_subquery())
    ]


def send_concurrently(list_user_requests):
    """Create users until their `(method, path, body)` requests suffice; return the statuses."""
    calls = []
    while len(calls) < REQUEST_COUNT:
        user = create_user()
        client = create_client(user)
        requests = list_user_requests(user)
        Random(len(calls)).shuffle(requests)
        for method, path, body in requests:
            calls.append(partial(client.open, path, method=method, json=body))
    return {response.status_code for response in run_concurrently(calls)}


def test_counters_hold_after_likes_and_comment_deletions():
    post = create_post(create_user())
    path = f"/posts/{post.id}/like"

    def list_requests(user):
        deletion = ("DELETE", f"/comments/{create_comment(post, user).id}", None)
        return [("PUT", path, None), ("PUT", path, None), ("DELETE", path, None), *[deletion] * 2]

    assert max(send_concurrently(list_requests)) < 400
    assert list_wrong_counters() == []


def test_counters_hold_after_ratings_and_shelf_deletions():
    path = f"/shelf/{create_book().id}"

    def list_requests(_user):
        ratings = [("PUT", path, {"rating": rating}) for rating in (1, 3.5, 5)]
        return [*ratings, ("DELETE", path, None)]

    assert max(send_concurrently(list_requests)) < 400
    assert list_wrong_counters() == []


def test_counters_hold_after_joins_and_follows(club):
    paths = [f"/clubs/{club.id}/membership", f"/users/{club.owner_id}/follow"]

    def list_requests(_user):
        return [(method, path, None) for path in paths for method in ("PUT", "PUT", "DELETE")]

    assert max(send_concurrently(list_requests)) < 400
    assert list_wrong_counters() == []


def test_counters_hold_after_rsvps_and_departures(club):
    path = f"/events/{create_event(club, capacity=5).id}"

    def list_requests(user):
        add_member(club, user)
        return [
            ("PUT", f"{path}/rsvp", {"answer": "going"}),
            ("PUT", f"{path}/rsvp", {"answer": "not_going"}),
            ("PUT", f"{path}/waitlist", None),
            ("DELETE", f"/clubs/{club.id}/membership", None),
            ("PUT", f"/clubs/{club.id}/membership", None),
        ]

    assert send_concurrently(list_requests) <= {200, 204, 403, 409}
    assert list_wrong_counters() == []
    assert count_rows(Rsvp, Rsvp.answer == RsvpAnswer.GOING) <= 5


def test_account_deletion_covers_the_users_concurrent_writes(club):
    other_club, event, book = create_club(), create_event(club), create_book()
    post = create_post(create_user())

    def list_requests(user):
        add_member(club, user)
        return [
            *[("DELETE", "/me", {"password": PASSWORD})] * 2,
            ("PUT", f"/clubs/{other_club.id}/membership", None),
            ("PUT", f"/events/{event.id}/rsvp", {"answer": "going"}),
            ("PUT", f"/posts/{post.id}/like", None),
            ("PUT", f"/shelf/{book.id}", {"rating": 4}),
            ("PUT", f"/users/{post.author_id}/follow", None),
        ]

    assert send_concurrently(list_requests) <= {200, 204, 401}
    assert list_wrong_counters() == []
    deleted_ids = select(User.id).where(User.status == UserStatus.DELETED)
    for model in (Like, Membership, Rsvp, ShelfEntry):
        assert count_rows(model, model.user_id.in_(deleted_ids)) == 0
