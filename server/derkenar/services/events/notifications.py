from uuid import UUID

from sqlalchemy import Select, select

from derkenar.models.event import Event, Rsvp, RsvpAnswer, WaitlistEntry
from derkenar.models.notification import NotificationKind
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.realtime import UserIds


def select_attendee_ids(event: Event) -> Select[UUID]:
    return select(Rsvp.user_id).where(Rsvp.event_id == event.id, Rsvp.answer == RsvpAnswer.GOING)


def select_waitlist_user_ids(event: Event) -> Select[UUID]:
    return select(WaitlistEntry.user_id).where(WaitlistEntry.event_id == event.id)


def build_event_link(event: Event) -> str:
    return f"events/{event.id}"


def notify_about_event(
    user_ids: UserIds, event: Event, kind: NotificationKind, *, is_mailed: bool = False
) -> None:
    """The notification has no actor, so a block with one admin does not suppress it."""
    content = NotificationContent(
        kind,
        build_event_link(event),
        subject=event.title,
        detail=event.location,
        occurs_at=event.starts_at,
        is_mailed=is_mailed,
    )
    notify_users(user_ids, content)
