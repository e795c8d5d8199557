from uuid import UUID

from sqlalchemy import ColumnElement, exists, update

from derkenar.access.clubs import lock_administered_club, select_member_ids
from derkenar.database import insert_row, lock_rows, run_after_commit, update_row
from derkenar.extensions import db
from derkenar.integrations.janus.rooms import destroy_room
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.models.video import Call, CallParticipant
from derkenar.queries.video import IS_CONNECTED, find_club_call, list_connected_participants
from derkenar.schemas.video import ClubCallSchema
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.realtime import emit_to_users
from derkenar.services.video.participants import broadcast_roster, disconnect_participant
from derkenar.utils.clock import get_current_time


def start_club_call(actor: User, club_id: UUID) -> None:
    club = lock_administered_club(actor, club_id)
    if find_club_call(club.id):
        return
    emit_club_call_change(insert_row(Call(club_id=club.id)))
    content = NotificationContent(
        NotificationKind.CALL_STARTED, f"clubs/{club.id}", actor=actor, subject=club.name
    )
    notify_users(select_member_ids(club.id), content)


def end_user_calls(user_id: UUID, club_id: UUID | None = None) -> None:
    """Disconnect the user from the calls of `club_id`, or from all calls when it is None."""
    call_conditions = [Call.club_id == club_id] if club_id else []
    disconnect_participants(CallParticipant.user_id == user_id, *call_conditions)


def end_club_calls(club_id: UUID) -> None:
    for call in lock_open_calls(Call.club_id == club_id):
        end_call(call)


def end_event_call(event_id: UUID) -> None:
    for call in lock_open_calls(Call.event_id == event_id):
        end_call(call)


def reopen_event_call(event_id: UUID) -> None:
    db.session.execute(update(Call).filter_by(event_id=event_id).values(ended_at=None))


def end_call(call: Call) -> None:
    """The caller holds the lock of `call`."""
    if call.ended_at:
        return
    update_row(call, {"ended_at": get_current_time()})
    for participant in list_connected_participants(call):
        update_row(participant, {"socket_id": None})
    run_after_commit(lambda: destroy_room(call.id))
    if call.event_id is None:
        emit_club_call_change(call)


def disconnect_participants(
    condition: ColumnElement[bool], *call_conditions: ColumnElement[bool]
) -> None:
    has_participant = exists().where(CallParticipant.call_id == Call.id, IS_CONNECTED, condition)
    for call in lock_open_calls(has_participant, *call_conditions):
        for participant in list_connected_participants(call, condition):
            disconnect_participant(participant)
        broadcast_roster(call)


def lock_open_calls(*conditions: ColumnElement[bool]) -> list[Call]:
    return lock_rows(Call, Call.ended_at.is_(None), *conditions)


def emit_club_call_change(call: Call) -> None:
    state = ClubCallSchema(club_id=call.club_id, is_active=not call.ended_at, participant_count=0)
    emit_to_users(select_member_ids(call.club_id), "call:changed", state)
