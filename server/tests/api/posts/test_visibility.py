import pytest

from derkenar.models.base import ContentState
from derkenar.models.club import ClubVisibility
from derkenar.models.user import UserStatus
from tests.factories.books import create_book
from tests.factories.clubs import add_member, create_club
from tests.factories.posts import create_post, create_review
from tests.factories.users import create_block, create_follow, create_user
from tests.support.clients import create_client, get_error

ROUTES = {
    "feed": "/feed",
    "discover": "/discover",
    "profile": "/users/{post.author_id}/posts",
    "club": "/clubs/{post.club_id}/posts",
    "book": "/books/{post.book_id}/reviews",
    "work": "/books/{post.book_id}/reviews?scope=work",
    "lookup": "/posts/{post.id}",
}


@pytest.fixture
def follower(author):
    follower = create_user()
    create_follow(follower, author)
    return follower


def find_routes_with_post(viewer, post):
    client = create_client(viewer)
    return {
        name
        for name, path in ROUTES.items()
        if post.text in client.get(path.format(post=post)).text
    }


def create_club_review(author, club, **overrides):
    return create_review(author, create_book(), club_id=club.id, **overrides)


def test_post_in_an_open_club_is_public(author, follower):
    post = create_club_review(author, create_club(author))

    assert find_routes_with_post(follower, post) == set(ROUTES)


def test_members_only_post_is_hidden_from_a_non_member(author, follower):
    post = create_club_review(author, create_club(author), is_members_only=True)

    assert find_routes_with_post(follower, post) == set()


def test_members_only_post_reaches_a_member_everywhere_but_discover(author):
    club = create_club(author, visibility=ClubVisibility.APPROVAL)
    post = create_club_review(author, club, is_members_only=True)

    assert find_routes_with_post(add_member(club), post) == set(ROUTES) - {"discover"}


def test_post_list_of_an_approval_club_requires_membership(follower):
    club = create_club(visibility=ClubVisibility.APPROVAL)

    response = create_client(follower).get(f"/clubs/{club.id}/posts")

    assert get_error(response) == (403, "members_only")


def test_post_is_hidden_from_a_user_whom_the_author_blocked(author):
    club = create_club(author)
    member = add_member(club)
    create_block(author, member)

    assert find_routes_with_post(member, create_club_review(author, club)) == set()


def test_post_is_hidden_from_a_user_who_blocked_the_author(author):
    club = create_club(author)
    member = add_member(club)
    create_block(member, author)

    assert find_routes_with_post(member, create_club_review(author, club)) == set()


def test_removed_post_is_hidden_from_others(author, follower):
    post = create_club_review(author, create_club(author), state=ContentState.REMOVED)

    assert find_routes_with_post(follower, post) == set()


def test_removed_post_stays_in_the_feed_of_its_author(author):
    create_post(author, state=ContentState.REMOVED)

    [post] = create_client(author).get_all_items("/feed")

    assert post["state"] == "removed"


def test_comments_of_a_hidden_post_are_not_found(author, follower):
    post = create_club_review(author, create_club(author), is_members_only=True)

    assert create_client(follower).get(f"/posts/{post.id}/comments").status_code == 404


def test_post_of_a_deleted_account_stays_with_a_deleted_author(follower):
    post = create_post(create_user(status=UserStatus.DELETED, email=None))

    assert create_client(follower).get(f"/posts/{post.id}").json["author"]["isDeleted"]
