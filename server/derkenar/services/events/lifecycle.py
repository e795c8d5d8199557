"""Creates, edits and cancels events."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from derkenar.access.books import lock_visible_book
from derkenar.access.clubs import lock_administered_club, require_club_admin, select_member_ids
from derkenar.access.events import lock_visible_event, require_upcoming
from derkenar.access.users import require_social_write_access
from derkenar.database import insert_row, update_row
from derkenar.errors.common import InvalidInputError
from derkenar.errors.events import CapacityTooLowError
from derkenar.extensions import db
from derkenar.models.club import Membership
from derkenar.models.event import Event, EventKind, EventState
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.schemas.events import CreateEventRequest, UpdateEventRequest
from derkenar.services.clubs.changes import emit_club_change
from derkenar.services.events.notifications import (
    notify_about_event,
    select_attendee_ids,
    select_waitlist_user_ids,
)
from derkenar.services.events.reminders import get_next_reminder_time
from derkenar.services.events.rsvps import promote_waitlist
from derkenar.services.moderation.targets.event import check_event_terms
from derkenar.services.video.calls import end_event_call, reopen_event_call
from derkenar.utils.clock import get_current_time

EventValues = dict[str, Any]

TEXT_FIELDS = ["title", "location", "description"]
NOTIFIED_FIELDS = {"starts_at", "ends_at", "location", "is_online"}


def create_event(
    actor: User, club_id: UUID, request: CreateEventRequest, idempotency_key: str | None = None
) -> Event:
    """A repeated `idempotency_key` returns the first event."""
    club = lock_administered_club(actor, club_id)
    identity = {"club_id": club.id, "idempotency_key": idempotency_key}
    if idempotency_key and (event := db.session.scalar(select(Event).filter_by(**identity))):
        return event

    values = validate_values(request.model_dump() | resolve_book(actor, request.book_id))
    reminder_due_at = get_next_reminder_time(request.starts_at, get_current_time())
    event = insert_row(
        Event(**identity, **values, author_id=actor.id, reminder_due_at=reminder_due_at)
    )
    check_event_terms(event, join_texts(values))
    other_member_ids = select_member_ids(club.id).where(Membership.user_id != actor.id)
    notify_about_event(other_member_ids, event, NotificationKind.EVENT_CREATED)
    emit_club_change(other_member_ids, club.id)
    return event


def update_event(actor: User, event_id: UUID, request: UpdateEventRequest) -> None:
    event = lock_administered_event(actor, event_id)
    require_upcoming(event)

    stored_values = {name: getattr(event, name) for name in UpdateEventRequest.model_fields}
    # An omitted `is_online` is None, so that a workshop's new `location` decides it.
    requested_values = request.model_dump(exclude_unset=True) | {"is_online": request.is_online}
    values = validate_values(stored_values | requested_values)
    if request.book_id != event.book_id:
        values |= resolve_book(actor, request.book_id)
    if request.capacity is not None and request.capacity < event.going_count:
        raise CapacityTooLowError

    changes = {name: value for name, value in values.items() if value != stored_values[name]}
    if changes:
        apply_changes(event, changes)
    if changed_text := join_texts(changes):
        update_row(event, {"author_id": actor.id})
        check_event_terms(event, changed_text)


def join_texts(values: EventValues) -> str:
    return "\n".join(values[name] for name in TEXT_FIELDS if values.get(name))


def apply_changes(event: Event, changes: EventValues) -> None:
    if "starts_at" in changes:
        event.reminder_due_at = get_next_reminder_time(changes["starts_at"], get_current_time())
    update_row(event, changes | {"revision": event.revision + 1})
    if changes.keys() & NOTIFIED_FIELDS:
        notify_about_event(select_attendee_ids(event), event, NotificationKind.EVENT_CHANGED)
    if "capacity" in changes:
        promote_waitlist(event)
    if not event.is_online:
        end_event_call(event.id)
    elif changes.keys() & {"starts_at", "is_online"}:
        reopen_event_call(event.id)
    emit_club_change(select_member_ids(event.club_id), event.club_id)


def cancel_event(actor: User, event_id: UUID) -> None:
    event = lock_administered_event(actor, event_id)
    if event.state == EventState.CANCELLED:
        return
    require_upcoming(event)
    apply_cancellation(event)
    emit_club_change(select_member_ids(event.club_id), event.club_id)


def apply_cancellation(event: Event) -> None:
    """The caller holds the lock of `event`."""
    update_row(
        event,
        {"state": EventState.CANCELLED, "reminder_due_at": None, "revision": event.revision + 1},
    )
    for user_ids in (select_attendee_ids(event), select_waitlist_user_ids(event)):
        notify_about_event(user_ids, event, NotificationKind.EVENT_CANCELLED)
    end_event_call(event.id)


def lock_administered_event(actor: User, event_id: UUID) -> Event:
    require_social_write_access(actor)
    club, event = lock_visible_event(actor, event_id)
    require_club_admin(actor, club)
    return event


def resolve_book(actor: User, book_id: UUID | None) -> EventValues:
    return {"book_id": lock_visible_book(actor, book_id).id} if book_id else {}


def validate_values(values: EventValues) -> EventValues:
    """Return `values` with the `is_online` and `location` that follow from their `kind`."""
    if values["ends_at"] <= values["starts_at"]:
        raise InvalidInputError(fields={"endsAt": "Must be after startsAt"})
    if values["ends_at"] <= get_current_time():
        raise InvalidInputError(fields={"endsAt": "Must be in the future"})

    if is_online_event(values):
        return values | {"is_online": True, "location": None}
    if values["location"] is None:
        raise InvalidInputError(fields={"location": "Required for an in-person event"})
    return values | {"is_online": False}


def is_online_event(values: EventValues) -> bool:
    if values["kind"] != EventKind.WORKSHOP:
        return bool(values["kind"] == EventKind.ONLINE)
    return values["location"] is None if values["is_online"] is None else bool(values["is_online"])
