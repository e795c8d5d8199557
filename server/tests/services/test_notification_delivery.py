from datetime import UTC, datetime

import pytest

from derkenar.models.notification import NotificationKind as Kind
from derkenar.schemas.notification_texts import ENGLISH_TEXTS, TURKISH_TEXTS
from derkenar.services.notifications.policies import POLICIES
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import create_club
from tests.factories.notifications import send_notification
from tests.factories.posts import create_post
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client
from tests.support.notifications import connect_push_device, list_notification_kinds


def create_verified_user(**overrides):
    return create_user(email_verified_at=get_current_time(), **overrides)


def set_event_toggles(user, *, is_enabled, is_mail_enabled):
    body = {"category": "events", "isEnabled": is_enabled, "isMailEnabled": is_mail_enabled}
    create_client(user).put("/me/notification-settings", json=body)


@pytest.mark.parametrize("table", [POLICIES, TURKISH_TEXTS, ENGLISH_TEXTS])
def test_every_kind_has_a_policy_and_texts(table):
    assert set(table) == set(Kind)


def test_push_is_in_the_recipients_language():
    user = create_user(locale="en")
    device = connect_push_device(user)

    send_notification(user, Kind.EVENT_CANCELLED, subject="Workshop")

    assert device.get_payloads("push:message")[0]["title"] == "Event cancelled: Workshop"


def test_push_carries_the_time_in_utc(user):
    device = connect_push_device(user)
    starts_at = datetime(2027, 1, 14, 17, 30, tzinfo=UTC)

    send_notification(user, Kind.EVENT_CHANGED, occurs_at=starts_at)

    assert device.get_payloads("push:message")[0]["occursAt"] == "2027-01-14T17:30:00Z"


def test_push_redacts_a_spoiler():
    user, author = create_user(locale="en"), create_user()
    device = connect_push_device(user)

    send_notification(user, Kind.MENTIONED, actor=author, post=create_post(author, is_spoiler=True))

    assert device.get_payloads("push:message")[0]["body"] == "Contains a spoiler"


def test_members_only_post_is_not_pushed_to_a_non_member():
    user, author = create_user(), create_user()
    post = create_post(author, club_id=create_club(author).id, is_members_only=True)
    device = connect_push_device(user)

    send_notification(user, Kind.MENTIONED, actor=author, post=post)

    assert device.get_payloads("push:message") == []


def test_repeated_like_is_pushed_once():
    author, actor = create_user(), create_user()
    device = connect_push_device(author)

    send_notification(author, Kind.POST_LIKED, actor=actor)
    send_notification(author, Kind.POST_LIKED, actor=actor)

    assert len(device.get_payloads("push:message")) == 1


def test_blocked_actor_sends_no_push():
    user, actor = create_user(), create_user()
    create_block(user, actor)
    device = connect_push_device(user)

    send_notification(user, Kind.MENTIONED, actor=actor)

    assert device.get_payloads("push:message") == []


def test_device_token_moves_to_the_next_account():
    previous_user = create_user()
    previous_socket = connect_push_device(previous_user, "shared-phone")
    connect_push_device(create_user(), "shared-phone")

    send_notification(previous_user, Kind.EVENT_CANCELLED)

    assert previous_socket.get_payloads("push:message") == []


def test_actor_is_not_notified():
    user = create_user()

    send_notification(user, Kind.POST_LIKED, actor=user)

    assert list_notification_kinds(user) == []


def test_mail_states_the_time_in_turkey(mail_server):
    starts_at = datetime(2027, 1, 14, 17, 30, tzinfo=UTC)

    send_notification(create_verified_user(), Kind.EVENT_CHANGED, occurs_at=starts_at)

    [message] = mail_server.receive_due_mail()
    assert "14.01.2027 20:30 (TSİ)" in message.get_content()


def test_unverified_address_receives_no_mail(mail_server):
    send_notification(create_user(), Kind.EVENT_CANCELLED)

    assert mail_server.receive_due_mail() == []


def test_mail_toggle_stops_only_the_mail(mail_server):
    user = create_verified_user()
    set_event_toggles(user, is_enabled=True, is_mail_enabled=False)

    send_notification(user, Kind.EVENT_CANCELLED)

    assert list_notification_kinds(user) == ["event_cancelled"]
    assert mail_server.receive_due_mail() == []


def test_category_toggle_stops_only_its_own_kinds():
    user = create_user()
    set_event_toggles(user, is_enabled=False, is_mail_enabled=True)

    send_notification(user, Kind.EVENT_CANCELLED)
    send_notification(user, Kind.JOIN_ACCEPTED)

    assert list_notification_kinds(user) == ["join_accepted"]
