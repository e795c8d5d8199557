from datetime import timedelta

from sqlalchemy import exists

from derkenar.access.video import REJOIN_GRACE_PERIOD
from derkenar.models.event import Event
from derkenar.models.video import Call, CallParticipant
from derkenar.services.video.calls import disconnect_participants, end_call, lock_open_calls
from derkenar.utils.clock import get_current_time

HEARTBEAT_TIMEOUT = timedelta(seconds=90)


def disconnect_stale_participants() -> None:
    """Covers a killed server process, and a page that stays connected after losing access."""
    disconnect_participants(CallParticipant.last_seen_at < get_current_time() - HEARTBEAT_TIMEOUT)


def end_idle_calls() -> None:
    """End empty calls, which frees their Janus rooms. An event's call waits for `ends_at`."""
    cutoff = get_current_time() - REJOIN_GRACE_PERIOD
    has_recent_participant = exists().where(
        CallParticipant.call_id == Call.id, CallParticipant.last_seen_at > cutoff
    )
    has_open_event = exists().where(Event.id == Call.event_id, Event.ends_at > cutoff)
    for call in lock_open_calls(Call.started_at < cutoff, ~has_recent_participant, ~has_open_event):
        end_call(call)
