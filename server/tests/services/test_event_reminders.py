from datetime import timedelta

import pytest

from derkenar.extensions import db
from derkenar.models.event import Event
from derkenar.models.user import Locale
from derkenar.services.events.reminders import send_due_reminders
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import create_club
from tests.factories.events import add_attendee, publish_event
from tests.factories.users import create_user
from tests.support.clients import create_client, run_concurrently
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def owner():
    return create_user(email_verified_at=get_current_time(), locale=Locale.EN)


@pytest.fixture
def event(owner):
    response = publish_event(create_client(owner), create_club(owner))
    event = db.session.get_one(Event, response.json["id"])
    add_attendee(event, owner)
    return event


@pytest.fixture
def run_task(event, time_machine):
    def run_before_start(*, hours):
        db.session.refresh(event)
        time_machine.move_to(event.starts_at - timedelta(hours=hours))
        send_due_reminders()

    return run_before_start


def test_no_reminder_is_sent_early(owner, run_task):
    run_task(hours=24.1)

    assert list_notification_kinds(owner) == []


def test_each_reminder_is_sent_once(owner, run_task):
    for hours in [24, 23, 1, 0.5]:
        run_task(hours=hours)

    assert list_notification_kinds(owner) == ["event_hour_reminder", "event_day_reminder"]


def test_only_the_first_reminder_is_mailed(run_task, mail_server):
    run_task(hours=24)
    run_task(hours=1)

    subjects = [mail["Subject"] for mail in mail_server.receive_due_mail()]
    assert subjects == ["Coming up: January meeting"]


def test_concurrent_workers_send_one_reminder(app, owner, event, time_machine):
    def run_worker():
        with app.app_context():
            send_due_reminders()

    time_machine.move_to(event.starts_at - timedelta(hours=23))

    run_concurrently([run_worker] * 4)

    assert list_notification_kinds(owner) == ["event_day_reminder"]


@pytest.mark.parametrize(("hours", "expected"), [(0.5, ["event_hour_reminder"]), (-0.5, [])])
def test_outdated_reminders_are_dropped_after_an_outage(owner, run_task, hours, expected):
    run_task(hours=hours)

    assert list_notification_kinds(owner) == expected


def test_cancelled_event_sends_no_reminder(owner, event, run_task):
    create_client(owner).put(f"/events/{event.id}/cancellation")

    run_task(hours=24)

    assert list_notification_kinds(owner) == ["event_cancelled"]


def test_postponed_event_is_reminded_of_again(owner, event, run_task):
    run_task(hours=24)
    delay = timedelta(days=7)
    changes = {"startsAt": event.starts_at + delay, "endsAt": event.ends_at + delay}
    create_client(owner).patch(f"/events/{event.id}", json=changes)

    run_task(hours=24)

    assert list_notification_kinds(owner).count("event_day_reminder") == 2


def test_hour_reminder_is_mailed_to_an_attendee_who_had_no_day_reminder(
    owner, event, run_task, mail_server
):
    run_task(hours=24)
    late_attendee = add_attendee(event, create_user(email_verified_at=get_current_time()))

    run_task(hours=1)

    recipients = [mail["To"] for mail in mail_server.receive_due_mail()]
    assert recipients == [owner.email, late_attendee.email]
