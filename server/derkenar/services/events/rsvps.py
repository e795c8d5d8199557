"""RSVPs and the waitlist. Every write happens under the lock of the event."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from derkenar.access.clubs import require_club_member
from derkenar.access.events import IS_UPCOMING, lock_visible_event, require_upcoming
from derkenar.access.users import is_suspended, require_social_write_access
from derkenar.database import lock_rows, update_row
from derkenar.errors.events import EventFullError
from derkenar.extensions import db
from derkenar.models.event import Event, Rsvp, RsvpAnswer, WaitlistEntry
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.events.notifications import notify_about_event


def set_rsvp(actor: User, event_id: UUID, answer: RsvpAnswer) -> None:
    event = lock_event_for_rsvp(actor, event_id)
    store_answer(event, actor.id, answer)
    if answer == RsvpAnswer.NOT_GOING:
        promote_waitlist(event)


def join_waitlist(actor: User, event_id: UUID) -> None:
    """Answers `going` at once when the event is no longer full."""
    event = lock_event_for_rsvp(actor, event_id)
    rsvp = find_rsvp(event, actor.id)
    if has_free_capacity(event) or (rsvp and rsvp.answer == RsvpAnswer.GOING):
        store_answer(event, actor.id, RsvpAnswer.GOING)
        return
    delete_rsvp(event, actor.id)
    db.session.execute(
        insert(WaitlistEntry).values(event_id=event.id, user_id=actor.id).on_conflict_do_nothing()
    )


def leave_waitlist(actor: User, event_id: UUID) -> None:
    _, event = lock_visible_event(actor, event_id)
    delete_waitlist_entry(event, actor.id)


def withdraw_from_upcoming_events(user_id: UUID, club_id: UUID) -> None:
    """The caller holds the lock of the club."""
    for event in lock_rows(Event, Event.club_id == club_id, IS_UPCOMING):
        delete_waitlist_entry(event, user_id)
        delete_rsvp(event, user_id)
        promote_waitlist(event)


def delete_user_rsvps(user_id: UUID) -> None:
    """Delete what a user who has left every club still holds in past and cancelled events."""
    for event in lock_rows(
        Event, Event.id.in_(select(Rsvp.event_id).where(Rsvp.user_id == user_id))
    ):
        delete_rsvp(event, user_id)
    db.session.execute(delete(WaitlistEntry).where(WaitlistEntry.user_id == user_id))


def promote_waitlist(event: Event) -> None:
    """Fill the free capacity from the earliest entries. A suspended user stays on the waitlist."""
    waiting_users = db.session.scalars(
        select(User)
        .join(WaitlistEntry, WaitlistEntry.user_id == User.id)
        .where(WaitlistEntry.event_id == event.id)
        .order_by(WaitlistEntry.id)
    )
    promoted_ids = []
    for user in waiting_users.all():
        if has_free_capacity(event) and not is_suspended(user):
            store_answer(event, user.id, RsvpAnswer.GOING)
            promoted_ids.append(user.id)
    if promoted_ids:
        notify_about_event(promoted_ids, event, NotificationKind.WAITLIST_PROMOTED)
        emit_club_change(promoted_ids, event.club_id)


def lock_event_for_rsvp(actor: User, event_id: UUID) -> Event:
    require_social_write_access(actor)
    club, event = lock_visible_event(actor, event_id)
    require_club_member(actor, club)
    require_upcoming(event)
    return event


def has_free_capacity(event: Event) -> bool:
    return event.capacity is None or event.going_count < event.capacity


def find_rsvp(event: Event, user_id: UUID) -> Rsvp | None:
    return db.session.get(Rsvp, (event.id, user_id), populate_existing=True)


def store_answer(event: Event, user_id: UUID, answer: RsvpAnswer) -> None:
    rsvp = find_rsvp(event, user_id) or Rsvp(event_id=event.id, user_id=user_id)
    going_change = int(answer == RsvpAnswer.GOING) - int(rsvp.answer == RsvpAnswer.GOING)
    if going_change > 0 and not has_free_capacity(event):
        raise EventFullError
    rsvp.answer = answer
    db.session.add(rsvp)
    update_row(event, {"going_count": event.going_count + going_change})
    delete_waitlist_entry(event, user_id)


def delete_rsvp(event: Event, user_id: UUID) -> None:
    answer = db.session.scalar(
        delete(Rsvp).filter_by(event_id=event.id, user_id=user_id).returning(Rsvp.answer)
    )
    if answer == RsvpAnswer.GOING:
        update_row(event, {"going_count": event.going_count - 1})


def delete_waitlist_entry(event: Event, user_id: UUID) -> None:
    db.session.execute(delete(WaitlistEntry).filter_by(event_id=event.id, user_id=user_id))
