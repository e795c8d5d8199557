"""An event row holds the time of its next reminder, and a periodic task polls for due rows."""

from datetime import datetime, timedelta

from sqlalchemy import select

from derkenar.database import commit_transaction, update_row
from derkenar.extensions import db
from derkenar.models.event import Event
from derkenar.models.notification import NotificationKind
from derkenar.services.events.notifications import notify_about_event, select_attendee_ids
from derkenar.utils.clock import get_current_time

FIRST_LEAD_TIME = timedelta(days=1)
SECOND_LEAD_TIME = timedelta(hours=1)


def get_next_reminder_time(starts_at: datetime, now: datetime) -> datetime | None:
    reminder_times = (starts_at - FIRST_LEAD_TIME, starts_at - SECOND_LEAD_TIME)
    return next((time for time in reminder_times if time > now), None)


def send_due_reminders() -> None:
    """A reminder and the row's next due time commit together, so none is sent twice."""
    while event := claim_due_event():
        send_reminder(event)
        commit_transaction()


def claim_due_event() -> Event | None:
    return db.session.scalar(
        select(Event)
        .where(Event.reminder_due_at <= get_current_time())
        .order_by(Event.reminder_due_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )


def send_reminder(event: Event) -> None:
    """After an outage only the reminder that still applies is sent."""
    now = get_current_time()
    update_row(event, {"reminder_due_at": get_next_reminder_time(event.starts_at, now)})
    if event.starts_at <= now:
        return
    is_second = event.starts_at - now <= SECOND_LEAD_TIME
    kind = (
        NotificationKind.EVENT_HOUR_REMINDER if is_second else NotificationKind.EVENT_DAY_REMINDER
    )
    notify_about_event(select_attendee_ids(event), event, kind)
