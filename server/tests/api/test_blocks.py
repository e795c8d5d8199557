import pytest

from derkenar.models.follow import Follow
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.events import add_attendee, create_event
from tests.factories.posts import create_post, create_review
from tests.factories.users import create_user
from tests.support.account import delete_account
from tests.support.clients import connect_socket, create_client, get_error
from tests.support.database import count_rows


@pytest.fixture
def viewer():
    return create_user()


@pytest.fixture
def other_user():
    return create_user(display_name="Mert Kaya")


def block_user(blocker, blocked):
    return create_client(blocker).put(f"/users/{blocked.id}/block")


def list_blocked_ids(user):
    return [item["id"] for item in create_client(user).get_all_items("/me/blocks")]


def test_repeated_block_is_listed_once(viewer, other_user):
    block_user(viewer, other_user)

    block_user(viewer, other_user)

    assert list_blocked_ids(viewer) == [str(other_user.id)]


def test_block_is_not_listed_for_the_blocked_user(viewer, other_user):
    block_user(viewer, other_user)

    assert list_blocked_ids(other_user) == []


def test_deleted_user_leaves_the_list(viewer, other_user):
    block_user(viewer, other_user)

    delete_account(other_user)

    assert list_blocked_ids(viewer) == []


def test_block_ends_following_in_both_directions(viewer, other_user):
    create_client(viewer).put(f"/users/{other_user.id}/follow")
    create_client(other_user).put(f"/users/{viewer.id}/follow")

    block_user(viewer, other_user)

    assert count_rows(Follow) == 0


def test_block_reaches_the_devices_of_both_users(viewer, other_user):
    sockets = [connect_socket(viewer), connect_socket(other_user)]

    block_user(viewer, other_user)

    user_ids = [socket.get_payloads("block:changed")[0]["userId"] for socket in sockets]
    assert user_ids == [str(other_user.id), str(viewer.id)]


def test_unblock_shows_the_user_again(viewer, other_user):
    client = create_client(viewer)
    block_user(viewer, other_user)

    client.delete(f"/users/{other_user.id}/block")

    assert client.get(f"/users/{other_user.id}").status_code == 200


def test_unblock_keeps_the_opposite_block(viewer, other_user):
    client = create_client(viewer)
    block_user(viewer, other_user)
    block_user(other_user, viewer)

    client.delete(f"/users/{other_user.id}/block")

    assert client.get(f"/users/{other_user.id}").status_code == 404


def test_self_block_returns_422(viewer):
    assert get_error(block_user(viewer, viewer)) == (422, "invalid_input")


@pytest.fixture
def paths_that_show_other_user(viewer, other_user):
    book, club, third_user = create_book(), create_club(), create_user()
    event = create_event(club)
    for user in viewer, other_user:
        add_attendee(event, add_member(club, user))
    for follower, followee in (viewer, other_user), (other_user, third_user):
        create_client(follower).put(f"/users/{followee.id}/follow")
        create_client(followee).put(f"/users/{follower.id}/follow")
    create_shelf_entry(other_user, book)
    review = create_review(other_user, book, club_id=club.id)
    post = create_post(third_user)
    mention = {"text": f"@{viewer.handle}"}
    create_client(other_user).post(f"/posts/{post.id}/comments", json=mention)
    create_message(other_user, create_conversation(other_user, viewer))
    return [
        "/feed",
        "/discover",
        "/notifications",
        "/conversations",
        "/users?q=mert",
        "/me/clubs",
        "/me/events",
        f"/users/{other_user.id}",
        f"/users/{other_user.id}/posts",
        f"/users/{third_user.id}/followers",
        f"/users/{third_user.id}/following",
        f"/posts/{review.id}",
        f"/posts/{post.id}/comments",
        f"/books/{book.id}/reviews",
        f"/books/{book.id}/readers",
        f"/clubs/{club.id}",
        f"/clubs/{club.id}/posts",
        f"/clubs/{club.id}/members",
        f"/clubs/{club.id}/events",
        f"/events/{event.id}",
        f"/events/{event.id}/attendees",
    ]


@pytest.mark.parametrize("is_viewer_the_blocker", [True, False])
def test_block_hides_the_user_on_every_route(
    viewer, other_user, paths_that_show_other_user, is_viewer_the_blocker
):
    client, user_id = create_client(viewer), str(other_user.id)

    def find_paths_with_user():
        return [path for path in paths_that_show_other_user if user_id in client.get(path).text]

    paths_before_block = find_paths_with_user()

    block_user(*((viewer, other_user) if is_viewer_the_blocker else (other_user, viewer)))

    assert paths_before_block == paths_that_show_other_user
    assert find_paths_with_user() == []
