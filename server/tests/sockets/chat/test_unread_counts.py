from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, create_club
from tests.support.chat import ChatClient
from tests.support.database import record_statements


def test_only_messages_of_others_are_unread(member, other_member):
    other_member.send_message()
    member.send_message()
    other_member.send_message()

    assert member.get_unread_counts() == {member.channel: 2}


def test_each_channel_has_its_own_count(member, other_member):
    second_club = create_club(other_member.user)
    add_member(second_club, member.user)
    conversation = create_conversation(other_member.user, member.user)

    for chat in second_club, second_club, conversation:
        create_message(other_member.user, chat)

    assert member.get_unread_counts() == {
        f"club:{second_club.chat_channel_id}": 2,
        f"dm:{conversation.chat_channel_id}": 1,
    }


def test_unread_counts_run_three_statements(club, member, other_member):
    for chat in club, create_conversation(other_member.user, member.user):
        create_message(other_member.user, chat)

    with record_statements() as statements:
        member.get_unread_counts()

    assert len(statements) == 3


def test_messages_from_before_joining_are_not_unread(club, owner):
    owner.send_message()
    new_member = ChatClient(add_member(club), club)

    owner.send_message()

    assert new_member.join_channel()["unreadCount"] == 1


def test_deleted_message_is_not_unread(member, other_member):
    other_member.delete_message(other_member.send_message())

    assert member.get_unread_counts() == {}


def test_reading_updates_the_other_devices(club, member, other_member):
    second_device = ChatClient(member.user, club)
    first = other_member.send_message()
    other_member.send_message()

    member.call("channel:read", sequence=first["sequence"])

    [status] = second_device.socket.get_payloads("channel:status")
    assert status["unreadCount"] == 1


def test_read_marker_never_moves_back(member, other_member):
    other_member.send_message()
    other_member.send_message()
    member.call("channel:read", sequence=2)

    assert member.call("channel:read", sequence=1)["lastReadSequence"] == 2


def test_read_marker_cannot_cover_future_messages(member, other_member):
    member.call("channel:read", sequence=1000)

    other_member.send_message()

    assert member.join_channel()["unreadCount"] == 1


def test_joining_returns_100_missed_messages_in_order(member, other_member):
    texts = [str(number) for number in range(100)]
    for text in texts:
        other_member.send_message(text)

    channel = member.join_channel()

    assert [message["text"] for message in channel["items"]] == texts


def test_muting_keeps_the_read_marker(member, other_member):
    other_member.send_message()
    member.call("channel:read", sequence=1)

    status = member.mute_channel().json

    assert (status["isMuted"], status["lastReadSequence"]) == (True, 1)


def test_unmuting_clears_the_setting(member):
    member.mute_channel()

    member.http.delete(f"/channels/{member.channel_id}/mute")

    assert member.join_channel()["isMuted"] is False
