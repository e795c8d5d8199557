from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select

from derkenar.access.clubs import is_club_visible
from derkenar.access.lookup import get_selected_row
from derkenar.access.viewer import CURRENT_TIME, VIEWER_ID
from derkenar.database import add_row_lock
from derkenar.errors.events import EventCancelledError, EventEndedError
from derkenar.models.club import Club
from derkenar.models.event import Event, EventState, Rsvp, WaitlistEntry
from derkenar.models.user import User
from derkenar.utils.clock import get_current_time

IS_UPCOMING = and_(Event.state == EventState.SCHEDULED, Event.ends_at > CURRENT_TIME)

HAS_EVENT_ID = Event.id == bindparam("event_id")
EVENT_CLUB = select(Club).join(Event).where(HAS_EVENT_ID, is_club_visible())
LOCKED_EVENT_CLUB = add_row_lock(EVENT_CLUB, Club)
LOCKED_EVENT = add_row_lock(select(Event).where(HAS_EVENT_ID), Event)


def is_event_visible() -> ColumnElement[bool]:
    """A closed club's event stays visible to those who receive its cancellation notice."""
    is_on_waitlist = and_(WaitlistEntry.event_id == Event.id, WaitlistEntry.user_id == VIEWER_ID)
    return or_(
        exists().where(Club.id == Event.club_id, is_club_visible()).correlate(Event),
        exists().where(Rsvp.event_id == Event.id, Rsvp.user_id == VIEWER_ID).correlate(Event),
        exists().where(is_on_waitlist).correlate(Event),
    )


def get_event_club(viewer: User, event_id: UUID) -> Club:
    return get_selected_row(EVENT_CLUB, viewer_id=viewer.id, event_id=event_id)


def lock_visible_event(viewer: User, event_id: UUID) -> tuple[Club, Event]:
    """Lock the club first, so that no membership ends while the event is being changed."""
    club = get_selected_row(LOCKED_EVENT_CLUB, viewer_id=viewer.id, event_id=event_id)
    return club, get_selected_row(LOCKED_EVENT, event_id=event_id)


def require_upcoming(event: Event) -> None:
    if event.state == EventState.CANCELLED:
        raise EventCancelledError
    if event.ends_at <= get_current_time():
        raise EventEndedError
