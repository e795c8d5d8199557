from datetime import timedelta
from uuid import uuid4

import pytest

from derkenar.database import commit_transaction
from derkenar.models.user import UserStatus
from derkenar.utils.clock import get_current_time
from tests.factories.chat import create_conversation
from tests.factories.users import create_user
from tests.support.chat import ChatClient
from tests.support.clients import connect_socket, create_client, create_token, get_error

MESSAGE = {"messageId": str(uuid4())}
WRITE_PAYLOADS = {
    "message:send": {"text": "Merhaba"},
    "message:react": MESSAGE | {"kind": "heart"},
    "message:pin": MESSAGE | {"isPinned": True},
    "typing": {},
}
PAYLOADS = WRITE_PAYLOADS | {
    "channel:join": {},
    "channel:read": {"sequence": 1},
    "message:history": {},
    "message:get": MESSAGE,
    "message:delete": MESSAGE,
}


def suspend_user(user):
    user.status = UserStatus.SUSPENDED
    user.suspended_until = get_current_time() + timedelta(days=7)
    commit_transaction()


@pytest.mark.parametrize("event", PAYLOADS)
def test_non_member_is_refused(club, event):
    client = ChatClient(create_user(), club)

    assert client.get_error_code(event, **PAYLOADS[event]) == "members_only"


@pytest.mark.parametrize("event", PAYLOADS)
def test_conversation_is_absent_for_a_third_user(event):
    client = ChatClient(create_user(), create_conversation(create_user(), create_user()))

    assert client.get_error_code(event, **PAYLOADS[event]) == "not_found"


@pytest.mark.parametrize("event", WRITE_PAYLOADS)
def test_suspension_applies_to_an_open_socket(owner, event):
    suspend_user(owner.user)

    assert owner.get_error_code(event, **PAYLOADS[event]) == "account_suspended"


def test_suspended_user_still_reads(member, other_member):
    suspend_user(member.user)

    other_member.send_message()

    assert member.list_history_texts() == ["Merhaba"]


def test_sending_requires_accepted_rules(member):
    member.user.rules_accepted_at = None
    commit_transaction()

    assert member.get_error_code("message:send", text="a") == "rules_not_accepted"


def test_channel_prefix_must_match_its_owner(member):
    assert member.get_error_code("channel:join", channel=f"dm:{member.channel_id}") == "not_found"


def test_departed_member_receives_nothing(club, owner, member):
    member.join_channel()
    member.http.delete(f"/clubs/{club.id}/membership")

    owner.send_message()

    assert member.list_received_texts() == []


def test_deleted_club_has_no_chat(club, owner, member):
    owner.http.delete(f"/clubs/{club.id}")

    assert member.get_error_code("channel:join") == "not_found"


def test_signed_out_session_is_refused(club, member):
    token = create_token(member.user)
    device = ChatClient(member.user, club, connect_socket(token=token))

    create_client(token=token).post("/auth/logout")

    assert device.get_error_code("channel:join") == "unauthorized"


def test_non_member_cannot_list_reactions(member):
    message = member.send_message()

    response = create_client(create_user()).get(f"/messages/{message['id']}/reactions")

    assert get_error(response) == (403, "members_only")


def test_typing_reaches_only_the_other_members(member, other_member):
    member.call("typing")

    [typing] = other_member.socket.get_payloads("typing")
    assert (typing["user"]["handle"], typing["isTyping"]) == (member.user.handle, True)
    assert member.socket.get_payloads("typing") == []
