from derkenar.utils.clock import get_current_time
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member
from tests.factories.media import create_media
from tests.factories.users import create_user
from tests.support.notifications import connect_push_device, list_notification_kinds


def list_push_values(device, field):
    return [push[field] for push in device.get_payloads("push:message")]


def test_club_message_pushes_a_link_to_the_chat(club, member, other_member):
    device = connect_push_device(member.user)

    other_member.send_message()

    assert list_push_values(device, "link") == [f"clubs/{club.id}?tab=chat"]


def test_muted_chat_does_not_push(member, other_member):
    device = connect_push_device(member.user)
    member.mute_channel()

    other_member.send_message()

    assert list_push_values(device, "kind") == []


def test_mention_pushes_once(member, other_member):
    device = connect_push_device(member.user)

    other_member.send_message(f"@{member.user.handle} geliyor musun?")

    assert list_push_values(device, "kind") == ["mentioned"]


def test_mention_links_to_its_message(club, member, other_member):
    device = connect_push_device(member.user)

    other_member.send_message(f"@{member.user.handle}")

    assert list_push_values(device, "link") == [f"clubs/{club.id}?tab=chat&messageSequence=1"]


def test_mention_notifies_in_a_muted_chat(member, other_member):
    member.mute_channel()

    other_member.send_message(f"@{member.user.handle}")

    assert list_notification_kinds(member.user) == ["mentioned"]


def test_mention_of_a_non_member_does_not_push(member):
    non_member = create_user()
    device = connect_push_device(non_member)

    member.send_message(f"@{non_member.handle}")

    assert device.get_received() == []


def test_pinning_twice_notifies_once(owner, member):
    message = owner.send_message()

    owner.pin_message(message)
    owner.pin_message(message)

    assert list_notification_kinds(member.user) == ["announcement_pinned"]


def test_pinned_announcement_is_mailed(club, owner, mail_server):
    recipient = add_member(club, create_user(email_verified_at=get_current_time()))

    owner.pin_message(owner.send_message())

    assert [mail["To"] for mail in mail_server.receive_due_mail()] == [recipient.email]


def test_push_redacts_a_spoiler(member, other_member):
    device = connect_push_device(member.user)

    other_member.send_message("Katil uşakmış", isSpoiler=True)

    assert list_push_values(device, "body") == ["Spoiler içeriyor"]


def test_push_describes_a_photo_without_text(member, other_member):
    device = connect_push_device(member.user)

    other_member.send_message("", photoKey=create_media(other_member.user).key)

    assert list_push_values(device, "body") == ["Bir fotoğraf gönderdi"]


def test_direct_message_from_a_club_member_pushes(member, other_member):
    device = connect_push_device(member.user)
    conversation = create_conversation(other_member.user, member.user)

    create_message(other_member.user, conversation)

    assert list_push_values(device, "link") == [f"conversations/{conversation.id}"]


def test_request_arrives_without_a_push():
    sender, recipient = create_user(), create_user()
    device = connect_push_device(recipient)

    create_message(sender, create_conversation(sender, recipient), f"@{recipient.handle}")

    assert [event["name"] for event in device.get_received()] == ["message:new"]
