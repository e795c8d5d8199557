from derkenar.models.chat import Message, MessageReaction
from tests.factories.chat import create_conversation, create_message, mark_message_removed
from tests.factories.clubs import create_club
from tests.factories.media import create_media, upload_photo
from tests.support.chat import ChatClient
from tests.support.database import count_rows


def list_changed_ids(client):
    return [change["messageId"] for change in client.socket.get_payloads("message:changed")]


def test_deleted_message_becomes_a_notice(member, other_member):
    message = member.send_message("Yanlış gruba yazdım")

    member.delete_message(message)

    assert list_changed_ids(other_member) == [message["id"]]
    assert other_member.get_message(message)["isDeleted"] is True


def test_deleting_erases_text_photo_and_reactions(member):
    message = member.send_message(photoKey=create_media(member.user).key)
    member.set_reaction(message, "heart")

    member.delete_message(message)

    assert count_rows(Message, Message.text == "", Message.photo_key.is_(None)) == 1
    assert count_rows(MessageReaction) == 0


def test_deleted_message_is_no_longer_quoted(member, other_member):
    message = member.send_message()
    reply = other_member.send_message(replyToId=message["id"])

    member.delete_message(message)

    assert other_member.get_message(reply)["replyTo"] is None


def test_retry_does_not_restore_a_deleted_message(member):
    member.delete_message(member.send_message(clientMessageId="retried"))

    assert member.send_message(clientMessageId="retried")["isDeleted"] is True


def test_member_cannot_delete_a_message_of_another(member, other_member):
    message = other_member.send_message()

    assert member.get_error_code("message:delete", messageId=message["id"]) == "forbidden"


def test_owner_deletes_any_club_message(owner, member):
    message = member.send_message()

    owner.delete_message(message)

    assert member.get_message(message)["isDeleted"] is True


def test_owner_cannot_delete_a_message_of_another_club(owner, member):
    message = create_message(member.user, create_club(member.user))

    assert owner.get_error_code("message:delete", messageId=str(message.id)) == "not_found"


def test_reactions_are_counted_by_kind(owner, member, other_member):
    message = member.send_message()

    member.set_reaction(message, "heart")
    other_member.set_reaction(message, "heart")
    owner.set_reaction(message, "laugh")

    assert member.get_message(message)["reactions"] == [
        {"kind": "heart", "count": 2, "isOwn": True},
        {"kind": "laugh", "count": 1, "isOwn": False},
    ]


def test_second_reaction_replaces_the_first(member):
    message = member.send_message()
    member.set_reaction(message, "heart")

    member.set_reaction(message, "sad")

    [reaction] = member.http.get_all_items(f"/messages/{message['id']}/reactions")
    assert (reaction["kind"], reaction["user"]["handle"]) == ("sad", member.user.handle)


def test_null_removes_a_reaction(member):
    message = member.send_message()
    member.set_reaction(message, "heart")

    member.set_reaction(message, None)

    assert member.get_message(message)["reactions"] == []


def test_pinning_replaces_the_previous_announcement(owner, member):
    first, second = owner.send_message("Eski"), owner.send_message("Yeni")
    owner.pin_message(first)

    owner.pin_message(second)

    assert member.join_channel()["pinnedMessage"]["text"] == "Yeni"
    assert list_changed_ids(member) == [first["id"], first["id"], second["id"]]


def test_unpinning_leaves_no_announcement(owner):
    message = owner.send_message()
    owner.pin_message(message)

    owner.pin_message(message, is_pinned=False)

    assert owner.join_channel()["pinnedMessage"] is None


def test_member_cannot_pin(member):
    pin = {"messageId": member.send_message()["id"], "isPinned": True}

    assert member.get_error_code("message:pin", **pin) == "forbidden"


def test_conversation_has_no_announcement(owner, member):
    client = ChatClient(owner.user, create_conversation(owner.user, member.user))
    pin = {"messageId": client.send_message()["id"], "isPinned": True}

    assert client.get_error_code("message:pin", **pin) == "forbidden"


def test_removed_message_shows_its_state_to_the_sender(member):
    message = member.send_message()

    mark_message_removed(message["id"])

    assert member.get_message(message)["state"] == "removed"


def test_removed_message_disappears_for_others(owner, member):
    message = member.send_message()
    owner.pin_message(message)

    mark_message_removed(message["id"])

    channel = owner.join_channel()
    assert (channel["items"], channel["pinnedMessage"], channel["unreadCount"]) == ([], None, 0)


def test_removal_is_announced_to_open_chats(member, other_member):
    message = member.send_message()

    mark_message_removed(message["id"])

    assert list_changed_ids(other_member) == [message["id"]]
    assert other_member.get_error_code("message:get", messageId=message["id"]) == "not_found"


def test_photo_of_a_deleted_message_is_no_longer_served(member):
    photo = upload_photo(member.http).json

    member.delete_message(member.send_message(photoKey=photo["key"]))

    assert member.http.get(photo["url"]).status_code == 404
