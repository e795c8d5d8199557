from datetime import date, datetime, timedelta

import pytest

from derkenar.services.readings.reminders import send_due_reminders
from derkenar.utils.clock import TURKEY_TIME_ZONE
from tests.factories.readings import create_checkpoint, set_page
from tests.support.clients import create_client
from tests.support.notifications import list_notification_kinds

DUE_ON = date(2040, 3, 10)
REMINDER_TIME = datetime(2040, 3, 9, 18, tzinfo=TURKEY_TIME_ZONE)


@pytest.mark.parametrize(
    ("page", "hours", "expected"),
    [(199, -1, []), (199, 0, ["checkpoint_reminder"]), (200, 0, []), (199, 30, [])],
)
def test_reminder_reaches_members_before_the_page_until_its_date(
    owner, member, book, reading, time_machine, page, hours, expected
):
    set_page(member, book, page)
    create_checkpoint(owner, reading, 200, due_on=DUE_ON)
    time_machine.move_to(REMINDER_TIME + timedelta(hours=hours))

    send_due_reminders()

    assert list_notification_kinds(member) == expected


def test_reminder_is_sent_once(owner, member, reading, time_machine):
    create_checkpoint(owner, reading, due_on=DUE_ON)
    time_machine.move_to(REMINDER_TIME)

    send_due_reminders()
    send_due_reminders()

    assert list_notification_kinds(member) == ["checkpoint_reminder"]


def test_finished_reading_sends_no_reminder(owner_client, owner, member, reading, time_machine):
    create_checkpoint(owner, reading, due_on=DUE_ON)
    owner_client.put(f"/readings/{reading.id}/completion")
    time_machine.move_to(REMINDER_TIME)

    send_due_reminders()

    assert list_notification_kinds(member) == []


def test_postponed_checkpoint_sends_a_new_reminder(owner, member, reading, time_machine):
    checkpoint = create_checkpoint(owner, reading, due_on=DUE_ON - timedelta(days=7))
    time_machine.move_to(REMINDER_TIME)
    send_due_reminders()
    path = f"/readings/{reading.id}/checkpoints/{checkpoint.id}"

    create_client(owner).patch(path, json={"dueOn": DUE_ON})
    send_due_reminders()

    assert list_notification_kinds(member) == ["checkpoint_reminder"]
