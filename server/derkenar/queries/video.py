from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select

from derkenar.access.clubs import get_visible_club, is_club_member
from derkenar.access.video import CallAccess
from derkenar.errors.clubs import MembersOnlyError
from derkenar.extensions import db
from derkenar.models.block import Block
from derkenar.models.club import Club, Membership
from derkenar.models.user import User
from derkenar.models.video import Call, CallParticipant
from derkenar.queries.rows import fetch_all
from derkenar.queries.summaries import select_user_summary
from derkenar.schemas.summaries import UserSummarySchema
from derkenar.schemas.video import (
    CallLobbySchema,
    CallRosterSchema,
    ClubCallSchema,
    RosterParticipantSchema,
)

IS_CONNECTED = CallParticipant.socket_id.is_not(None)
IS_ACTIVE_CLUB_CALL = and_(Call.event_id.is_(None), Call.ended_at.is_(None))

ROSTER = (
    select(
        select_user_summary(CallParticipant.user_id).label("user"),
        CallParticipant.feed_id,
        Membership.role,
        (CallParticipant.is_microphone_on & ~CallParticipant.is_muted).label("is_microphone_on"),
        CallParticipant.is_camera_on,
        CallParticipant.is_muted,
        CallParticipant.hand_raised_at,
    )
    .select_from(CallParticipant)
    .join(Membership, Membership.user_id == CallParticipant.user_id)
    .where(
        CallParticipant.call_id == bindparam("call_id"),
        Membership.club_id == bindparam("club_id"),
        IS_CONNECTED,
    )
    .order_by(CallParticipant.joined_at, CallParticipant.user_id)
)

CLUB_CALL = (
    select(
        Club.id.label("club_id"),
        (func.count(Call.id) > 0).label("is_active"),
        func.count(CallParticipant.socket_id).label("participant_count"),
    )
    .outerjoin(Call, and_(Call.club_id == Club.id, IS_ACTIVE_CLUB_CALL))
    .outerjoin(CallParticipant, CallParticipant.call_id == Call.id)
    .where(Club.id == bindparam("club_id"), is_club_member(Club.id))
    .group_by(Club.id)
)


def get_roster(call: Call) -> CallRosterSchema:
    participants = fetch_all(ROSTER, RosterParticipantSchema, call_id=call.id, club_id=call.club_id)
    return CallRosterSchema(version=call.roster_version, participants=participants)


def list_connected_participants(
    call: Call, *conditions: ColumnElement[bool]
) -> list[CallParticipant]:
    statement = select(CallParticipant).where(
        CallParticipant.call_id == call.id, IS_CONNECTED, *conditions
    )
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def list_blocked_user_ids(viewer: User) -> list[UUID]:
    """One direction only: a warning about those who blocked `viewer` would reveal the block."""
    return list(db.session.scalars(select(Block.blocked_id).where(Block.blocker_id == viewer.id)))


def get_lobby(access: CallAccess) -> CallLobbySchema:
    users = [participant.user for participant in get_roster(access.call).participants]
    blocked_ids = list_blocked_user_ids(access.actor)
    return CallLobbySchema(
        title=access.title,
        user=UserSummarySchema.model_validate(access.actor),
        participant_count=len(users),
        blocked_user_names=[user.display_name for user in users if user.id in blocked_ids],
    )


def find_club_call(club_id: UUID) -> Call | None:
    return db.session.scalar(select(Call).where(Call.club_id == club_id, IS_ACTIVE_CLUB_CALL))


def get_club_call(viewer: User, club_id: UUID) -> ClubCallSchema:
    rows = fetch_all(CLUB_CALL, ClubCallSchema, viewer_id=viewer.id, club_id=club_id)
    if not rows:
        get_visible_club(viewer, club_id)
        raise MembersOnlyError
    return rows[0]
