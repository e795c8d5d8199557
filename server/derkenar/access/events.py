from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select

from derkenar.access.clubs import is_club_visible
from derkenar.access.lookup import get_row
from derkenar.access.viewer import CURRENT_TIME, VIEWER_ID
from derkenar.errors.common import NotFoundError
from derkenar.errors.events import EventCancelledError, EventEndedError
from derkenar.extensions import db
from derkenar.models.club import Club
from derkenar.models.event import Event, EventState, Rsvp
from derkenar.models.user import User
from derkenar.utils.clock import get_current_time

IS_UPCOMING = and_(Event.state == EventState.SCHEDULED, Event.ends_at > CURRENT_TIME)

LOCK_EVENT_CLUB = (
    select(Club)
    .join(Event, Event.club_id == Club.id)
    .where(Event.id == bindparam("event_id"), is_club_visible())
    .with_for_update(key_share=True, of=Club)
    .execution_options(populate_existing=True)
)
LOCK_EVENT = (
    select(Event)
    .where(Event.id == bindparam("event_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def is_event_visible() -> ColumnElement[bool]:
    """An RSVP keeps the event of a closed club visible, so its cancellation notice opens."""
    return or_(
        exists().where(Club.id == Event.club_id, is_club_visible()).correlate(Event),
        exists().where(Rsvp.event_id == Event.id, Rsvp.user_id == VIEWER_ID).correlate(Event),
    )


def get_event_club(viewer: User, event_id: UUID) -> Club:
    return get_row(Club, Club.id == Event.club_id, Event.id == event_id, is_club_visible(viewer.id))


def lock_visible_event(viewer: User, event_id: UUID) -> tuple[Club, Event]:
    """Lock the club first, so that no membership ends while the event is being changed."""
    club = db.session.scalar(LOCK_EVENT_CLUB, {"event_id": event_id, "viewer_id": viewer.id})
    if club is None:
        raise NotFoundError
    return club, db.session.scalars(LOCK_EVENT, {"event_id": event_id}).one()


def lock_events(*conditions: ColumnElement[bool]) -> list[Event]:
    statement = (
        select(Event)
        .where(*conditions)
        .order_by(Event.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def require_upcoming(event: Event) -> None:
    if event.state == EventState.CANCELLED:
        raise EventCancelledError
    if event.ends_at <= get_current_time():
        raise EventEndedError
