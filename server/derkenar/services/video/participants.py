"""Changes to a call's participants. Each one holds the call's row lock, which orders rosters."""

from uuid import UUID

from derkenar.access.video import (
    CallAccess,
    find_participant,
    get_call_access,
    get_joined_participant,
    require_admission,
)
from derkenar.database import lock_row, run_after_commit, update_row
from derkenar.errors.video import BlockedUserInCallError, CallEndedError, CallFullError
from derkenar.extensions import db
from derkenar.integrations.janus.rooms import kick_feed
from derkenar.integrations.turn import build_ice_servers
from derkenar.integrations.video_events import emit_roster
from derkenar.models.video import Call, CallParticipant
from derkenar.queries.video import get_roster, list_blocked_user_ids, list_connected_participants
from derkenar.schemas.video import (
    CallJoinResultSchema,
    CallRosterSchema,
    JoinCallRequest,
    UpdateParticipantRequest,
)
from derkenar.utils.clock import get_current_time

MAX_PARTICIPANTS = 40


def join_call(
    access: CallAccess, request: JoinCallRequest, socket_id: str, feed_id: UUID
) -> CallJoinResultSchema:
    actor, call, now = access.actor, access.call, get_current_time()
    # Under the club's lock, a concurrent removal either sees this participant or refuses the join.
    lock_row(access.club)
    lock_row(call)
    require_admission(get_call_access(actor, call))
    if call.ended_at and request.is_rejoin:
        raise CallEndedError

    other_user_ids = {row.user_id for row in list_connected_participants(call)} - {actor.id}
    blocked_user_ids = list_blocked_user_ids(actor)
    if len(other_user_ids) >= MAX_PARTICIPANTS:
        raise CallFullError
    if other_user_ids.intersection(blocked_user_ids) and not request.accepts_blocked_users:
        raise BlockedUserInCallError

    if not other_user_ids and not request.is_rejoin:
        update_row(call, {"started_at": now, "ended_at": None})
    participant = connect_participant(call, actor.id, socket_id, feed_id)
    if not request.is_rejoin:
        update_row(participant, {"hand_raised_at": None})
    return CallJoinResultSchema(
        title=access.title,
        user_id=actor.id,
        elapsed_seconds=int((now - call.started_at).total_seconds()),
        roster=broadcast_roster(call),
        blocked_user_ids=blocked_user_ids,
        ice_servers=build_ice_servers(actor.id),
    )


def connect_participant(
    call: Call, user_id: UUID, socket_id: str, feed_id: UUID
) -> CallParticipant:
    participant = find_participant(call, user_id)
    if participant is None:
        participant = CallParticipant(call_id=call.id, user_id=user_id)
        db.session.add(participant)
    else:
        disconnect_participant(participant)
    connection = {"socket_id": socket_id, "feed_id": feed_id, "last_seen_at": get_current_time()}
    update_row(participant, {**connection, "is_microphone_on": False, "is_camera_on": False})
    return participant


def disconnect_participant(participant: CallParticipant) -> None:
    """Stop the participant's media in both directions, whichever process holds their socket."""
    if participant.socket_id is None:
        return
    call_id, feed_id = participant.call_id, participant.feed_id
    update_row(participant, {"socket_id": None})
    run_after_commit(lambda: kick_feed(call_id, feed_id))


def leave_call(call: Call, socket_id: str) -> None:
    """Record that `socket_id` closed. The process that held it closes the Janus session."""
    lock_row(call)
    for participant in list_connected_participants(call):
        if participant.socket_id == socket_id:
            update_row(participant, {"socket_id": None, "last_seen_at": get_current_time()})
            broadcast_roster(call)


def update_participant(
    access: CallAccess, request: UpdateParticipantRequest, socket_id: str
) -> None:
    lock_row(access.call)
    participant = get_joined_participant(access, socket_id)
    changes = request.model_dump(exclude_unset=True)
    if "is_hand_raised" in changes:
        raised_at = participant.hand_raised_at or get_current_time()
        changes["hand_raised_at"] = raised_at if changes.pop("is_hand_raised") else None
    update_row(participant, changes)
    broadcast_roster(access.call)


def record_heartbeat(access: CallAccess, socket_id: str) -> None:
    update_row(get_joined_participant(access, socket_id), {"last_seen_at": get_current_time()})


def broadcast_roster(call: Call) -> CallRosterSchema:
    update_row(call, {"roster_version": call.roster_version + 1})
    roster = get_roster(call)
    participants = list_connected_participants(call)
    emit_roster([row.socket_id for row in participants if row.socket_id], roster)
    return roster
