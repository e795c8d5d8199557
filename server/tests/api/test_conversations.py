from functools import partial

import pytest

from derkenar.database import commit_transaction
from derkenar.models.chat import ChatChannel
from derkenar.models.user import UserStatus
from tests.factories.chat import create_conversation, create_message, mark_message_removed
from tests.factories.clubs import add_member, create_club
from tests.factories.users import create_follow, create_suspended_user, create_user
from tests.support.chat import ChatClient
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements


@pytest.fixture
def sender():
    return create_user(display_name="İrem Şahin", handle="kitapkurdu")


@pytest.fixture
def recipient():
    return create_user()


@pytest.fixture
def conversation(sender, recipient):
    return create_conversation(sender, recipient)


def list_values(user, field, **query):
    conversations = create_client(user).get_all_items("/conversations", **query)
    return [conversation[field] for conversation in conversations]


def test_two_users_starting_at_once_get_one_conversation(sender, recipient):
    requests = [
        partial(create_client(user).post, "/conversations", json={"userId": peer.id})
        for user, peer in [(sender, recipient), (recipient, sender)] * 3
    ]

    responses = run_concurrently(requests)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(ChatChannel) == 1


def test_conversation_with_oneself_is_refused(sender):
    response = create_client(sender).post("/conversations", json={"userId": sender.id})

    assert get_error(response) == (422, "invalid_input")


def test_suspended_user_cannot_start_a_conversation(recipient):
    client = create_client(create_suspended_user())

    response = client.post("/conversations", json={"userId": recipient.id})

    assert get_error(response) == (403, "account_suspended")


def test_empty_conversation_is_listed_only_for_its_starter(sender, recipient, conversation):
    assert list_values(sender, "id") == [str(conversation.id)]
    assert list_values(recipient, "id") == []


def test_first_message_of_a_stranger_is_a_request(sender, recipient, conversation):
    create_follow(sender, recipient)

    create_message(sender, conversation)

    assert list_values(recipient, "id", isRequest="true") == [str(conversation.id)]
    assert list_values(recipient, "id", isRequest="false") == []


def test_request_counts_once_whatever_its_length(sender, recipient, conversation):
    create_message(sender, conversation)
    create_message(sender, conversation)

    counts = create_client(recipient).get("/channels/unread-counts").json

    assert counts == {"channels": [], "requestCount": 1}


def test_message_from_a_followed_user_is_no_request(sender, recipient, conversation):
    create_follow(recipient, sender)

    create_message(sender, conversation)

    assert list_values(recipient, "isRequest") == [False]


def test_message_from_a_member_of_a_shared_club_is_no_request(sender, recipient, conversation):
    add_member(create_club(sender), recipient)

    create_message(sender, conversation)

    assert list_values(recipient, "isRequest") == [False]


def test_accepted_request_stays_accepted(sender, recipient, conversation):
    create_message(sender, conversation)

    create_client(recipient).put(f"/conversations/{conversation.id}/acceptance")
    create_message(sender, conversation)

    assert list_values(recipient, "isRequest") == [False]


def test_replying_accepts_a_request(sender, recipient, conversation):
    create_message(sender, conversation)

    create_message(recipient, conversation)

    assert list_values(recipient, "isRequest") == [False]


def test_deleting_affects_only_the_own_list(sender, recipient, conversation):
    create_message(sender, conversation)

    create_client(recipient).delete(f"/conversations/{conversation.id}")

    assert list_values(recipient, "id") == []
    assert ChatClient(sender, conversation).list_history_texts() == ["Merhaba"]


def test_deleted_conversation_returns_without_its_old_messages(sender, recipient, conversation):
    create_message(sender, conversation, "Eski")
    create_client(recipient).delete(f"/conversations/{conversation.id}")

    create_message(sender, conversation, "Yeni")

    assert list_values(recipient, "unreadCount") == [1]
    assert ChatClient(recipient, conversation).list_history_texts() == ["Yeni"]


def test_list_pages_from_the_latest_message(sender):
    conversations = [create_conversation(sender, create_user()) for _ in range(3)]
    for index in 1, 2, 0:
        create_message(sender, conversations[index], str(index))

    last_messages = list_values(sender, "lastMessage", limit=1)

    assert [message["text"] for message in last_messages] == ["0", "2", "1"]


def test_preview_skips_a_removed_message(sender, recipient, conversation):
    create_message(sender, conversation, "Merhaba")

    mark_message_removed(create_message(sender, conversation, "Hakaret").id)

    assert list_values(recipient, "lastMessage")[0]["text"] == "Merhaba"


@pytest.mark.parametrize(
    ("search_text", "expected_count"), [("irem", 1), ("ŞAH", 1), ("kitap", 1), ("mert", 0)]
)
def test_search_matches_the_peer(sender, recipient, conversation, search_text, expected_count):
    create_message(sender, conversation)

    assert len(list_values(recipient, "id", q=search_text)) == expected_count


def test_list_runs_one_statement_besides_authentication(sender):
    for _ in range(3):
        create_message(sender, create_conversation(sender, create_user()))
    client = create_client(sender)

    with record_statements() as statements:
        client.get("/conversations")

    assert len(statements) == 2


def test_conversation_is_absent_for_a_third_user(conversation):
    response = create_client(create_user()).get(f"/conversations/{conversation.id}")

    assert get_error(response) == (404, "not_found")


def test_message_to_a_deleted_account_is_refused(sender, recipient, conversation):
    recipient.status, recipient.email = UserStatus.DELETED, None
    commit_transaction()
    client = ChatClient(sender, conversation)

    assert client.get_error_code("message:send", text="a") == "recipient_deleted"
    assert client.list_history_texts() == []
