import pytest

from tests.factories.chat import create_conversation
from tests.factories.users import create_block
from tests.support.chat import ChatClient
from tests.support.clients import get_error
from tests.support.notifications import list_notification_kinds


@pytest.fixture(params=["viewer_blocks", "viewer_is_blocked"])
def block_users(request):
    def create_block_in_one_direction(viewer, other):
        users = [viewer.user, other.user]
        create_block(*(users if request.param == "viewer_blocks" else users[::-1]))

    return create_block_in_one_direction


@pytest.fixture
def blocked(member, other_member, block_users):
    """A club member who has a block with `member`."""
    block_users(member, other_member)
    return other_member


@pytest.fixture
def direct_chat(member, other_member, block_users):
    """`member` in a conversation with an unread message from before a block."""
    conversation = create_conversation(member.user, other_member.user)
    ChatClient(other_member.user, conversation).send_message()
    block_users(member, other_member)
    return ChatClient(member.user, conversation)


def test_block_hides_history(owner, member, blocked):
    blocked.send_message("Gizli")
    owner.send_message("Açık")

    assert member.list_history_texts() == ["Açık"]


def test_block_stops_live_events(owner, member, blocked):
    blocked.call("typing")
    blocked.delete_message(blocked.send_message())

    assert member.socket.get_received() == []
    assert owner.list_received_texts() == ["Merhaba"]


def test_block_hides_a_quote_in_live_delivery(owner, member, blocked):
    owner.send_message(replyToId=blocked.send_message("Gizli")["id"])

    assert member.socket.get_payloads("message:new")[-1]["replyTo"] is None
    assert blocked.socket.get_payloads("message:new")[-1]["replyTo"]["text"] == "Gizli"


def test_block_hides_a_quote_in_history(owner, member, blocked):
    reply = owner.send_message(replyToId=blocked.send_message()["id"])

    assert member.get_message(reply)["replyTo"] is None


def test_block_prevents_replying(member, blocked):
    reply = {"text": "a", "replyToId": blocked.send_message()["id"]}

    assert member.get_error_code("message:send", **reply) == "reply_target_unavailable"


def test_block_prevents_reacting(member, blocked):
    reaction = {"kind": "laugh", "messageId": blocked.send_message()["id"]}

    assert member.get_error_code("message:react", **reaction) == "not_found"


def test_block_hides_reactions(owner, member, blocked):
    message = owner.send_message()

    blocked.set_reaction(message, "heart")

    assert member.get_message(message)["reactions"] == []
    assert member.http.get_all_items(f"/messages/{message['id']}/reactions") == []


def test_block_hides_a_pinned_message(owner, member, blocked):
    owner.pin_message(blocked.send_message())

    assert member.join_channel()["pinnedMessage"] is None


def test_block_suppresses_the_notification_of_a_pin(owner, member, blocked):
    owner.pin_message(blocked.send_message())

    assert list_notification_kinds(member.user) == []


def test_blocked_messages_are_not_unread(member, blocked):
    blocked.send_message()

    assert member.get_unread_counts() == {}


def test_block_silences_mentions(member, blocked):
    blocked.send_message(f"@{member.user.handle}")

    assert list_notification_kinds(member.user) == []


def test_block_prevents_starting_a_conversation(member, blocked):
    response = member.http.post("/conversations", json={"userId": blocked.user.id})

    assert get_error(response) == (404, "not_found")


def test_block_closes_an_existing_conversation(direct_chat):
    assert direct_chat.get_error_code("message:send", text="a") == "not_found"


def test_block_removes_a_conversation_from_list_and_badge(direct_chat):
    assert direct_chat.http.get_all_items("/conversations") == []
    assert direct_chat.get_unread_counts() == {}


def test_owner_reveals_only_blocked_messages(owner, member, other_member, block_users):
    block_users(owner, member)
    member.send_message("Gizli")
    other_member.send_message("Açık")

    messages = owner.http.get_all_items(f"/channels/{owner.channel_id}/blocked-messages")

    assert [message["text"] for message in messages] == ["Gizli"]


def test_owner_deletes_a_blocked_message(owner, member, block_users):
    block_users(owner, member)
    message = member.send_message()

    owner.delete_message(message)

    assert member.get_message(message)["isDeleted"] is True


def test_member_cannot_reveal_blocked_messages(member):
    response = member.http.get(f"/channels/{member.channel_id}/blocked-messages")

    assert get_error(response) == (403, "forbidden")
