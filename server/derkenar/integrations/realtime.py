"""Socket.IO delivery. Each socket sits in the room of its session and in no shared room."""

from collections.abc import Collection
from uuid import UUID

from derkenar.database import run_after_commit
from derkenar.extensions import socketio
from derkenar.schemas.base import ResponseModel


def get_session_room(session_id: UUID | str) -> str:
    return f"session:{session_id}"


def emit_to_sessions(
    session_ids: Collection[UUID | str], event: str, payload: ResponseModel
) -> None:
    emit_to_rooms([get_session_room(session_id) for session_id in session_ids], event, payload)


def emit_to_rooms(
    rooms: list[str], event: str, payload: ResponseModel, namespace: str = "/"
) -> None:
    """Send `event` through every server process once the transaction commits."""
    # Socket.IO treats an empty list of rooms as a broadcast to everyone.
    if not rooms:
        return
    data = payload.model_dump(mode="json")

    def send_event() -> None:
        socketio.emit(event, data, to=rooms, namespace=namespace)
        # Yields, so that a chat message reaches every socket and Redis before its push does.
        socketio.sleep(0)

    run_after_commit(send_event)
