from datetime import datetime, timedelta

from derkenar.tasks.moderation import clear_expired_suspensions
from derkenar.utils.clock import get_current_time
from tests.factories.chat import create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.moderation import create_report_group, create_sanction
from tests.factories.posts import publish_post
from tests.factories.users import PASSWORD, create_user
from tests.support.chat import ChatClient
from tests.support.clients import connect_socket, create_client, get_error
from tests.support.database import reload_row


def test_temporary_suspension_refuses_with_its_end_date(author, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    create_sanction(author, "suspend_temporarily")

    response = publish_post(create_client(author))

    assert get_error(response) == (403, "account_suspended")
    suspended_until = datetime.fromisoformat(response.json["suspendedUntil"])
    assert suspended_until == get_current_time() + timedelta(days=7)


def test_later_temporary_suspension_keeps_a_permanent_one(author):
    create_sanction(author, "suspend_permanently")
    create_sanction(author, "suspend_temporarily")

    assert publish_post(create_client(author)).json["suspendedUntil"] is None


def test_expiry_does_not_wait_for_the_clean_up(author, time_machine):
    create_sanction(author, "suspend_temporarily")

    time_machine.move_to(get_current_time() + timedelta(days=7))

    assert publish_post(create_client(author)).status_code == 201


def test_clean_up_clears_only_expired_suspensions(time_machine):
    users = [create_user(), create_user()]
    create_sanction(users[0], "suspend_temporarily")
    create_sanction(users[1], "suspend_permanently")
    time_machine.move_to(get_current_time() + timedelta(days=8))

    clear_expired_suspensions()

    assert [reload_row(user).status for user in users] == ["active", "suspended"]


def test_reversal_lifts_the_suspension(moderator, author):
    moderator.reverse_sanction(create_sanction(author, "suspend_permanently"))

    assert publish_post(create_client(author)).status_code == 201


def test_reversal_keeps_another_suspension(moderator, author):
    temporary = create_sanction(author, "suspend_temporarily")

    moderator.reverse_sanction(create_sanction(author, "suspend_permanently"))

    assert reload_row(author).suspended_until == temporary.suspended_until


def test_deleted_account_cannot_be_suspended(moderator, author, post):
    group = create_report_group(post)
    create_client(author).delete("/me", json={"password": PASSWORD})

    response = moderator.decide_group(group.id, "suspend_permanently")

    assert get_error(response) == (409, "author_deleted")


def test_reversal_does_not_reactivate_a_deleted_account(moderator, author):
    suspension = create_sanction(author, "suspend_permanently")
    create_client(author).delete("/me", json={"password": PASSWORD})

    moderator.reverse_sanction(suspension)

    assert reload_row(author).status == "deleted"


def test_suspension_reaches_an_open_app(author):
    socket = connect_socket(author)

    create_sanction(author, "suspend_temporarily")

    assert socket.get_payloads("moderation:changed") == [{}]


def test_open_socket_refuses_every_chat_write(author):
    club = create_club(author)
    chat = ChatClient(author, club)
    message_id = str(create_message(add_member(club), club).id)

    create_sanction(author, "suspend_temporarily")

    assert {
        chat.get_error_code("message:send", text="Merhaba"),
        chat.get_error_code("message:react", messageId=message_id, kind="heart"),
        chat.get_error_code("message:pin", messageId=message_id, isPinned=True),
        chat.get_error_code("message:delete", messageId=message_id),
    } == {"account_suspended"}
