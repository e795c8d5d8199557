"""Socket.IO delivery. Each socket sits in the room of its session and in no shared room.

An `emit_` function waits until the transaction commits. A `send_` function sends at once.
"""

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
    run_after_commit(lambda: send_to_sessions(session_ids, event, payload))


def emit_to_rooms(rooms: list[str], event: str, payload: ResponseModel, namespace: str) -> None:
    run_after_commit(lambda: send_to_rooms(rooms, event, payload, namespace))


def send_to_sessions(
    session_ids: Collection[UUID | str], event: str, payload: ResponseModel
) -> None:
    rooms = [get_session_room(session_id) for session_id in session_ids]
    send_to_rooms(rooms, event, payload, namespace="/")


def send_to_rooms(rooms: list[str], event: str, payload: ResponseModel, namespace: str) -> None:
    """Reaches the sockets of every server process."""
    # Socket.IO treats an empty list of rooms as a broadcast to everyone.
    if not rooms:
        return
    socketio.emit(event, payload.model_dump(mode="json"), to=rooms, namespace=namespace)
    # Yields, so that a chat message reaches every socket and Redis before its push does.
    socketio.sleep(0)
