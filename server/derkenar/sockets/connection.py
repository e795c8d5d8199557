from uuid import UUID

from flask import session
from flask_socketio import join_room
from socketio import exceptions

from derkenar.database import commit_transaction
from derkenar.errors.common import UnauthorizedError
from derkenar.integrations.realtime import get_session_room
from derkenar.schemas.errors import serialize_error
from derkenar.services.sessions import authenticate_session, parse_session_id


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = parse_session_id(str(token))
        authenticate_session(session_id)
    except UnauthorizedError as error:
        raise exceptions.ConnectionRefusedError(error.code, serialize_error(error)) from error
    commit_transaction()
    session["session_id"] = session_id
    join_room(get_session_room(session_id))


def get_socket_session_id() -> UUID:
    session_id: UUID | None = session.get("session_id")
    if session_id is None:
        raise UnauthorizedError
    return session_id
