from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Select, and_, bindparam, case, func, select
from sqlalchemy.orm import aliased

from derkenar.access.clubs import get_visible_club, is_club_member, require_club_member
from derkenar.access.events import IS_UPCOMING, get_event_club, is_event_visible
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import CURRENT_TIME, VIEWER_ID
from derkenar.models.club import Membership
from derkenar.models.event import Event, Rsvp, RsvpAnswer, WaitlistEntry
from derkenar.models.user import User
from derkenar.queries.pagination import AnySelect, fetch_page, paginate_statement
from derkenar.queries.readings.summaries import select_latest_reading_id
from derkenar.queries.rows import build_json_array, fetch_one
from derkenar.queries.summaries import (
    get_user_summary_fields,
    label_fields,
    select_book_summary,
    select_club_summary,
    select_user_summary,
)
from derkenar.schemas.base import Page, PageQuery
from derkenar.schemas.events import ClubEventSchema
from derkenar.schemas.summaries import UserSummarySchema

ATTENDEE_PREVIEW_SIZE = 7

OwnRsvp = aliased(Rsvp, name="own_rsvp")
# `select_events` joins only the viewer's own active membership.
IS_MEMBER = Membership.user_id.is_not(None)


def select_events() -> AnySelect:
    """Select the fields of ClubEventSchema. The caller applies `is_event_visible`."""
    is_own_membership = and_(
        Membership.club_id == Event.club_id,
        Membership.user_id == VIEWER_ID,
        is_club_member(Membership.club_id),
    )
    reading_id = select_latest_reading_id(Event.club_id, Event.book_id)
    return (
        select(
            Event.id,
            Event.club_id,
            Event.title,
            Event.kind,
            Event.is_online,
            Event.starts_at,
            Event.ends_at,
            Event.capacity,
            Event.book_id,
            Event.state,
            Event.going_count,
            Event.revision,
            OwnRsvp.answer,
            Membership.role.label("viewer_role"),
            (Event.author_id == VIEWER_ID).label("is_viewer_author"),
            case((IS_MEMBER, Event.description), else_="").label("description"),
            case((IS_MEMBER, Event.location)).label("location"),
            select_club_summary(Event.club_id).label("club"),
            select_book_summary(Event.book_id).label("book"),
            case((IS_MEMBER, reading_id)).label("reading_id"),
            select_attendee_preview().label("attendee_preview"),
            select_waitlist_count().label("waitlist_count"),
            select_waitlist_position().label("waitlist_position"),
        )
        .outerjoin_from(Event, Membership, is_own_membership)
        .outerjoin(OwnRsvp, and_(OwnRsvp.event_id == Event.id, OwnRsvp.user_id == VIEWER_ID))
    )


def select_attendee_preview() -> ColumnElement[Any]:
    return build_json_array(
        select(select_user_summary(Rsvp.user_id))
        .where(
            Rsvp.event_id == Event.id,
            Rsvp.answer == RsvpAnswer.GOING,
            is_not_blocked(Rsvp.user_id),
            IS_MEMBER,
        )
        .order_by(Rsvp.created_at, Rsvp.user_id)
        .limit(ATTENDEE_PREVIEW_SIZE)
        .correlate_except(Rsvp)
    )


def select_waitlist_count() -> Select[int]:
    return select(func.count()).where(WaitlistEntry.event_id == Event.id).correlate(Event)


def select_waitlist_position() -> ColumnElement[Any]:
    own_entry = aliased(WaitlistEntry)
    position = select_waitlist_count().where(
        own_entry.event_id == Event.id,
        own_entry.user_id == VIEWER_ID,
        WaitlistEntry.id <= own_entry.id,
    )
    return func.nullif(position.scalar_subquery(), 0)


HAS_ENDED = Event.ends_at <= CURRENT_TIME
START_SECONDS = func.extract("epoch", Event.starts_at).cast(Double)

EVENT_BY_ID = select_events().where(Event.id == bindparam("event_id"), is_event_visible())
CLUB_EVENTS = paginate_statement(
    select_events().where(Event.club_id == bindparam("club_id")),
    order_by=[HAS_ENDED, case((HAS_ENDED, -START_SECONDS), else_=START_SECONDS), Event.id],
    descending=False,
)
OWN_EVENTS = paginate_statement(
    select_events().where(
        IS_MEMBER, IS_UPCOMING, OwnRsvp.answer.is_distinct_from(RsvpAnswer.NOT_GOING)
    ),
    order_by=[Event.starts_at, Event.id],
    descending=False,
)
ATTENDEES = paginate_statement(
    select(*label_fields(get_user_summary_fields()))
    .join_from(Rsvp, User, User.id == Rsvp.user_id)
    .where(
        Rsvp.event_id == bindparam("event_id"),
        Rsvp.answer == RsvpAnswer.GOING,
        is_not_blocked(Rsvp.user_id),
    ),
    order_by=[Rsvp.created_at, Rsvp.user_id],
    descending=False,
)


def get_event(viewer: User, event_id: UUID) -> ClubEventSchema:
    return fetch_one(EVENT_BY_ID, ClubEventSchema, viewer_id=viewer.id, event_id=event_id)


def list_club_events(viewer: User, club_id: UUID, query: PageQuery) -> Page[ClubEventSchema]:
    """List the events that have not ended, soonest first, then the others, latest first."""
    club = get_visible_club(viewer, club_id)
    return fetch_page(CLUB_EVENTS, ClubEventSchema, query, viewer_id=viewer.id, club_id=club.id)


def list_own_events(viewer: User, query: PageQuery) -> Page[ClubEventSchema]:
    """List the upcoming events of the viewer's clubs, without those answered `not_going`."""
    return fetch_page(OWN_EVENTS, ClubEventSchema, query, viewer_id=viewer.id)


def list_attendees(viewer: User, event_id: UUID, query: PageQuery) -> Page[UserSummarySchema]:
    require_club_member(viewer, get_event_club(viewer, event_id))
    return fetch_page(ATTENDEES, UserSummarySchema, query, viewer_id=viewer.id, event_id=event_id)
