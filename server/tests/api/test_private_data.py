"""Searches the response of every GET route for text that the viewer must not receive."""

import pytest

from derkenar.models.club import ClubVisibility
from tests.factories.books import create_shelf_entry
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, add_request, create_club
from tests.factories.events import add_attendee, create_meetup
from tests.factories.posts import create_comment, create_review
from tests.factories.readings import create_note, create_reading, create_reply
from tests.factories.users import create_follow, create_user
from tests.support.clients import create_client, list_get_paths

PRIVATE_TEXT = "private-text"
MEMBERS_ONLY_TEXT = "members-only-text"


@pytest.fixture
def owner():
    return create_user(email=f"{PRIVATE_TEXT}@example.com")


@pytest.fixture
def club(owner):
    return create_club(owner, visibility=ClubVisibility.APPROVAL, invitation_code=PRIVATE_TEXT)


@pytest.fixture
def paths(user, owner, club, book):
    create_follow(user, owner)
    create_shelf_entry(user, book)
    create_shelf_entry(owner, book, note=PRIVATE_TEXT)
    add_request(club, note=PRIVATE_TEXT)
    conversation = create_conversation(owner, create_user())
    create_message(owner, conversation, PRIVATE_TEXT)

    post = create_review(owner, book, text=MEMBERS_ONLY_TEXT, club_id=club.id, is_members_only=True)
    create_comment(post, owner, text=MEMBERS_ONLY_TEXT)
    event = create_meetup(club, location=MEMBERS_ONLY_TEXT, description=MEMBERS_ONLY_TEXT)
    add_attendee(event, owner)
    note = create_note(owner, create_reading(club, book), 1, text=MEMBERS_ONLY_TEXT)
    create_reply(owner, note, MEMBERS_ONLY_TEXT)

    return list_get_paths(
        book_id=book.id,
        channel_id=club.chat_channel_id,
        club_id=club.id,
        conversation_id=conversation.id,
        event_id=event.id,
        message_id=create_message(owner, club, MEMBERS_ONLY_TEXT).id,
        note_id=note.id,
        post_id=post.id,
        reading_id=note.reading_id,
        user_id=owner.id,
    )


def find_paths_with_text(client, paths, text):
    return [path for path in paths if text in client.get(path).text]


def test_member_receives_members_only_text(user, client, club, paths):
    add_member(club, user)

    assert "/feed" in find_paths_with_text(client, paths, MEMBERS_ONLY_TEXT)


def test_member_receives_no_private_text(user, client, club, paths):
    add_member(club, user)

    assert find_paths_with_text(client, paths, PRIVATE_TEXT) == []


def test_requester_receives_no_members_only_text(user, client, club, paths):
    add_request(club, user)

    assert find_paths_with_text(client, paths, MEMBERS_ONLY_TEXT) == []


@pytest.mark.parametrize("resource", ["/clubs/{club.id}/members/{user.id}", "/clubs/{club.id}"])
def test_former_member_receives_no_members_only_text(user, client, owner, club, paths, resource):
    add_member(club, user)

    create_client(owner).delete(resource.format(club=club, user=user))

    assert find_paths_with_text(client, paths, MEMBERS_ONLY_TEXT) == []
