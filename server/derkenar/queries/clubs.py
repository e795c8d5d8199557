from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Integer,
    ScalarSelect,
    Text,
    all_,
    and_,
    bindparam,
    case,
    desc,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import aliased

from derkenar.access.chat import is_message_readable
from derkenar.access.clubs import is_club_visible
from derkenar.access.events import IS_UPCOMING
from derkenar.access.users import is_not_blocked
from derkenar.access.viewer import CURRENT_TIME, VIEWER_ID
from derkenar.models.base import ContentState
from derkenar.models.chat import Message
from derkenar.models.club import (
    Club,
    ClubFormat,
    ClubVisibility,
    Membership,
    MembershipRole,
    MembershipState,
)
from derkenar.models.event import Event
from derkenar.models.poll import Poll
from derkenar.models.user import User
from derkenar.queries.city_distances import sort_cities_by_distance
from derkenar.queries.club_members import MEMBER_ORDER, get_membership_fields
from derkenar.queries.pagination import (
    AnySelect,
    PaginatedStatement,
    fetch_page,
    paginate_statement,
)
from derkenar.queries.readings.summaries import select_current_reading
from derkenar.queries.rows import build_json_array, build_json_object, fetch_one
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.base import Page
from derkenar.schemas.clubs import ClubSchema, ClubsQuery, OwnClubsQuery
from derkenar.utils.search_lexemes import split_query_words

MEMBER_PREVIEW_SIZE = 3

CITY = bindparam("city", type_=Club.city.type)
FORMAT = bindparam("format", type_=Club.format.type)

CITY_PRIORITY = func.coalesce(
    bindparam("city_priorities", type_=JSONB).op("->>")(Club.city.cast(Text)).cast(Integer), 0
)

OwnMembership = aliased(Membership, name="own_membership")
IS_MEMBER = OwnMembership.state == MembershipState.ACTIVE


def select_clubs() -> AnySelect:
    """Select the fields of ClubSchema for the clubs that the viewer can see."""
    membership = build_json_object(**get_membership_fields(OwnMembership))
    return (
        select(
            Club.id,
            Club.name,
            Club.description,
            Club.city,
            Club.cover_key,
            Club.visibility,
            Club.format,
            Club.rules,
            Club.member_count,
            Club.chat_channel_id,
            Club.owner_id,
            Club.state,
            Club.created_at,
            case((OwnMembership.user_id.is_not(None), membership)).label("membership"),
            select_member_preview().label("member_preview"),
            select_request_count().label("request_count"),
            select_next_event().label("next_event"),
            select_open_poll().label("open_poll"),
            select_current_reading(Club.id).label("current_reading"),
        )
        .outerjoin_from(
            Club,
            OwnMembership,
            and_(OwnMembership.club_id == Club.id, OwnMembership.user_id == VIEWER_ID),
        )
        .where(is_club_visible())
    )


def select_member_preview() -> ColumnElement[Any]:
    return build_json_array(
        select(select_user_summary(Membership.user_id))
        .where(
            Membership.club_id == Club.id,
            Membership.state == MembershipState.ACTIVE,
            is_not_blocked(Membership.user_id),
            or_(Club.visibility == ClubVisibility.OPEN, IS_MEMBER),
        )
        .order_by(*MEMBER_ORDER)
        .limit(MEMBER_PREVIEW_SIZE)
        .correlate_except(Membership)
    )


def select_request_count() -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            Membership.club_id == Club.id,
            Membership.state == MembershipState.REQUESTED,
            IS_MEMBER,
            OwnMembership.role != MembershipRole.MEMBER,
        )
        .correlate_except(Membership)
        .scalar_subquery()
    )


def select_next_event() -> ScalarSelect[Any]:
    return (
        select(build_json_object(id=Event.id, title=Event.title, starts_at=Event.starts_at))
        .where(Event.club_id == Club.id, IS_UPCOMING)
        .order_by(Event.starts_at)
        .limit(1)
        .scalar_subquery()
    )


def select_open_poll() -> ScalarSelect[Any]:
    return (
        select(build_json_object(kind=Poll.kind, message_sequence=Message.sequence))
        .join_from(Poll, Message, Message.poll_id == Poll.id)
        .where(Poll.club_id == Club.id, Poll.closes_at > CURRENT_TIME)
        .where(IS_MEMBER, is_message_readable())
        .order_by(Poll.closes_at)
        .limit(1)
        .correlate_except(Poll, Message)
        .scalar_subquery()
    )


def paginate_matching_clubs() -> PaginatedStatement:
    """Sorts only the keys of all matches, and joins the other columns to one page of them."""
    keys = (
        select(CITY_PRIORITY.label("priority"), Club.member_count, Club.id)
        .where(
            Club.state == ContentState.VISIBLE,
            Club.search_name.like(all_(bindparam("name_patterns", type_=ARRAY(Text)))),
            or_(CITY.is_(None), Club.city == CITY),
            or_(FORMAT.is_(None), Club.format == FORMAT, Club.format == ClubFormat.BOTH),
        )
        .order_by(desc("priority"), Club.member_count.desc(), Club.id.desc())
        .subquery()
    )
    clubs = select_clubs().join(keys, keys.c.id == Club.id)
    return paginate_statement(clubs, order_by=list(keys.c), descending=True)


CLUB_BY_ID = select_clubs().where(Club.id == bindparam("club_id"))
OWN_CLUBS = paginate_statement(
    select_clubs().where(
        OwnMembership.state.in_([MembershipState.ACTIVE, MembershipState.REQUESTED]),
        or_(IS_MEMBER, bindparam("include_requested", type_=Boolean)),
    ),
    order_by=[OwnMembership.changed_at, Club.id],
    descending=False,
)
MATCHING_CLUBS = paginate_matching_clubs()


def get_club(viewer: User, club_id: UUID) -> ClubSchema:
    return fetch_one(CLUB_BY_ID, ClubSchema, viewer_id=viewer.id, club_id=club_id)


def list_own_clubs(viewer: User, query: OwnClubsQuery) -> Page[ClubSchema]:
    return fetch_page(
        OWN_CLUBS, ClubSchema, query, viewer_id=viewer.id, include_requested=query.include_requested
    )


def list_clubs(viewer: User, query: ClubsQuery) -> Page[ClubSchema]:
    """List the clubs of the nearest city first, and within a city the largest first."""
    cities = sort_cities_by_distance(viewer.city) if viewer.city else []
    return fetch_page(
        MATCHING_CLUBS,
        ClubSchema,
        query,
        viewer_id=viewer.id,
        city_priorities={city: len(cities) - index for index, city in enumerate(cities)},
        # Query words are alphanumeric, so they hold no LIKE wildcard.
        name_patterns=[f"%{word}%" for word in split_query_words(query.q)],
        city=query.city,
        format=query.format,
    )
