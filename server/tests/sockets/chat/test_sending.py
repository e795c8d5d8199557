from unittest.mock import Mock
from uuid import uuid4

import pytest

from derkenar.database import commit_transaction
from derkenar.extensions import socketio
from derkenar.integrations.realtime import get_session_room
from derkenar.schemas.chat_requests import SendMessageRequest
from derkenar.services.chat.sending import send_message
from derkenar.services.sessions import parse_session_id
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.chat import create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.media import create_media
from tests.support.clients import connect_socket, create_token
from tests.support.database import record_statements


def test_message_reaches_every_member_and_its_sender(member, other_member):
    sent = member.send_message("Günaydın")

    assert other_member.socket.get_payloads("message:new") == [sent]
    assert member.socket.get_payloads("message:new") == [sent]


def test_repeated_client_message_id_stores_and_delivers_once(member, other_member):
    first = member.send_message(clientMessageId="retried")

    second = member.send_message(clientMessageId="retried")

    assert second == first
    assert other_member.list_received_texts() == ["Merhaba"]
    assert member.send_message()["sequence"] == 2


def test_two_users_can_use_the_same_client_message_id(member, other_member):
    member.send_message("Bir", clientMessageId="1")

    other_member.send_message("İki", clientMessageId="1")

    assert member.list_history_texts() == ["Bir", "İki"]


def test_text_length_counts_code_points(member):
    assert member.send_message("📚" * 2000)["text"] == "📚" * 2000


@pytest.mark.parametrize(
    "payload",
    [
        {},
        {"text": "  \n "},
        {"text": "a" * 2001},
        {"text": "a\0b"},
        {"text": "\ud800"},
        {"text": "a", "channel": "club:1"},
        {"text": "a", "spoilerPage": 5},
        {"text": "a", "isSpoiler": True, "spoilerPage": 10**30},
        {"photoKey": "key", "bookId": str(uuid4())},
    ],
)
def test_invalid_message_is_refused(member, payload):
    assert member.get_error_code("message:send", **payload) == "invalid_input"


def test_photo_needs_no_text(member):
    media = create_media(member.user)

    message = member.send_message("", photoKey=media.key)

    assert (message["kind"], message["photo"]["key"]) == ("photo", media.key)


def test_photo_of_another_user_is_refused(member, other_member):
    media = create_media(other_member.user)

    assert member.get_error_code("message:send", photoKey=media.key) == "media_not_found"


def test_shared_book_does_not_carry_the_shelf_entry_of_its_sender(member, other_member):
    book = create_book()
    create_shelf_entry(member.user, book, shelf="reading", current_page=42)

    member.send_message("", bookId=str(book.id))

    [received] = other_member.socket.get_payloads("message:new")
    assert (received["book"]["title"], received["book"]["shelfEntry"]) == (book.title, None)


def test_reply_quotes_its_target(member, other_member):
    question = member.send_message("Hangi çeviri?")

    reply = other_member.send_message("İlki", replyToId=question["id"])

    assert reply["replyTo"]["text"] == "Hangi çeviri?"


def test_reply_to_a_message_of_another_channel_is_refused(member):
    foreign_message = create_message(member.user, create_club(member.user))

    code = member.get_error_code("message:send", text="a", replyToId=str(foreign_message.id))

    assert code == "reply_target_unavailable"


@pytest.mark.parametrize(("book_pages", "expected_count"), [(382, 382), (None, 400)])
def test_spoiler_stores_the_page_count_of_its_edition(member, book_pages, expected_count):
    book = create_book(pages=book_pages)
    create_shelf_entry(member.user, book, shelf="reading", page_count=400)

    message = member.send_message(isSpoiler=True, spoilerPage=240, spoilerBookId=str(book.id))

    assert (message["spoilerPage"], message["spoilerPageCount"]) == (240, expected_count)


def test_spoiler_page_beyond_the_book_is_refused(member):
    spoiler = {"isSpoiler": True, "spoilerPage": 161, "spoilerBookId": str(create_book().id)}

    assert member.get_error_code("message:send", text="a", **spoiler) == "invalid_input"


def test_history_pages_backwards_in_ascending_order(member):
    for number in range(1, 6):
        member.send_message(str(number))

    page = member.call("message:history", beforeSequence=4, limit=2)

    assert ([message["text"] for message in page["items"]], page["hasOlder"]) == (["2", "3"], True)


def test_history_ends_at_the_first_message(member):
    member.send_message()

    assert member.call("message:history", limit=1)["hasOlder"] is False


@pytest.mark.parametrize(("event", "expected_count"), [("message:history", 3), ("channel:join", 5)])
def test_reading_runs_a_fixed_number_of_statements(member, event, expected_count):
    first = member.send_message(bookId=str(create_book().id))
    for _ in range(5):
        member.set_reaction(member.send_message(replyToId=first["id"]), "heart")

    with record_statements() as statements:
        member.call(event)

    assert len(statements) == expected_count


@pytest.mark.parametrize("member_count", [2, 200])
def test_delivery_costs_the_same_for_any_club_size(club, member, monkeypatch, member_count):
    for _ in range(member_count):
        connect_socket(add_member(club))
    emit = Mock()
    monkeypatch.setattr(socketio, "emit", emit)

    with record_statements() as statements:
        member.send_message()

    assert (len(statements), emit.call_count) == (9, 1)
    assert len(emit.call_args.kwargs["to"]) > member_count


def test_delivery_skips_members_without_a_socket(club, member, monkeypatch):
    session_id = parse_session_id(create_token(add_member(club)))
    emit = Mock()
    monkeypatch.setattr(socketio, "emit", emit)

    member.send_message()

    assert get_session_room(session_id) not in emit.call_args.kwargs["to"]


def test_message_reaches_a_member_who_connects_before_its_commit(club, member):
    token = create_token(add_member(club))
    send_message(member.user, SendMessageRequest(channel=member.channel, text="Merhaba"))
    socket = connect_socket(token=token)

    commit_transaction()

    assert [message["text"] for message in socket.get_payloads("message:new")] == ["Merhaba"]
