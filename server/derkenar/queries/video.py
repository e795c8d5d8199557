from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select

from derkenar.access.clubs import get_visible_club, require_club_member
from derkenar.access.video import CallAccess
from derkenar.extensions import db
from derkenar.models.block import Block
from derkenar.models.club import Membership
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
    require_club_member(viewer, get_visible_club(viewer, club_id))
    participant_count = db.session.scalar(
        select(func.count(CallParticipant.socket_id))
        .select_from(Call)
        .outerjoin(CallParticipant)
        .where(Call.club_id == club_id, IS_ACTIVE_CLUB_CALL)
        .group_by(Call.id)
    )
    return ClubCallSchema(
        club_id=club_id,
        is_active=participant_count is not None,
        participant_count=participant_count or 0,
    )
