from uuid import UUID

from derkenar.access.video import CallAccess, find_participant, require_call_admin
from derkenar.database import lock_row, run_after_commit, update_row
from derkenar.errors.common import ForbiddenError, NotFoundError
from derkenar.integrations.janus.rooms import set_feed_muted
from derkenar.models.video import CallParticipant
from derkenar.schemas.video import MuteParticipantRequest, RemoveParticipantRequest
from derkenar.services.video.calls import end_call
from derkenar.services.video.participants import broadcast_roster, disconnect_participant


def mute_participant(access: CallAccess, request: MuteParticipantRequest) -> None:
    """Lifting a mute answers a raised hand, so it also lowers the hand."""
    participant = lock_moderated_participant(access, request.user_id)
    update_row(participant, {"is_muted": request.is_muted})
    if not request.is_muted:
        update_row(participant, {"hand_raised_at": None})
    run_after_commit(lambda: set_feed_muted(access.call.id, participant.feed_id, request.is_muted))
    broadcast_roster(access.call)


def remove_participant(access: CallAccess, request: RemoveParticipantRequest) -> None:
    participant = lock_moderated_participant(access, request.user_id)
    update_row(participant, {"is_removed": True})
    disconnect_participant(participant)
    broadcast_roster(access.call)


def end_call_for_all(access: CallAccess) -> None:
    require_call_admin(access)
    lock_row(access.call)
    end_call(access.call)


def lock_moderated_participant(access: CallAccess, user_id: UUID) -> CallParticipant:
    require_call_admin(access)
    if user_id == access.club.owner_id:
        raise ForbiddenError("The club's owner cannot be muted or removed")
    lock_row(access.call)
    participant = find_participant(access.call, user_id)
    if participant is None:
        raise NotFoundError
    return participant
