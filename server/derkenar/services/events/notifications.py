from uuid import UUID

from sqlalchemy import Select, select

from derkenar.models.event import Event, Rsvp, RsvpAnswer
from derkenar.models.notification import NotificationKind
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.realtime import UserIds


def select_attendee_ids(event: Event) -> Select[UUID]:
    return select(Rsvp.user_id).where(Rsvp.event_id == event.id, Rsvp.answer == RsvpAnswer.GOING)


def notify_about_event(user_ids: UserIds, event: Event, kind: NotificationKind) -> None:
    """The notification has no actor, so a block with one admin does not suppress it."""
    content = NotificationContent(
        kind,
        f"events/{event.id}",
        subject=event.title,
        detail=event.location,
        occurs_at=event.starts_at,
    )
    notify_users(user_ids, content)
