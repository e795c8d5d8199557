"""An event row holds the time of its next reminder, and a periodic task polls for due rows."""

from datetime import datetime, timedelta

from sqlalchemy import exists

from derkenar.database import claim_row, commit_transaction, update_row
from derkenar.models.event import Event, Rsvp
from derkenar.models.notification import Notification, NotificationKind
from derkenar.services.events.notifications import (
    build_event_link,
    notify_about_event,
    select_attendee_ids,
)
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
    is_due = Event.reminder_due_at <= get_current_time()
    return claim_row(Event, is_due, order_by=Event.reminder_due_at)


def send_reminder(event: Event) -> None:
    """After an outage only the reminder that still applies is sent."""
    now = get_current_time()
    update_row(event, {"reminder_due_at": get_next_reminder_time(event.starts_at, now)})
    if event.starts_at <= now:
        return
    if event.starts_at - now > SECOND_LEAD_TIME:
        notify_about_event(select_attendee_ids(event), event, NotificationKind.EVENT_DAY_REMINDER)
    else:
        send_hour_reminder(event)


def send_hour_reminder(event: Event) -> None:
    """Each attendee's first reminder is mailed, and for a late RSVP that is this one."""
    had_day_reminder = exists().where(
        Notification.recipient_id == Rsvp.user_id,
        Notification.kind == NotificationKind.EVENT_DAY_REMINDER,
        Notification.link == build_event_link(event),
        Notification.occurs_at == event.starts_at,
    )
    attendee_ids, kind = select_attendee_ids(event), NotificationKind.EVENT_HOUR_REMINDER
    notify_about_event(attendee_ids.where(had_day_reminder), event, kind)
    notify_about_event(attendee_ids.where(~had_day_reminder), event, kind, is_mailed=True)
